import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { mean, median, toPower } from '../src/services/spectrum/maths/statistics';
import type { Fading } from '../src/services/standIn/scenes';
import { parseRecording, type Recording } from './recordedUnit';

/** The real recordings are other people's data, and are not part of the project. */
export const RECORDINGS_DIR: string | undefined = process.env.RECORDINGS_DIR || undefined;

export function recordingNames(): string[] {
  const files = RECORDINGS_DIR ? readdirSync(RECORDINGS_DIR) : [];
  return files.filter((file) => file.endsWith('.json')).map((file) => file.replace('.json', ''));
}

export function recordingPath(file: string): string {
  return join(RECORDINGS_DIR ?? '', file);
}

export function loadRecording(name: string): Recording {
  return parseRecording(JSON.parse(readFileSync(recordingPath(`${name}.json`), 'utf8')));
}

export function binRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

const ranges = (...pairs: [number, number][]): number[] => pairs.flatMap((it) => binRange(...it));

/** The bins that hold only noise (model-labelled). */
export const NOISE_BINS: Record<string, number[]> = {
  'noise-137': ranges([0, 111]),
  'sat137-carriers': ranges([0, 6], [16, 27], [53, 78], [88, 111]),
  'cw-1400': ranges([0, 11], [15, 30], [36, 45], [68, 77], [81, 111]),
  'ism433-ook': ranges([82, 111]),
};

export const sweepsOf = (name: string): number[][] => loadRecording(name).sweepsDbm;

/** A labelled sample this far over the median is a burst, which drawing would repeat without end. */
const BURST_DB = 12;

/** Draws from a recording's noise bins, so that any scene can be put on real noise. */
export function realFading(name: string): Fading {
  const levels = sweepsOf(name).flatMap((sweep) => NOISE_BINS[name].map((bin) => sweep[bin]));
  const burstDbm = median(levels) + BURST_DB;
  const powers = levels.filter((level) => level < burstDbm).map(toPower);
  const meanPower = mean(powers);
  // Each draw is spread over its half-dB step, or the wire's rounding would shift them all alike.
  return (random) =>
    (powers[Math.floor(random() * powers.length)] / meanPower) * toPower((random() - 0.5) / 2);
}
