import type { PerBin } from '../maths/bins';
import { ASSUMED_SIGMA_DB } from './noiseModel';

/** What a scan has learnt about each bin. Every bin gives each frame the same weight. */
export interface BinMemory {
  /** The newest frame. */
  rawDbm: Float32Array;
  /** 1 at each bin of a narrow signal that is on in it. */
  isSignal: Uint8Array;
  shortDbm: Float32Array;
  longDbm: Float32Array;
  /** The bin's own sigma, and that of the noise around it. */
  variationDb: Float32Array;
  sigmaDb: Float32Array;
}

/** The short average finds a weak carrier within a few frames, and the long one a faint one. */
export const SHORT_FRAMES = 4;
export const LONG_FRAMES = 32;

export function emptyMemory(bins: number): BinMemory {
  const zeros = new Float32Array(bins);
  const sigmaDb = new Float32Array(bins).fill(ASSUMED_SIGMA_DB);
  const isSignal = new Uint8Array(bins);
  return {
    rawDbm: zeros,
    isSignal,
    shortDbm: zeros,
    longDbm: zeros,
    variationDb: sigmaDb,
    sigmaDb,
  };
}

const NAMES = Object.keys(emptyMemory(0)) as (keyof BinMemory)[];

/** Makes each array of a memory from its name. */
export function memoryOf(make: (name: keyof BinMemory) => PerBin): BinMemory {
  return Object.fromEntries(NAMES.map((name) => [name, make(name)])) as object as BinMemory;
}

/** The average after frame number `frame`: plain up to `length` frames, and then exponential. */
export function averageWith(
  averageDbm: Float32Array,
  levelsDbm: Float32Array,
  frame: number,
  length: number,
): Float32Array {
  const next = averageDbm.slice();
  const share = 1 / Math.min(frame, length);
  for (let bin = 0; bin < next.length; bin++) next[bin] += (levelsDbm[bin] - next[bin]) * share;
  return next;
}
