import { create } from 'zustand';
import { isRunning } from '../../services/analyzer/link/linkStates';
import { NO_SCAN, type LiveScan, type ScanSnapshot } from '../../services/scan/liveScan';

export interface ScanState extends ScanSnapshot {
  /** It lives as long as the process, and publishes the rest of this state. */
  owner?: LiveScan;
  isSimulated: boolean;
}

export const useScanStore = create<ScanState>(() => ({ ...NO_SCAN, isSimulated: false }));

export function selectIsConnected({ connection }: ScanState): boolean {
  return connection === 'scanning' || connection === 'paused';
}

/** Frames are coming, or will once the analyzer answers. */
export function selectIsRunning({ connection }: ScanState): boolean {
  return isRunning(connection);
}

export function selectHasWholeFrame({ wholeFrames }: ScanState): boolean {
  return wholeFrames > 0;
}

/** The bins before this one show live measurement. The rest are grey. */
export function selectLiveBins(state: ScanState): number {
  return selectIsConnected(state) ? state.liveBins : 0;
}

export function selectIsGreyed(state: ScanState): boolean {
  return selectLiveBins(state) === 0;
}
