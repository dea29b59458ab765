import type { Peak } from '../../services/spectrum/peaks/peakTracker';
import type { Frame } from '../../services/spectrum/scanProcessor';
import type { PeakOrder } from '../../store/savedState';

export interface Row {
  /** Stays with the row, whichever peak fills it. */
  key: number;
  peak: Peak;
  /** For how many updates its signal has been gone. */
  goneFor: number;
}

/** Bursts would lengthen the table without end, so past this a new one takes the longest-gone row. */
const MAX_ROWS = 60;
const SAME_PLACE_BINS = 1.5;

export function sortedRows(frame: Frame | undefined, order: PeakOrder): Row[] {
  const peaks = [...(frame?.peaks ?? [])];
  if (order === 'level') peaks.sort((a, b) => b.levelDbm - a.levelDbm);
  return peaks.map((peak) => ({ key: peak.id, peak, goneFor: 0 }));
}

/** No row moves, since a finger may be on its way to it. A signal that comes back has its old row. */
export function settledRows(rows: Row[], { peaks, allPeaks }: Frame): Row[] {
  const free = new Map(allPeaks.map((peak) => [peak.id, peak]));
  const take = (peak?: Peak): Peak | undefined => (peak && free.delete(peak.id) ? peak : undefined);
  const isAt = ({ signal }: Peak, { peak }: Row): boolean =>
    Math.abs(signal.centre - peak.signal.centre) <= SAME_PLACE_BINS;
  const byId = rows.map(({ peak }) => take(free.get(peak.id)));
  const next = rows.map((row, index) => {
    const peak = byId[index] ?? take([...free.values()].find((it) => isAt(it, row)));
    return peak ? { ...row, peak, goneFor: 0 } : { ...row, goneFor: row.goneFor + 1 };
  });

  for (const peak of peaks.filter(({ id }) => free.has(id))) {
    const key = 1 + Math.max(0, ...next.map((row) => row.key));
    const longest = next.reduce(
      (worst, row, at) => (row.goneFor > next[worst].goneFor ? at : worst),
      0,
    );
    const isFull = next.length >= MAX_ROWS && next[longest].goneFor > 0;
    next[isFull ? longest : next.length] = { key, peak, goneFor: 0 };
  }
  return next;
}
