import { KHZ, MHZ, type Span } from '../../units';
import { STANDARD_POINTS } from '../wire/messages';
import { stepsPerSweep, type SubBand } from '../wire/subBand';
import type { Tuner } from './device';

export interface ScanPlan {
  subBandSpanHz: number;
  subBands: SubBand[];
  binWidthHz: number;
  bins: number;
}

interface Division {
  count: number;
  points: number;
}

/** Where the sub-bands start, and how wide each is. */
interface Placement {
  startsHz: number[];
  subBandSpanHz: number;
}

const MAX_BINS = 30_000;
const FINE_BIN_HZ = 100 * KHZ;
const FINE_BIN_ABOVE_1_GHZ_HZ = 500 * KHZ;
const FINE_MAX_BINS = 2400;
/** Bins that have to be wider than the fine ones are a multiple of this. */
const RASTER_HZ = 25 * KHZ;
/** About 2 s a sweep, at 2.2 ms a point. */
const MAX_SWEEP_POINTS = 900;
/** Above 112 points a wider step outruns the RBW and leaves blind gaps; at 112 the unit fills them. */
const MAX_MANY_POINT_STEP_HZ = 510 * KHZ;

const floorTo = (hz: number, unitHz: number): number => Math.floor(hz / unitHz) * unitHz;
const ceilTo = (hz: number, unitHz: number): number => Math.ceil(hz / unitHz) * unitHz;
const roundToKhz = (hz: number): number => Math.round(hz / KHZ) * KHZ;
const fineBinHz = ({ startHz }: Span): number =>
  startHz > 1000 * MHZ ? FINE_BIN_ABOVE_1_GHZ_HZ : FINE_BIN_HZ;

/** Divides a span, which the tuner must reach, into sub-bands that it can sweep. */
export function planScan(asked: Span, tuner: Tuner, fineResolution: boolean): ScanPlan {
  const span = { startHz: floorTo(asked.startHz, KHZ), stopHz: ceilTo(asked.stopHz, KHZ) };
  const division = fineResolution
    ? divideFinely(span, tuner)
    : { count: widestCount(span, tuner, tuner.sweepPoints), points: tuner.sweepPoints };
  const { startsHz, subBandSpanHz } =
    (fineResolution && division.count > 1 && onRoundBins(span, tuner, division)) ||
    endToEnd(span, tuner, division, fineResolution);

  const { points } = division;
  const binWidthHz = subBandSpanHz / stepsPerSweep(points, tuner.lastBinAtStop);
  const bins = Math.round((span.stopHz - span.startHz) / binWidthHz) + 1;
  const subBands = (bins > MAX_BINS ? [] : startsHz).map((startHz, index) => ({
    index,
    startHz: roundToKhz(startHz),
    stopHz: roundToKhz(startHz + subBandSpanHz),
    points,
  }));
  return { subBandSpanHz, subBands, binWidthHz, bins };
}

/** Why a plan cannot be scanned, if it cannot. */
export function planRefusal({ bins }: ScanPlan): string | undefined {
  if (bins <= MAX_BINS) return undefined;
  return `This scan needs ${bins} bins, and the limit is ${MAX_BINS}`;
}

/** How many sub-bands of the unit's widest span it takes to reach the stop with a bin. */
function widestCount({ startHz, stopHz }: Span, tuner: Tuner, points: number): number {
  const { maxSpanHz, maxFreqHz, lastBinAtStop } = tuner;
  // Old firmware ends a step short. Less than a kHz is the rounding of the unit's own span.
  const shortHz = lastBinAtStop ? 0 : floorTo(maxSpanHz / points, KHZ) - KHZ;
  return Math.ceil((Math.min(stopHz + shortHz, maxFreqHz) - startHz) / maxSpanHz);
}

