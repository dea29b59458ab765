import { Density } from '../spectrum/history/density';
import { emptyMaxHold, holdMaximum } from '../spectrum/history/maxHold';

export type Layer = 'maxHold' | 'density';

/** The sweep under way at a reset began before it, and where it ends is not known yet. */
const AFTER_THIS_SWEEP = Infinity;

/** Max hold and density. Each holds exactly what was swept since its reset. */
export class HeldLayers {
  maxHoldDbm?: Float32Array;
  density?: Density;
  /** For each, the first bin of the frame under way that was swept since its reset. */
  private readonly firstBins = { maxHold: 0, density: 0 };

  constructor(private readonly bins: number) {}

  /** Takes the trace after a sweep that covered the bins from `fromBin` up to `sweptBins`. */
  take(smoothDbm: Float32Array, fromBin: number, sweptBins: number, isWhole: boolean): void {
    const [heldFrom, countedFrom] = (['maxHold', 'density'] as const).map((layer) => {
      const first = this.firstBins[layer];
      const isNewFrame = fromBin === 0 && first !== AFTER_THIS_SWEEP;
      return (this.firstBins[layer] = isNewFrame ? 0 : Math.min(first, sweptBins));
    });
    if (heldFrom < sweptBins) {
      const heldDbm = this.maxHoldDbm ?? emptyMaxHold(this.bins);
      this.maxHoldDbm = holdMaximum(heldDbm, smoothDbm, heldFrom, sweptBins);
    }
    if (isWhole && countedFrom === 0) (this.density ??= new Density(this.bins)).add(smoothDbm);
  }

  /** No sweep is under way any more. */
  interrupt(): void {
    for (const layer of ['maxHold', 'density'] as const) {
      this.firstBins[layer] = Math.min(this.firstBins[layer], this.bins);
    }
  }

  /** Its Undo keeps what was measured meanwhile too. */
  reset(layer: Layer): () => void {
    this.firstBins[layer] = AFTER_THIS_SWEEP;
    if (layer === 'density') {
      const { density } = this;
      this.density = undefined;
      return () => density && (this.density ??= new Density(this.bins)).absorb(density);
    }
    const { maxHoldDbm } = this;
    this.maxHoldDbm = undefined;
    return () =>
      maxHoldDbm && (this.maxHoldDbm = holdMaximum(maxHoldDbm, this.maxHoldDbm ?? maxHoldDbm));
  }
}
