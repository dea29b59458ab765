import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { recordingPath } from '../../testkit/recordings';
import { Rig } from '../../testkit/rig';
import { mhz } from '../../testkit/scenes';
import { COMBO, PLUS } from '../services/standIn/personalities';
import { noisyScene } from '../services/standIn/scenes';
import { lineBytes } from '../services/standIn/simulatedAnalyzer';
import { withRecordings } from './support/sweeps';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

const replay = (...args) => replayWithin(512, ...args);
const replayWithin = (heapMb, ...args) =>
  spawnSync(
    process.execPath,
    [`--max-old-space-size=${heapMb}`, '--import', 'tsx', 'scripts/replay.ts', ...args],
    {
      encoding: 'utf8',
      maxBuffer: 1e8,
    },
  );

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

function written(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

test('damaged sweeps in a capture are counted', () => {
  const configuration = '#C2-F:0470000,0100000,-010,-120,0112,0,000,0240000,0960000,0300000';
  const sweeps = Array.from({ length: 200 }, (_, at) => [
    0x24,
    0x53,
    112,
    ...Array(at % 4 === 1 ? 109 : 112).fill(200),
    13,
    10,
  ]);
  const { stdout } = replay(
    written('damaged.bin', Buffer.from([...lineBytes(configuration), ...sweeps.flat()])),
  );
  expect(stdout).toMatch(/^150 frames of 112 bins.*\nMalformed lines: 50\n/);
});

test('15 MB of quoted levels are refused at the first, and a larger file by its size', () => {
  const sweepsDbm = Array(16_000).fill(Array(112).fill('-100.5'));
  expect(replay(saved({ points: 112, sweepsDbm })).stderr).toContain(
    'sweepsDbm.0: level 0 is "-100.5", and not a number',
  );
  expect(replay(written('large.bin', Buffer.alloc(33e6))).stderr).toContain(
    'over the limit of 32 MB',
  );
});

test.each([
  ['a wide scan', COMBO, mhz(470, 698), /^\d+ frames of 2332 bins, 470–/],
  [
    'one sub-band whose configuration is long past',
    PLUS,
    mhz(515, 525),
    /^5\d\d frames of 112 bins, 515–/,
  ],
])('the connection report of %s plays', async (_, personality, span, summary) => {
  const rig = new Rig({ span });
  rig.standIn.plugIn(personality, noisyScene({ carriers: [{ freqHz: 520e6, levelDbm: -35 }] }));
  await rig.clock.run(200_000);
  const { stdout } = replay(written('report.json', JSON.stringify(rig.link.report())));
  expect(stdout).toMatch(summary);
  expect(stdout).toMatch(/520\.00 MHz +-3[5-7]\.\d dBm/);
});

test('a report with no sweeps tells what its lines were', async () => {
  const rig = new Rig();
  rig.standIn.plugIn(COMBO, noisyScene());
  rig.standIn.tamper = () => lineBytes('$GPGGA,123519,4807.038,N');
  await rig.clock.run(1000);
  const { status, stdout } = replay(written('report.json', JSON.stringify(rig.link.report())));
  expect([status, stdout]).toEqual([
    0,
    expect.stringMatching(/^No frames\nMalformed lines: [1-9]/),
  ]);
});

test('a long recording plays in a heap that could not hold its frames', () => {
  const sweepsDbm = Array(40_000).fill([-99, -50, -99, -99]);
  expect(replayWithin(48, saved({ sweepsDbm })).stdout).toMatch(/^40000 frames/);
});
