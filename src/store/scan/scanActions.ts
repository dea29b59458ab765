import type { Layer } from '../../services/scan/heldLayers';
import { formatRange } from '../../services/units';
import { DISPLAY_SETTINGS, scanSettingsOf, type ScanConfig } from '../saved/savedState';
import { saveConfig, useSavedStore } from '../saved/savedStore';
import { offerUndo, showToast } from '../views/toastStore';
import { liveScan, offerScanBack } from './scanOwner';
import { useScanStore } from './scanStore';

export function playOrPause(): void {
  const { link } = liveScan();
  if (useScanStore.getState().connection === 'paused') link.play();
  else link.pause();
}

/** Saves the changed settings and starts a new scan with them. */
export function startNewScan(change: Partial<ScanConfig>): void {
  const before = useSavedStore.getState().lastConfig;
  saveConfig(change);
  const after = useSavedStore.getState().lastConfig;
  const undoDisplay = (): void => {
    const now = useSavedStore.getState().lastConfig;
    const unchanged = DISPLAY_SETTINGS.filter((names) =>
      names.every((it) => now[it] === after[it]),
    );
    saveConfig(Object.fromEntries(unchanged.flat().map((name) => [name, before[name]])));
  };

  const scan = liveScan();
  const undo = scan.restart(scanSettingsOf(after));
  if (undo) offerScanBack(undo, undoDisplay);
  const { span } = after;
  const isDue = (): boolean =>
    !scan.showsItsSettings && useSavedStore.getState().lastConfig.span === span;
  if (!span || !isDue()) return;
  const range = formatRange(span.startHz, span.stopHz);
  showToast(`${range} is scanned once an analyzer is connected`, {
    isProblem: false,
    holds: isDue,
  });
}

function reset(layer: Layer, name: string): void {
  const { run, canRun } = liveScan().reset(layer);
  offerUndo(`${name} was reset`, run, canRun);
}

export const resetMaxHold = (): void => reset('maxHold', 'Max hold');
export const resetDensity = (): void => reset('density', 'Density');
