import type { AmplitudeWindow } from '../../services/spectrum/history/levelRange';
import type { ScanConfig } from '../../store/saved/savedState';
import type { FrequencyAxis } from './frequencyAxis';

export interface LevelAxis {
  mode: ScanConfig['mode'];
  /** The levels at the plot's edges, in the mode's unit. */
  top: number;
  bottom: number;
  topY: number;
  bottomY: number;
}

/** What every layer of the plot is drawn on. */
export interface PlotAxes {
  axis: FrequencyAxis;
  levels: LevelAxis;
}

const ROOM_ABOVE = 16;
const ROOM_BELOW = 18;
/** In SNR mode this share of the plot lies under 0 dB, so that the floor stays in plain view. */
const SHARE_UNDER_FLOOR = 0.1;

export function levelAxis(
  mode: ScanConfig['mode'],
  { ampTopDbm, ampBottomDbm }: AmplitudeWindow,
  height: number,
): LevelAxis {
  const range = ampTopDbm - ampBottomDbm;
  const bottom = mode === 'SNR' ? -SHARE_UNDER_FLOOR * range : ampBottomDbm;
  return { mode, top: bottom + range, bottom, topY: ROOM_ABOVE, bottomY: height - ROOM_BELOW };
}

/** A level outside the window is drawn at its edge. */
export function yOf({ top, bottom, topY, bottomY }: LevelAxis, level: number): number {
  if (level >= top) return topY;
  if (level <= bottom) return bottomY;
  return topY + ((bottomY - topY) * (top - level)) / (top - bottom);
}
