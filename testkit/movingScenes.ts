// Scenes in which the user walks: each gives the air of any frame, from a seed.
import { toDb, toPower } from '../src/services/spectrum/maths/statistics';
import { seededRandom, type Random } from '../src/services/standIn/random';
import { NOISE_DBM, type Air, type Carrier } from '../src/services/standIn/scenes';
import { binOf, occupiedBand, signalAt } from './signalQuality';

export type MovingAir = (frame: number) => Air & { carriers: Carrier[] };

export const BINS = 1200;
const CHANNEL_BINS = 60;
/** The frame in which a step comes or a ramp begins. */
const CHANGE_FRAME = 20;

const between = (random: Random, low: number, high: number): number =>
  low + (high - low) * random();
const eitherWay = (random: Random, db: number): number => (random() < 0.5 ? db : -db);

export const raised = (signal: Carrier, db: number): Carrier => ({
  ...signal,
  levelDbm: signal.levelDbm + db,
});

/** Ripple of `depthDb` from top to dip. Odd seeds have the sharp dips of two rays, even ones a sine. */
function ripple(seed: number, depthDb: number, periodBins: number, phase: number): Air['pathDb'] {
  const ratio = toPower(depthDb / 2);
  const echo = (ratio - 1) / (ratio + 1);
  return (hz) => {
    const cosine = Math.cos(2 * Math.PI * (binOf(hz) / periodBins + phase));
    return seed % 2 ? toDb(1 + echo ** 2 + 2 * echo * cosine) : (depthDb / 2) * cosine;
  };
}

/** 8 TV channels and 10 microphones on channels of their own. Every third microphone is digital. */
export function city(random: Random): Record<'channels' | 'microphones', Carrier[]> {
  const starts = Array.from({ length: BINS / CHANNEL_BINS }, (_, slot) => [random(), slot])
    .sort(([a], [b]) => a - b)
    .map(([, slot]) => slot * CHANNEL_BINS);
  return {
    channels: starts.slice(0, 8).map((start) => signalAt(start + 3, 55, between(random, 15, 40))),
    microphones: Array.from({ length: 10 }, (_, index) => {
      const first = starts[8 + (index % 4)] + 6 + 16 * (index >> 2) + 8 * random();
      return signalAt(first, index % 3 ? 1 : 3, between(random, 15, 45));
    }),
  };
}

export function steppingTv(seed: number): MovingAir {
  const random = seededRandom(seed);
  const { channels, microphones } = city(random);
  const db = eitherWay(random, between(random, 3, 8));
  return (frame) => ({
    carriers: [...microphones, ...channels.map((it) => raised(it, frame < CHANGE_FRAME ? 0 : db))],
  });
}

/** Each signal sways 7 dB either way at its own pace, under ripple that drifts along the band. */
export function swayingCity(seed: number): MovingAir {
  const random = seededRandom(seed);
  const { channels, microphones } = city(random);
  const sways = [...microphones, ...channels].map((signal) => {
    const [frames, phase] = [between(random, 8, 30), random()];
    return (frame: number) =>
      raised(signal, 4 + 7 * Math.sin(2 * Math.PI * (frame / frames + phase)));
  });
  const [depthDb, periodBins] = [between(random, 4, 8), between(random, 13, 40)];
  const drift = between(random, 0.02, 0.2);
  return (frame) => ({
    carriers: sways.map((sway) => sway(frame)),
    pathDb: ripple(seed, depthDb, periodBins, drift * frame),
  });
}

export function rippledTv(seed: number): MovingAir {
  const random = seededRandom(seed);
  const { channels, microphones } = city(random);
  const pathDb = ripple(seed, between(random, 6, 10), 13 * (40 / 13) ** random(), random());
  return () => ({ carriers: [...microphones, ...channels], pathDb });
}

/** Half of the seeds step the noise by 4 to 8 dB, and the others ramp it by 10 dB in 20 frames. */
export function movingNoise(seed: number, occupied: number): MovingAir {
  const random = seededRandom(seed);
  const [db, frames] = seed % 2 ? [between(random, 4, 8), 1] : [10, 20];
  const changeDb = seed % 4 < 2 ? db : -db;
  const { carriers = [] } = occupiedBand(BINS, occupied, seed);
  return (frame) => ({
    carriers: carriers.map((it) => raised(it, Math.max(0, changeDb))),
    noiseDbm: NOISE_DBM + changeDb * Math.min(1, Math.max(0, frame + 1 - CHANGE_FRAME) / frames),
  });
}

/** Noise-like bursts 15 dB up, each on in one frame of five. */
export function bursts(seed: number): MovingAir {
  const random = seededRandom(seed);
  const all = [5, 10, 20, 60].map((width, index) =>
    signalAt(100 + 250 * index + random(), width, 15),
  );
  return (frame) => ({ carriers: all.filter((_, index) => (frame + seed + index) % 5 === 0) });
}

/** Seven adjacent channels with shallow dips, noise over a tenth of the span, and a weak channel. */
export function channelBlock(seed: number): MovingAir {
  const random = seededRandom(seed);
  const width = 0.1 * BINS;
  const aboveDb = Array.from({ length: 7 }, () => between(random, 28, 45));
  const channels = aboveDb.map((db, index) => signalAt(width * index, width - 4, db));
  const dips = aboveDb.slice(1).map((db, index) => {
    const dipDb = Math.min(db, aboveDb[index]) - between(random, 5, 12);
    return signalAt(width * (index + 1) - 4, 4, dipDb);
  });
  const weak = signalAt(8 * width, 2 * width, 6);
  const rippleDb = ripple(seed, 8, between(random, 13, 40), random());
  const pathDb = (hz: number): number => (binOf(hz) < 7 * width ? (rippleDb?.(hz) ?? 0) : 0);
  return () => ({ carriers: [...channels, ...dips, weak], pathDb });
}
