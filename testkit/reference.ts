// The spec's formulas, written the obvious way. Tests compare against them, and the bench races them.

const ascending = (values: number[]): number[] => values.sort((a, b) => a - b);

export function referenceTrace(
  raw: readonly number[],
  window: number,
  constant = 0.4,
  isSignal: ArrayLike<number> = [],
): number[] {
  const reach = (window - 1) / 2;
  const bias = Math.min(2.5, (constant * Math.log2(window)) / Math.log2(15));
  return raw.map((level, bin) => {
    if (isSignal[bin]) return level;
    const first = Math.max(0, bin - reach);
    const levels = raw.slice(first, bin + reach + 1);
    const sorted = ascending(
      isSignal.length ? levels.filter((_, i) => !isSignal[first + i]) : levels,
    );
    return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2 + bias;
  });
}

export function referenceFloor(levels: readonly number[]): number {
  const sorted = ascending([...levels]);
  const rank = 0.2 * (sorted.length - 1);
  const below = sorted[Math.floor(rank)];
  return below + (sorted[Math.ceil(rank)] - below) * (rank % 1);
}
