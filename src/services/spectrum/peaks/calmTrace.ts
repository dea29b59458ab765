import type { Detection } from '../detect/detector';
import { averageError, isRagged, medianError, TOLERANCE } from '../detect/noiseModel';
import type { Floor } from '../floor/noiseFloor';
import { hillsOf } from './hills';

/** Enough to make a valley in noise three times less deep, and few enough to follow a walk. */
const CALM_FRAMES = 6;

/** The calm trace's sigma, as a share of the noise's. */
export const calmErrorOf = (frame: number, window: number): number =>
  medianError(window) * averageError(frame, CALM_FRAMES);

/**
 * A short average of the trace, held within the tolerance of this frame's: history may calm the
 * trace, and never contradict it. The past moves with the floor, by `floorRiseDb`.
 */
export function calmTrace(
  pastDbm: Float32Array,
  floorRiseDb: number,
  smoothDbm: Float32Array,
  { frame, isSignal, sigmaDb }: Detection,
  window: number,
): Float32Array {
  const calmDbm = new Float32Array(smoothDbm.length);
  const kept = 1 - 1 / Math.min(frame, CALM_FRAMES);
  const medianTolerance = TOLERANCE * medianError(window);
  for (let bin = 0; bin < calmDbm.length; bin++) {
    const limit = sigmaDb[bin] * (isSignal[bin] === 1 ? TOLERANCE : medianTolerance);
    const off = kept * (pastDbm[bin] + floorRiseDb - smoothDbm[bin]);
    calmDbm[bin] = smoothDbm[bin] + (off > limit ? limit : off < -limit ? -limit : off);
  }
  return calmDbm;
}

/** No few frames show the shape of a ragged signal, so there the long average takes their place. */
export function shapeRaggedSignals(
  calmDbm: Float32Array,
  { longDbm, variationDb }: Detection,
  { noiseFloorDbm, shiftDb }: Floor,
): void {
  for (const { from, to, first, last } of hillsOf(longDbm, noiseFloorDbm - shiftDb)) {
    if (!isRagged(variationDb, first, last)) continue;
    const swing = (last - first) >> 1;
    for (let bin = Math.max(from, first - swing); bin <= Math.min(to, last + swing); bin++) {
      calmDbm[bin] = longDbm[bin] + shiftDb;
    }
  }
}
