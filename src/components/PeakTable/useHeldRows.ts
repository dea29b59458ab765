import { useCallback, useEffect, useRef, useState } from 'react';
import { useCalmScan } from '../../hooks/useCalmScan';
import type { Frame } from '../../services/spectrum/scanProcessor';
import type { PeakOrder } from '../../store/saved/savedState';
import { tidiedRows, updatedRows, type Row } from './heldRows';

export interface HeldRows {
  frame?: Frame;
  rows: Row[];
  /** The row that a tap on this place was aimed at. */
  aimedAt: (index: number) => Row;
  sort: (order: PeakOrder) => void;
  /** Nothing is tidied from a touch's start until a while after its end, or after a scroll. */
  hold: () => void;
  release: () => void;
}

const LEFT_ALONE_MS = 4000;
/** A finger that lands this soon after a tidy set out before it. */
const AIM_MS = 500;

/** The table's rows, which keep their places until the table has been left alone. */
export function useHeldRows(order: PeakOrder): HeldRows {
  const frame = useCalmScan((state) => state.frame);
  const [shown, setShown] = useState<{ frame?: Frame; rows: Row[]; beforeTidy?: Row[] }>(() => ({
    frame,
    rows: tidiedRows([], frame, order),
  }));
  const { rows, beforeTidy } = shown;
  if (shown.frame !== frame) {
    const isSameScan = frame && frame.freqsHz === shown.frame?.freqsHz;
    setShown({
      ...shown,
      frame,
      rows: isSameScan ? updatedRows(rows, frame) : tidiedRows([], frame, order),
    });
  }

  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isJustTidied = beforeTidy !== undefined;
  const hold = useCallback(() => clearTimeout(timer.current), []);
  const release = useCallback(() => {
    hold();
    const step = (): void =>
      setShown(({ frame, rows }) =>
        isJustTidied
          ? { frame, rows }
          : { frame, rows: tidiedRows(rows, frame, order), beforeTidy: rows },
      );
    timer.current = setTimeout(step, isJustTidied ? AIM_MS : LEFT_ALONE_MS);
  }, [hold, isJustTidied, order]);
  useEffect(() => {
    release();
    return hold;
  }, [hold, release]);

  return {
    frame,
    rows,
    hold,
    release,
    aimedAt: (index) => beforeTidy?.[index] ?? rows[index],
    sort: (by) => setShown({ frame, rows: tidiedRows(rows, frame, by) }),
  };
}
