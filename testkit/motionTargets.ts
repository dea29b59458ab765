// The targets on scenes that move, and how each is measured.
import { mean } from '../src/services/spectrum/maths/statistics';
import type { Frame } from '../src/services/spectrum/scanProcessor';
import { seededRandom } from '../src/services/standIn/random';
import { NOISE_DBM, type Carrier, type Fading } from '../src/services/standIn/scenes';
import * as scenes from './movingScenes';
import { play, settled, shareOf } from './quality';
import { binOf, hasFormulasFloor, rowsOn, signalAt, sweepsOfAir } from './signalQuality';
import { target, type Target } from './targets';

/** A frame, and what was on the air in it. */
export type Seen = Frame & ReturnType<scenes.MovingAir>;

const RUNS = 8;
const FRAMES = 50;

export async function watch(
  airAt: scenes.MovingAir,
  seed: number,
  fading?: Fading,
): Promise<Seen[]> {
  const airs = Array.from({ length: FRAMES }, (_, frame) => airAt(frame));
  const staging = { bins: scenes.BINS, frames: 1, fading };
  const frames = await play(
    airs.flatMap((air, frame) => sweepsOfAir({ ...air, seed: seed * FRAMES + frame }, staging)),
  );
  return settled(frames.map((frame, at) => ({ ...frame, ...airs[at] })));
}

/** Rows on nothing, and each signal's second, with room in the table or not. */
export function falseRows(seen: Seen): number {
  const all = { ...seen, peaks: seen.allPeaks };
  return all.peaks.length - seen.carriers.filter((it) => rowsOn(all, it) > 0).length;
}

function listedShare(frames: Seen[], counts: (signal: Carrier, seen: Seen) => boolean): number {
  const signals = frames.flatMap((seen) =>
    seen.carriers.filter((it) => counts(it, seen)).map((it) => rowsOn(seen, it)),
  );
  return shareOf(signals, (rows) => rows > 0);
}

const isStrong = ({ freqHz, levelDbm }: Carrier, { pathDb }: Seen): boolean =>
  levelDbm + (pathDb?.(freqHz) ?? 0) >= NOISE_DBM + 15;

const floorErrorDb = ({ noiseFloorDbm, noiseDbm = NOISE_DBM }: Seen): number =>
  Math.abs(noiseFloorDbm - noiseDbm);

const RETUNED_FRAME = 30;
function retuning(seed: number): scenes.MovingAir {
  return (frame) => ({
    carriers: [signalAt(500 + (seed % 10) / 10 + (frame < RETUNED_FRAME ? 0 : 0.25), 1, 40)],
  });
}

function tvAlone(seed: number): scenes.MovingAir {
  const { channels } = scenes.city(seededRandom(seed));
  return () => ({ carriers: channels });
}

export function motionTargets(fading: () => Fading | undefined, seed = 1): Target[] {
  /** Plays each run once, however many targets read it. */
  const runsOf = (scene: (seed: number) => scenes.MovingAir): (() => Promise<Seen[][]>) => {
    let runs: Promise<Seen[][]> | undefined;
    const seeds = Array.from({ length: RUNS }, (_, run) => RUNS * seed + run);
    return () => (runs ??= Promise.all(seeds.map((it) => watch(scene(it), it, fading()))));
  };
  type Row = [name: string, unit: string, Target['bound'], (frames: Seen[]) => number];
  const on = (title: string, scene: Parameters<typeof runsOf>[0], rows: Row[]): Target[] => {
    const runs = runsOf(scene);
    return rows.map(([name, unit, bound, measure]) =>
      target(`${title}: ${name}`, unit, bound, async () => measure((await runs()).flat())),
    );
  };
  const fewFalseRows: Row[] = [
    ['false rows', 'a frame', { atMost: 0.3 }, (frames) => mean(frames.map(falseRows))],
    ['most false rows', 'rows', { atMost: 4 }, (frames) => Math.max(...frames.map(falseRows))],
  ];
  const rightRows: Row[] = [
    ...fewFalseRows,
    ['signals 15 dB up with a row', '%', { atLeast: 98 }, (it) => listedShare(it, isStrong)],
  ];
  const floorOnNoise: Row = [
    'worst floor error',
    'dB',
    { atMost: 3 },
    (frames) => Math.max(...frames.map(floorErrorDb)),
  ];
  const rowsOnBlock = ({ peaks }: Seen): number =>
    peaks.filter(({ freqHz }) => binOf(freqHz) < 0.7 * scenes.BINS).length;

  return [
    ...on('TV steps', scenes.steppingTv, rightRows),
    ...on('All sway', scenes.swayingCity, rightRows),
    ...on('Still ripple', scenes.rippledTv, rightRows),
    ...on('Noise moves, empty band', (it) => scenes.movingNoise(it, 0), [
      ...fewFalseRows,
      floorOnNoise,
      ["the formula's floor", '%', { atLeast: 99.5 }, (it) => shareOf(it, hasFormulasFloor)],
    ]),
    ...on('Noise moves, full band', (it) => scenes.movingNoise(it, 0.9), [
      ...fewFalseRows,
      floorOnNoise,
    ]),
    ...on('Bursts', scenes.bursts, [
      [
        'with a row, at the worst width',
        '%',
        { atLeast: 95 },
        (frames) => {
          const widths = new Set(frames.flatMap((it) => it.carriers.map(({ widthHz }) => widthHz)));
          return Math.min(
            ...[...widths].map((hz) => listedShare(frames, (it) => it.widthHz === hz)),
          );
        },
      ],
      ['ghosts', 'a frame', { atMost: 0.1 }, (frames) => mean(frames.map(falseRows))],
    ]),
    ...on('A retune by a quarter bin', retuning, [
      [
        'worst error',
        'bins',
        { atMost: 0.1 },
        (frames) =>
          Math.max(
            ...frames.map(({ peaks, carriers: [{ freqHz }] }) =>
              Math.min(...peaks.map((peak) => Math.abs(binOf(peak.freqHz) - binOf(freqHz)))),
            ),
          ),
      ],
    ]),
    ...on('Seven adjacent channels', scenes.channelBlock, [
      ['fewest rows', 'rows', { atLeast: 1 }, (frames) => Math.min(...frames.map(rowsOnBlock))],
      ['most rows', 'rows', { atMost: 7 }, (frames) => Math.max(...frames.map(rowsOnBlock))],
      floorOnNoise,
    ]),
    ...on('TV alone', tvAlone, [
      [
        'carriers on its edges',
        'rows',
        { atMost: 0 },
        (frames) =>
          frames.flatMap((seen) =>
            seen.carriers
              .flatMap(({ freqHz, widthHz = 0 }) => [freqHz - widthHz / 2, freqHz + widthHz / 2])
              .filter((freqHz) => rowsOn(seen, { freqHz, widthHz: 3e5 }) > 0),
          ).length,
      ],
    ]),
  ];
}
