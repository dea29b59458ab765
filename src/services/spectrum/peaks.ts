import type { Trace } from './traceSmoother';

export type Confidence = 'high' | 'medium' | 'low';

export interface Peak {
  freqHz: number;
  levelDbm: number;
  snrDb: number;
  confidence: Confidence;
  /** How far the trace falls nearby, on the side where it falls least. */
  prominenceDb: number;
}

const MAX_PEAKS = 20;
const MIN_SNR_DB = 6;
const MEDIUM_SNR_DB = 10;
const HIGH_SNR_DB = 20;
const MIN_DISTANCE_BINS = 3;
const REMEMBERED_FRAMES = 10;
const HIGH_APPEARANCES = 8;
const SURROUNDING_BINS = 6;

interface Summit extends Pick<Peak, 'levelDbm' | 'prominenceDb'> {
  bin: number;
}

/** Finds each frame's peaks, and remembers where the last frames had theirs. */
export class PeakTracker {
  private readonly recent: Uint8Array[] = [];

  track(freqsHz: Float64Array, { smoothDbm, noiseFloorDbm }: Trace): Peak[] {
    const summits = spaced(localMaxima(smoothDbm, noiseFloorDbm + MIN_SNR_DB), smoothDbm.length);
    this.remember(summits, smoothDbm.length);
    return summits
      .sort((a, b) => b.prominenceDb - a.prominenceDb)
      .slice(0, MAX_PEAKS)
      .sort((a, b) => a.bin - b.bin)
      .map(({ bin, levelDbm, prominenceDb }) => {
        const snrDb = levelDbm - noiseFloorDbm;
        return {
          freqHz: freqsHz[bin],
          levelDbm,
          snrDb,
          confidence: this.confidence(bin, snrDb),
          prominenceDb,
        };
      });
  }

  private remember(summits: Summit[], bins: number): void {
    const seen = new Uint8Array(bins);
    // A carrier between two bins peaks now in one and now in the other.
    for (const { bin } of summits) seen.fill(1, Math.max(0, bin - 1), bin + 2);
    this.recent.push(seen);
    if (this.recent.length > REMEMBERED_FRAMES) this.recent.shift();
  }

  private confidence(bin: number, snrDb: number): Confidence {
    const appearances = this.recent.filter((seen) => seen[bin]).length;
    if (snrDb >= HIGH_SNR_DB && appearances >= HIGH_APPEARANCES) return 'high';
    return snrDb >= MEDIUM_SNR_DB ? 'medium' : 'low';
  }
}

/** A flat top counts once, at its centre. */
function localMaxima(levels: Float32Array, minDbm: number): Summit[] {
  const summits: Summit[] = [];
  const end = levels.length - 1;
  for (let first = 0; first <= end; first++) {
    const levelDbm = levels[first];
    if (levelDbm < minDbm || (first > 0 && levels[first - 1] >= levelDbm)) continue;
    let last = first;
    while (last < end && levels[last + 1] === levelDbm) last++;
    if (last < end && levels[last + 1] > levelDbm) continue;
    const left = lowest(levels, Math.max(0, first - SURROUNDING_BINS), first - 1);
    const right = lowest(levels, last + 1, Math.min(end, last + SURROUNDING_BINS));
    const ground = first === 0 ? right : last === end ? left : Math.max(left, right);
    summits.push({ bin: (first + last) >> 1, levelDbm, prominenceDb: levelDbm - ground });
  }
  return summits;
}

function lowest(levels: Float32Array, first: number, last: number): number {
  let level = Infinity;
  for (let bin = first; bin <= last; bin++) if (levels[bin] < level) level = levels[bin];
  return level;
}

/** Drops every summit that has a higher peak too close by. */
function spaced(summits: Summit[], bins: number): Summit[] {
  const shadowDbm = new Float32Array(bins).fill(-Infinity);
  return summits
    .sort((a, b) => b.levelDbm - a.levelDbm)
    .filter(({ bin, levelDbm }) => {
      if (shadowDbm[bin] > levelDbm) return false;
      const last = Math.min(bins - 1, bin + MIN_DISTANCE_BINS - 1);
      for (let near = Math.max(0, bin - MIN_DISTANCE_BINS + 1); near <= last; near++) {
        if (shadowDbm[near] < levelDbm) shadowDbm[near] = levelDbm;
      }
      return true;
    });
}
