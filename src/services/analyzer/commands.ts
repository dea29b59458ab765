import { KHZ } from '../units';
import { typicalSweepMs } from './cadence';
import {
  MODE,
  STANDARD_POINTS,
  TEXT_MARK,
  type Configuration,
  type Message,
  type ModuleSlot,
} from './messages';
import { isTunedTo, type SubBand } from './subBand';

// Each `set` function gives the command that makes a setting so, or nothing when it already is:
// a request that changes nothing gets no reply.

export type Setting = 'report' | 'mode' | 'module' | 'calculator' | 'dsp' | 'points' | 'range';

export interface Command {
  setting: Setting;
  bytes: Uint8Array;
  timeoutMs: number;
  isReply(message: Message): boolean;
}

const REPORT_TIMEOUT_MS = 3000;
const REPLY_TIMEOUT_MS = 1500;
const MODULE_TIMEOUT_MS = 8000;
const WIFI_5_GHZ_FROM_HZ = 4e9;

function encode(text: string, ...binary: number[]): Uint8Array {
  const body = [...Array.from(text, (character) => character.charCodeAt(0)), ...binary];
  return Uint8Array.from([TEXT_MARK, body.length + 2, ...body]);
}

/** Generous, and more so for narrow steps, which take up to three times as long. */
export function sweepTimeoutMs(now: Configuration): number {
  return REPLY_TIMEOUT_MS + typicalSweepMs(now) * (now.stepHz < 78 * KHZ ? 3.2 : 1.6);
}

/** Standard units finish the running sweep before they read a command. */
function replyTimeoutMs(now: Configuration): number {
  return now.points > STANDARD_POINTS ? REPLY_TIMEOUT_MS : sweepTimeoutMs(now);
}

function echoes(test: (echo: Configuration) => boolean): Command['isReply'] {
  return (message) => message.kind === 'configuration' && test(message.configuration);
}

export const HOLD = encode('CH');

export function requestReport(isKnown: () => boolean): Command {
  const isReply = echoes(isKnown);
  return { setting: 'report', bytes: encode('C0'), timeoutMs: REPORT_TIMEOUT_MS, isReply };
}

/** Moves between the analyzer and its Wi-Fi mode, on the band where `wanted` was. */
export function setMode(
  now: Configuration,
  wanted: Pick<Configuration, 'mode' | 'startHz'>,
): Command | undefined {
  if (now.mode === wanted.mode) return undefined;
  const wifiBand = wanted.startHz < WIFI_5_GHZ_FROM_HZ ? 1 : 2;
  return {
    setting: 'mode',
    bytes: encode(`CW${wanted.mode === MODE.wifi ? wifiBand : 0}`),
    timeoutMs: REPORT_TIMEOUT_MS,
    isReply: echoes(({ mode }) => mode === wanted.mode),
  };
}

export function setModule(now: Configuration, module: ModuleSlot): Command | undefined {
  if (now.module === module) return undefined;
  return {
    setting: 'module',
    bytes: encode('CM', module === 'main' ? 0 : 1),
    timeoutMs: MODULE_TIMEOUT_MS,
    isReply: echoes((echo) => echo.module === module),
  };
}

export function setCalculator(now: Configuration, wanted?: number): Command | undefined {
  if (wanted === undefined || (now.calculator ?? wanted) === wanted) return undefined;
  return {
    setting: 'calculator',
    bytes: encode('C+', wanted),
    timeoutMs: replyTimeoutMs(now),
    isReply: ({ kind }) => kind === 'calculator',
  };
}

export function setDsp(now: Configuration, dsp?: number, wanted?: number): Command | undefined {
  if (wanted === undefined || dsp === wanted) return undefined;
  return {
    setting: 'dsp',
    bytes: encode(`Cp${wanted}`),
    timeoutMs: replyTimeoutMs(now),
    isReply: ({ kind }) => kind === 'dsp',
  };
}

/** The unit resets its range on this, so it goes before `setRange`. */
export function setPoints(now: Configuration, points: number): Command | undefined {
  if (now.points === points) return undefined;
  return {
    setting: 'points',
    bytes: encode('Cj', points >> 8, points & 0xff),
    timeoutMs: replyTimeoutMs(now),
    isReply: echoes((echo) => echo.points === points),
  };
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
  return {
    setting: 'range',
    bytes: encode(`C2-F:${fields.join(',')}`),
    timeoutMs: replyTimeoutMs(now),
    isReply: echoes((echo) => isTunedTo(echo, band, true) || isTunedTo(echo, band, false)),
  };
}
