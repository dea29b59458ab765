import { LONG_FRAMES } from '../detect/binMemory';
import type { Detection } from '../detect/detector';
import { averageError, TOLERANCE } from '../detect/noiseModel';
import { noiseLevel } from '../floor/noiseLevel';

/** Further from the noise level than this, a bin holds as much signal as noise. */
const NOISE_WITHIN_DB = 3;

/** The bins whose long average lies at the noise level, and that hold no signal. */
export function noiseBins(
  detection: Detection,
  { noiseDbm, shiftDb } = noiseLevel(detection),
): number[] {
  const { frame, longDbm, sigmaDb, isSignal } = detection;
  const error = TOLERANCE * averageError(frame, LONG_FRAMES);
  return Array.from(longDbm.keys()).filter(
    (bin) =>
      isSignal[bin] === 0 &&
      Math.abs(longDbm[bin] + shiftDb - noiseDbm) <= NOISE_WITHIN_DB + error * sigmaDb[bin],
  );
}
