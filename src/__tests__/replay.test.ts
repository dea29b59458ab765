import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { recordingPath } from '../../testkit/recordings';
import { withRecordings } from './support/sweeps';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

const replay = (...args) =>
  spawnSync(process.execPath, [require.resolve('tsx/cli'), 'scripts/replay.ts', ...args], {
    encoding: 'utf8',
    maxBuffer: 1e8,
  });

function saved(change = {}) {
  const path = join(folder, 'recording.json');
  const recording = {
    startHz: 2400025000,
    stepHz: 12500,
    points: 4,
    sweepsDbm: [[-100, -50, -101, -104]],
  };
  writeFileSync(path, JSON.stringify({ ...recording, ...change }));
  return path;
}

test("--json prints one object a frame, on the recording's own bins", () => {
  const { stdout } = replay(saved(), '--json', '--window', '3', '--bias', '0,0');
  expect(JSON.parse(stdout)).toEqual({
    freqsHz: [2400025000, 2400037500, 2400050000, 2400062500],
    rawDbm: [-100, -50, -101, -104],
    smoothDbm: [-100, -50, -102.5, -102.5],
    noiseFloorDbm: -102.5,
    peaks: [{ freqHz: 2400037500, levelDbm: -50, snrDb: 52.5, confidence: 'medium' }],
  });
});

test.each([
  [{ points: 5 }, [], 'sweepsDbm.0: has 4 levels, but points is 5'],
  [{ sweepsDbm: [[-140, 0, 0, 0]] }, [], 'more than the 127.5 dB'],
  [{}, ['--window', '4'], '--window 4: Use an odd number from 1 to 15'],
])('%j %j is refused with its cause', (change, flags, message) => {
  const { status, stdout, stderr } = replay(saved(change), ...flags);
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toContain(message);
});

withRecordings("an analyzer's own bytes replay like their JSON twin", () => {
  const [bytes, json] = ['bin', 'json'].map(
    (type) => replay(recordingPath(`sat137-carriers.${type}`), '--json').stdout,
  );
  expect(bytes.trim().split('\n')).toHaveLength(200);
  expect(bytes === json).toBe(true);
});
