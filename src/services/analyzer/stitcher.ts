import type { RawFrame } from '../spectrum/scanProcessor';
import { toDb, toPower } from '../spectrum/statistics';
import type { Span } from '../units';

/** One sub-band's levels, on the bins that the analyzer echoed. */
export interface Sweep {
  startHz: number;
  stepHz: number;
  receivedAt: number;
  levelsDbm: Float32Array;
}

/** A bin this many steps beyond the span is not needed to cover it. */
const CROP_STEPS = 0.75;

/** Joins the sweeps of adjoining sub-bands, in order, and crops them to the span. */
export function stitch(sweeps: readonly Sweep[], span: Span): RawFrame {
  const capacity = sweeps.reduce((sum, { levelsDbm }) => sum + levelsDbm.length, 0);
  const freqsHz = new Float64Array(capacity);
  const rawDbm = new Float32Array(capacity);
  let bins = 0;
  for (const { startHz, stepHz, levelsDbm } of sweeps) {
    let first = Math.max(0, Math.ceil((span.startHz - startHz) / stepHz - CROP_STEPS));
    const last = Math.min(
      levelsDbm.length - 1,
      Math.floor((span.stopHz - startHz) / stepHz + CROP_STEPS),
    );
    if (bins > 0 && startHz < freqsHz[bins - 1] + stepHz / 2) {
      // In dB, a carrier that only one side saw would lose half its height.
      rawDbm[bins - 1] = toDb((toPower(rawDbm[bins - 1]) + toPower(levelsDbm[0])) / 2);
      freqsHz[bins - 1] = startHz;
      first = 1;
    }
    for (let point = first; point <= last; point++) {
      freqsHz[bins] = startHz + point * stepHz;
      rawDbm[bins++] = levelsDbm[point];
    }
  }
  const completedAt = sweeps[sweeps.length - 1].receivedAt;
  return { freqsHz: freqsHz.slice(0, bins), rawDbm: rawDbm.slice(0, bins), completedAt };
}
