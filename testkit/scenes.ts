import type { Bins } from '../src/services/analyzer/wire/subBand';
import type { Frame } from '../src/services/spectrum/scanProcessor';
import { seededRandom } from '../src/services/standIn/random';
import type { Air, Scene } from '../src/services/standIn/scenes';
import type { Span } from '../src/services/units';

export type Sweeps = number[][];

export const mhz = (start: number, stop: number): Span => ({
  startHz: Math.round(start * 1e6),
  stopHz: Math.round(stop * 1e6),
});

/** A level that gives its frequency away: one bin off is several dB off. */
export const signatureDbm = (hz: number): number =>
  -55 + 20 * Math.sin(hz / 130e3) + 15 * Math.sin(hz / 7.7e6);

export const signatureScene: Scene = ({ startHz, stepHz, points }) =>
  Array.from({ length: points }, (_, bin) => signatureDbm(startHz + bin * stepHz));

/** The bins whose level is not the signature's, beyond the wire's half-dB steps. */
export function misplacedBins({ freqsHz, rawDbm }: Frame): number[] {
  return [...freqsHz.subarray(0, rawDbm.length)].filter(
    (hz, bin) => Math.abs(rawDbm[bin] - signatureDbm(hz)) > 0.4,
  );
}

/** Gaussian noise around `ground(bin, frame)`. */
export function noise({
  seed = 1,
  frames = 200,
  bins = 112,
  sigma = 2.5,
  ground = (_bin: number, _frame: number): number => -100,
} = {}): Sweeps {
  const random = seededRandom(seed);
  const gaussian = (): number =>
    Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  return Array.from({ length: frames }, (_, frame) =>
    Array.from({ length: bins }, (_, bin) => ground(bin, frame) + sigma * gaussian()),
  );
}

/** Raises bins to `level(bin, frame)`, where that gives one. */
export function raise(
  sweeps: Sweeps,
  level: (bin: number, frame: number) => number | undefined,
): Sweeps {
  return sweeps.map((sweep, frame) =>
    sweep.map((it, bin) => Math.max(it, level(bin, frame) ?? it)),
  );
}

/** A random band: a third of it TV channels, a third a dense rack, and carriers all over. */
export function crowdedBand({ startHz, stepHz, points }: Bins, seed: number): Air {
  const random = seededRandom(seed);
  const hz = (bin: number): number => startHz + bin * stepHz;
  const many = <Item>(count: number, make: (index: number) => Item): Item[] =>
    Array.from({ length: Math.ceil(count) }, (_, index) => make(index));
  return {
    seed,
    channels: many(points / 180, (index) => ({
      startHz: hz(60 * index),
      stopHz: hz(60 * index + Math.min(55, points / 3)),
      levelDbm: -90 + 30 * random(),
    })),
    carriers: [
      ...many(points / 9, (index) => ({
        freqHz: hz(points - 3 * index - 2),
        levelDbm: -97 + 40 * random(),
      })),
      ...many(points / 50, () => ({
        freqHz: hz(points * random()),
        levelDbm: -95 + 50 * random(),
        duty: random(),
      })),
    ],
  };
}

/** A city's UHF band: 14 TV channels, and 24 microphones in the gaps, half of them in one rack. */
export const CROWDED_UHF: Required<Pick<Air, 'carriers' | 'channels'>> = {
  channels: [476, 482, 494, 500, 512, 518, 536, 548, 554, 578, 584, 596, 626, 680].map(
    (start, index) => ({
      ...mhz(start + 0.3, start + 5.7),
      levelDbm: -62 - ((index * 7) % 25),
    }),
  ),
  carriers: [
    ...Array.from({ length: 12 }, (_, index) => 506.3 + 0.475 * index),
    ...[472.1, 490.35, 527.2, 532.6, 544.9, 563.4, 571.15, 592.8, 611.5, 640.2, 652.7, 671.25],
  ].map((it, index) => ({ freqHz: Math.round(it * 1e6), levelDbm: -52 - ((index * 11) % 32) })),
};
