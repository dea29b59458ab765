import * as fc from 'fast-check';
import { exportName } from '../../services/files/fileNames';
import { readNumber } from '../../store/saved/numberSettings';
import { DEFAULT_SAVED_STATE } from '../../store/saved/savedState';
import { draftOf, reviewDraft } from '../../store/settingsForm';

jest.mock('expo-file-system', () => jest.requireActual('../support/disk'));

function readStart(startHz) {
  const edits = { startHz, stopHz: '6100' };
  const { change, errors } = reviewDraft(draftOf(DEFAULT_SAVED_STATE, edits), edits);
  return errors.startHz ?? change.span.startHz / 1e6;
}

test.each([
  ...['470.5', '470,5', ' 470.5 ', '470.5 MHz', '470.5mhz', '470,500', '+470.50', '４７０．５'].map(
    (it) => [it, 470.5],
  ),
  ...['470500 kHz', '470 500 KHZ', '0,4705 GHz', '470,500,000 Hz'].map((it) => [it, 470.5]),
  ...[
    '2400',
    '2 400',
    '2\u00a0400',
    "2'400",
    '2,400.0',
    '2.400,0',
    '2.4G',
    '2,400 GHz',
    '2400.',
  ].map((it) => [it, 2400]),
  ...['٤٧٠٫٥', '४७०.५', '𝟜𝟟𝟘.𝟝', '\u2066470.5\u2069', '\ufeff470.5'].map((it) => [it, 470.5]),
  ['2’400', 2400],
  ['2.400', 2.4],
  ['.5', 0.5],
  ['2,400', '"2,400" is ambiguous: type 2400 or 2.4'],
  ['470,500 kHz', '"470,500" is ambiguous: type 470500 or 470.5'],
  ['470 dBm', '"dbm" is not a unit for this'],
  ['-470', 'Must be within 0.05–6100 MHz'],
  ...['', 'abc', '470 5', '4.7.0', '1e3', '0x10', '470-698', ',', '470²', '470½', '④70'].map(
    (it) => [it, 'Enter a number, such as 470.5'],
  ),
])('the frequency "%s" reads as %s', (typed, expected) => {
  expect(readStart(typed)).toBe(expected);
});

test('levels take a typographic minus and their unit', () => {
  const typed = ['−20', '‐20', '‑20', '‒20', '—20', '- 20 dBm', '-20,0'];
  expect(typed.map((it) => readNumber('ampTopDbm', it).value)).toEqual(typed.map(() => -20));
});

test('any text gives a frequency or a message', () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0123456789.,' -+kmghzé") });
  fc.assert(
    fc.property(typed, (text) => {
      const read = readStart(text);
      return typeof read === 'string' || (read >= 0.05 && read <= 6100);
    }),
    { numRuns: 1000 },
  );
});

test('any typed name becomes a plain .csv name', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'./\\:[] \n\0aé%', '.csv', '..') });
  fc.assert(
    fc.property(typed, (text) => {
      expect(exportName(text, new Date(), () => false)).toMatch(
        /^[^./\\:[\]\s\0][^/\\:[\]\n\0]*\.csv$/,
      );
    }),
  );
  expect(exportName('Bühne 2 – 50% #1', new Date(), () => false)).toBe('Bühne 2 – 50% #1.csv');
  expect(exportName(' ', new Date(2027, 0, 6, 9, 5, 3), () => false)).toBe(
    'scan_20270106_090503.csv',
  );
});
