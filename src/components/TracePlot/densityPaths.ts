import { LEVEL_BUCKETS, type Density } from '../../services/spectrum/history/density';
import { LOWEST_DBM, type AmplitudeWindow } from '../../services/spectrum/history/levelRange';
import { clamp } from '../../services/units';
import { CellPaths, type CellPath } from '../Drawing/cellPaths';
import type { Columns } from '../Drawing/columns';

/** The share of frames at which each colour begins. Any hit at all shows. */
const SHARES = [0, 0.03, 0.08, 0.16, 0.3, 0.55];
const MAX_ROWS = 64;

/** Rows are whole buckets, and levels outside the window lie on its edge. A column shows its busiest bin. */
export function densityPaths(
  { counts, lowestBucket, highestBucket, frames }: Density,
  { firstBins, edges }: Columns,
  { ampTopDbm, ampBottomDbm }: AmplitudeWindow,
  height: number,
): CellPath[] {
  const bottomBucket = Math.floor(ampBottomDbm - LOWEST_DBM);
  const buckets = Math.ceil(ampTopDbm - LOWEST_DBM) - bottomBucket;
  const bucketsPerRow = Math.ceil(buckets / MAX_ROWS);
  const rows = Math.ceil(buckets / bucketsPerRow);
  const rowOf = Uint8Array.from({ length: LEVEL_BUCKETS }, (_, bucket) =>
    clamp(Math.floor((bucket - bottomBucket) / bucketsPerRow), 0, rows - 1),
  );

  const width = firstBins.length - 1;
  const least = SHARES.map((share) => Math.max(1, Math.ceil(share * frames)));
  // Zero is empty, so colours are stored one higher.
  const cells = new Uint8Array(rows * width);
  for (let column = 0; column < width; column++) {
    for (let bin = firstBins[column]; bin < firstBins[column + 1]; bin++) {
      let count = 0;
      for (let bucket = lowestBucket[bin]; bucket <= highestBucket[bin]; bucket++) {
        if (rowOf[bucket] !== rowOf[bucket - 1]) count = 0;
        count += counts[bin * LEVEL_BUCKETS + bucket];
        const cell = rowOf[bucket] * width + column;
        while (cells[cell] < least.length && count >= least[cells[cell]]) cells[cell]++;
      }
    }
  }

  const yOfRow = (row: number): number => {
    const levelDbm = LOWEST_DBM + bottomBucket + row * bucketsPerRow;
    return Math.round(height * clamp((ampTopDbm - levelDbm) / (ampTopDbm - ampBottomDbm), 0, 1));
  };
  const paths = new CellPaths(edges);
  for (let row = 0; row < rows; row++) {
    const top = yOfRow(row + 1);
    paths.addRow(cells.subarray(row * width, (row + 1) * width), top, yOfRow(row) - top, 0);
  }
  return paths.paths.map((path) => ({ ...path, colour: path.colour - 1 }));
}
