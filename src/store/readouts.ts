// The pure helpers that views need to present what the store holds.
import { snrDb } from '../services/spectrum/noiseFloor';
import { formatLevel } from '../services/units';
import type { DisplayMode } from './savedState';

export { tunersOf } from '../services/analyzer/device';
export { LEVEL_STEPS } from '../services/spectrum/amplitude';
export { biasDb, MAX_BIAS_DB } from '../services/spectrum/bias';
export { nearestBin } from '../services/spectrum/bins';
export { LEVEL_BUCKETS } from '../services/spectrum/density';
export { previewSmoothing } from '../services/spectrum/preview';
export * from '../services/units';

export const UNITS: Record<DisplayMode, string> = { dBm: 'dBm', SNR: 'dB' };

export function shownLevel(levelDbm: number, floorDbm: number, mode: DisplayMode): number {
  return mode === 'SNR' ? snrDb(levelDbm, floorDbm) : levelDbm;
}

export function levelText(levelDbm: number, floorDbm: number, mode: DisplayMode): string {
  return `${formatLevel(shownLevel(levelDbm, floorDbm, mode))} ${UNITS[mode]}`;
}
