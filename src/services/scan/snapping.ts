import { binWidthOf, nearestBin } from '../spectrum/maths/bins';
import { lowerEnvelope } from '../spectrum/maths/filters';
import type { Peak } from '../spectrum/peaks/peakTracker';
import { reachOf } from '../spectrum/peaks/signal';
import type { Frame } from '../spectrum/scanProcessor';
import { roundFrequency } from '../units';
import type { Place } from './markers';

const SPIKE_DB = 6;
const SPIKE_REACH_BINS = 5;
const SUMMIT_REACH_BINS = 2;

export function placeOf({ freqHz, accuracyHz }: Peak): Place {
  return { freqHz: roundFrequency(freqHz, accuracyHz), isOnPeak: true };
}

/** The peak or held spike that is nearest within `reachHz`, or else the nearest bin. */
export function snapped(
  nearHz: number,
  reachHz: number,
  freqsHz: Float64Array,
  peaks: readonly Peak[] = [],
  heldDbm?: Float32Array,
): Place {
  const onBin = (bin: number): Place => ({ freqHz: freqsHz[bin], isOnPeak: false });
  const onPeaks = peaks.map(placeOf);
  const [first, last] = [-reachHz, reachHz].map((hz) => nearestBin(freqsHz, nearHz + hz));
  // A live peak says better than its spike in max hold where it lies.
  const isClear = ({ freqHz }: Place): boolean =>
    onPeaks.every((it) => Math.abs(it.freqHz - freqHz) > SUMMIT_REACH_BINS * binWidthOf(freqsHz));
  const onSpikes = (heldDbm ? spikeBins(heldDbm, first, last) : []).map(onBin).filter(isClear);
  const distance = ({ freqHz }: Place): number => Math.abs(freqHz - nearHz);
  const [nearest] = [...onPeaks, ...onSpikes]
    .filter((it) => distance(it) <= reachHz)
    .sort((a, b) => distance(a) - distance(b));
  return nearest ?? onBin(nearestBin(freqsHz, nearHz));
}

/** The peak that a marker was put on, while it lasts. */
export function peakUnder(
  { freqHz, isOnPeak }: Place,
  { allPeaks, freqsHz }: Frame,
): Peak | undefined {
  const distance = (peak: Peak): number => Math.abs(peak.freqHz - freqHz) / binWidthOf(freqsHz);
  const near = isOnPeak ? allPeaks.filter((it) => distance(it) <= reachOf(it.signal)) : [];
  return near.sort((a, b) => distance(a) - distance(b))[0];
}

function spikeBins(levelsDbm: Float32Array, first: number, last: number): number[] {
  const from = Math.max(0, first - 2 * SPIKE_REACH_BINS);
  const levels = levelsDbm.subarray(from, last + 2 * SPIKE_REACH_BINS + 1);
  const envelope = lowerEnvelope(levels, SPIKE_REACH_BINS);
  const isSummit = (at: number): boolean =>
    levels
      .subarray(Math.max(0, at - SUMMIT_REACH_BINS), at + SUMMIT_REACH_BINS + 1)
      .every((level) => level <= levels[at]);
  return Array.from(levels.keys())
    .filter((at) => levels[at] - envelope[at] >= SPIKE_DB && isSummit(at))
    .map((at) => from + at);
}
