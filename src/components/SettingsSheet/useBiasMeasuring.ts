import { useCallback, useEffect, useMemo, useState } from 'react';
import { BiasMeter } from '../../services/spectrum/survey/biasMeter';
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
      const detection =
        state.detections === before.detections ? undefined : state.detections.at(-1);
      const result = selectIsRunning(state) ? detection && meter.add(detection) : NOT_SCANNING;
      if (!result) return detection && setStatus({ progress: meter.progress });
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
