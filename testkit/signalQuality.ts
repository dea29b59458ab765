// How the floor and the peaks are measured on scenes whose truth is known.
import { mean } from '../src/services/spectrum/maths/statistics';
import type { Frame } from '../src/services/spectrum/scanProcessor';
import { NoiseSurvey } from '../src/services/spectrum/survey/noiseSurvey';
import { seededRandom } from '../src/services/standIn/random';
import {
  NOISE_DBM,
  noisyScene,
  type Air,
  type Carrier,
  type Fading,
} from '../src/services/standIn/scenes';
import { playRecording, type Playback } from './playRecording';
import { settled, shareOf } from './quality';
import { referenceFloor } from './reference';

export interface Staging extends Playback {
  bins?: number;
  frames?: number;
  fading?: Fading;
}

const START_HZ = 500e6;
const STEP_HZ = 100e3;

export const hzOf = (bin: number): number => START_HZ + bin * STEP_HZ;
export const binOf = (hz: number): number => (hz - START_HZ) / STEP_HZ;

/** A signal over `width` bins from `first`. One that is a single bin wide is an unmodulated carrier. */
export function signalAt(first: number, width: number, aboveDb: number): Carrier {
  const freqHz = hzOf(first + (width - 1) / 2);
  return { freqHz, widthHz: (width - 1) * STEP_HZ, levelDbm: NOISE_DBM + aboveDb };
}

export function sweepsOfAir(
  air: Air,
  { bins = 112, frames = 30, fading }: Staging = {},
): number[][] {
  const scene = noisyScene(air, fading);
  const where = { startHz: START_HZ, stepHz: STEP_HZ, points: bins };
  return Array.from({ length: frames }, () => scene(where) ?? []);
}

export function stage(
  air: Air,
  { bins, frames, fading, ...playback }: Staging = {},
): ReturnType<typeof playRecording> {
  const sweepsDbm = sweepsOfAir(air, { bins, frames, fading });
  const recording = { startHz: START_HZ, stepHz: STEP_HZ, points: sweepsDbm[0].length, sweepsDbm };
  return playRecording(recording, playback);
}

export function shareOfFrames(frames: Frame[], test: (frame: Frame) => boolean): number {
  return shareOf(settled(frames), test);
}

/** The listed peaks that lie on a signal, give or take a bin and a half. */
export function rowsOn(
  { peaks, freqsHz }: Frame,
  { freqHz, widthHz = 0 }: Omit<Carrier, 'levelDbm'>,
): number {
  const reachHz = widthHz / 2 + 1.5 * (freqsHz[1] - freqsHz[0]);
  return peaks.filter((peak) => Math.abs(peak.freqHz - freqHz) <= reachHz).length;
}

export function oneRowShare(frames: Frame[], signal: Omit<Carrier, 'levelDbm'>): number {
  return shareOfFrames(frames, (frame) => rowsOn(frame, signal) === 1);
}

/** Channels 15 to 40 dB up over a share of the bins, with the free ones in gaps of 3 or more. */
export function occupiedBand(bins: number, occupied: number, seed: number): Air {
  const random = seededRandom(seed);
  const free = Math.ceil(bins * (1 - occupied));
  const gaps = Math.max(2, Math.min(Math.floor(free / 3), Math.round(bins / 60)));
  const carriers = Array.from({ length: occupied > 0 ? gaps + 1 : 0 }, (_, index) => {
    const [from, to] = [index, index + 1].map((it) =>
      Math.round(((bins - free) * it) / (gaps + 1)),
    );
    const first = from + Math.round((free * index) / gaps);
    // Its skirts take a bin on each side.
    return signalAt(first + 1, to - from - 2, 15 + 25 * random() ** 2);
  });
  return { seed, carriers };
}

export const hasFormulasFloor = ({ noiseFloorDbm, smoothDbm }: Frame): boolean =>
  Math.abs(noiseFloorDbm - referenceFloor([...smoothDbm])) < 1e-3;

/**
 * The least share of frames with the floor within 3 dB of the mean noise power. On an empty span
 * it is right when it is the formula's.
 */
