import type { Peak } from '../../services/spectrum/peaks/peakTracker';
import { clamp } from '../../services/units';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Flag extends Box {
  peak: Peak;
}

export interface Plot {
  width: number;
  topY: number;
  xOf(freqHz: number): number;
  yOf(levelDbm: number): number;
}

const FLAG = { width: 9, height: 7, rise: 3 };
const MAX_STACKED_FLAGS = 4;

function overlap(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

/** A flag over each peak, strongest first. One that would cover another goes above it, if there is room. */
export function placeFlags(peaks: readonly Peak[], plot: Plot): Flag[] {
  const { width, height, rise } = FLAG;
  const flags: Flag[] = [];
  for (const peak of [...peaks].sort((a, b) => b.levelDbm - a.levelDbm)) {
    const left = plot.xOf(peak.freqHz) - width / 2;
    const lowest = Math.max(plot.topY, Math.round(plot.yOf(peak.levelDbm)) - rise - height);
    for (let step = 0; step < MAX_STACKED_FLAGS; step++) {
      const flag = { peak, left, top: lowest - step * (height + 1), width, height };
      if (flag.top < plot.topY || flags.some((other) => overlap(flag, other))) continue;
      flags.push(flag);
      break;
    }
  }
  return flags;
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
