import type { Reading } from './signalDetector';
import { standardDeviation } from './statistics';
import { TraceSmoother, type Smoothing } from './traceSmoother';
import { noiseFloor } from './noiseFloor';
import { movingMedian } from './filters';
import { MAX_WINDOW } from './bias';

export interface Preview {
  rawDbm: Float32Array;
  smoothDbm: Float32Array;
  /** Sigma across the noise bins. Absent when the frame has too few. */
  ripple?: { rawDb: number; smoothDb: number };
}

const NOISE_ABOVE_FLOOR_DB = 5;
const MIN_NOISE_BINS = 8;

/** What the newest of `readings` would look like under other settings. */
export function previewSmoothing(readings: readonly Reading[], smoothing: Smoothing): Preview {
  const smoother = new TraceSmoother(smoothing);
  if (smoothing.steadyFloor) readings.slice(0, -1).forEach((it) => smoother.smooth(it));
  const latest = readings[readings.length - 1];
  const { rawDbm, isSignal } = latest;
  const { smoothDbm } = smoother.smooth(latest);

  // The noise bins must not depend on the settings, or the figures could not be compared.
  const ground = movingMedian(rawDbm, MAX_WINDOW, 0, isSignal);
  const limit = noiseFloor(ground) + NOISE_ABOVE_FLOOR_DB;
  const noise = Array.from(rawDbm.keys()).filter((bin) => !isSignal[bin] && ground[bin] <= limit);
  if (noise.length < MIN_NOISE_BINS) return { rawDbm, smoothDbm };
  const rippleOf = (levels: Float32Array): number =>
    standardDeviation(noise.map((bin) => levels[bin]));
  return { rawDbm, smoothDbm, ripple: { rawDb: rippleOf(rawDbm), smoothDb: rippleOf(smoothDbm) } };
}
