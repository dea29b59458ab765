/** Interpolates linearly between ranks. `values` must not be empty. */
export function percentile(values: ArrayLike<number>, share: number): number {
  const sorted = new Float32Array(values).sort();
  const rank = share * (sorted.length - 1);
  const below = sorted[Math.floor(rank)];
  return below + (sorted[Math.ceil(rank)] - below) * (rank % 1);
}

export const median = (values: ArrayLike<number>): number => percentile(values, 0.5);

// These three run from `first` to `last`, both included.

export function lowestOver(values: ArrayLike<number>, first = 0, last = values.length - 1): number {
  let lowest = Infinity;
  for (let index = first; index <= last; index++)
    if (values[index] < lowest) lowest = values[index];
  return lowest;
}

export function highestOver(
  values: ArrayLike<number>,
  first = 0,
  last = values.length - 1,
): number {
  let highest = -Infinity;
  for (let index = first; index <= last; index++)
    if (values[index] > highest) highest = values[index];
  return highest;
}

export function meanOver(values: ArrayLike<number>, first: number, last: number): number {
  let sum = 0;
  for (let index = first; index <= last; index++) sum += values[index];
  return sum / (last - first + 1);
}

export function mean(values: ArrayLike<number>): number {
  return meanOver(values, 0, values.length - 1);
}

export function standardDeviation(values: readonly number[]): number {
  const centre = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - centre) ** 2)));
}

export const toPower = (db: number): number => 10 ** (db / 10);
export const toDb = (power: number): number => 10 * Math.log10(power);
