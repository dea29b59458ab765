import { PALETTE_SIZE } from '../../constants/Palettes';
import { LOWEST_DBM, type AmplitudeWindow } from '../../services/spectrum/history/levelRange';
import {
  DB_PER_STEP,
  LEVEL_STEPS,
  type WaterfallHistory,
} from '../../services/spectrum/history/waterfall';
import { clamp } from '../../services/units';
import { CellPaths, type CellPath } from '../Drawing/cellPaths';
import { columnsOf, type Columns } from '../Drawing/columns';
import type { FrequencyAxis } from '../Drawing/frequencyAxis';

export const LINES_PER_STRIP = 8;
/** The narrowest column, so that a one-bin carrier can be seen at arm's length. */
const CELL_DP = 2;
/** A little under two minutes, since a scan takes a moment to begin. */
const FIRST_FILL_MS = 110_000;
const MIN_SHOWN_ROWS = 4;

/**
 * The waterfall in physical pixels. Anything thinner than one fades or leaves seams, so rows are
 * pooled into lines, and bins into columns, by their maximum, and every edge is a whole pixel.
 */
export interface Geometry {
  columns: Columns;
  pixelsPerDp: number;
  widthPixels: number;
  rowsPerLine: number;
  visibleLines: number;
  pixelsPerLine: number;
}

/**
 * How many rows the height is divided into. On a slow scan these are few, so that a minute fills
 * half of it, and they double whenever it is full, up to the depth that was set.
 */
export function shownDepth(depth: number, rows: number, rowMs = 0): number {
  let shown = depth;
  while (shown * rowMs > FIRST_FILL_MS && shown / 2 >= Math.max(rows, MIN_SHOWN_ROWS)) shown /= 2;
  return Math.ceil(shown);
}

/** The lines of a strip that lie just above a pause or a lost cable. */
export function breakLines(
  history: WaterfallHistory,
  { rowsPerLine }: Geometry,
  strip: number,
): number[] {
  const lines = new Set<number>();
  const rows = LINES_PER_STRIP * rowsPerLine;
  for (let row = strip * rows; row < (strip + 1) * rows; row++) {
    if (history.row(row)?.followsBreak) lines.add(Math.floor(row / rowsPerLine));
  }
  return [...lines];
}

export function geometryOf(
  freqsHz: Float64Array,
  axis: FrequencyAxis,
  height: number,
  depth: number,
  pixelsPerDp: number,
): Geometry {
  const heightPixels = Math.max(1, Math.floor(height * pixelsPerDp));
  const rowsPerLine = Math.ceil(depth / heightPixels);
  const visibleLines = Math.ceil(depth / rowsPerLine);
  const widthPixels = Math.round(axis.width * pixelsPerDp);
  const cellPixels = Math.ceil(CELL_DP * pixelsPerDp);
  const columns = columnsOf(freqsHz, { ...axis, width: widthPixels }, cellPixels);
  const pixelsPerLine = heightPixels / visibleLines;
  return { columns, pixelsPerDp, widthPixels, rowsPerLine, visibleLines, pixelsPerLine };
}

/** How far the first `lines` lines of the scan reach. */
export function pixelsOf({ pixelsPerLine }: Geometry, lines: number): number {
  return Math.round(lines * pixelsPerLine);
}

/** The palette's colour for each step of a row. Levels outside the window take those at its edges. */
export function coloursOfSteps({ ampTopDbm, ampBottomDbm }: AmplitudeWindow): Uint8Array {
  return Uint8Array.from({ length: LEVEL_STEPS }, (_, step) => {
    const share = (LOWEST_DBM + step * DB_PER_STEP - ampBottomDbm) / (ampTopDbm - ampBottomDbm);
    return clamp(Math.floor(share * PALETTE_SIZE), 0, PALETTE_SIZE - 1);
  });
}

/** A strip repeats the top line of the one under it, so that no seam can open between them. */
export const lowestLineOf = (strip: number): number => Math.max(0, strip * LINES_PER_STRIP - 1);

/** One strip's cells, newest line on top. */
export function stripPaths(
  history: WaterfallHistory,
  geometry: Geometry,
  colourOfStep: Uint8Array,
  strip: number,
): CellPath[] {
  const { columns, rowsPerLine } = geometry;
  const { firstBins } = columns;
  const endLine = (strip + 1) * LINES_PER_STRIP;
  const paths = new CellPaths(columns.edges);
  for (let line = lowestLineOf(strip); line < endLine; line++) {
    let colours: Uint8Array | undefined;
    for (let number = line * rowsPerLine; number < (line + 1) * rowsPerLine; number++) {
      const levels = history.row(number)?.levels;
      if (!levels) continue;
      colours ??= new Uint8Array(firstBins.length - 1);
      for (let column = 0; column < colours.length; column++) {
        for (let bin = firstBins[column]; bin < firstBins[column + 1]; bin++) {
          const colour = colourOfStep[levels[bin]];
          if (colour > colours[column]) colours[column] = colour;
        }
      }
    }
    if (!colours) continue;
    const [bottom, top] = [pixelsOf(geometry, line), pixelsOf(geometry, line + 1)];
    paths.addRow(colours, pixelsOf(geometry, endLine) - top, top - bottom, -1);
  }
  return paths.paths;
}
