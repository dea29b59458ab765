import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parseRecording } from '../src/services/standIn/recording';
import { biasDb } from '../src/services/spectrum/trace/bias';
import { mean } from '../src/services/spectrum/maths/statistics';
import { formatFrequency, formatLevel, formatRange } from '../src/services/units';
import { readNumber, type NumberField } from '../src/store/numberSettings';
import { playRecording, type Playback, type Played } from '../testkit/playRecording';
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

function summarise({ frames, smoothing }: Played, capture: Capture): string {
  const { freqsHz, peaks } = frames[frames.length - 1];
  const { smoothWindow, biasConstant } = smoothing;
  const floorDbm = mean(frames.map(({ noiseFloorDbm }) => noiseFloorDbm));
  const isOnSignals = frames.filter((it) => it.floorOnSignals).length > frames.length / 2;
  return [
    `${frames.length} frames of ${freqsHz.length} bins, ${formatRange(freqsHz[0], freqsHz[freqsHz.length - 1])}`,
    ...describeLines(capture),
    `Window ${smoothWindow}, bias constant ${biasConstant} (+${biasDb(smoothWindow, biasConstant).toFixed(2)} dB)`,
    `Mean floor: ${formatLevel(floorDbm)} dBm${isOnSignals ? ', on signals that fill the span' : ''}`,
    `Peaks in the last frame: ${peaks.length}`,
    ...peaks.map(
      ({ freqHz, accuracyHz, levelDbm, snrDb, confidence }) =>
        `  ${formatFrequency(freqHz, accuracyHz)}  ${formatLevel(levelDbm)} dBm  SNR ${formatLevel(snrDb)} dB  ${confidence}`,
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

  let capture: Capture;
  let played: Played | undefined;
  try {
    // npm runs scripts in the project's root, and names the folder where it was called.
    capture = loadPlayable(resolve(process.env.INIT_CWD ?? '.', file));
    played =
      capture.recording && (await playRecording(parseRecording(capture.recording), playback));
  } catch (error) {
    throw new Error(`Cannot play ${file}: ${(error as Error).message}`);
  }
  if (!played)
    return console[values.json ? 'error' : 'log'](
      ['No frames', ...describeLines(capture)].join('\n'),
    );
  if (played.measurement && 'refusal' in played.measurement) {
    console.error(`The bias was not measured. ${played.measurement.refusal}`);
  }
  if (!values.json) return console.log(summarise(played, capture));
  for (const { freqsHz, rawDbm, smoothDbm, noiseFloorDbm, peaks } of played.frames) {
    const arrays = { freqsHz: [...freqsHz], rawDbm: [...rawDbm], smoothDbm: [...smoothDbm] };
    const listed = peaks.map(({ freqHz, levelDbm, snrDb, confidence }) => ({
      freqHz,
      levelDbm,
      snrDb,
      confidence,
    }));
    console.log(JSON.stringify({ ...arrays, noiseFloorDbm, peaks: listed }));
  }
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
