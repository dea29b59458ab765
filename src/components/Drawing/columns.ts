import { xOf, type FrequencyAxis } from './frequencyAxis';

/** Bins grouped for drawing. With more bins than room, those in one cell share a column. */
export interface Columns {
  /** Column i holds the bins from `firstBins[i]` up to, but without, `firstBins[i + 1]`. */
  firstBins: number[];
  centres: number[];
  /** Column i reaches from `edges[i]` to `edges[i + 1]`. */
  edges: number[];
}

export function columnsOf(freqsHz: ArrayLike<number>, axis: FrequencyAxis, cellWidth = 1): Columns {
  const columns: Columns = { firstBins: [], centres: [], edges: [] };
  const lastCell = Math.ceil(axis.width / cellWidth) - 1;
  const bins = freqsHz.length;
  let [cell, firstX, previousX] = [-1, 0, 0];
  for (let bin = 0; bin < bins; bin++) {
    const x = xOf(axis, freqsHz[bin]);
    const binCell = Math.min(lastCell, Math.floor(x / cellWidth));
    if (binCell !== cell) {
      [cell, firstX] = [binCell, x];
      columns.firstBins.push(bin);
      // On whole cells, so that no column is too thin to be seen.
      const edge = Math.ceil((previousX + x) / 2 / cellWidth) * cellWidth;
      columns.edges.push(bin === 0 ? 0 : Math.min(edge, cell * cellWidth));
    }
    columns.centres[columns.firstBins.length - 1] = Math.round(5 * (firstX + x)) / 10;
    previousX = x;
  }
  columns.firstBins.push(bins);
  columns.edges.push(axis.width);
  return columns;
}

export function evenColumns(bins: number, width: number): Columns {
  const positions = Array.from({ length: bins }, (_, bin) => bin);
  return columnsOf(positions, { startHz: 0, stopHz: bins - 1, width });
}
