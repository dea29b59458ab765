import { averageErrorDb } from '../binMemory';
import type { Reading } from '../signalDetector';
import { meanOver } from '../statistics';
import { clamp } from '../../units';
import { hillsOf, type Hill } from './hills';

/** A wide signal's bins above half its height, and the levels of its top and of its foot. */
export interface Plateau {
  first: number;
  last: number;
  topDbm: number;
  footDbm: number;
  /** How much its bins vary from frame to frame, as a sigma. */
  variationDb: number;
  /** It varies more than any noise, as an FM station does, and fills its bins only now and then. */
  isRagged: boolean;
}

const EDGE_DB = 5;
/** With only one edge in view, a signal must be told from the step where a unit changes band. */
const LONE_EDGE_DB = 7;
const VALLEY_ERRORS = 5;
/** Multipath puts dips in a TV channel. One that parts two goes this share of the way to the floor. */
const VALLEY_SHARE = 0.4;
const MIN_WIDTH_BINS = 6;
/** Noise may take this many bins in a row under half a signal's height. */
const MAX_HOLE_BINS = 2;
/** An edge must fall within half the signal's width, and within these bounds, or it is a slope. */
const MIN_EDGE_BINS = 6;
const MAX_EDGE_BINS = 24;
const RAGGED_DB = 4.6;
/** It is on while this frame shows this share of its height. */
const ON_SHARE = 0.25;

/** The wide signals that are on in this frame. */
export function plateaus(reading: Reading, floorDbm: number): Plateau[] {
  const { groundDbm, memory, rawDbm } = reading;
  // A signal that comes and goes is known only from the frame at hand.
  const errorDb = (bin: number): number =>
    memory.variationDb[bin] > RAGGED_DB ? memory.sigmaDb[bin] : averageErrorDb(memory, bin);
  const isValley = (valley: number, depthDb: number): boolean => {
    const rimDbm = groundDbm[valley] + depthDb;
    // The lowest bin is often the least certain, so either neighbour may show the valley too.
    const showsIt = (bin: number): boolean =>
      rimDbm - groundDbm[bin] >= VALLEY_ERRORS * errorDb(bin);
    return (
      depthDb >= VALLEY_SHARE * (rimDbm - floorDbm) &&
      [valley, valley - 1, valley + 1].some(showsIt)
    );
  };
  return hillsOf(groundDbm, 0, groundDbm.length - 1, EDGE_DB, isValley)
    .flatMap((hill) => plateauOf(hill, reading) ?? [])
    .filter(({ first, last, topDbm, footDbm, isRagged }) =>
      isRagged
        ? rawDbm.subarray(first, last + 1).some((level) => level >= topDbm)
        : meanOver(rawDbm, first, last) - footDbm >= ON_SHARE * (topDbm - footDbm),
    );
}

function plateauOf(hill: Hill, { groundDbm, memory }: Reading): Plateau | undefined {
  const { summit } = hill;
  const end = groundDbm.length - 1;
  const summitDbm = groundDbm[summit];
  // A signal that the span cuts off has a foot on one side only.
  const feet = [lowest(groundDbm, hill.first, summit), lowest(groundDbm, summit, hill.last)];
  const halfDbm = (footDbm: number): number => (summitDbm + footDbm) / 2;
  const isCutAt = (bin: number, otherFootDbm: number): boolean =>
    (bin === 0 || bin === end) && groundDbm[bin] > halfDbm(otherFootDbm);
  const isCutLeft = isCutAt(hill.first, feet[1]);
  const isCutRight = isCutAt(hill.last, feet[0]);
  if (isCutLeft && isCutRight) return undefined;
  const baseDbm = isCutLeft ? feet[1] : isCutRight ? feet[0] : Math.max(...feet);
  if (summitDbm - baseDbm < EDGE_DB) return undefined;

  const edge = (side: number, limit: number): number => {
    let outermost = summit;
    for (let bin = summit; bin !== limit && side * (bin - outermost) <= MAX_HOLE_BINS;) {
      bin += side;
      if (groundDbm[bin] > halfDbm(baseDbm)) outermost = bin;
    }
    return outermost;
  };
  const [first, last] = [edge(-1, hill.first), edge(1, hill.last)];
  const width = last - first + 1;
  if (width < MIN_WIDTH_BINS) return undefined;

  const isCut = isCutLeft || isCutRight;
  const reach = isCut ? MIN_EDGE_BINS : clamp(width >> 1, MIN_EDGE_BINS, MAX_EDGE_BINS);
  const fallsAt = (bin: number, side: number): boolean => {
    const foot = clamp(bin + side * reach, hill.first, hill.last);
    const inside = clamp(bin - side * reach, first, last);
    const footDbm = lowest(groundDbm, Math.min(bin, foot), Math.max(bin, foot));
    const fallDb = meanOver(groundDbm, Math.min(bin, inside), Math.max(bin, inside)) - footDbm;
    // The lowest bin lies under the mean of its kind.
    return fallDb >= (isCut ? LONE_EDGE_DB : EDGE_DB) + averageErrorDb(memory, foot);
  };
  if (!(isCutLeft || fallsAt(first, -1)) || !(isCutRight || fallsAt(last, 1))) return undefined;
  const [topDbm, variationDb] = [groundDbm, memory.variationDb].map((it) =>
    meanOver(it, first, last),
  );
  return { first, last, topDbm, footDbm: baseDbm, variationDb, isRagged: variationDb > RAGGED_DB };
}

function lowest(levels: Float32Array, first: number, last: number): number {
  let level = Infinity;
  for (let bin = first; bin <= last; bin++) if (levels[bin] < level) level = levels[bin];
  return level;
}
