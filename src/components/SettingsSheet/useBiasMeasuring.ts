import { useCallback, useEffect, useMemo, useState } from 'react';
import { BiasMeter } from '../../services/spectrum/biasMeter';
import { selectIsRunning, useScanStore } from '../../store/scanStore';

export interface BiasMeasuring {
  /** From 0 to 1 while it measures. */
  progress?: number;
  refusal?: string;
  start: () => void;
}

const NOT_SCANNING = { refusal: 'Measuring needs a running scan.' };

/** Measures the bias constants on the live frames that follow `start`. */
export function useBiasMeasuring(onMeasured: (constants: number[]) => void): BiasMeasuring {
  const [status, setStatus] = useState<Omit<BiasMeasuring, 'start'>>({});
  const isMeasuring = status.progress !== undefined;
  useEffect(() => {
    if (!isMeasuring) return;
    const meter = new BiasMeter();
    const unsubscribe = useScanStore.subscribe((state, before) => {
      const reading = state.readings === before.readings ? undefined : state.readings.at(-1);
      const result = selectIsRunning(state) ? reading && meter.add(reading) : NOT_SCANNING;
      if (!result) return reading && setStatus({ progress: meter.progress });
      unsubscribe();
      setStatus('refusal' in result ? result : {});
      if ('constants' in result) onMeasured(result.constants);
    });
    return unsubscribe;
  }, [isMeasuring, onMeasured]);
  const start = useCallback(
    () => setStatus(selectIsRunning(useScanStore.getState()) ? { progress: 0 } : NOT_SCANNING),
    [],
  );
  return useMemo(() => ({ ...status, start }), [status, start]);
}
