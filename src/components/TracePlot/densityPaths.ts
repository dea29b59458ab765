import type { Density } from '../../services/spectrum/density';
import { LEVEL_BUCKETS } from '../../store/readouts';
import { CellPaths, type CellPath } from '../Chart/cellPaths';
import type { Columns } from '../Chart/columns';

/** The share of frames at which each colour begins. Any hit at all shows. */
const SHARES = [0, 0.03, 0.08, 0.16, 0.3, 0.55];

/** Rows are buckets, from the top down. A column shows its busiest bin. */
export function densityPaths(
  density: Density,
  { firstBins, edges }: Columns,
  height: number,
): CellPath[] {
  const { counts, lowestBucket, highestBucket, frames } = density;
  const width = firstBins.length - 1;
  const least = SHARES.map((share) => Math.max(1, Math.ceil(share * frames)));
  // Zero is empty, so colours are stored one higher.
  const cells = new Uint8Array(LEVEL_BUCKETS * width);
  for (let column = 0; column < width; column++) {
    for (let bin = firstBins[column]; bin < firstBins[column + 1]; bin++) {
      for (let bucket = lowestBucket[bin]; bucket <= highestBucket[bin]; bucket++) {
        const count = counts[bin * LEVEL_BUCKETS + bucket];
        const cell = (LEVEL_BUCKETS - 1 - bucket) * width + column;
        while (cells[cell] < least.length && count >= least[cells[cell]]) cells[cell]++;
      }
    }
  }
  const paths = new CellPaths(edges);
  for (let row = 0; row < LEVEL_BUCKETS; row++) {
    const [top, bottom] = [row, row + 1].map((edge) => Math.round((edge * height) / LEVEL_BUCKETS));
    paths.addRow(cells.subarray(row * width, (row + 1) * width), top, bottom - top, 0);
  }
  return paths.paths.map((path) => ({ ...path, colour: path.colour - 1 }));
}
