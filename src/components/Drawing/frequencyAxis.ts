import { clamp, type Span } from '../../services/units';
import type { Aim } from '../../store/scan/markerActions';

/** The x axis that the plot, the waterfall and the markers share. */
export interface FrequencyAxis extends Span {
  width: number;
}

export function xOf({ startHz, stopHz, width }: FrequencyAxis, freqHz: number): number {
  return clamp((width * (freqHz - startHz)) / (stopHz - startHz), 0, width);
}

export function frequencyAt({ startHz, stopHz, width }: FrequencyAxis, x: number): number {
  return startHz + (x / width) * (stopHz - startHz);
}

export function aimAt(axis: FrequencyAxis, x: number, reachDp: number): Aim {
  return { nearHz: frequencyAt(axis, x), reachHz: frequencyAt(axis, reachDp) - axis.startHz };
}
