import type { StitchedFrame } from '../services/analyzer/scan';
import { sameBins } from '../services/spectrum/bins';
import { processPartialFrame, ScanProcessor } from '../services/spectrum/scanProcessor';
import { snapMarkers } from './markerStore';
import { useSavedStore } from './savedStore';
import { NO_RESULTS, useScanStore } from './scanStore';

/** Density counts every frame, but is costly to draw and changes slowly. */
const DENSITY_REDRAW_MS = 400;

let processor: ScanProcessor | undefined;
let densityShownAt = -Infinity;

export function clearResults(): void {
  processor = undefined;
  useScanStore.setState(NO_RESULTS);
}

export function takeFrame({ progress, ...raw }: StitchedFrame): void {
  const { lastConfig } = useSavedStore.getState();
  if (progress < 1) {
    // After a replug the last whole frame stays up until there is another.
    const partial = processor
      ? {}
      : { frame: processPartialFrame(raw, lastConfig), isStale: false };
    return useScanStore.setState({ progress, ...partial });
  }

  if (!processor || !sameBins(processor.freqsHz, raw.freqsHz)) {
    processor = new ScanProcessor(raw.freqsHz, lastConfig);
  }
  const frame = processor.process(raw);
  const { maxHold, density, waterfall, readings } = processor;
  useScanStore.setState((state) => {
    const isDensityDue =
      state.density?.layer !== density ||
      Math.abs(raw.completedAt - densityShownAt) >= DENSITY_REDRAW_MS;
    if (isDensityDue) densityShownAt = raw.completedAt;
    return {
      frame,
      progress,
      maxHold,
      readings,
      isStale: false,
      density: isDensityDue ? { layer: density, frames: density.frames } : state.density,
      waterfall: { history: waterfall, rows: waterfall.total },
    };
  });
  if (waterfall.total === 1) snapMarkers();
}

export function resetMaxHold(): void {
  processor?.resetMaxHold();
  useScanStore.setState({ maxHold: undefined });
}

export function resetDensity(): void {
  processor?.resetDensity();
  useScanStore.setState({ density: undefined });
}
