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

/** True when both list the same bins, give or take the rounding of an analyzer's step. */
export function sameBins(a: Float64Array, b: Float64Array): boolean {
  if (a === b) return true;
  const toleranceHz = (a[a.length - 1] - a[0]) / a.length / 4;
  return a.length === b.length && a.every((hz, bin) => Math.abs(hz - b[bin]) <= toleranceHz);
}
