import { formatRange } from '../services/units';
import { scanSettingsOf, type ScanConfig } from './savedState';
import { saveConfig, useSavedStore } from './savedStore';
import { liveScan } from './scanOwner';
import { useScanStore } from './scanStore';
import { offerUndo, showToast } from './toastStore';

export function playOrPause(): void {
  const { link } = liveScan();
  if (useScanStore.getState().connection === 'paused') link.play();
  else link.pause();
}

/** Saves the changed settings and starts a new scan with them. */
export function startNewScan(change: Partial<ScanConfig>): void {
  const before = useSavedStore.getState().lastConfig;
  const { frame } = useScanStore.getState();
  saveConfig(change);
  const settings = scanSettingsOf(useSavedStore.getState().lastConfig);
  liveScan().restart(settings, (oldSettings, resume) =>
    offerUndo('A new scan has begun', () => {
      useSavedStore.setState(({ lastConfig: { mode } }) => ({
        lastConfig: { ...before, mode, ...oldSettings },
      }));
      resume();
    }),
  );
  if (frame && frame === useScanStore.getState().frame && settings.span) {
    const range = formatRange(settings.span.startHz, settings.span.stopHz);
    showToast(`${range} is scanned once an analyzer is connected`, { isProblem: false });
  }
}

export function resetMaxHold(): void {
  offerUndo('Max hold was reset', liveScan().reset('maxHold'));
}

export function resetDensity(): void {
  offerUndo('Density was reset', liveScan().reset('density'));
}
