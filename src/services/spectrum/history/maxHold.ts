/** The higher level at each bin. Either may be absent, or stop short of the frame's end. */
export function holdMaximum(a?: Float32Array, b?: Float32Array): Float32Array | undefined {
  if (!a || !b) return a ?? b;
  const [longer, shorter] = a.length < b.length ? [b, a] : [a, b];
  const held = longer.slice();
  for (let bin = 0; bin < shorter.length; bin++) {
    if (shorter[bin] > held[bin]) held[bin] = shorter[bin];
  }
  return held;
}
