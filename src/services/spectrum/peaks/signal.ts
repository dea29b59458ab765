/** One transmitter, in bins. */
export interface Signal {
  first: number;
  last: number;
  /** Between bins, where the levels say so. */
  centre: number;
  levelDbm: number;
  /** Over its own ground: the noise, or the wide signal that it stands on. */
  heightDb: number;
  isWide: boolean;
}

export const MIN_SNR_DB = 6;
/** Three, to the nearest bin. */
const MIN_DISTANCE_BINS = 2.5;

export function shifted(signal: Signal, bins: number): Signal {
  const { first, last, centre } = signal;
  return { ...signal, first: first + bins, last: last + bins, centre: centre + bins };
}

/** The signals that are peaks: high enough over the floor, and clear of any higher peak. In order. */
export function asPeaks(signals: Signal[], floorDbm: number): Signal[] {
  const byCentre = signals
    .filter(({ levelDbm }) => levelDbm - floorDbm >= MIN_SNR_DB)
    .sort((a, b) => a.centre - b.centre);
  const isPeak = (index: number): boolean => {
    const { centre, levelDbm } = byCentre[index];
    for (let side = -1; side <= 1; side += 2) {
      let near = index + side;
      for (; side * (byCentre[near]?.centre - centre) < MIN_DISTANCE_BINS; near += side) {
        if (byCentre[near].levelDbm > levelDbm && isPeak(near)) return false;
      }
    }
    return true;
  };
  return byCentre.filter((_, index) => isPeak(index));
}
