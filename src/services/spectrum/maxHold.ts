export interface MaxHold {
  levelsDbm: Float32Array;
  since: number;
}

export function holdMaximum(held: MaxHold | undefined, levels: Float32Array, now: number): MaxHold {
  if (!held) return { levelsDbm: levels, since: now };
  const levelsDbm = held.levelsDbm.slice();
  for (let bin = 0; bin < levels.length; bin++) {
    if (levels[bin] > levelsDbm[bin]) levelsDbm[bin] = levels[bin];
  }
  return { levelsDbm, since: held.since };
}
