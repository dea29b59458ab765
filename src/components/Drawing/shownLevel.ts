import { snrDb } from '../../services/spectrum/floor/noiseFloor';
import { formatLevel } from '../../services/units';
import type { DisplayMode } from '../../store/saved/savedState';

export const UNITS: Record<DisplayMode, string> = { dBm: 'dBm', SNR: 'dB' };

export function shownLevel(levelDbm: number, floorDbm: number, mode: DisplayMode): number {
  return mode === 'SNR' ? snrDb(levelDbm, floorDbm) : levelDbm;
}

export function levelText(levelDbm: number, floorDbm: number, mode: DisplayMode): string {
  return `${formatLevel(shownLevel(levelDbm, floorDbm, mode))} ${UNITS[mode]}`;
}
