import type { Detection } from '../detect/detector';
import { liesOnSignals, noiseLevel } from '../floor/noiseLevel';
import { movingMedian } from '../maths/filters';
import { lowestOver, mean, median, toDb, toPower } from '../maths/statistics';
import { biasShare, MAX_BIAS_DB, WINDOWS } from '../trace/bias';
import { noiseBins } from './noiseBins';

export const BIAS_REFUSALS = {
  clamped: 'The analyzer clamps its noise floor here, so the noise cannot be measured.',
  noNoise: 'Signals fill this span. Scan a span with some quiet in it.',
  notNoise: `The floor here varies too much to be noise: it would need over ${MAX_BIAS_DB} dB.`,
};

const MAX_FRAMES = 40;
const MIN_FRAMES = 5;
/** Wide scans reach this in a few frames, and need not wait for forty slow ones. */
const WANTED_SAMPLES = 12_000;
const SAMPLES_PER_GROUP = 200;
/** A carrier's skirt can pass for noise, so bins beside a signal count only where noise is scarce. */
const SCARCE_BINS = 12;
/** Noise never reads this far over its average. A burst does, and spoils the bins beside it too. */
const BURST_DB = 13;
/** Free noise seldom lands on its lowest reading; clamped noise does so all the time. */
const CLAMPED_SHARE = 0.2;

/** How many frames of this many bins make a full survey. */
export function framesToSurvey(bins: number): number {
  return Math.max(MIN_FRAMES, Math.min(MAX_FRAMES, Math.ceil(WANTED_SAMPLES / bins)));
}

export type BiasMeasurement = { constants: number[] } | { refusal: string };

/** From the frames since a tap on Measure: its result, or how far it has come. */
export function measureBias(frames: readonly Detection[]): BiasMeasurement | { progress: number } {
  const progress = frames.length / framesToSurvey(frames[0].rawDbm.length);
  return progress < 1 ? { progress } : new NoiseSurvey(frames).constants();
}

/** The raw noise of some frames, on the newest one's noise bins. No setting has a say in it. */
export class NoiseSurvey {
  readonly refusal?: string;
  /** The samples of a few neighbouring bins each. */
  private readonly groups: Float32Array[] = [];
  private readonly samplesDbm: number[] = [];

  constructor(frames: readonly Detection[]) {
    const newest = frames[frames.length - 1];
    const level = noiseLevel(newest);
    const { noiseDbm, shiftDb } = level;
    const bins = noiseBins(newest, level);
    const clear = bins.filter(
      (bin, at) => (bins[at - 1] ?? bin - 1) === bin - 1 && (bins[at + 1] ?? bin + 1) === bin + 1,
    );
    const isBurst = (rawDbm: Float32Array, bin: number): boolean =>
      rawDbm[bin] >= newest.longDbm[bin] + shiftDb + BURST_DB;
    let group: number[] = [];
    for (const bin of clear.length < SCARCE_BINS ? bins : clear) {
      for (const { rawDbm } of frames) {
        if (!isBurst(rawDbm, bin - 1) && !isBurst(rawDbm, bin) && !isBurst(rawDbm, bin + 1))
          group.push(rawDbm[bin]);
      }
      if (group.length < SAMPLES_PER_GROUP) continue;
      this.addGroup(group);
      group = [];
    }
    if (this.groups.length === 0 && group.length > 0) this.addGroup(group);
    else this.samplesDbm.push(...group);

    const isFilled = liesOnSignals(noiseDbm, newest, shiftDb);
    if (isFilled || this.groups.length === 0) this.refusal = BIAS_REFUSALS.noNoise;
    else if (this.isClamped()) this.refusal = BIAS_REFUSALS.clamped;
  }

  get meanPowerDbm(): number {
    return meanPowerOf(this.samplesDbm);
  }

  /** How far a median over `window` samples of this noise lies under its mean power. */
  shortfallDb(window: number): number {
    const shortfalls = this.groups.map(
      (levels) => meanPowerOf(levels) - mean(movingMedian(levels, window, 0)),
    );
    // A group of neighbours shares a level even on a slope, and their median shrugs off spurs.
    return median(shortfalls);
  }

  /** For each window in turn, the bias constant that puts the trace on the mean noise power. */
  constants(): BiasMeasurement {
    if (this.refusal) return { refusal: this.refusal };
    const shortfallsDb = WINDOWS.map((window) => Math.max(0, this.shortfallDb(window)));
    if (Math.max(...shortfallsDb) > MAX_BIAS_DB) return { refusal: BIAS_REFUSALS.notNoise };
    // A window of 1 adds no bias, whatever the constant.
    const constantAt = (index: number): number => shortfallsDb[index] / biasShare(WINDOWS[index]);
    return { constants: WINDOWS.map((_, index) => Number(constantAt(index || 1).toFixed(2))) };
  }

  private addGroup(samplesDbm: number[]): void {
    this.groups.push(Float32Array.from(samplesDbm));
    this.samplesDbm.push(...samplesDbm);
  }

  private isClamped(): boolean {
    const { samplesDbm } = this;
    const lowest = lowestOver(samplesDbm);
    return (
      samplesDbm.filter((level) => level === lowest).length > CLAMPED_SHARE * samplesDbm.length
    );
  }
}

function meanPowerOf(levelsDbm: ArrayLike<number>): number {
  return toDb(mean(new Float64Array(levelsDbm).map(toPower)));
}
