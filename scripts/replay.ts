import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Frame } from '../src/services/spectrum/scanProcessor';
import { biasDb } from '../src/services/spectrum/trace/bias';
import { formatFrequency, formatLevel, formatRange, formatWidth } from '../src/services/units';
import { readNumber, type NumberField } from '../src/store/saved/numberSettings';
import { streamRecording, type Playback, type Played } from '../testkit/playRecording';
import { parseRecording } from '../testkit/recordedUnit';
import type { Capture } from './capture';
import { loadPlayable } from './loadPlayable';

const USAGE =
  'Usage: npm run replay -- FILE [--window N] [--bias K|measure] [--plain-median] [--steady] [--json]';

function setting(field: NumberField, flag: string, typed?: string): Playback {
  if (typed === undefined) return {};
  const { value, error } = readNumber(field, typed);
  if (error) throw new Error(`${flag} ${typed}: ${error}`);
  return { [field]: value };
}

function describeLines({ lines, sweepsLeftOut }: Capture): string[] {
  const { malformed = 0, ...sound } = lines;
  const kinds = Object.entries(sound).map(([kind, count]) => `${count} ${kind}`);
  return [
    `Malformed lines: ${malformed}`,
    ...(kinds.length > 0 ? [`Other lines: ${kinds.join(', ')}`] : []),
    ...(sweepsLeftOut > 0 ? [`Sweeps that are part of no frame: ${sweepsLeftOut}`] : []),
  ];
}

/** All that the summary needs of the frames. */
interface Tally {
  frames: number;
  floorSumDbm: number;
  framesOnSignals: number;
  last?: Frame;
}

function print({ freqsHz, rawDbm, smoothDbm, noiseFloorDbm, peaks }: Frame): void {
  const arrays = { freqsHz: [...freqsHz], rawDbm: [...rawDbm], smoothDbm: [...smoothDbm] };
  const listed = peaks.map(({ freqHz, levelDbm, snrDb, confidence }) => ({
    freqHz,
    levelDbm,
    snrDb,
    confidence,
  }));
  console.log(JSON.stringify({ ...arrays, noiseFloorDbm, peaks: listed }));
}

function summarise(
  tally: Tally,
  { freqsHz, peaks }: Frame,
  { smoothing }: Played,
  capture: Capture,
): string {
  const { smoothWindow, biasConstant } = smoothing;
  const floorDbm = tally.floorSumDbm / tally.frames;
  const isOnSignals = tally.framesOnSignals > tally.frames / 2;
  return [
    `${tally.frames} frames of ${freqsHz.length} bins, ${formatRange(freqsHz[0], freqsHz[freqsHz.length - 1])}`,
    ...describeLines(capture),
    `Window ${smoothWindow}, bias constant ${biasConstant} (+${biasDb(smoothWindow, biasConstant).toFixed(2)} dB)`,
    `Mean floor: ${formatLevel(floorDbm)} dBm${isOnSignals ? ', on signals that fill the span' : ''}`,
    `Peaks in the last frame: ${peaks.length}`,
    ...peaks.map(
      ({ freqHz, accuracyHz, widthHz, levelDbm, snrDb, confidence }) =>
        `  ${formatFrequency(freqHz, accuracyHz)}  ${formatLevel(levelDbm)} dBm  SNR ${formatLevel(snrDb)} dB  ${confidence}${widthHz ? `  ${formatWidth(widthHz)} wide` : ''}`,
    ),
  ].join('\n');
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      window: { type: 'string' },
      bias: { type: 'string' },
      'plain-median': { type: 'boolean' },
      steady: { type: 'boolean' },
      json: { type: 'boolean' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const [file] = positionals;
  const measures = values.bias?.trim().toLowerCase() === 'measure';
  const playback: Playback = {
    ...setting('smoothWindow', '--window', values.window),
    ...(measures ? { measures } : setting('biasConstant', '--bias', values.bias)),
    keepNarrowSignals: !values['plain-median'],
    steadyFloor: values.steady ?? false,
  };

  const tally: Tally = { frames: 0, floorSumDbm: 0, framesOnSignals: 0 };
  const take = (frame: Frame): void => {
    tally.frames++;
    tally.floorSumDbm += frame.noiseFloorDbm;
    tally.framesOnSignals += Number(frame.floorOnSignals);
    tally.last = frame;
    if (values.json) print(frame);
  };
  let capture: Capture;
  let played: Played | undefined;
  try {
    // npm runs scripts in the project's root, and names the folder where it was called.
    capture = loadPlayable(resolve(process.env.INIT_CWD ?? '.', file));
    played =
      capture.recording &&
      (await streamRecording(parseRecording(capture.recording), playback, take));
  } catch (error) {
    throw new Error(`Cannot play ${file}: ${(error as Error).message}`);
  }
  if (!played || !tally.last)
    return console[values.json ? 'error' : 'log'](
      ['No frames', ...describeLines(capture)].join('\n'),
    );
  if (played.measurement && 'refusal' in played.measurement) {
    console.error(`The bias was not measured. ${played.measurement.refusal}`);
  }
  if (!values.json) console.log(summarise(tally, tally.last, played, capture));
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
