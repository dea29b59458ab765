import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { loadRecording, recordingPath } from '../../../testkit/recordings';
import { setCalculator, setDsp, setPoints, setRange } from '../../services/analyzer/wire/commands';
import { Framer } from '../../services/analyzer/wire/framer';
import { parseMessage } from '../../services/analyzer/wire/messages';
import { lineBytes } from '../../services/standIn/simulatedAnalyzer';
import { withRecordings } from '../support/sweeps';

const EARLY_END = [0xff, 0xfe, 0xff, 0xfe, 0x00];
const parse = (text) => parseMessage(Uint8Array.from(lineBytes(text)));
const configuration = (points = '0112', tail = ',00110,0000,004') =>
  `#C2-F:0470000,0100000,-010,-120,${points},0,000,0240000,0960000,0300000${tail}`;
const sweep = (samples, header = [0x24, 0x53, samples.length]) => [...header, ...samples, 13, 10];
const filled = (points, sample = 200) => Array(points).fill(sample);

function frame(bytes, chunkSize = bytes.length) {
  const messages = [];
  const framer = new Framer((line) => messages.push(parseMessage(line)));
  for (let at = 0; at < bytes.length; at += chunkSize) {
    framer.push(Uint8Array.from(bytes.slice(at, at + chunkSize)));
  }
  return messages;
}
const kinds = (...pieces) => frame(pieces.flat(), 7).map(({ kind }) => kind);

describe('configuration lines', () => {
  test.each([
    ['', { offsetDb: 0, calculator: undefined }],
    [',00110', { rbwHz: 110e3, offsetDb: 0, calculator: undefined }],
    [',00110,-001', { rbwHz: 110e3, offsetDb: -1, calculator: undefined }],
    ...['', ',', ',017', ',-01,A5,'].map((more) => [
      `,00110,0003,004${more}`,
      { rbwHz: 110e3, offsetDb: 3, calculator: 4 },
    ]),
    [',00110,-001,', { rbwHz: 110e3, offsetDb: -1, calculator: undefined }],
  ])('may end in "%s"', (tail, expected) => {
    expect(parse(configuration('0112', tail)).facts.configuration).toEqual({
      ...{ startHz: 470e6, stepHz: 100e3, points: 112, topDbm: -10, bottomDbm: -120, mode: 0 },
      ...{ module: 'main', minFreqHz: 240e6, maxFreqHz: 960e6, maxSpanHz: 300e6, ...expected },
    });
  });

  test('may have five digits of points and eight of step', () => {
    const line = configuration('12000').replace('C2-F', 'C2-f').replace('0100000', '10000000');
    expect(parse(line).facts.configuration).toMatchObject({ points: 12_000, stepHz: 10e6 });
  });

  test('are refused with any one character missing', () => {
    const line = configuration();
    const cut = [...line].map((_, at) => parse(line.slice(0, at) + line.slice(at + 1)).kind);
    expect(new Set(cut)).toEqual(new Set(['malformed', 'unknown']));
  });
});

test('commands are built as bytes, with their length', () => {
  const now = parse(configuration()).facts.configuration;
  const text = (command) => Buffer.from(command.bytes).toString('latin1');
  const band = { startHz: 87.5e6, stopHz: 108e6, points: 112 };
  expect(text(setRange(now, band, true))).toBe('#\x20C2-F:0087500,0108000,-010,-120');
  expect(text(setPoints(now, 761))).toBe('#\x06Cj\x02\xf9');
  expect(text(setCalculator(now, 0))).toBe('#\x05C+\x00');
  expect(text(setDsp(undefined, 1))).toBe('#\x05Cp1');
});

