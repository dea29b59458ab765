import { lowestOver } from '../maths/statistics';
import { averageWith, LONG_FRAMES, SHORT_FRAMES, type BinMemory } from './binMemory';
import { Cfar } from './cfar';
import {
  averageError,
  localSigma,
  MAX_SIGMA_DB,
  THRESHOLD,
  TOLERANCE,
  variationWith,
} from './noiseModel';

/** The memory as one frame leaves it. */
export interface Detection extends BinMemory {
  /** Its number in the scan, from 1. */
  frame: number;
}

/** A 200 kHz microphone on bins of 20 kHz. */
export const NARROW_BINS = 10;
/** The tops of multipath ripple are wider, and a weak signal that is wider outlasts the median. */
const WEAK_BINS = 4;
/** Real noise is not quite level, however long it is averaged. */
const MIN_HEIGHT_DB = 2;
/** No unit's noise reaches this far over its ground. */
export const STRONG_DB = 15;
const SPIKE_REACH = 3;

/** Finds a frame's narrow signals: strong ones at once, weak ones over time. It changes nothing. */
export function detect(
  rawDbm: Float32Array,
  frame: number,
  past: BinMemory,
  window: number,
): Detection {
  const shortDbm = averageWith(past.shortDbm, rawDbm, frame, SHORT_FRAMES);
  const longDbm = averageWith(past.longDbm, rawDbm, frame, LONG_FRAMES);
  const shortError = averageError(frame, SHORT_FRAMES);
  const longError = averageError(frame, LONG_FRAMES);
  const weakBins = Math.max(WEAK_BINS, window >> 1);
  const now = new Cfar(rawDbm, NARROW_BINS);
  const short = new Cfar(shortDbm, weakBins);
  const long = new Cfar(longDbm, weakBins);

  const isStrong = (bin: number, sigma: number): boolean =>
    now.heightAt(bin, sigma) >= THRESHOLD * sigma ||
    (sigma === MAX_SIGMA_DB && isSpike(rawDbm, bin));
  const isRecent = (bin: number, sigma: number): boolean =>
    short.heightAt(bin, shortError * sigma) >= THRESHOLD * shortError * sigma &&
    now.heightAt(bin, sigma) >= TOLERANCE * sigma;
  const isFaint = (bin: number, sigma: number): boolean => {
    const heightDb = long.heightAt(bin, longError * sigma);
    return (
      heightDb >= Math.max(MIN_HEIGHT_DB, THRESHOLD * longError * sigma) &&
      short.agrees(bin, heightDb, shortError * sigma) &&
      now.agrees(bin, heightDb, sigma)
    );
  };

  const isSignal = new Uint8Array(rawDbm.length);
  const { sigmaDb } = past;
  const [nowEnvelope, shortEnvelope, longEnvelope] = [now, short, long].map((it) => it.envelope);
  for (let bin = 0; bin < rawDbm.length; bin++) {
    const sigma = sigmaDb[bin] < MAX_SIGMA_DB ? sigmaDb[bin] : MAX_SIGMA_DB;
    const limitDb = THRESHOLD * sigma;
    if (
      (rawDbm[bin] - nowEnvelope[bin] >= limitDb && isStrong(bin, sigma)) ||
      (shortDbm[bin] - shortEnvelope[bin] >= limitDb * shortError && isRecent(bin, sigma)) ||
      (longDbm[bin] - longEnvelope[bin] >= limitDb * longError && isFaint(bin, sigma))
    ) {
      isSignal[bin] = 1;
    }
  }
  const variationDb = variationWith(past.variationDb, past.rawDbm, rawDbm, isSignal, frame);
  return {
    frame,
    rawDbm,
    isSignal,
    shortDbm,
    longDbm,
    variationDb,
    sigmaDb: localSigma(variationDb),
  };
}

/** Among the swings of an FM station, the CFAR finds no ground to measure a spike from. */
function isSpike(rawDbm: Float32Array, bin: number): boolean {
  const leftDbm = lowestOver(rawDbm, bin - SPIKE_REACH, bin);
  return rawDbm[bin] - Math.max(leftDbm, lowestOver(rawDbm, bin, bin + SPIKE_REACH)) >= STRONG_DB;
}
