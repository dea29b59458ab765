import { averageErrorDb } from '../binMemory';
import type { Reading } from '../signalDetector';
import { toDb, toPower } from '../statistics';
import { narrowSignals, type NarrowSignal } from './narrowSignals';
import type { Signal } from './signal';
import { plateaus, type Plateau } from './wideSignals';

/** A narrow signal on a wide one must stand this far over it, or it is that signal's ripple. */
const ON_TOP_DB = 6;
const ON_TOP_SIGMAS = 4;
/** With less of its bins to itself, a plateau is only the skirts of the narrow signals on it. */
const MIN_OWN_SHARE = 0.3;
/** A carrier that leans on a wide signal's edge makes no hill, but varies far less than that signal. */
const LEANING_REACH = 3;
const LEANING_CALM = 3.2;
const LEANING_DB = 8;

/** Each transmitter in a frame, once. */
export function findSignals(reading: Reading, smoothDbm: Float32Array, floorDbm: number): Signal[] {
  const narrow = narrowSignals(reading);
  const signals: Signal[] = [];
  const leaning: Signal[] = [];
  let next = 0;
  for (const plateau of plateaus(reading, floorDbm)) {
    // A ragged signal swings well past the edges of its average.
    const swing = plateau.isRagged ? (plateau.last - plateau.first) / 2 : 0.5;
    const [from, to] = [plateau.first - swing, plateau.last + swing];
    while (next < narrow.length && narrow[next].centre < from) signals.push(narrow[next++]);
    const onIt: NarrowSignal[] = [];
    while (next < narrow.length && narrow[next].centre <= to) onIt.push(narrow[next++]);
    signals.push(...signalsOf(plateau, onIt, reading, smoothDbm));
    leaning.push(
      ...[plateau.first, plateau.last].flatMap((edge) => leaningOn(plateau, edge, reading) ?? []),
    );
  }
  const found = signals.concat(narrow.slice(next));
  // A carrier that has been found already is calm too, and so is its skirt.
  const isNew = ({ centre }: Signal): boolean =>
    found.every((it) => it.isWide || centre < it.first - 1 || centre > it.last + 1);
  return found.concat(leaning.filter(isNew));
}

/** A plateau is a wide signal, perhaps with carriers on it, or else a rack of carriers. */
function signalsOf(
  plateau: Plateau,
  onIt: NarrowSignal[],
  reading: Reading,
  smoothDbm: Float32Array,
): Signal[] {
  const { first, last, topDbm, footDbm, variationDb } = plateau;
  const { memory } = reading;
  const carriers = onIt.filter(({ isLasting, heightDb, levelDbm, centre }) =>
    isLasting
      ? heightDb >= Math.max(ON_TOP_DB, ON_TOP_SIGMAS * averageErrorDb(memory, Math.round(centre)))
      : Math.min(heightDb, levelDbm - topDbm) >= Math.max(ON_TOP_DB, ON_TOP_SIGMAS * variationDb),
  );

  const isTaken = new Uint8Array(last - first + 1);
  for (const it of carriers)
    isTaken.fill(1, Math.max(0, it.first - 1 - first), Math.max(0, it.last + 2 - first));
  let [ownBins, power, highestDbm] = [0, 0, -Infinity];
  for (let bin = first; bin <= last; bin++) {
    if (isTaken[bin - first]) continue;
    ownBins++;
    power += toPower(smoothDbm[bin]);
    if (smoothDbm[bin] > highestDbm) highestDbm = smoothDbm[bin];
  }
  if (ownBins < MIN_OWN_SHARE * isTaken.length) {
    return onIt.map((it) => ({
      ...it,
      heightDb: it.heightDb + reading.groundDbm[Math.round(it.centre)] - footDbm,
    }));
  }

  const levelDbm = plateau.isRagged ? highestDbm : toDb(power / ownBins);
  const [centre, heightDb] = [(first + last) / 2, topDbm - footDbm];
  return [{ first, last, centre, levelDbm, heightDb, isWide: true }, ...carriers];
}

function leaningOn(
  { footDbm, variationDb: plateauVariationDb }: Plateau,
  edge: number,
  { rawDbm, memory: { averageDbm, variationDb } }: Reading,
): Signal | undefined {
  let found: Signal | undefined;
  for (let bin = edge - LEANING_REACH; bin <= edge + LEANING_REACH; bin++) {
    const heightDb = Math.min(averageDbm[bin], rawDbm[bin]) - footDbm;
    const isCalm = LEANING_CALM * variationDb[bin] < plateauVariationDb;
    if (isCalm && heightDb >= (found?.heightDb ?? LEANING_DB)) {
      found = {
        first: bin,
        last: bin,
        centre: bin,
        levelDbm: rawDbm[bin],
        heightDb,
        isWide: false,
      };
    }
  }
  return found;
}
