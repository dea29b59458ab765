import { binWidthOf } from '../maths/bins';
import { isWide, reachOf, widthOf, type Signal } from './signal';

export type Confidence = 'high' | 'medium' | 'low';

export interface Peak {
  /** The same from frame to frame, for as long as the signal is seen now and then. */
  id: number;
  freqHz: number;
  /** How well its frequency is known. */
  accuracyHz: number;
  /** Present where it is wider than a carrier, and so may be several. */
  widthHz?: number;
  levelDbm: number;
  snrDb: number;
  confidence: Confidence;
  signal: Signal;
}

interface Track {
  id: number;
  signal: Signal;
  /** One bit for each of the last whole frames, the newest lowest. */
  seen: number;
}

export const MAX_PEAKS = 20;
const MEDIUM_SNR_DB = 10;
const HIGH_SNR_DB = 20;
const REMEMBERED_FRAMES = 10;
const HIGH_APPEARANCES = 8;
/** A carrier at the 6 dB limit misses every second frame, and seldom this many in a row. */
const RECENT_FRAMES = 4;
/** The resolution filter spreads a carrier over this many bins at most. */
const CARRIER_BINS = 3;

function bitsSet(bits: number): number {
  let count = 0;
  for (; bits > 0; bits >>= 1) count += bits & 1;
  return count;
}

/** The peaks that the table has room for: narrow before wide, and then the strongest. */
export function listedPeaks(all: readonly Peak[]): readonly Peak[] {
  const ranked = [false, true].flatMap((wide) =>
    all.filter(({ signal }) => isWide(signal) === wide).sort((a, b) => b.snrDb - a.snrDb),
  );
  return ranked.slice(0, MAX_PEAKS).sort((a, b) => a.freqHz - b.freqHz);
}

/** Follows signals from frame to frame. It takes them, and keeps them, in order of frequency. */
export class PeakTracker {
  private tracks: Track[] = [];
  private lastId = 0;

  /** `isInterpolated` says that centres lie between bins, and not on them. */
  constructor(
    private readonly freqsHz: Float64Array,
    private readonly isInterpolated: boolean,
  ) {}

  /** The signals that were peaks in one of the last few whole frames. */
  get recentIds(): number[] {
    return this.tracks.filter(({ seen }) => seen % 2 ** RECENT_FRAMES > 0).map(({ id }) => id);
  }

  /** Only a whole frame counts towards confidence. */
  track(signals: Signal[], floorDbm: number, isWholeFrame: boolean): Peak[] {
    const { lastId } = this;
    const matched = this.match(signals);
    if (isWholeFrame) {
      for (const track of this.tracks) track.seen = (track.seen << 1) % 2 ** REMEMBERED_FRAMES;
      matched.forEach((track, index) => {
        track.signal = signals[index];
        track.seen |= 1;
      });
      this.tracks = this.tracks.filter(({ seen }) => seen > 0);
    }
    if (isWholeFrame || this.lastId > lastId)
      this.tracks.sort((a, b) => a.signal.centre - b.signal.centre);
    return signals.map((signal, index) => this.peakOf(signal, matched[index], floorDbm));
  }

  private match(signals: Signal[]): Track[] {
    const known = this.tracks.slice();
    const taken = new Set<Track>();
    let next = 0;
    return signals.map((signal) => {
      const { centre } = signal;
      const reach = reachOf(signal);
      while (next > 0 && known[next - 1].signal.centre >= centre - reach) next--;
      while (next < known.length && known[next].signal.centre < centre - reach) next++;
      let best: Track | undefined;
      let leastCost = Infinity;
      for (let index = next; known[index]?.signal.centre <= centre + reach; index++) {
        const cost = Math.abs(known[index].signal.centre - centre);
        if (cost < leastCost && !taken.has(known[index])) [best, leastCost] = [known[index], cost];
      }
      if (!best) this.tracks.push((best = { id: ++this.lastId, signal, seen: 0 }));
      taken.add(best);
      return best;
    });
  }

  private peakOf(signal: Signal, { id, seen }: Track, floorDbm: number): Peak {
    const { freqsHz } = this;
    const { centre, levelDbm } = signal;
    const below = Math.floor(centre);
    const freqHz =
      freqsHz[below] + (freqsHz[Math.ceil(centre)] - freqsHz[below]) * (centre - below);
    const binHz = binWidthOf(freqsHz);
    const widthHz = widthOf(signal) > CARRIER_BINS ? widthOf(signal) * binHz : undefined;
    const accuracyHz = this.isInterpolated ? binHz / (isWide(signal) ? 1 : 4) : 0;
    const snrDb = levelDbm - floorDbm;
    const isHigh = snrDb >= HIGH_SNR_DB && bitsSet(seen) >= HIGH_APPEARANCES;
    const confidence = isHigh ? 'high' : snrDb >= MEDIUM_SNR_DB ? 'medium' : 'low';
    return {
      id,
      freqHz: Math.round(freqHz),
      accuracyHz,
      widthHz,
      levelDbm,
      snrDb,
      confidence,
      signal,
    };
  }
}
