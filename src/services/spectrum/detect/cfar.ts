import { lowerEnvelope } from '../maths/filters';
import { THRESHOLD, TOLERANCE } from './noiseModel';

/** Two dozen reference bins leave the ground a fifth of one bin's noise. */
const REFERENCE_REACH = 12;
/** In sigmas. Noise hardly ever lies further under its lower envelope. */
const BELOW_ENVELOPE = 1.5;

/**
 * A censored cell-averaging CFAR (constant false-alarm rate) detector. It tells how high a signal
 * up to `widest` bins wide stands over its ground: the noise, a slope or a TV channel.
 */
export class Cfar {
  /** A bin's ground is never under this, so most bins need no closer look. */
  readonly envelope: Float32Array;

  constructor(
    private readonly levels: Float32Array,
    widest: number,
  ) {
    this.envelope = lowerEnvelope(levels, Math.ceil(widest / 2));
  }

  /**
   * The ground is the mean of the nearby bins that lie on the bin's own stretch of envelope. Other
   * carriers and the far side of a step lie off that stretch, and have no say.
   */
  heightAt(bin: number, sigmaDb: number): number {
    const { levels } = this;
    const base = this.envelope[bin];
    const lowest = base - BELOW_ENVELOPE * sigmaDb;
    const highest = base + THRESHOLD * sigmaDb;
    const last = Math.min(levels.length - 1, bin + REFERENCE_REACH);
    let sum = 0;
    let count = 0;
    for (let other = bin > REFERENCE_REACH ? bin - REFERENCE_REACH : 0; other <= last; other++) {
      const level = levels[other];
      if (level <= highest && level >= lowest && other !== bin) {
        sum += level;
        count++;
      }
    }
    return levels[bin] - (count > 0 && sum > base * count ? sum / count : base);
  }

  /** Whether a bin is within the tolerance of a height. The envelope lies a sigma under the ground. */
  agrees(bin: number, heightDb: number, sigmaDb: number): boolean {
    return this.levels[bin] - this.envelope[bin] - sigmaDb >= heightDb - TOLERANCE * sigmaDb;
  }
}
