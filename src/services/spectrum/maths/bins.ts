/** The index of the bin nearest to a frequency. `freqsHz` ascends and is not empty. */
export function nearestBin(freqsHz: Float64Array, freqHz: number): number {
  let low = 0;
  let high = freqsHz.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (freqsHz[middle] <= freqHz) low = middle;
    else high = middle;
  }
  return freqHz - freqsHz[low] <= freqsHz[high] - freqHz ? low : high;
}

export function binWidthOf(freqsHz: Float64Array): number {
  return (freqsHz[freqsHz.length - 1] - freqsHz[0]) / Math.max(1, freqsHz.length - 1);
}

/**
 * Moves levels to other bins, as far as they reach. Each bin takes the highest of those that are
 * nearest to it, so that no carrier is lost, or else the one that it is nearest to.
 */
export function regrid(
  levels: Float32Array,
  fromHz: Float64Array,
  toHz: Float64Array,
): Float32Array {
  const isWhole = levels.length === fromHz.length;
  const bins = isWhole ? toHz.length : nearestBin(toHz, fromHz[levels.length - 1]);
  const moved = Float32Array.from(
    toHz.subarray(0, bins),
    (hz) => levels[Math.min(levels.length - 1, nearestBin(fromHz, hz))],
  );
  levels.forEach((level, from) => {
    const bin = nearestBin(toHz, fromHz[from]);
    if (level > moved[bin]) moved[bin] = level;
  });
  return moved;
}

export type PerBin = Float32Array | Uint8Array;

/** A copy of `under` with `over` laid on it from bin `first`. It grows where that reaches further. */
export function overlaid<Bins extends PerBin>(under: Bins, over: PerBin, first: number): Bins {
  const Kind = under.constructor as new (bins: number) => Bins;
  const result = new Kind(Math.max(under.length, first + over.length));
  result.set(under);
  result.set(over, first);
  return result;
}
