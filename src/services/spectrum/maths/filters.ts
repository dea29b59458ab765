// Windowed filters. Each window is centred on its bin and truncated at the ends of the frame.

/**
 * The median of each window, plus `biasDb`. Bins flagged in `skipped` stay out of every median;
 * a window with no other bin gives the bin's own level.
 */
export function movingMedian(
  levels: Float32Array,
  window: number,
  biasDb: number,
  skipped: Uint8Array = new Uint8Array(levels.length),
): Float32Array {
  if (window === 1 && biasDb === 0) return levels.slice();
  const bins = levels.length;
  const reach = window >> 1;
  const result = new Float32Array(bins);
  // The window is kept sorted as it slides: one bin leaves and one enters per step.
  const sorted = new Array<number>(window + 1).fill(0.5);
  let count = 0;
  for (let bin = -reach; bin < bins; bin++) {
    const leaving = bin - reach - 1;
    const entering = bin + reach;
    let hole = count;
    if (leaving >= 0 && skipped[leaving] === 0) hole = sorted.indexOf(levels[leaving]);
    else count++;

    if (entering < bins && skipped[entering] === 0) {
      const level = levels[entering];
      for (; hole > 0 && sorted[hole - 1] > level; hole--) sorted[hole] = sorted[hole - 1];
      for (; hole < count - 1 && sorted[hole + 1] < level; hole++) sorted[hole] = sorted[hole + 1];
      sorted[hole] = level;
    } else {
      for (count--; hole < count; hole++) sorted[hole] = sorted[hole + 1];
    }

    if (bin < 0) continue;
    if (count === 0) result[bin] = levels[bin];
    else if (count & 1) result[bin] = sorted[count >> 1] + biasDb;
    else result[bin] = (sorted[(count >> 1) - 1] + sorted[count >> 1]) / 2 + biasDb;
  }
  return result;
}

export function movingMean(values: Float32Array, reach: number): Float32Array {
  const bins = values.length;
  const result = new Float32Array(bins);
  let sum = 0;
  let count = 0;
  for (let bin = -reach; bin < bins; bin++) {
    if (bin + reach < bins) {
      sum += values[bin + reach];
      count++;
    }
    if (bin > reach) {
      sum -= values[bin - reach - 1];
      count--;
    }
    if (bin >= 0) result[bin] = sum / count;
  }
  return result;
}

/** The negated minimum of each window. Applied twice, it gives the maximum of the minima. */
function negatedMinimum(values: Float32Array, reach: number): Float32Array {
  const bins = values.length;
  const result = new Float32Array(bins);
  let lowest = Infinity;
  let lowestAt = 0;
  for (let bin = -reach; bin < bins; bin++) {
    const last = bin + reach < bins ? bin + reach : bins - 1;
    let next = last;
    // The window is searched again only when its minimum has slid out.
    if (lowestAt < bin - reach) {
      lowest = Infinity;
      next = bin - reach;
    }
    for (; next <= last; next++) {
      const value = values[next];
      if (value <= lowest) {
        lowest = value;
        lowestAt = next;
      }
    }
    if (bin >= 0) result[bin] = -lowest;
  }
  return result;
}

/**
 * The morphological opening: the levels with everything up to `2 * reach` bins wide cut off.
 * Slopes, steps and wide plateaus keep their shape, however many narrow carriers stand on them.
 */
export function lowerEnvelope(levels: Float32Array, reach: number): Float32Array {
  return negatedMinimum(negatedMinimum(levels, reach), reach);
}
