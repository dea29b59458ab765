import { KHZ } from '../../units';
import { isEqual, MODE, TEXT_MARK } from './messages';
import type { Configuration, Facts, ModuleSlot } from './messages';
import { areSameBins, binsOf, isTunedTo, type SubBand } from './subBand';

// Each `set` function gives the command that makes a setting so, or nothing when it already is:
// a request that changes nothing gets no reply.

export type Setting = 'mode' | 'module' | 'calculator' | 'dsp' | 'points' | 'range';

export interface Command {
  setting: Setting;
  bytes: Uint8Array;
  /** How long the unit may take over it, once it has read it. */
  workMs: number;
  /** How often it has to be ignored before it is given up. */
  tries: number;
  isReply(line: Facts): boolean;
  /** True for a reply that says just what was foreseen. Any other has to be confirmed. */
  isForeseen(reply: Facts): boolean;
  /** The DSP mode that it is taken to have set, where the unit never tells. */
  assumedDsp?: number;
}

export const WORK_MS = 1500;
const MODULE_WORK_MS = 8000;
const WIFI_5_GHZ_FROM_HZ = 4e9;

function encode(text: string, ...binary: number[]): Uint8Array {
  const body = [...Array.from(text, (character) => character.charCodeAt(0)), ...binary];
  return Uint8Array.from([TEXT_MARK, body.length + 2, ...body]);
}

export const REQUEST_REPORT = encode('C0');
export const HOLD = encode('CH');
export const STOP_SCREEN_DUMPS = encode('D0');

/** One that a changed configuration line answers. `foresee` gives what that should change. */
function echoed(
  setting: 'mode' | 'module' | 'points' | 'range',
  bytes: Uint8Array,
  now: Configuration,
  foresee?: (echo: Configuration) => Partial<Configuration>,
): Command {
  return {
    setting,
    bytes,
    workMs: setting === 'module' ? MODULE_WORK_MS : WORK_MS,
    tries: 3,
    isReply: ({ configuration: echo = now }) =>
      setting === 'range' ? !areSameBins(echo, now) : echo[setting] !== now[setting],
    isForeseen: ({ configuration: echo }) =>
      echo !== undefined && foresee !== undefined && isEqual(echo, { ...now, ...foresee(echo) }),
  };
}

/** One whose reply some units do not send. */
function acknowledged(setting: 'calculator' | 'dsp', bytes: Uint8Array, value: number): Command {
  const isReply = (line: Facts): boolean => line[setting] === value;
  return { setting, bytes, workMs: WORK_MS, tries: 2, isReply, isForeseen: isReply };
}

/** Moves between the analyzer and its Wi-Fi mode, on the band where `wanted` was. */
export function setMode(
  now: Configuration,
  wanted: Pick<Configuration, 'mode' | 'startHz'>,
): Command | undefined {
  if (now.mode === wanted.mode) return undefined;
  const wifiBand = wanted.startHz < WIFI_5_GHZ_FROM_HZ ? 1 : 2;
  if (wanted.mode !== MODE.wifi) return echoed('mode', encode('CW0'), now);
  // Nothing is read from the unit after this, so the rest of its echo does not matter.
  return echoed('mode', encode(`CW${wifiBand}`), now, (echo) => ({ ...echo, mode: MODE.wifi }));
}

export function setModule(now: Configuration, module: ModuleSlot): Command | undefined {
  if (now.module === module) return undefined;
  return echoed('module', encode('CM', module === 'main' ? 0 : 1), now);
}

export function setCalculator(now: Configuration, wanted?: number): Command | undefined {
  if (wanted === undefined || (now.calculator ?? wanted) === wanted) return undefined;
  // Only the configuration line shows that it was done.
  return { ...acknowledged('calculator', encode('C+', wanted), wanted), isForeseen: () => false };
}

export function setDsp(dsp?: number, wanted?: number): Command | undefined {
  if (wanted === undefined || dsp === wanted) return undefined;
  const assumedDsp = dsp === undefined ? wanted : undefined;
  return { ...acknowledged('dsp', encode(`Cp${wanted}`), wanted), assumedDsp };
}

/** The unit resets its range on this, so it goes before `setRange`, whose echo vouches for the rest. */
export function setPoints(now: Configuration, points: number): Command | undefined {
  if (now.points === points) return undefined;
  const bytes = encode('Cj', points >> 8, points & 0xff);
  return echoed('points', bytes, now, ({ startHz, stepHz, maxSpanHz, rbwHz }) => ({
    startHz,
    stepHz,
    maxSpanHz,
    rbwHz,
    points,
  }));
}

export function setRange(
  now: Configuration,
  band: SubBand,
  lastBinAtStop: boolean,
): Command | undefined {
  if (isTunedTo(now, band, lastBinAtStop)) return undefined;
  const khz = (hz: number): string => String(hz / KHZ).padStart(7, '0');
  const dbm = (level: number): string =>
    (level < 0 ? '-' : '0') + String(Math.abs(level)).padStart(3, '0');
  // The amplitudes only scale the unit's display, so it gets its own back.
  const fields = [khz(band.startHz), khz(band.stopHz), dbm(now.topDbm), dbm(now.bottomDbm)];
  const bytes = encode(`C2-F:${fields.join(',')}`);
  return echoed('range', bytes, now, () => band.echoed ?? binsOf(band, lastBinAtStop));
}
