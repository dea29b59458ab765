import type { Columns } from '../Chart/columns';

/** A line through each column's highest and lowest bin, so that no carrier and no gap is lost. */
export function tracePath(
  levels: Float32Array,
  { firstBins, centres }: Columns,
  toY: (level: number) => number,
): string {
  const y = (bin: number): number => Math.round(10 * toY(levels[bin])) / 10;
  let path = '';
  for (let column = 0; firstBins[column] < levels.length; column++) {
    let highest = firstBins[column];
    let lowest = highest;
    for (let bin = highest + 1; bin < firstBins[column + 1]; bin++) {
      if (levels[bin] > levels[highest]) highest = bin;
      if (levels[bin] < levels[lowest]) lowest = bin;
    }
    path += `${column === 0 ? 'M' : 'L'}${centres[column]} ${y(Math.min(highest, lowest))}`;
    if (highest !== lowest) path += `V${y(Math.max(highest, lowest))}`;
  }
  return path;
}