export async function floorShare(fading?: Fading, seed = 1): Promise<number> {
  const shares: number[] = [];
  for (const bins of [112, 700]) {
    for (const occupied of [0, 0.5, 0.7, 0.74, 0.77, 0.8, 0.85, 0.9, 0.95]) {
      const staging = { bins, fading, frames: bins > 112 ? 30 : 110 };
      const { frames } = await stage(occupiedBand(bins, occupied, seed++), staging);
      const isOnNoise = (it: Frame): boolean => Math.abs(it.noiseFloorDbm - NOISE_DBM) <= 3;
      shares.push(shareOfFrames(frames, occupied > 0 ? isOnNoise : hasFormulasFloor));
    }
  }
  return Math.min(...shares);
}

/** The least share of frames in which a signal has exactly one row, over widths of 1 to 60 bins. */
export async function oneRowShares(aboveDb: number, fading?: Fading, seed = 1): Promise<number[]> {
  const widths = [1, 2, 3, 5, 7, 9, 10, 11, 12, 14, 20, 35, 60];
  const shares = widths.map((): number[] => []);
  for (let run = 0; run < 4; run++) {
    let first = run / 4;
    const carriers = widths.map((width) => signalAt((first += 25 + width) - width, width, aboveDb));
    const { frames } = await stage({ seed: seed + run, carriers }, { bins: 560, fading });
    carriers.forEach((carrier, index) => shares[index].push(oneRowShare(frames, carrier)));
  }
  return shares.map(mean);
}

/** Rows a frame on 2,281 bins of noise with a tilt of 8 dB and a step of 5. */
export async function rowsOnSlope(fading?: Fading, seed = 1): Promise<number> {
  const rows: number[] = [];
  for (const [db, stepBin] of [
    [8, 700],
    [-8, 1800],
  ]) {
    const tilt = { startHz: hzOf(0), stopHz: hzOf(2280), db };
    const sweepsDbm = sweepsOfAir({ seed: seed++, tilt }, { bins: 2281, fading }).map((sweep) =>
      sweep.map((level, bin) => (bin < stepBin ? level : level + 5)),
    );
    const { frames } = await playRecording({
      startHz: START_HZ,
      stepHz: STEP_HZ,
      points: 2281,
      sweepsDbm,
    });
    rows.push(...settled(frames).map(({ peaks }) => peaks.length));
  }
  return mean(rows);
}

/** The worst error, in bins, of carriers 20 dB up at every tenth of a bin. */
export async function frequencyErrorBins(fading?: Fading, seed = 1): Promise<number> {
  const carriers = Array.from({ length: 10 }, (_, index) => signalAt(10 + 20.1 * index, 1, 20));
  const { frames } = await stage({ seed, carriers }, { bins: 210, fading });
  const errorsHz = settled(frames).flatMap(({ peaks }) =>
    carriers.map(({ freqHz }) => Math.min(...peaks.map((peak) => Math.abs(peak.freqHz - freqHz)))),
  );
  return Math.max(...errorsHz) / STEP_HZ;
}

/** The share of frames, after 60, in which a carrier as strong as the noise reads as measured. */
export async function faintShare(fading?: Fading, seed = 1): Promise<number> {
  const bins = [15, 40, 70, 95];
  const carriers = bins.map((bin) => signalAt(bin, 1, 0));
  const { frames } = await stage({ seed, carriers }, { frames: 160, fading });
  return mean(
    frames
      .slice(60)
      .flatMap((it) => bins.map((bin) => Number(it.smoothDbm[bin] === it.rawDbm[bin]))),
  );
}

/** The worst error of the mean noise power, among carriers and a TV channel, after 10 frames. */
export async function meanNoiseErrorDb(fading?: Fading, seed = 1): Promise<number> {
  const carriers = [
    signalAt(20, 55, 25),
    ...[90, 120.5, 126.3, 200].map((bin) => signalAt(bin, 1, 30)),
  ];
  const errorsDb: number[] = [];
  for (const smoothing of [
    {},
    { smoothWindow: 15, steadyFloor: true },
    { keepNarrowSignals: false },
  ]) {
    const { detections } = await stage(
      { seed: seed++, carriers },
      { bins: 224, frames: 10, fading, ...smoothing },
    );
    errorsDb.push(new NoiseSurvey(detections).meanPowerDbm - NOISE_DBM);
  }
  return Math.max(...errorsDb.map(Math.abs));
}
