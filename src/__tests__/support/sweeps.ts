import { RECORDINGS_DIR } from '../../../testkit/recordings';

export const withRecordings = RECORDINGS_DIR ? test : test.skip;

export function largestGap(a, b) {
  expect(a).toHaveLength(b.length);
  return Array.from(a).reduce(
    (worst, value, index) => Math.max(worst, Math.abs(value - b[index])),
    0,
  );
}
