import { BiasMeter, type BiasMeasurement } from '../services/spectrum/biasMeter';
import { selectIsRunning, useScanStore, type ScanState } from './scanStore';

const NOT_SCANNING = { refusal: 'Measuring needs a running scan.' };

/** Measures the bias constant on the next live frames. Gives the function that cancels it. */
export function measureBias(
  window: number,
  onProgress: (progress: number) => void,
  onResult: (result: BiasMeasurement) => void,
): () => void {
  const meter = new BiasMeter(window);
  const check = (state: ScanState): void => {
    if (selectIsRunning(state) && meter.progress < 1) return onProgress(meter.progress);
    cancel();
    onResult(meter.progress < 1 ? NOT_SCANNING : meter.result());
  };
  const cancel = useScanStore.subscribe((state, before) => {
    const reading = state.readings[state.readings.length - 1];
    if (reading && state.readings !== before.readings) meter.add(reading);
    check(state);
  });
  check(useScanStore.getState());
  return cancel;
}