function divideFinely(span: Span, tuner: Tuner): Division {
  const spanHz = span.stopHz - span.startHz;
  const steps = Math.min(Math.ceil(spanHz / fineBinHz(span)), FINE_MAX_BINS);
  const at = (points: number): Division => {
    const fineCount = Math.ceil(steps / stepsPerSweep(points, tuner.lastBinAtStop));
    return { count: Math.max(widestCount(span, tuner, points), fineCount), points };
  };

  if (!tuner.takesMorePoints) return at(tuner.sweepPoints);
  if (spanHz / steps > MAX_MANY_POINT_STEP_HZ) return at(STANDARD_POINTS);
  const { count } = at(MAX_SWEEP_POINTS);
  return { count, points: Math.max(STANDARD_POINTS, Math.ceil(steps / count) + 1) };
}

/** Sub-bands whose bins are round frequencies, if that takes no more sweeps than the division has. */
function onRoundBins(span: Span, tuner: Tuner, { count, points }: Division): Placement | undefined {
  const { minFreqHz, maxFreqHz, maxSpanHz, lastBinAtStop } = tuner;
  const steps = stepsPerSweep(points, lastBinAtStop);
  const reachSteps = count * steps - (lastBinAtStop ? 0 : 1);
  const binHz = Math.max(
    fineBinHz(span),
    ceilTo((span.stopHz - span.startHz) / reachSteps, RASTER_HZ),
  );
  const subBandSpanHz = steps * binHz;
  if (subBandSpanHz > maxSpanHz || (points > STANDARD_POINTS && binHz > MAX_MANY_POINT_STEP_HZ))
    return undefined;

  for (const rasterHz of [MHZ % binHz === 0 ? binHz : RASTER_HZ, RASTER_HZ]) {
    const firstHz = floorTo(span.startHz, rasterHz);
    const spanSteps = Math.ceil((span.stopHz - firstHz) / binHz);
    // The last sub-band is moved down where it would pass the unit's limit, and overlaps more.
    const lastHz = firstHz + floorTo(maxFreqHz - subBandSpanHz - firstHz, binHz);
    const isCovered = spanSteps <= reachSteps && lastHz + subBandSpanHz >= span.stopHz;
    if (firstHz < minFreqHz || lastHz < firstHz || !isCovered) continue;
    const length = Math.ceil((spanSteps + count * steps - reachSteps) / steps);
    const starts = Array.from({ length }, (_, index) =>
      Math.min(firstHz + index * subBandSpanHz, lastHz),
    );
    return { startsHz: [...new Set(starts)], subBandSpanHz };
  }
  return undefined;
}

/** Equal sub-bands from the start of the span to its stop. */
function endToEnd(
  span: Span,
  tuner: Tuner,
  { count, points }: Division,
  fineResolution: boolean,
): Placement {
  const { maxFreqHz, maxSpanHz, lastBinAtStop } = tuner;
  const spanHz = span.stopHz - span.startHz;
  // Old firmware is asked for one step more, so that its last bin lands on the stop.
  const overshootHz = lastBinAtStop ? 0 : spanHz / (count * points - 1);
  const minSpanHz = points === tuner.sweepPoints ? tuner.minSpanHz : points * KHZ;
  const wantedHz = Math.max(ceilTo(spanHz + overshootHz, KHZ), minSpanHz);
  const startHz = Math.max(
    tuner.minFreqHz,
    Math.min(span.startHz, maxFreqHz - Math.max(spanHz, minSpanHz)),
  );
  // Full-width sub-bands run past the stop, and the excess is cropped.
  const isFullWidth = !fineResolution && count > 1 && startHz + count * maxSpanHz <= maxFreqHz;
  const totalHz = Math.min(
    isFullWidth ? Infinity : wantedHz,
    count * maxSpanHz,
    maxFreqHz - startHz,
  );
  const subBandSpanHz = totalHz / count;
  return {
    startsHz: Array.from({ length: count }, (_, index) => startHz + index * subBandSpanHz),
    subBandSpanHz,
  };
}
