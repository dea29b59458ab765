import { lowerEnvelope } from './filters';

/** Anything up to twice this many bins wide counts as narrow. */
const NARROW_REACH = 5;
const GROUND_REACH = 12;
/** Noise lies within these many sigmas below and above its lower envelope. */
const GROUND_BELOW = 1.5;
const GROUND_ABOVE = 4;

/** Tells what ground each bin stands on: the floor, a slope or a TV channel. */
export class Relief {
  readonly envelope: Float32Array;

  constructor(private readonly levels: Float32Array) {
    this.envelope = lowerEnvelope(levels, NARROW_REACH);
  }

  /**
   * The mean of the nearby bins that lie on the bin's own stretch of envelope, and never less than
   * the envelope. Other carriers and the far side of a step lie off that stretch, and have no say.
   */
  groundAt(bin: number, sigmaDb: number): number {
    const { levels } = this;
    const base = this.envelope[bin];
    const lowest = base - GROUND_BELOW * sigmaDb;
    const highest = base + GROUND_ABOVE * sigmaDb;
    const last = Math.min(levels.length - 1, bin + GROUND_REACH);
    let sum = 0;
    let count = 0;
    for (let other = bin > GROUND_REACH ? bin - GROUND_REACH : 0; other <= last; other++) {
      const level = levels[other];
      if (level <= highest && level >= lowest && other !== bin) {
        sum += level;
        count++;
      }
    }
    return count > 0 && sum > base * count ? sum / count : base;
  }

  /** Whether a bin stands this high over its ground. The envelope settles most without a look. */
  exceeds(bin: number, heightDb: number, sigmaDb: number): boolean {
    const overEnvelope = this.levels[bin] - this.envelope[bin];
    if (overEnvelope < heightDb) return false;
    if (overEnvelope >= heightDb + GROUND_ABOVE * sigmaDb) return true;
    return this.levels[bin] - this.groundAt(bin, sigmaDb) >= heightDb;
  }
}
