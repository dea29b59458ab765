import { noiseBins } from './noiseBins';
import type { Reading } from './signalDetector';
import { standardDeviation } from './statistics';
import { STEADY_FRAMES } from './steadyFloor';
import { smoothTrace, type Smoothed, type Smoothing } from './traceSmoother';

export interface Preview {
  rawDbm: Float32Array;
  smoothDbm: Float32Array;
  /** Sigma across the noise bins. Absent when the frame has too few. */
  ripple?: { rawDb: number; smoothDb: number };
}

const MIN_NOISE_BINS = 8;

/** What the newest of `readings` would look like under other settings. */
export function previewSmoothing(readings: readonly Reading[], smoothing: Smoothing): Preview {
  const latest = readings[readings.length - 1];
  const { rawDbm } = latest;
  const { smoothDbm } = readings
    .slice(smoothing.steadyFloor ? -STEADY_FRAMES : -1)
    .reduce<Smoothed>(({ medians }, it) => smoothTrace(it, smoothing, medians), {
      smoothDbm: rawDbm,
      medians: [],
    });

  const noise = noiseBins(latest);
  if (noise.length < MIN_NOISE_BINS) return { rawDbm, smoothDbm };
  const rippleOf = (levels: Float32Array): number =>
    standardDeviation(noise.map((bin) => levels[bin]));
  return { rawDbm, smoothDbm, ripple: { rawDb: rippleOf(rawDbm), smoothDb: rippleOf(smoothDbm) } };
}
