/** A bin that has not been swept since max hold began. */
export const UNSWEPT = -Infinity;

export function emptyMaxHold(bins: number): Float32Array {
  return new Float32Array(bins).fill(UNSWEPT);
}

/** A copy of `heldDbm`, raised to the levels of the bins from `first` up to, but without, `end`. */
export function holdMaximum(
  heldDbm: Float32Array,
  levelsDbm: Float32Array,
  first = 0,
  end = levelsDbm.length,
): Float32Array {
  const next = heldDbm.slice();
  for (let bin = first; bin < end; bin++)
    if (levelsDbm[bin] > next[bin]) next[bin] = levelsDbm[bin];
  return next;
}
