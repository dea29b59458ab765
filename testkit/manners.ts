import type { Personality } from '../src/services/standIn/personalities';
import { UnitSettings } from '../src/services/standIn/unitSettings';

export type Manner = (personality: Personality) => Personality;

const isIdentity = (line: string): boolean => line.startsWith('#C2-M');
const isEcho = (lines: string[]): boolean =>
  !lines.some(isIdentity) && lines.some((it) => it.startsWith('#C2-F'));

/** Rewrites the replies that `isTarget` picks, after any earlier manner has. */
const rewording =
  (isTarget: (lines: string[]) => boolean, change: (lines: string[]) => string[]): Manner =>
  (personality) => ({
    ...personality,
    reword(usual) {
      const lines = personality.reword?.(usual) ?? usual;
      return isTarget(usual) ? change(lines) : lines;
    },
  });

const inReports = (change: (lines: string[]) => string[]): Manner =>
  rewording((lines) => lines.some(isIdentity), change);

/** The lines with these beginnings go last, in this order. */
const endingIn = (...tags: string[]): Manner => {
  const place = (line: string): number => tags.findIndex((tag) => line.startsWith(tag));
  return inReports((lines) => [...lines].sort((a, b) => place(a) - place(b)));
};

/** Puts each line of a report at its rank. */
export const reportOrder = (ranks: number[]): Manner =>
  inReports((lines) =>
    lines
      .map((line, index) => ({ line, rank: ranks[index % ranks.length] }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ line }) => line),
  );

export const slowerBy =
  (factor: number): Manner =>
  (personality) => ({ ...personality, sweepMs: (bins) => factor * personality.sweepMs(bins) });

const identityOf = (personality: Personality): string[] =>
  new UnitSettings(personality).report().filter(isIdentity);

/** Harmless ways in which a real unit may differ from the stand-in. None may cost any speed. */
export const MANNERS = {
  'sends #CAL between identity and configuration': endingIn('#C2-M', '#CAL', '#C2-F', '#a'),
  'sends its configuration before its identity': endingIn('#C2-F', '#CAL', '#a', '#C2-M'),
  'ends its report in #C+': inReports((lines) => [...lines, '#C+\x04']),
  'sends each report twice': inReports((lines) => [...lines, ...lines]),
  'sends its identity before each echo': (personality) =>
    rewording(isEcho, (lines) => [...identityOf(personality), ...lines])(personality),
  'sends an unknown line after each echo': rewording(isEcho, (lines) => [...lines, '#TMP:31']),
  'ends a cut sweep in FE 00': (personality) => ({ ...personality, earlyEnd: [0xfe, 0x00] }),
  'never answers Cp or C+': rewording(
    (lines) => /^(DSP|#C\+)/.test(lines[0]),
    () => [],
  ),
} satisfies Record<string, Manner>;

/** Those that make the unit itself slower, or its levels different. */
export const COSTLY_MANNERS = {
  'finishes its sweep before it reads a command': (personality) => ({
    ...personality,
    earlyEnd: [],
  }),
  'pauses between the lines of a reply': (personality) => ({ ...personality, lineMs: 30 }),
  'ignores C+': (personality) => ({ ...personality, ignores: ['C+'] }),
} satisfies Record<string, Manner>;
