import { MIN_SNR_DB, type Signal } from './signal';

/** The plain formula's candidates. A flat top counts once, at its centre. */
export function localMaxima(levels: Float32Array, floorDbm: number): Signal[] {
  const maxima: Signal[] = [];
  const end = levels.length - 1;
  for (let first = 0; first <= end; first++) {
    const levelDbm = levels[first];
    if (levelDbm - floorDbm < MIN_SNR_DB || (first > 0 && levels[first - 1] >= levelDbm)) continue;
    let last = first;
    while (last < end && levels[last + 1] === levelDbm) last++;
    if (last < end && levels[last + 1] > levelDbm) continue;
    const centre = (first + last) >> 1;
    maxima.push({ first: centre, last: centre, centre, levelDbm });
  }
  return maxima;
}
