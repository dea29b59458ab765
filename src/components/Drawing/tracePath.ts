import { UNSWEPT } from '../../services/spectrum/history/maxHold';
import type { Columns } from './columns';

/** Turning a fraction into text is slow, and a plot has few enough of them to keep. */
const TEXTS: string[] = [];
const toTenths = (value: number): string => (TEXTS[Math.round(10 * value)] ??= value.toFixed(1));

/** A line through each column's highest and lowest bin, so that no carrier and no gap is lost. */
export function tracePath(
  levels: Float32Array,
  { firstBins, centres }: Columns,
  toY: (level: number) => number,
): string {
  const y = (bin: number): string => toTenths(toY(levels[bin]));
  let [path, pen] = ['', 'M'];
  for (let column = 0; firstBins[column] < levels.length; column++) {
    let highest = firstBins[column];
    let lowest = highest;
    for (let bin = highest + 1; bin < firstBins[column + 1]; bin++) {
      if (levels[bin] > levels[highest]) highest = bin;
      if (levels[bin] < levels[lowest]) lowest = bin;
    }
    if (levels[lowest] === UNSWEPT) lowest = highest;
    if (levels[highest] === UNSWEPT) {
      pen = 'M';
      continue;
    }
    path += `${pen}${toTenths(centres[column])} ${y(Math.min(highest, lowest))}`;
    if (highest !== lowest) path += `V${y(Math.max(highest, lowest))}`;
    pen = 'L';
  }
  return path;
}
