// How the trace's quality is measured, for the tests and the bench alike.
import { mean, standardDeviation, toDb, toPower } from '../src/services/spectrum/maths/statistics';
import type { Frame } from '../src/services/spectrum/scanProcessor';
import { playRecording, type Playback } from './playRecording';
import { binRange } from './recordings';
import { referenceFloor } from './reference';
import type { Sweeps } from './scenes';

const SETTLING_FRAMES = 10;
export const settled = <Item>(frames: Item[]): Item[] => frames.slice(SETTLING_FRAMES);
export const shareOf = <Item>(items: Item[], test: (item: Item) => boolean): number =>
  mean(items.map((item) => Number(test(item))));

const isKept = (frame: Frame, bin: number): boolean =>
  frame.smoothDbm[bin] >= frame.rawDbm[bin] - 1;

function share(frames: Frame[], bins: number[], test: typeof isKept): number {
  return mean(settled(frames).flatMap((frame) => bins.map((bin) => Number(test(frame, bin)))));
}

/** Sends sweeps through the stand-in's bytes, the link and the processing. */
export async function play(sweepsDbm: Sweeps, playback?: Playback): Promise<Frame[]> {
  const bins = { startHz: 500e6, stepHz: 100e3, points: sweepsDbm[0].length };
  return (await playRecording({ ...bins, sweepsDbm }, playback)).frames;
}

export function meanPowerDb(sweeps: ArrayLike<number>[], bins: number[]): number {
  return toDb(mean(sweeps.flatMap((sweep) => bins.map((bin) => toPower(sweep[bin])))));
}

/** Adds steady carriers, as power, `aboveDb` over the mean noise. */
export function withCarriers(noise: Sweeps, bins: number[], aboveDb: number): Sweeps {
  const power = toPower(meanPowerDb(noise, binRange(0, noise[0].length - 1)) + aboveDb);
  return noise.map((sweep) =>
    sweep.map((level, bin) => (bins.includes(bin) ? toDb(toPower(level) + power) : level)),
  );
}

/** Local maxima 15 dB over the 20th percentile that drop 15 dB within 3 bins on each side. */
export function strongSpikes(frames: Frame[]): Record<'found' | 'kept' | 'listed', number> {
  const spikes = frames.flatMap((frame) => {
    const raw = [...frame.rawDbm];
    const least = referenceFloor(raw) + 15;
    const drops = (bin: number, side: number): boolean =>
      raw[bin] >= raw[bin + side] &&
      [1, 2, 3].some((step) => raw[bin + side * step] <= raw[bin] - 15);
    return [...raw.keys()]
      .filter((bin) => raw[bin] >= least && drops(bin, -1) && drops(bin, 1))
      .map((bin) => ({ frame, bin }));
  });
  const isListed = (frame: Frame, bin: number): boolean =>
    frame.peaks.some(({ signal }) => Math.abs(signal.centre - bin) < 1.5);
  const count = (test: typeof isKept): number =>
    spikes.filter(({ frame, bin }) => test(frame, bin)).length;
  return { found: spikes.length, kept: count(isKept), listed: count(isListed) };
}

export function keptShare(frames: Frame[], bins: number[]): number {
  return share(frames, bins, isKept);
}

/** A median always carries the bias, so only a bin taken for a signal reads exactly its raw level. */
export function takenForSignalShare(frames: Frame[], bins: number[]): number {
  return share(frames, bins, ({ smoothDbm, rawDbm }, bin) => smoothDbm[bin] === rawDbm[bin]);
}

/** Puts a rack of carriers on half of the noise, and gives how its bins read. */
export async function rack(
  noise: Sweeps,
  { period = 4, width = 2, aboveDb = 30 } = {},
): Promise<{ free: number; kept: number }> {
  const half = binRange(0, noise[0].length / 2 - 1);
  const carriers = half.filter((bin) => bin % period < width);
  const gaps = half.filter((bin) => bin % period >= width);
  const frames = await play(withCarriers(noise, carriers, aboveDb));
  const noiseDbm = meanPowerDb(noise, gaps);
  return {
    free: share(frames, gaps, ({ smoothDbm }, bin) => Math.abs(smoothDbm[bin] - noiseDbm) <= 8),
    kept: keptShare(frames, carriers),
  };
}

/** How many times lower the sigma across the bins is than raw. */
export function rippleGain(frames: Frame[], bins: number[]): number {
  const ripple = (trace: 'rawDbm' | 'smoothDbm'): number =>
    mean(settled(frames).map((frame) => standardDeviation(bins.map((bin) => frame[trace][bin]))));
  return ripple('rawDbm') / ripple('smoothDbm');
}

/** The trace's mean less the mean noise power, over the frames that follow Measure's forty. */
export async function biasErrorDb(
  sweeps: Sweeps,
  bins: number[],
  playback?: Playback,
): Promise<number> {
  const frames = (await play(sweeps, { measures: true, ...playback })).slice(40);
  const raws = frames.map(({ rawDbm }) => rawDbm);
  const traceDbm = mean(frames.flatMap(({ smoothDbm }) => bins.map((bin) => smoothDbm[bin])));
  return traceDbm - meanPowerDb(raws, bins);
}
