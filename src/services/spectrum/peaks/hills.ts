/** A stretch of bins from one valley to the next, both included. */
export interface Hill {
  first: number;
  last: number;
  summit: number;
}

/**
 * Cuts the levels from `first` to `last` into hills, at each valley that has at least `minDepthDb`
 * of rise on both sides and that `isValley` accepts. It is given the lower of the two summits.
 */
export function hillsOf(
  levels: ArrayLike<number>,
  first: number,
  last: number,
  minDepthDb: number,
  isValley: (valley: number, depthDb: number) => boolean,
): Hill[] {
  const hills: Hill[] = [];
  let [start, summit, valley] = [first, first, first];
  let summitDbm = levels[first];
  let valleyDbm = summitDbm;
  for (let bin = first + 1; bin <= last; bin++) {
    const level = levels[bin];
    if (level <= valleyDbm) {
      valley = bin;
      valleyDbm = level;
      continue;
    }
    const depthDb = (level < summitDbm ? level : summitDbm) - valleyDbm;
    if (depthDb >= minDepthDb && isValley(valley, depthDb)) {
      hills.push({ first: start, last: valley, summit });
      start = valley;
    } else if (level <= summitDbm) {
      continue;
    }
    summit = valley = bin;
    summitDbm = valleyDbm = level;
  }
  hills.push({ first: start, last, summit });
  return hills;
}
