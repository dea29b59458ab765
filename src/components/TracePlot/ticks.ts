/** Round values from `from` to `to`, at least `minGap` apart on an axis that is `length` long. */
export function roundTicks(from: number, to: number, length: number, minGap: number): number[] {
  const least = ((to - from) * minGap) / Math.max(length, minGap);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= least) ?? 10);
  const first = Math.ceil(from / step);
  // Adding zero turns -0 into 0.
  return Array.from(
    { length: Math.floor(to / step) - first + 1 },
    (_, i) => (first + i) * step + 0,
  );
}
