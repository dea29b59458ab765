import { NARROW_BINS, type Detection } from '../detect/detector';

/** One transmitter, in bins. */
export interface Signal {
  first: number;
  last: number;
  /** Between bins, where the levels say so. */
  centre: number;
  levelDbm: number;
}

/** What signals are found in. */
export interface Trace extends Detection {
  smoothDbm: Float32Array;
  calmDbm: Float32Array;
  /** The calm trace's own sigma, as a share of the noise's. */
  calmError: number;
  floorDbm: number;
}

export const MIN_SNR_DB = 6;
/** Three, to the nearest bin. */
export const MIN_DISTANCE_BINS = 2.5;

/** A dip that goes this share of the way to the floor parts two signals. Multipath's go less far. */
export const PARTING_SHARE = 0.6;

export const widthOf = ({ first, last }: Signal): number => last - first + 1;
/** How far its centre may move while it stays the same signal. A carrier hops between two bins. */
export const reachOf = (signal: Signal): number => Math.max(1.5, widthOf(signal) / 3);
export const isWide = (signal: Signal): boolean => widthOf(signal) > NARROW_BINS;

/** A ragged station's core and its fringe reach the same level. */
const outranks = (a: Signal, b: Signal): boolean =>
  (a.levelDbm - b.levelDbm || widthOf(b) - widthOf(a)) > 0;

/** The signals that are peaks: high enough over the floor, and clear of any higher peak. In order. */
export function asPeaks(signals: Signal[], floorDbm: number): Signal[] {
  const byCentre = signals
    .filter(({ levelDbm }) => levelDbm - floorDbm >= MIN_SNR_DB)
    .sort((a, b) => a.centre - b.centre);
  const isPeak = (index: number): boolean => {
    const { centre } = byCentre[index];
    for (let side = -1; side <= 1; side += 2) {
      let near = index + side;
      for (; side * (byCentre[near]?.centre - centre) < MIN_DISTANCE_BINS; near += side) {
        if (outranks(byCentre[near], byCentre[index]) && isPeak(near)) return false;
      }
    }
    return true;
  };
  return byCentre.filter((_, index) => isPeak(index));
}
