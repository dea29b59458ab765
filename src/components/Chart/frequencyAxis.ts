import type { Span } from '../../store/readouts';

/** The x axis that the plot, the waterfall and the markers share. */
export interface FrequencyAxis extends Span {
  width: number;
}

export function xOf({ startHz, stopHz, width }: FrequencyAxis, freqHz: number): number {
  const x = (width * (freqHz - startHz)) / (stopHz - startHz);
  return x < 0 ? 0 : x > width ? width : x;
}

export function frequencyAt({ startHz, stopHz, width }: FrequencyAxis, x: number): number {
  return startHz + (x / width) * (stopHz - startHz);
}
