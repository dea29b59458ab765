import { existsSync, readFileSync, statSync } from 'node:fs';
import { z } from 'zod';
import { parseRecording } from '../testkit/recordedUnit';
import { readCapture, type Capture } from './capture';

const MAX_FILE_MB = 32;
const connectionReport = z.object({ bytes: z.base64() });

function bytesOf(path: string): Uint8Array {
  if (statSync(path).size > MAX_FILE_MB * 1e6)
    throw new Error(`it is over the limit of ${MAX_FILE_MB} MB`);
  return readFileSync(path);
}

const jsonOf = (path: string): unknown => JSON.parse(new TextDecoder().decode(bytesOf(path)));

/** Reads a recording, an analyzer's own bytes or a connection report. */
export function loadPlayable(path: string): Capture {
  if (/\.bin$/i.test(path)) {
    const twinPath = path.replace(/\.bin$/i, '.json');
    const capture = readCapture(
      bytesOf(path),
      existsSync(twinPath) ? parseRecording(jsonOf(twinPath)) : undefined,
    );
    if (capture.recording) return capture;
    throw new Error(
      'it needs sweeps, and a configuration line or a JSON recording of the same name',
    );
  }
  const json = jsonOf(path);
  const isReport = typeof json === 'object' && json !== null && 'bytes' in json;
  if (!isReport) return { recording: parseRecording(json), lines: {}, sweepsLeftOut: 0 };
  const report = connectionReport.safeParse(json);
  if (!report.success) throw new Error('it is a connection report, but its bytes are damaged');
  return readCapture(Buffer.from(report.data.bytes, 'base64'));
}
