import type { Detection } from '../detect/detector';
import { standardDeviation } from '../maths/statistics';
import { MAX_BIAS_DB } from '../trace/bias';
import { smoothTrace, type Smoothed, type Smoothing } from '../trace/smoothing';
import { STEADY_FRAMES } from '../trace/steadyFloor';
import { noiseBins } from './noiseBins';

export interface Preview {
  rawDbm: Float32Array;
  smoothDbm: Float32Array;
  /** Sigma across the noise bins. Absent when the frame has too few. */
  ripple?: { rawDb: number; smoothDb: number };
}

const MIN_NOISE_BINS = 8;

/** What the newest of `detections` would look like under other settings. */
export function previewSmoothing(detections: readonly Detection[], smoothing: Smoothing): Preview {
  const latest = detections[detections.length - 1];
  const { rawDbm } = latest;
  const { smoothDbm } = detections
    .slice(smoothing.steadyFloor ? -STEADY_FRAMES : -1)
    .reduce<Smoothed>(({ medians }, it) => smoothTrace(it, smoothing, medians), {
      smoothDbm: rawDbm,
      medians: [],
    });

  const quiet = noiseBins(latest);
  const highestDbm = quiet.reduce((highest, bin) => Math.max(highest, rawDbm[bin]), -Infinity);
  // A narrow gap that the median has filled in is no ripple.
  const noise = quiet.filter((bin) => smoothDbm[bin] <= highestDbm + MAX_BIAS_DB);
  if (noise.length < MIN_NOISE_BINS) return { rawDbm, smoothDbm };
  const rippleOf = (levels: Float32Array): number =>
    standardDeviation(noise.map((bin) => levels[bin]));
  return { rawDbm, smoothDbm, ripple: { rawDb: rippleOf(rawDbm), smoothDb: rippleOf(smoothDbm) } };
}
