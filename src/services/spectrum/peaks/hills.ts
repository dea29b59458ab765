import { lowestOver } from '../maths/statistics';
import { MIN_SNR_DB, PARTING_SHARE } from './signal';

/** It runs `from` one valley `to` the next. From `first` to `last` it is over half its height. */
export interface Hill {
  from: number;
  to: number;
  first: number;
  last: number;
}

/** Parts levels at their deep valleys, and gives the hills that are high enough for a peak. */
export function hillsOf(levels: Float32Array, floorDbm: number): Hill[] {
  const hills: Hill[] = [];
  let [from, summit, valley] = [0, 0, 0];
  let summitDbm = levels[0];
  let valleyDbm = summitDbm;
  const close = (to: number): void => {
    if (summitDbm - floorDbm >= MIN_SNR_DB) hills.push(hillOf(levels, floorDbm, from, summit, to));
    from = to;
  };
  for (let bin = 1; bin < levels.length; bin++) {
    const level = levels[bin];
    if (level <= valleyDbm) {
      valley = bin;
      valleyDbm = level;
      continue;
    }
    const rimDbm = level < summitDbm ? level : summitDbm;
    if (rimDbm - valleyDbm >= PARTING_SHARE * (rimDbm - floorDbm)) close(valley);
    else if (level <= summitDbm) continue;
    summit = valley = bin;
    summitDbm = valleyDbm = level;
  }
  close(levels.length - 1);
  return hills;
}

function hillOf(
  levels: Float32Array,
  floorDbm: number,
  from: number,
  summit: number,
  to: number,
): Hill {
  const summitDbm = levels[summit];
  // Where the span cuts a hill off, its lowest bin on that side is no foot.
  const feet = [lowestOver(levels, from, summit), lowestOver(levels, summit, to)].filter(
    (it) => summitDbm - it >= MIN_SNR_DB,
  );
  const halfDbm = (summitDbm + Math.max(floorDbm, ...feet)) / 2;
  let [first, last] = [from, to];
  while (levels[first] < halfDbm) first++;
  while (levels[last] < halfDbm) last--;
  return { from, to, first, last };
}
