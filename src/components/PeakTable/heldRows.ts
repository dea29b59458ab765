import { snrDb as snrOf } from '../../services/spectrum/floor/noiseFloor';
import { MAX_PEAKS, type Peak } from '../../services/spectrum/peaks/peakTracker';
import { reachOf } from '../../services/spectrum/peaks/signal';
import type { Frame } from '../../services/spectrum/scanProcessor';
import type { PeakOrder } from '../../store/saved/savedState';

export interface Row {
  peak: Peak;
  /** A signal that is `missed` has been away for too few frames to be `gone`. */
  state: 'on' | 'missed' | 'gone';
}

const rowOf = (peak: Peak): Row => ({ peak, state: 'on' });

/** No row moves, since a finger may be on its way to it. New signals join at the end while there is room. */
export function updatedRows(rows: Row[], frame: Frame): Row[] {
  const free = new Map(frame.allPeaks.map((peak) => [peak.id, peak]));
  const take = (peak?: Peak): Peak | undefined => (peak && free.delete(peak.id) ? peak : undefined);
  const byId = rows.map(({ peak }) => take(free.get(peak.id)));
  const held = rows.map(({ peak }, index): Row => {
    const { centre } = peak.signal;
    const isInPlace = ({ signal }: Peak): boolean =>
      Math.abs(signal.centre - centre) <= reachOf(signal);
    const now = byId[index] ?? take([...free.values()].find(isInPlace));
    if (now) return rowOf(now);
    if (!frame.recentIds.includes(peak.id)) return { peak, state: 'gone' };
    const levelDbm = frame.smoothDbm[Math.round(centre)];
    const snrDb = snrOf(levelDbm, frame.noiseFloorDbm);
    return { peak: { ...peak, levelDbm, snrDb, confidence: 'low' }, state: 'missed' };
  });
  return [...held, ...frame.peaks.filter(({ id }) => free.has(id)).map(rowOf)].slice(0, MAX_PEAKS);
}

/** The frame's peaks and, room allowing, those that it only just missed, in order. */
export function tidiedRows(rows: Row[], frame: Frame | undefined, order: PeakOrder): Row[] {
  return [...(frame?.peaks ?? []).map(rowOf), ...rows.filter(({ state }) => state === 'missed')]
    .slice(0, MAX_PEAKS)
    .sort(({ peak: a }, { peak: b }) =>
      order === 'level' ? b.levelDbm - a.levelDbm : a.freqHz - b.freqHz,
    );
}
