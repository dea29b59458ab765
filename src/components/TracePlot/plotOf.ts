import type { Frame } from '../../services/spectrum/scanProcessor';
import { xOf, type FrequencyAxis } from '../Drawing/frequencyAxis';
import { shownLevel } from '../Drawing/shownLevel';
import type { Plot } from './annotations';
import { yOf, type LevelAxis } from '../Drawing/levelAxis';

/** Where a frame's frequencies and levels lie on the two axes. */
export function plotOf({ noiseFloorDbm }: Frame, axis: FrequencyAxis, levels: LevelAxis): Plot {
  return {
    width: axis.width,
    topY: levels.topY,
    xOf: (freqHz) => xOf(axis, freqHz),
    yOf: (levelDbm) => yOf(levels, shownLevel(levelDbm, noiseFloorDbm, levels.mode)),
  };
}
