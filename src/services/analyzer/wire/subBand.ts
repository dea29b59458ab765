import { KHZ, type Span } from '../../units';

/** Point `i` of a sweep lies at `startHz + i * stepHz`. */
export interface Bins {
  startHz: number;
  stepHz: number;
  points: number;
}

/** A range as it is sent to the analyzer, in whole kHz. */
export interface SubBand extends Span {
  index: number;
  points: number;
  /** The bins that the unit really sweeps for it, where they are not the expected ones. */
  echoed?: Bins;
}

/** How many steps the analyzer divides a sub-band into. */
export function stepsPerSweep(points: number, lastBinAtStop: boolean): number {
  return lastBinAtStop ? points - 1 : points;
}

/** The bins that a unit is expected to echo. It truncates its step to whole Hz. */
export function binsOf({ startHz, stopHz, points }: SubBand, lastBinAtStop: boolean): Bins {
  const stepHz = Math.floor((stopHz - startHz) / stepsPerSweep(points, lastBinAtStop));
  return { startHz, stepHz, points };
}

export function areSameBins(a: Bins, b: Bins): boolean {
  return a.startHz === b.startHz && a.stepHz === b.stepHz && a.points === b.points;
}

/** Whether a retune to the sub-band would change nothing but the rounding of the step. */
export function isTunedTo(now: Bins, band: SubBand, lastBinAtStop: boolean): boolean {
  const sweptHz = now.stepHz * stepsPerSweep(now.points, lastBinAtStop);
  const toleranceHz = Math.max(now.stepHz / 4, 3 * now.points, KHZ / 2);
  return (
    now.startHz === band.startHz &&
    now.points === band.points &&
    Math.abs(band.stopHz - band.startHz - sweptHz) <= toleranceHz
  );
}
