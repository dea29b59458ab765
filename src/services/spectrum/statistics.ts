/** Puts the value of the given rank in its sorted place, with nothing larger before it. */
function selectInPlace(values: Float32Array, rank: number): void {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const pivot = values[(low + high) >> 1];
    let left = low;
    let right = high;
    while (left <= right) {
      while (values[left] < pivot) left++;
      while (values[right] > pivot) right--;
      if (left <= right) {
        const swapped = values[left];
        values[left++] = values[right];
        values[right--] = swapped;
      }
    }
    if (rank <= right) high = right;
    else if (rank >= left) low = left;
    else return;
  }
}

/** Interpolates linearly between ranks. `values` must not be empty. */
export function percentile(values: ArrayLike<number>, share: number): number {
  const copy = new Float32Array(values);
  const position = share * (copy.length - 1);
  const rank = Math.floor(position);
  selectInPlace(copy, rank);
  if (rank === position) return copy[rank];
  let next = Infinity;
  for (let i = rank + 1; i < copy.length; i++) if (copy[i] < next) next = copy[i];
  return copy[rank] + (next - copy[rank]) * (position - rank);
}

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function standardDeviation(values: readonly number[]): number {
  const centre = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - centre) ** 2)));
}

export const toPower = (db: number): number => 10 ** (db / 10);
export const toDb = (power: number): number => 10 * Math.log10(power);
