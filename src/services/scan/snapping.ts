import { binWidthOf, nearestBin } from '../spectrum/maths/bins';
import { lowerEnvelope } from '../spectrum/maths/filters';
import type { Peak } from '../spectrum/peaks/peakTracker';
import { roundFrequency } from '../units';

const SPIKE_DB = 6;
const SPIKE_REACH_BINS = 5;
const SUMMIT_REACH_BINS = 2;

/** The frequency of the peak or held spike that is nearest within `reachHz`, or else of the nearest bin. */
export function snappedHz(
  nearHz: number,
  reachHz: number,
  freqsHz: Float64Array,
  peaks: readonly Peak[] = [],
  heldDbm?: Float32Array,
): number {
  const peaksHz = peaks.map(({ freqHz, accuracyHz }) => roundFrequency(freqHz, accuracyHz));
  const [first, last] = [-reachHz, reachHz].map((hz) => nearestBin(freqsHz, nearHz + hz));
  // A live peak says better than its spike in max hold where it lies.
  const spikesHz = (heldDbm ? spikeBins(heldDbm, first, last) : [])
    .map((bin) => freqsHz[bin])
    .filter((hz) =>
      peaksHz.every((it) => Math.abs(it - hz) > SUMMIT_REACH_BINS * binWidthOf(freqsHz)),
    );
  const distance = (hz: number): number => Math.abs(hz - nearHz);
  const [nearest] = [...peaksHz, ...spikesHz]
    .filter((hz) => distance(hz) <= reachHz)
    .sort((a, b) => distance(a) - distance(b));
  return nearest ?? freqsHz[nearestBin(freqsHz, nearHz)];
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
