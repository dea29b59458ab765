import type { Span } from '../services/units';
import { PLACEHOLDER_SPAN } from '../store/saved/savedState';
import { useSavedStore } from '../store/saved/savedStore';
import { useScanStore } from '../store/scan/scanStore';

/** The span of the scan on screen, or else of the one to come. */
export function useShownSpan(): Span {
  const scanned = useScanStore((state) => state.span);
  const saved = useSavedStore((state) => state.lastConfig.span);
  return scanned ?? saved ?? PLACEHOLDER_SPAN;
}
