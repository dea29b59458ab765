import { medianError, THRESHOLD } from '../detect/noiseModel';
import { movingMean } from '../maths/filters';

export const STEADY_FRAMES = 5;
/** A weak wide signal shows in the mean change of this many bins each way, and in no single one. */
const NEIGHBOURHOOD_REACH = 7;

/** Each bin's median over the last frames, except where a wide signal came or went in the newest. */
export function steadied(
  history: readonly Float32Array[],
  window: number,
  sigmaDb: Float32Array,
): Float32Array {
  const frames = history.length;
  const levels = history[frames - 1];
  const bins = levels.length;
  const result = new Float32Array(bins);
  const change = new Float32Array(bins);
  const sorted = new Array<number>(frames).fill(0.5);
  for (let bin = 0; bin < bins; bin++) {
    for (let frame = 0; frame < frames; frame++) {
      const level = history[frame][bin];
      let place = frame;
      for (; place > 0 && sorted[place - 1] > level; place--) sorted[place] = sorted[place - 1];
      sorted[place] = level;
    }
    result[bin] = (sorted[(frames - 1) >> 1] + sorted[frames >> 1]) / 2;
    change[bin] = levels[bin] - result[bin];
  }

  const wideChange = movingMean(change, NEIGHBOURHOOD_REACH);
  const limitOver = (samples: number): number => (THRESHOLD * medianError(samples)) ** 2;
  const limit = limitOver(window);
  const wideLimit = limitOver(2 * NEIGHBOURHOOD_REACH + 1);
  for (let bin = 0; bin < bins; bin++) {
    const own = change[bin] / sigmaDb[bin];
    const wide = wideChange[bin] / sigmaDb[bin];
    if (own * own > limit || wide * wide > wideLimit) result[bin] = levels[bin];
  }
  return result;
}
