import { NARROW_BINS, STRONG_DB } from '../detect/detector';
import { isRagged, THRESHOLD } from '../detect/noiseModel';
import { lowestOver, meanOver, toDb, toPower } from '../maths/statistics';
import { hillsOf, type Hill } from './hills';
import { MIN_DISTANCE_BINS, type Signal, type Trace } from './signal';

/** Beyond the calm trace's error, a signal's edges fall this far within reach. A swell's do not. */
const EDGE_DB = 3.5;
const EDGE_REACH = 16;
/** With only one edge in view, it must be told from the 5 dB step where a unit changes band. */
const LONE_EDGE_DB = 7;
/** Over any tilt of the noise, and as low as the calm trace can lie where the trace is strong. */
const SHOULDER_DB = STRONG_DB - 3;

/** The hills that remain with the carriers cut out: those that have edges, and all that is strong. */
export function findWideSignals(trace: Trace, isCarrier: Uint8Array): Signal[] {
  const restDbm = withoutCarriers(trace.calmDbm, isCarrier);
  return hillsOf(restDbm, trace.floorDbm)
    .flatMap((hill) => [
      ...(hasEdges(hill, restDbm, trace) || isStrong(hill, trace, isCarrier) ? [hill] : []),
      ...shouldersOf(hill, restDbm, trace.floorDbm + SHOULDER_DB),
    ])
    .flatMap((hill) => signalOf(hill, trace, isCarrier) ?? []);
}

/** Each run of carriers takes the lower of the levels beside it, so a rack leaves nothing behind. */
function withoutCarriers(levels: Float32Array, isCarrier: Uint8Array): Float32Array {
  const rest = levels.slice();
  for (let first = isCarrier.indexOf(1); first >= 0;) {
    const next = isCarrier.indexOf(0, first);
    const end = next < 0 ? levels.length : next;
    rest.fill(
      Math.min(levels[first - 1] ?? levels[first], levels[end] ?? levels[end - 1]),
      first,
      end,
    );
    first = isCarrier.indexOf(1, end);
  }
  return rest;
}

function hasEdges({ from, to, first, last }: Hill, levels: Float32Array, trace: Trace): boolean {
  const leftDb =
    meanOver(levels, first, Math.min(last, first + EDGE_REACH)) -
    lowestOver(levels, Math.max(from, first - EDGE_REACH), first);
  const rightDb =
    meanOver(levels, Math.max(first, last - EDGE_REACH), last) -
    lowestOver(levels, last, Math.min(to, last + EDGE_REACH));
  const errorDb = THRESHOLD * trace.calmError * trace.sigmaDb[first];
  if (first === 0) return rightDb >= LONE_EDGE_DB + errorDb;
  if (last === levels.length - 1) return leftDb >= LONE_EDGE_DB + errorDb;
  return Math.min(leftDb, rightDb) >= EDGE_DB + errorDb;
}

function isStrong({ from, to }: Hill, trace: Trace, isCarrier: Uint8Array): boolean {
  const { calmDbm, smoothDbm, isSignal, floorDbm } = trace;
  for (let bin = from; bin <= to; bin++) {
    const levelDbm = isSignal[bin] === 1 ? smoothDbm[bin] : Math.min(smoothDbm[bin], calmDbm[bin]);
    if (isCarrier[bin] === 0 && levelDbm - floorDbm >= STRONG_DB) return true;
  }
  return false;
}

/** Wide stretches on a hill's flanks: channels that no valley parts from a far stronger one. */
function shouldersOf(hill: Hill, levels: Float32Array, leastDbm: number): Hill[] {
  const flanks = [
    [hill.from, hill.first - 1],
    [hill.last + 1, hill.to],
  ];
  return flanks.flatMap(([from, to]) => {
    while (from <= to && levels[from] < leastDbm) from++;
    while (from <= to && levels[to] < leastDbm) to--;
    return to - from < NARROW_BINS ? [] : { from, to, first: from, last: to };
  });
}

/** Its level is its mean power in this frame, or its top if it is narrow or fills its bins in turn. */
function signalOf(
  hill: Hill,
  { smoothDbm, variationDb }: Trace,
  isCarrier: Uint8Array,
): Signal | undefined {
  const { first, last } = hill;
  const swings = isRagged(variationDb, first, last);
  let [bins, power, topDbm] = [0, 0, -Infinity];
  for (let bin = swings ? hill.from : first; bin <= (swings ? hill.to : last); bin++) {
    if (isCarrier[bin] === 1) continue;
    bins++;
    power += toPower(smoothDbm[bin]);
    if (smoothDbm[bin] > topDbm) topDbm = smoothDbm[bin];
  }
  // All that is left of a rack is the odd bin in its valleys.
  if (bins < MIN_DISTANCE_BINS && isCarrier[first - 1] & isCarrier[last + 1]) return undefined;
  const levelDbm = swings || bins <= NARROW_BINS ? topDbm : toDb(power / bins);
  return { first, last, centre: (first + last) / 2, levelDbm };
}
