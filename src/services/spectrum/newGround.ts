import type { BinMemory } from './binMemory';

/** In sigmas. */
const NEW_GROUND_HEIGHT = 1.5;
/** Fewer risen bins within this reach are the noise in a gap between two wide signals. */
const NEW_GROUND_BINS = 4;
const NEW_GROUND_REACH = 10;
/** A lone one counts if it was high in the frames before too. */
const NEW_GROUND_DRIFT = 2.5;

/** A wide signal that has just come on is not in the average yet. */
export function raiseNewGround(
  groundDbm: Float32Array,
  nowDbm: Float32Array,
  { sigmaDb, drift }: BinMemory,
): void {
  const risen: number[] = [];
  for (let bin = 0; bin < groundDbm.length; bin++) {
    if (nowDbm[bin] - groundDbm[bin] <= NEW_GROUND_HEIGHT * sigmaDb[bin]) continue;
    risen.push(bin);
    if (drift[bin] > NEW_GROUND_DRIFT) groundDbm[bin] = nowDbm[bin];
  }
  for (let end = NEW_GROUND_BINS; end <= risen.length; end++) {
    const first = end - NEW_GROUND_BINS;
    if (risen[end - 1] - risen[first] > NEW_GROUND_REACH) continue;
    for (let at = first; at < end; at++) groundDbm[risen[at]] = nowDbm[risen[at]];
  }
}
