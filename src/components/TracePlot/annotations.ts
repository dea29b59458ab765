import type { Peak } from '../../services/spectrum/peaks/peakTracker';
import type { Frame } from '../../services/spectrum/scanProcessor';
import { clamp } from '../../services/units';
import { xOf, type FrequencyAxis } from '../Drawing/frequencyAxis';
import { yOf, type LevelAxis } from '../Drawing/levelAxis';
import { shownLevel } from '../Drawing/shownLevel';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Its box holds the flag and, over that, any count. */
export interface Flag extends Box {
  /** The strongest of those that it stands for. */
  peak: Peak;
  count: number;
}

interface Plot {
  width: number;
  topY: number;
  xOf(freqHz: number): number;
  yOf(levelDbm: number): number;
}

/** Where a frame's frequencies and levels lie on the two axes. */
export function plotOf({ noiseFloorDbm }: Frame, axis: FrequencyAxis, levels: LevelAxis): Plot {
  return {
    width: axis.width,
    topY: levels.topY,
    xOf: (freqHz) => xOf(axis, freqHz),
    yOf: (levelDbm) => yOf(levels, shownLevel(levelDbm, noiseFloorDbm, levels.mode)),
  };
}

export const FLAG = { width: 9, height: 7, rise: 3 };
/** Room for two digits. */
const COUNT = { width: 13, height: 11 };

function overlap(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

/** A flag over each peak, strongest first. Peaks too close for their own share one, with a count. */
export function placeFlags(peaks: readonly Peak[], plot: Plot): Flag[] {
  const groups: { peak: Peak; x: number; count: number }[] = [];
  for (const peak of [...peaks].sort((a, b) => b.levelDbm - a.levelDbm)) {
    const x = plot.xOf(peak.freqHz);
    const group = groups.find((it) => Math.abs(it.x - x) < FLAG.width);
    if (group) group.count++;
    else groups.push({ peak, x, count: 1 });
  }
  return groups.map(({ peak, x, count }) => {
    const height = FLAG.height + (count > 1 ? COUNT.height : 0);
    const top = Math.max(plot.topY, Math.round(plot.yOf(peak.levelDbm)) - FLAG.rise - height);
    return { peak, count, left: x - COUNT.width / 2, top, width: COUNT.width, height };
  });
}

/** A place for a name over or beside its flag that is clear of the obstacles and of the traces, if any is. */
export function placeName(
  flag: Box,
  { width, height }: Pick<Box, 'width' | 'height'>,
  plot: Plot,
  obstacles: readonly Box[],
  isOverTraces: (box: Box) => boolean,
): Box | undefined {
  const centre = flag.left + flag.width / 2;
  const beside = flag.top + flag.height - height;
  return [
    { left: clamp(centre - width / 2, 0, plot.width - width), top: flag.top - height - 2 },
    { left: flag.left + flag.width + 1, top: beside },
    { left: flag.left - width - 1, top: beside },
  ]
    .map(({ left, top }) => ({ left: Math.round(left), top, width, height }))
    .find(
      (box) =>
        box.top >= plot.topY &&
        box.left >= 0 &&
        box.left + width <= plot.width &&
        !obstacles.some((other) => overlap(box, other)) &&
        isOverTraces(box),
    );
}
