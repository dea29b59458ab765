import { KHZ, MHZ, type Span } from '../units';
import type { Tuner } from './device';
import { STANDARD_POINTS } from './messages';
import { stepsPerSweep, type SubBand } from './subBand';

export interface ScanPlan {
  subBandSpanHz: number;
  subBands: SubBand[];
  binWidthHz: number;
  bins: number;
}

const MAX_BINS = 30_000;
const FINE_BIN_HZ = 100 * KHZ;
const FINE_BIN_ABOVE_1_GHZ_HZ = 500 * KHZ;
const FINE_MAX_BINS = 2400;
/** About 2 s a sweep, at 2.2 ms a point. */
const MAX_SWEEP_POINTS = 900;
/** Above 112 points a wider step outruns the RBW and leaves blind gaps; at 112 the unit fills them. */
const MAX_MANY_POINT_STEP_HZ = 510 * KHZ;

const floorKhz = (hz: number): number => Math.floor(hz / KHZ) * KHZ;
const ceilKhz = (hz: number): number => Math.ceil(hz / KHZ) * KHZ;

/** Divides a span, which the tuner must reach, into sub-bands that it can sweep. */
export function planScan(span: Span, tuner: Tuner, fineResolution: boolean): ScanPlan {
  const { maxFreqHz, maxSpanHz, lastBinAtStop } = tuner;
  const spanHz = ceilKhz(span.stopHz) - floorKhz(span.startHz);
  const { count, points } = fineResolution
    ? divideFinely(span.startHz, spanHz, tuner)
    : { count: Math.ceil(spanHz / maxSpanHz), points: tuner.sweepPoints };

  // Old firmware is asked for one step more, so that its last bin lands on the stop.
  const overshootHz = lastBinAtStop ? 0 : spanHz / (count * points - 1);
  const minSpanHz = points === tuner.sweepPoints ? tuner.minSpanHz : points * KHZ;
  const wantedHz = Math.max(ceilKhz(spanHz + overshootHz), minSpanHz);
  const startHz = Math.max(
    tuner.minFreqHz,
    Math.min(floorKhz(span.startHz), maxFreqHz - Math.max(spanHz, minSpanHz)),
  );
  // Full-width sub-bands run past the stop, and the excess is cropped.
  const isFullWidth = !fineResolution && count > 1 && startHz + count * maxSpanHz <= maxFreqHz;
  const totalHz = Math.min(
    isFullWidth ? Infinity : wantedHz,
    count * maxSpanHz,
    maxFreqHz - startHz,
  );

  const subBandSpanHz = totalHz / count;
  const edge = (index: number): number => startHz + Math.round((index * subBandSpanHz) / KHZ) * KHZ;
  const binWidthHz = subBandSpanHz / stepsPerSweep(points, lastBinAtStop);
  const bins = Math.round(spanHz / binWidthHz) + 1;
  const subBands = Array.from({ length: bins > MAX_BINS ? 0 : count }, (_, index) => ({
    index,
    startHz: edge(index),
    stopHz: edge(index + 1),
    points,
  }));
  return { subBandSpanHz, subBands, binWidthHz, bins };
}

/** Why a plan cannot be scanned, if it cannot. */
export function planRefusal({ bins }: ScanPlan): string | undefined {
  if (bins <= MAX_BINS) return undefined;
  return `This scan needs ${bins} bins, and the limit is ${MAX_BINS}`;
}

function divideFinely(
  startHz: number,
  spanHz: number,
  tuner: Tuner,
): { count: number; points: number } {
  const fineBinHz = startHz > 1000 * MHZ ? FINE_BIN_ABOVE_1_GHZ_HZ : FINE_BIN_HZ;
  const steps = Math.min(Math.ceil(spanHz / fineBinHz), FINE_MAX_BINS);
  const countAt = (points: number): number =>
    Math.max(
      Math.ceil(spanHz / tuner.maxSpanHz),
      Math.ceil(steps / stepsPerSweep(points, tuner.lastBinAtStop)),
    );

  if (!tuner.takesMorePoints)
    return { count: countAt(tuner.sweepPoints), points: tuner.sweepPoints };
  if (spanHz / steps > MAX_MANY_POINT_STEP_HZ) {
    return { count: countAt(STANDARD_POINTS), points: STANDARD_POINTS };
  }
  const count = countAt(MAX_SWEEP_POINTS);
  return { count, points: Math.max(STANDARD_POINTS, Math.ceil(steps / count) + 1) };
}
