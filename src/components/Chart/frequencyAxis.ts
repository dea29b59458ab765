import { clamp, type Span } from '../../services/units';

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
