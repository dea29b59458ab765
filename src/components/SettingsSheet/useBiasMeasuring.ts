import { useEffect, useState } from 'react';
import { measureBias } from '../../services/spectrum/survey/noiseSurvey';
import { selectIsRunning, useScanStore } from '../../store/scan/scanStore';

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
    let frames = 0;
    const unsubscribe = useScanStore.subscribe((state, before) => {
      const isRunning = selectIsRunning(state);
      if (isRunning && state.wholeFrames <= before.wholeFrames) return;
      const result = isRunning ? measureBias(state.detections.slice(-++frames)) : NOT_SCANNING;
      if ('progress' in result) return setStatus(result);
      unsubscribe();
      setStatus('refusal' in result ? result : {});
      if ('constants' in result) onMeasured(result.constants);
    });
    return unsubscribe;
  }, [isMeasuring, onMeasured]);
  const start = (): void =>
    setStatus(selectIsRunning(useScanStore.getState()) ? { progress: 0 } : NOT_SCANNING);
  return { ...status, start };
}
