import { averageWith, emptyMemory, sliceMemory, spreadWith, type BinMemory } from './binMemory';
import { raiseNewGround } from './newGround';
import { percentileFloor } from './noiseFloor';
import { Relief } from './relief';

/** A frame's measured levels, and what was learnt about them. No setting has a say in it. */
export interface Reading {
  rawDbm: Float32Array;
  /** Its number in the scan, from 1. */
  frame: number;
  memory: BinMemory;
  /** 1 at each bin of a narrow signal that is on in this frame. */
  isSignal: Uint8Array;
  /** 1 at each bin where the average shows a narrow signal, on now or not. */
  isLasting: Uint8Array;
  /** The noise and the wide signals: the average with the narrow ones cut off. */
  groundDbm: Float32Array;
}

// Heights are in sigmas unless their name says dB.
const STRONG_HEIGHT = 3.9;
/** A spike this tall and this steep is kept whatever the noise is thought to be. */
const SPIKE_DB = 15;
const SPIKE_REACH = 3;
/** An average that has started again is unsettled for this many frames. */
const SETTLED_FRAMES = 5;

/** In sigmas of the average. */
const LASTING_HEIGHT = 4.7;
/** Real noise is not quite level, however long it is averaged. */
const LASTING_MIN_DB = 2.1;
/** At an end of the span the ground is seen from one side, and a slope lifts a bin over it. */
const END_BINS = 4;
const END_MIN_DB = 3.2;
/** The bins beside a lasting one, and this little lower, are the rest of its noise-like top. */
const SAME_SIGNAL_DB = 4;
/** A bin that varies this much holds a signal that comes and goes. Its average is neither state. */
const FITFUL_DB = 5.2;
/** A lasting signal is off when it reads this far under its average. */
const OFF_DEPTH = 2.2;
/** It is also off once the last frames together have read this far under it. */
const OFF_DRIFT = 2.6;

export type Past = Pick<Reading, 'frame' | 'memory'>;

export function emptyPast(bins: number): Past {
  return { frame: 0, memory: emptyMemory(bins) };
}

export function slicePast({ frame, memory }: Past, from: number, to: number): Past {
  return { frame, memory: sliceMemory(memory, from, to) };
}

/** Finds a frame's narrow signals: strong ones at once, faint ones over time. It changes nothing. */
export function readFrame(rawDbm: Float32Array, past: Past): Reading {
  const frame = past.frame + 1;
  const { sigmaDb, variationDb } = past.memory;
  const average = averageWith(past.memory, rawDbm);
  const { averageDbm, weight, drift } = average;
  const now = new Relief(rawDbm);
  const overTime = new Relief(averageDbm);
  const isSignal = findStrong(rawDbm, sigmaDb, now);
  const isLasting = findLasting({ ...past.memory, ...average }, overTime);
  const groundDbm = averageDbm.slice();
  const { envelope } = overTime;
  const settledWeight = Math.min(frame, SETTLED_FRAMES);

  for (let bin = 0; bin < rawDbm.length; bin++) {
    const sigma = sigmaDb[bin];
    if (isLasting[bin] === 1) {
      if (rawDbm[bin] >= averageDbm[bin] - OFF_DEPTH * sigma && drift[bin] > -OFF_DRIFT)
        isSignal[bin] = 1;
      groundDbm[bin] = envelope[bin];
    } else if (variationDb[bin] > FITFUL_DB || weight[bin] < settledWeight) {
      // This average says little, so it counts only as far as its neighbours agree.
      groundDbm[bin] = envelope[bin];
    }
  }
  raiseNewGround(groundDbm, now.envelope, past.memory);
  const memory = {
    lastDbm: rawDbm,
    ...average,
    ...spreadWith(past.memory, rawDbm, isSignal, frame),
  };
  return { rawDbm, frame, memory, isSignal, isLasting, groundDbm };
}

function findLasting(
  { averageDbm, weight, sigmaDb, variationDb }: BinMemory,
  relief: Relief,
): Uint8Array {
  const { envelope } = relief;
  const isLasting = new Uint8Array(averageDbm.length);
  for (let bin = 0; bin < averageDbm.length; bin++) {
    const heightDb = averageDbm[bin] - envelope[bin];
    if (heightDb < LASTING_MIN_DB || variationDb[bin] > FITFUL_DB) continue;
    const errorDb = sigmaDb[bin] / Math.sqrt(weight[bin]);
    const leastDb =
      bin < END_BINS || bin >= averageDbm.length - END_BINS ? END_MIN_DB : LASTING_MIN_DB;
    if (!relief.exceeds(bin, Math.max(leastDb, LASTING_HEIGHT * errorDb), errorDb)) continue;
    isLasting[bin] = 1;
    const sameSignalDbm = averageDbm[bin] - Math.min(SAME_SIGNAL_DB, heightDb / 2);
    for (let side = -1; side <= 1; side += 2) {
      let near = bin + side;
      for (
        ;
        isLasting[near] === 0 &&
        envelope[near] < sameSignalDbm &&
        averageDbm[near] >= sameSignalDbm;
        near += side
      ) {
        isLasting[near] = 1;
      }
    }
  }
  return isLasting;
}

function findStrong(rawDbm: Float32Array, sigmaDb: Float32Array, relief: Relief): Uint8Array {
  const { envelope } = relief;
  const isStrong = new Uint8Array(rawDbm.length);
  const spikeDbm = percentileFloor(rawDbm) + SPIKE_DB;
  for (let bin = 0; bin < rawDbm.length; bin++) {
    const level = rawDbm[bin];
    const sigma = sigmaDb[bin];
    if (level - envelope[bin] < STRONG_HEIGHT * sigma) continue;
    const isSpike = level >= spikeDbm && fallsAway(rawDbm, bin, -1) && fallsAway(rawDbm, bin, 1);
    if (isSpike || relief.exceeds(bin, STRONG_HEIGHT * sigma, sigma)) isStrong[bin] = 1;
  }
  return isStrong;
}

function fallsAway(rawDbm: Float32Array, bin: number, direction: number): boolean {
  for (let distance = 1; distance <= SPIKE_REACH; distance++) {
    if (rawDbm[bin + direction * distance] <= rawDbm[bin] - SPIKE_DB) return true;
  }
  return false;
}
