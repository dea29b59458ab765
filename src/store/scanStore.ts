import { create } from 'zustand';
import type { ConnectionState } from '../services/analyzer/link';
import type { LinkError } from '../services/analyzer/linkErrors';
import type { Density } from '../services/spectrum/density';
import type { MaxHold } from '../services/spectrum/maxHold';
import type { Frame } from '../services/spectrum/scanProcessor';
import type { Reading } from '../services/spectrum/signalDetector';
import type { WaterfallHistory } from '../services/spectrum/waterfallHistory';

export interface ScanResults {
  /** The newest frame, or as much of a scan's first frame as has arrived. */
  frame?: Frame;
  /** Under 1 while the first frame of a scan, or the first after a replug, is arriving. */
  progress: number;
  maxHold?: MaxHold;
  /** Both grow in place, so each comes with a count that changes when it should be redrawn. */
  density?: { layer: Density; frames: number };
  waterfall?: { history: WaterfallHistory; rows: number };
  readings: readonly Reading[];
}

export interface ScanState extends ScanResults {
  connection: ConnectionState;
  error?: LinkError;
  isSimulated: boolean;
  /** The scan has been interrupted since `frame` was measured. */
  isStale: boolean;
}

export const NO_RESULTS: ScanResults = {
  frame: undefined,
  progress: 1,
  maxHold: undefined,
  density: undefined,
  waterfall: undefined,
  readings: [],
};

export const useScanStore = create<ScanState>(() => ({
  connection: 'disconnected',
  isSimulated: false,
  isStale: false,
  ...NO_RESULTS,
}));

export function selectIsConnected({ connection }: ScanState): boolean {
  return connection === 'scanning' || connection === 'paused';
}

/** Frames are coming, or will once the analyzer answers. */
export function selectIsRunning({ connection }: ScanState): boolean {
  return connection === 'scanning' || connection === 'configuring';
}

export function selectHasWholeFrame({ readings }: ScanState): boolean {
  return readings.length > 0;
}

export function selectIsGreyed(state: ScanState): boolean {
  return state.isStale || !selectIsConnected(state);
}
