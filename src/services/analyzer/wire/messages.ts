import { KHZ } from '../../units';

export type ModuleSlot = 'main' | 'expansion';

/** The configuration line. Every sweep after it has these bins. */
export interface Configuration {
  startHz: number;
  stepHz: number;
  topDbm: number;
  bottomDbm: number;
  points: number;
  module: ModuleSlot;
  mode: number;
  minFreqHz: number;
  maxFreqHz: number;
  maxSpanHz: number;
  offsetDb: number;
  /** Older firmware does not report these two. */
  rbwHz?: number;
  calculator?: number;
}

export interface Identity {
  models: Record<ModuleSlot, number>;
  firmware: string;
}

/** What a unit says of itself. Each is one line. */
export interface Facts {
  identity?: Identity;
  configuration?: Configuration;
  /** Whether each module is calibrated. */
  calibration?: Record<ModuleSlot, boolean>;
  inputStage?: number;
  calculator?: number;
  dsp?: number;
  /** What it is, if not a spectrum analyzer. */
  role?: 'generator' | 'sniffer';
}

export type Message =
  | { kind: 'sweep'; samples: Uint8Array }
  | { kind: keyof Facts; facts: Facts }
  | { kind: 'malformed'; isSweep?: boolean }
  /** Well-formed text that the app has no use for. It may be what damage left of another line. */
  | { kind: 'unknown'; text: string }
  /** An unknown line that has proved to be the unit's own. */
  | { kind: 'own' }
  | { kind: 'restart' | 'earlyEnd' | 'screenDump' };

export const STANDARD_POINTS = 112;
export const MODE = { analyzer: 0, wifi: 2 };
export const CALCULATOR_NORMAL = 0;
export const DSP_FILTER = 1;

export const SWEEP_MARK = 0x24;
export const TEXT_MARK = 0x23;
export const LINE_END = [0x0d, 0x0a];
/** Ends a sweep that a command cut short. Most units send FF FE FF before it. */
export const EARLY_END = [0xfe, 0x00];
export const MAX_TEXT_BYTES = 128;
/** `$D`, then the unit's display of 128 by 64 pixels. */
export const DUMP = { type: 0x44, headerBytes: 2, bytes: 1024 };

const LEVEL = '[-+\\d]\\d{3}';
// Fixed widths, so that a line that lost a digit is refused and not misread. Later fields are ignored.
const CONFIGURATION = new RegExp(
  `^#C2-[Ff]:\\d{7},\\d{7,8},${LEVEL},${LEVEL},\\d{4,5},[01],\\d{3},\\d{7},\\d{7},\\d{7}` +
    `(,\\d{5}(,${LEVEL}(,\\d{3}(,[-+.\\w]+)*)?)?)?,?$`,
);
const IDENTITY = /^#C2-M:(\d{3}),(\d{3}),(\d\d\.\d\d\w*)$/;
const WELL_FORMED = /^(?!\$)[\t -~]*$/;
/** Levels and frequencies depend on these, so one that cannot be read is never passed over. */
const VITAL_TAG = /^#(C2-|CAL|a\d*$)/;

/** For what was read from lines, whose fields always come in the same order. */
export function isEqual(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Whether the bytes just before `end` are `ending`. */
export function endsWith(bytes: Uint8Array, end: number, ending: number[]): boolean {
  return ending.every((byte, index) => bytes[end - ending.length + index] === byte);
}

/** The length of a sweep's header, from the byte after its mark. Zero for any other byte. */
export function sweepHeaderLength(type: number): number {
  if (type === 0x7a) return 4;
  return type === 0x53 || type === 0x73 ? 3 : 0;
}

/** Whether the sweep header at `at` announces this many points. */
export function announces(bytes: Uint8Array, at: number, points: number): boolean {
  const [type, count] = [bytes[at + 1], bytes[at + 2]];
  if (type === 0x53) return count === points;
  if (type === 0x7a) return count * 256 + bytes[at + 3] === points;
  // The vendor's code and its wiki read a `$s` count differently, and no capture settles it.
  return (count || 256) * 16 === points || (count + 1) * 16 === points;
}

/** Reads one whole message, its ending included. */
export function parseMessage(line: Uint8Array): Message {
  if (endsWith(line, line.length, EARLY_END)) return { kind: 'earlyEnd' };
  const isSweep = line[0] === SWEEP_MARK && sweepHeaderLength(line[1]) > 0;
  if (!endsWith(line, line.length, LINE_END)) return { kind: 'malformed', isSweep };
  const body = line.subarray(0, -LINE_END.length);
  if (isSweep) {
    const samples = body.subarray(sweepHeaderLength(body[1]));
    return announces(body, 0, samples.length)
      ? { kind: 'sweep', samples }
      : { kind: 'malformed', isSweep };
  }
  const isDump = body[0] === SWEEP_MARK && body[1] === DUMP.type;
  if (isDump && body.length === DUMP.headerBytes + DUMP.bytes) return { kind: 'screenDump' };
  return body.length > MAX_TEXT_BYTES
    ? { kind: 'malformed' }
    : parseText(String.fromCharCode(...body));
}

function stating<Kind extends keyof Facts>(kind: Kind, value: Facts[Kind]): Message {
  return { kind, facts: { [kind]: value } };
}

function parseText(text: string): Message {
  if (CONFIGURATION.test(text)) return parseConfiguration(text);
  const identity = IDENTITY.exec(text);
  if (identity) {
    const models = { main: Number(identity[1]), expansion: Number(identity[2]) };
    return stating('identity', { models, firmware: identity[3] });
  }
  if (/^#CAL:\d\d/.test(text)) {
    return stating('calibration', { main: text[5] === '1', expansion: text[6] === '1' });
  }
  if (/^#a[0-4]$/.test(text)) return stating('inputStage', Number(text[2]));
  if (/^#C\+.$/.test(text)) return stating('calculator', text.charCodeAt(3));
  if (/^DSP:\d$/.test(text)) return stating('dsp', Number(text[4]));
  if (/^#C[35]-/.test(text)) return stating('role', 'generator');
  if (text.startsWith('#C4-F:')) return stating('role', 'sniffer');
  if (text.startsWith('(C) Ariel Rocholl')) return { kind: 'restart' };
  const isUnknown = WELL_FORMED.test(text) && !VITAL_TAG.test(text);
  return isUnknown ? { kind: 'unknown', text } : { kind: 'malformed' };
}

function parseConfiguration(text: string): Message {
  const fields = text.slice('#C2-F:'.length).split(',').filter(Boolean).map(Number);
  const [startKhz, stepHz, topDbm, bottomDbm, points, expansion, mode, ...rest] = fields;
  const [minKhz, maxKhz, maxSpanKhz, rbwKhz, offsetDb = 0, calculator] = rest;
  if (points < 2 || minKhz >= maxKhz || maxSpanKhz === 0) return { kind: 'malformed' };
  return stating('configuration', {
    startHz: startKhz * KHZ,
    stepHz,
    topDbm,
    bottomDbm,
    points,
    module: expansion ? 'expansion' : 'main',
    mode,
    minFreqHz: minKhz * KHZ,
    maxFreqHz: maxKhz * KHZ,
    maxSpanHz: maxSpanKhz * KHZ,
    offsetDb,
    rbwHz: rbwKhz ? rbwKhz * KHZ : undefined,
    calculator,
  });
}
