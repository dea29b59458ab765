// Each quality target once: the tests hold them, and the bench prints them.
import type { Frame } from '../src/services/spectrum/scanProcessor';
import type { Fading } from '../src/services/standIn/scenes';
import type { Playback } from './playRecording';
import * as quality from './quality';
import { NOISE_BINS, recordingNames, sweepsOf } from './recordings';
import * as signals from './signalQuality';

export type Bound = { atMost: number } | { atLeast: number };

export interface Target {
  name: string;
  unit: string;
  bound: Bound;
  measure(): Promise<number>;
}

export const meets = (value: number, bound: Bound): boolean =>
  'atMost' in bound ? value <= bound.atMost : value >= bound.atLeast;

export const target = (
  name: string,
  unit: string,
  bound: Bound,
  measure: Target['measure'],
): Target => ({
  name,
  unit,
  bound,
  measure: async () => (unit === '%' ? 100 : 1) * (await measure()),
});

const played = (name: string, playback?: Playback): Promise<Frame[]> =>
  quality.play(sweepsOf(name), playback);
const CROWDED = ['dtv-845-855', 'uhf-470-600'];

async function allFrames(names: string[]): Promise<Frame[]> {
  return (await Promise.all(names.map((name) => played(name)))).flat();
}

/** On scenes whose truth is known. `fading` gives the noise, where it is not the stand-in's. */
export function sceneTargets(fading: () => Fading | undefined, seed = 1): Target[] {
  return [
    target('Floor within 3 dB, at the worst occupancy', '%', { atLeast: 95 }, () =>
      signals.floorShare(fading(), seed),
    ),
    target('One row for a signal 10 dB up, at the worst width', '%', { atLeast: 95 }, async () =>
      Math.min(...(await signals.oneRowShares(10, fading(), seed))),
    ),
    target('One row for a signal 35 dB up, at the worst width', '%', { atLeast: 95 }, async () =>
      Math.min(...(await signals.oneRowShares(35, fading(), seed))),
    ),
    target('Rows on a tilt and a step', 'a frame', { atMost: 0.2 }, () =>
      signals.rowsOnSlope(fading(), seed),
    ),
    target('Worst frequency error, 20 dB up', 'bins', { atMost: 0.25 }, () =>
      signals.frequencyErrorBins(fading(), seed),
    ),
    target('A carrier as strong as the noise kept', '%', { atLeast: 90 }, () =>
      signals.faintShare(fading(), seed),
    ),
    target('Error of the mean noise power', 'dB', { atMost: 0.3 }, () =>
      signals.meanNoiseErrorDb(fading(), seed),
    ),
  ];
}

export const RECORDING_TARGETS: Target[] = [
  target('Strong spikes kept', '%', { atLeast: 99 }, async () => {
    const { found, kept } = quality.strongSpikes(await allFrames(recordingNames()));
    return kept / found;
  }),
  target('Strong spikes of wifi-bursts listed in their frame', '%', { atLeast: 99 }, async () => {
    const { found, listed } = quality.strongSpikes(await played('wifi-bursts'));
    return listed / found;
  }),
  target('Weak carrier kept: wifi-bursts, bin 70', '%', { atLeast: 90 }, async () =>
    quality.keptShare(await played('wifi-bursts'), [70]),
  ),
  target('Weak carrier kept: 8 dB over noise-137', '%', { atLeast: 90 }, async () =>
    quality.keptShare(
      await quality.play(quality.withCarriers(sweepsOf('noise-137'), [40], 8)),
      [40],
    ),
  ),
  target(
    'Free bins in a rack that read free',
    '%',
    { atLeast: 95 },
    async () => (await quality.rack(sweepsOf('noise-137'))).free,
  ),
  ...CROWDED.map((name, index) =>
    target(`Highest floor on ${name}`, 'dBm', { atMost: [-100, -97][index] }, async () =>
      Math.max(...(await played(name)).map((it) => it.noiseFloorDbm)),
    ),
  ),
  target("Frames of the others with the formula's floor", '%', { atLeast: 99.5 }, async () => {
    const frames = await allFrames(recordingNames().filter((name) => !CROWDED.includes(name)));
    return quality.shareOf(frames, signals.hasFormulasFloor);
  }),
  target('Frames of fm-93m9 with exactly one row', '%', { atLeast: 95 }, async () =>
    signals.shareOfFrames(await played('fm-93m9'), ({ peaks }) => peaks.length === 1),
  ),
  target('Frames of noise-137 with a row', '%', { atMost: 2 }, async () =>
    signals.shareOfFrames(await played('noise-137'), ({ peaks }) => peaks.length > 0),
  ),
  ...Object.entries(NOISE_BINS).flatMap(([name, bins]) => [
    target(`${name}: noise taken for a signal`, '%', { atMost: 0.05 }, async () =>
      quality.takenForSignalShare(await played(name), bins),
    ),
    target(`${name}: ripple`, 'x lower', { atLeast: 1.8 }, async () =>
      quality.rippleGain(await played(name), bins),
    ),
    target(`${name}: ripple, steadied`, 'x lower', { atLeast: 3 }, async () =>
      quality.rippleGain(await played(name, { steadyFloor: true }), bins),
    ),
    target(`${name}: error after Measure`, 'dB', { atMost: 0.25 }, async () =>
      Math.abs(await quality.biasErrorDb(sweepsOf(name), bins)),
    ),
  ]),
];
