import { useCallback, useSyncExternalStore } from 'react';
import { useScanStore, type ScanState } from '../store/scan/scanStore';

/** Quick enough that a carrier is listed within half a second, and slow enough to be read. */
const READ_OUT_MS = 250;
/** An update that is held back usually goes with the next one, and otherwise after this share more. */
const GRACE = 0.6;

/** Follows the scan a few times a second, for what is read and not watched. */
export function useCalmScan<Value>(
  select: (state: ScanState) => Value,
  periodMs = READ_OUT_MS,
): Value {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let shownAt = -Infinity;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const show = (): void => {
        clearTimeout(timer);
        timer = undefined;
        shownAt = Date.now();
        onChange();
      };
      const unsubscribe = useScanStore.subscribe((state, before) => {
        const sinceMs = Math.abs(Date.now() - shownAt);
        // Only the stream of frames is calmed: a new scan, a reset or a break shows at once.
        const isNextFrame =
          before.frame && state.frame !== before.frame && state.scanId === before.scanId;
        if (state.frame === before.frame && state.markers !== before.markers) return;
        if (!isNextFrame || sinceMs >= periodMs) return show();
        timer ??= setTimeout(show, periodMs * (1 + GRACE) - sinceMs);
      });
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
    [periodMs],
  );
  return useSyncExternalStore(subscribe, () => select(useScanStore.getState()));
}
