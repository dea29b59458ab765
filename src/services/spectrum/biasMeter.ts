import { biasShare, MAX_BIAS_DB } from './bias';
import { movingMedian } from './filters';
import { liesOnSignals, noiseFloor } from './noiseFloor';
import type { Reading } from './signalDetector';
import { mean, percentile, toDb, toPower } from './statistics';

export type BiasMeasurement = { constant: number } | { refusal: string };

const MAX_FRAMES = 40;
const MIN_FRAMES = 5;
/** Wide scans reach this in a few frames, and need not wait for forty slow ones. */
const WANTED_SAMPLES = 12_000;
const SAMPLES_PER_GROUP = 240;
const MIN_GROUPS = 2;
const NOISE_ABOVE_FLOOR_DB = 3;
/** Free noise seldom lands on its lowest reading; clamped noise does so all the time. */
const CLAMPED_SHARE = 0.2;

export const BIAS_REFUSALS = {
  window: 'A window of 1 takes no median, so there is no bias to measure.',
  clamped: 'The analyzer clamps its noise floor here, so the noise cannot be measured.',
  noNoise: 'Signals fill this span. Scan a span with some quiet in it.',
  tooShort: `Measuring needs ${MIN_FRAMES} frames or more.`,
  notNoise: `The floor here varies too much to be noise: it would need over ${MAX_BIAS_DB} dB.`,
};

/** Works out the bias constant that puts the median trace on the mean noise power. */
export class BiasMeter {
  private readonly frames: (Reading & { medianDbm: Float32Array })[] = [];

  constructor(private readonly window: number) {}

  /** From 0 to 1, at which `result` is due. */
  get progress(): number {
    if (this.window === 1) return 1;
    if (this.frames.length === 0) return 0;
    const wanted = Math.ceil(WANTED_SAMPLES / this.frames[0].rawDbm.length);
    return Math.min(1, this.frames.length / Math.max(MIN_FRAMES, Math.min(MAX_FRAMES, wanted)));
  }

  add(reading: Reading): void {
    const medianDbm = movingMedian(reading.rawDbm, this.window, 0, reading.isSignal);
    this.frames.push({ ...reading, medianDbm });
  }

  result(): BiasMeasurement {
    const { frames } = this;
    if (this.window === 1) return { refusal: BIAS_REFUSALS.window };
    if (frames.length < MIN_FRAMES) return { refusal: BIAS_REFUSALS.tooShort };

    const bins = this.noiseBins();
    const binsPerGroup = Math.ceil(SAMPLES_PER_GROUP / frames.length);
    const filled = frames.filter((it) => liesOnSignals(noiseFloor(it.medianDbm), it.rawDbm));
    if (bins.length < MIN_GROUPS * binsPerGroup || filled.length > frames.length / 2) {
      return { refusal: BIAS_REFUSALS.noNoise };
    }
    if (this.isClamped(bins)) return { refusal: BIAS_REFUSALS.clamped };

    // Groups of neighbours share a level even on a slope, and their median shrugs off stray spurs.
    const gapsDb: number[] = [];
    for (let first = 0; first + binsPerGroup <= bins.length; first += binsPerGroup) {
      const group = bins.slice(first, first + binsPerGroup);
      const powers = frames.flatMap(({ rawDbm }) => group.map((bin) => toPower(rawDbm[bin])));
      const medians = frames.flatMap(({ medianDbm }) => group.map((bin) => medianDbm[bin]));
      gapsDb.push(toDb(mean(powers)) - mean(medians));
    }
    const gapDb = Math.max(0, percentile(gapsDb, 0.5));
    if (gapDb > MAX_BIAS_DB) return { refusal: BIAS_REFUSALS.notNoise };
    return { constant: Math.round((100 * gapDb) / biasShare(this.window)) / 100 };
  }

  /** The bins that never held a signal and lie near the floor. */
  private noiseBins(): number[] {
    const { frames } = this;
    const quiet = Array.from(frames[0].rawDbm.keys()).filter((bin) =>
      frames.every(({ isSignal }) => !isSignal[bin]),
    );
    if (quiet.length === 0) return quiet;
    const levels = quiet.map((bin) => mean(frames.map(({ medianDbm }) => medianDbm[bin])));
    const limit = noiseFloor(levels) + NOISE_ABOVE_FLOOR_DB;
    return quiet.filter((_, index) => levels[index] <= limit);
  }

  private isClamped(bins: number[]): boolean {
    const samples = this.frames.flatMap(({ rawDbm }) => bins.map((bin) => rawDbm[bin]));
    const lowest = percentile(samples, 0);
    return samples.filter((level) => level === lowest).length > CLAMPED_SHARE * samples.length;
  }
}