describe('the framer', () => {
  test('takes line ends and headers inside a sweep as samples', () => {
    const decoys = [...lineBytes('#C2-F:047'), 0x24, 0x53, 112, ...lineBytes('#a1')];
    const samples = [...decoys, ...filled(112 - decoys.length)];
    expect(frame(sweep(samples), 1)).toEqual([
      { kind: 'sweep', samples: Uint8Array.from(samples) },
    ]);
  });

  test.each([
    ['$z', [0x24, 0x7a, 2, 0]],
    ['$s as the vendor reads it', [0x24, 0x73, 32]],
    ['$s as the wiki reads it', [0x24, 0x73, 31]],
  ])('reads 512 points after %s', (_, header) => {
    const [, message] = frame([...lineBytes(configuration('0512')), ...sweep(filled(512), header)]);
    expect(message.samples).toHaveLength(512);
  });

  test('does not count a sweep that was ended early as malformed', () => {
    // The cut sweep and the next line end exactly where the whole sweep would have.
    const line = lineBytes(configuration());
    const cut = sweep(filled(112)).slice(0, 117 - EARLY_END.length - line.length);
    expect(kinds(cut, EARLY_END, line)).toEqual(['earlyEnd', 'configuration']);
  });

  test.each(['#C+\0', 'DSP:1', 'RF Explorer 03.39'])(
    'takes FE 00 before %j as an early end',
    (text) => {
      expect(kinds(sweep(filled(112)).slice(0, 50), [0xfe, 0], lineBytes(text))[0]).toBe(
        'earlyEnd',
      );
    },
  );

  test('takes FE 00 among samples or pixels as such', () => {
    const dump = [0x24, 0x44, 0xfe, 0, 0x3e, ...filled(1021), 13, 10];
    expect(kinds(sweep([0xfe, 0, ...filled(110)]), dump)).toEqual(['sweep', 'screenDump']);
  });

  test.each([
    ['\r\n', 'DSP:1'],
    ['\n', '#QA:0'],
    ['', '#QA:0'],
    ['', '#a1'],
    ['', 'DSP:1'],
  ])('does not let %j and %j make up for lost samples', (end, text) => {
    const rest = [...Buffer.from(end), ...lineBytes(text)];
    expect(kinds(sweep(filled(112)).slice(0, 117 - rest.length), rest)).not.toContain('sweep');
  });

  test('finds a configuration line that a cut sweep would swallow', () => {
    const line = lineBytes(configuration());
    const whole = sweep(filled(112));
    expect(kinds(whole.slice(0, 117 - line.length), line)).toEqual(['malformed', 'configuration']);
    expect(kinds(whole.slice(0, 5), line)).toEqual(['malformed', 'configuration']);
  });

  test('does not take the greeting after a restart for samples', () => {
    const greeting = lineBytes('(C) Ariel Rocholl 2010-2022');
    expect(kinds(sweep(filled(112)).slice(0, 117 - greeting.length), greeting)).toEqual([
      'malformed',
      'restart',
    ]);
  });

  test('is back in step within two messages after any bytes', () => {
    const piece = fc.oneof(
      fc.array(fc.nat(255), { maxLength: 200 }),
      fc.constantFrom(
        [0x24, 0x53, 112],
        [0x24, 0x7a, 255, 255],
        [0x24],
        [0x23],
        [13, 10],
        EARLY_END,
      ),
      fc.nat(117).map((length) => sweep(filled(112)).slice(0, length)),
    );
    fc.assert(
      fc.property(fc.array(piece), fc.integer({ min: 1, max: 300 }), (junk, chunkSize) => {
        // The start of a screen dump holds the framer up for a dump's length.
        fc.pre(!String.fromCharCode(...junk.flat()).includes('$D'));
        const sweeps = [101, 102, 103].flatMap((sample) => sweep(filled(112, sample)));
        const last = frame([...junk.flat(), ...sweeps], chunkSize).slice(-2);
        expect(last.map(({ samples }) => samples?.[0])).toEqual([102, 103]);
      }),
      { numRuns: 1000 },
    );
  });

  test('holds a bounded amount of a line that never ends', () => {
    const lines = [];
    const framer = new Framer((line) => lines.push(line));
    for (let chunk = 0; chunk < 1000; chunk++) framer.push(new Uint8Array(1000).fill(0x41));
    framer.push(Uint8Array.of(13, 10));
    expect(Math.max(...lines.map(({ length }) => length))).toBeLessThan(4100);
    expect(lines.reduce((sum, { length }) => sum + length, 0)).toBe(1_000_002);
  });
});

withRecordings('real bytes give the sweeps of their JSON twin, in chunks of any size', () => {
  const bytes = [...readFileSync(recordingPath('sat137-carriers.bin'))];
  const expected = JSON.stringify(loadRecording('sat137-carriers').sweepsDbm);
  for (const size of [...Array(130).keys()].map((it) => it + 1).concat(4096, bytes.length)) {
    const sweeps = frame(bytes, size).map(({ samples }) => Array.from(samples, (it) => -it / 2));
    expect(JSON.stringify(sweeps)).toBe(expected);
  }
});

withRecordings('every line that real units sent is understood', () => {
  const rows = readFileSync(recordingPath('../rf-explorer-lines.tsv'), 'utf8').trim().split('\n');
  const lines = rows
    .map((row) => row.split('\t'))
    .filter((it) => /captured|log|probable/.test(it[3]));
  expect(lines.length).toBeGreaterThan(20);
  for (const [line] of lines) {
    const kind = /^#C2-M/.test(line)
      ? 'identity'
      : /^#C2-F/i.test(line)
        ? 'configuration'
        : 'unknown';
    expect([line, kinds(lineBytes(line))]).toEqual([line, [kind]]);
  }
});
