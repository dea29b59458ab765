import { toDb, toPower } from '../../spectrum/maths/statistics';
import type { Span } from '../../units';
import type { Bins } from '../wire/subBand';

/** Where a sweep's points go in the frame. */
interface Piece {
  firstPoint: number;
  fromBin: number;
  toBin: number;
  /** Its first bin is also the last of the piece before it. */
  sharesEdge: boolean;
}

/** A bin this many steps beyond the span is not needed to cover it. */
const CROP_STEPS = 0.75;

/** The grid of bins that adjoining sub-bands make, cropped to the span. */
export class Stitcher {
  readonly freqsHz: Float64Array;
  private readonly pieces: Piece[];

  constructor(
    readonly layout: readonly Bins[],
    span: Span,
  ) {
    const freqsHz: number[] = [];
    this.pieces = layout.map(({ startHz, stepHz, points }) => {
      const pointAt = (hz: number): number => (hz - startHz) / stepHz;
      const edgePoint = Math.round(pointAt(freqsHz.at(-1) ?? -Infinity));
      const sharesEdge = edgePoint >= 0 && edgePoint < points;
      const firstPoint = Math.max(0, edgePoint, Math.ceil(pointAt(span.startHz) - CROP_STEPS));
      const lastPoint = Math.min(points - 1, Math.floor(pointAt(span.stopHz) + CROP_STEPS));
      if (sharesEdge) freqsHz.pop();
      const fromBin = freqsHz.length;
      for (let point = firstPoint; point <= lastPoint; point++) {
        freqsHz.push(startHz + point * stepHz);
      }
      return { firstPoint, fromBin, toBin: freqsHz.length, sharesEdge };
    });
    this.freqsHz = Float64Array.from(freqsHz);
  }

  /** The frame as far as the first sub-bands' sweeps reach, and where the last of them begins. */
  stitch(sweepsDbm: readonly Float32Array[]): { rawDbm: Float32Array; fromBin: number } {
    const { fromBin: lastFromBin, toBin: filledBins } = this.pieces[sweepsDbm.length - 1];
    const rawDbm = new Float32Array(filledBins);
    sweepsDbm.forEach((levelsDbm, index) => {
      const { firstPoint, fromBin, toBin, sharesEdge } = this.pieces[index];
      const edgeDbm = rawDbm[fromBin];
      rawDbm.set(levelsDbm.subarray(firstPoint, firstPoint + toBin - fromBin), fromBin);
      // In dB, a carrier that only one side saw would lose half its height.
      if (sharesEdge) rawDbm[fromBin] = toDb((toPower(edgeDbm) + toPower(rawDbm[fromBin])) / 2);
    });
    return { rawDbm, fromBin: lastFromBin };
  }
}
