import { LEVEL_BUCKETS } from '../../services/spectrum/density';
import { PeakTracker } from '../../services/spectrum/peaks';
import { Measurement } from '../../services/scan/measurement';
import { DEFAULT_SAVED_STATE } from '../../store/savedState';
import { noise, raise } from '../../../testkit/scenes';

const binsHz = (bins) => Float64Array.from({ length: bins }, (_, bin) => bin);

/** Peaks of a trace with its floor at 0, so that a bin's frequency is its index. */
function peaksOf(levels, tracker = new PeakTracker()) {
  const trace = { smoothDbm: Float32Array.from(levels), noiseFloorDbm: 0, floorOnSignals: false };
  return tracker.track(binsHz(levels.length), trace);
}
const binsOf = (levels) => peaksOf(levels).map(({ freqHz }) => freqHz);

describe('peaks', () => {
  test('need 6 dB of SNR', () => expect(binsOf([0, 5.9, 0, 0, 0, 6, 0])).toEqual([5]));
  test('may lie at the ends of the span', () => expect(binsOf([9, 0, 0, 0, 9])).toEqual([0, 4]));
  test('on a flat top are one, at its centre', () => expect(binsOf([0, 9, 9, 9, 0])).toEqual([2]));
  test('are not shoulders', () => expect(binsOf([0, 9, 9, 9, 9, 9, 12, 0])).toEqual([6]));

  test('stand 3 bins or more from a higher one', () => {
    expect(binsOf([0, 20, 0, 15, 0])).toEqual([1]);
    expect(binsOf([0, 20, 0, 0, 15, 0])).toEqual([1, 4]);
  });

  test('are 20 at most, and ripple on a TV channel does not push carriers out', () => {
    const carriers = Array.from({ length: 15 }, (_, index) => 305 + 10 * index);
    const levels = Array.from({ length: 460 }, (_, bin) =>
      bin < 300 ? 40 + (bin % 4) : carriers.includes(bin) ? 9 : 0,
    );
    expect(binsOf(levels)).toHaveLength(20);
    expect(binsOf(levels)).toEqual(expect.arrayContaining(carriers));
  });

  test.each([
    [20, 8, 'high'],
    [20, 7, 'medium'],
    [19.9, 10, 'medium'],
    [10, 10, 'medium'],
    [9.9, 10, 'low'],
  ])(
    'with %d dB in %d of the last 10 frames have %s confidence',
    (snr, appearances, confidence) => {
      const tracker = new PeakTracker();
      const history = [
        ...Array(5).fill(snr),
        ...Array(10 - appearances).fill(0),
        ...Array(appearances).fill(snr),
      ];
      const [peak] = history.map((level) => peaksOf([0, 0, level, 0, 0], tracker)).at(-1);
      expect(peak.confidence).toBe(confidence);
    },
  );
});

describe('a scan', () => {
  const settings = DEFAULT_SAVED_STATE.lastConfig;
  const scanOf = (change) => new Measurement({ ...settings, ...change }, {}, [], 0);
  const feed = (scan, sweeps, freqsHz = scan.results.freqsHz ?? binsHz(sweeps[0].length)) =>
    sweeps.map((raw, completedAt) => {
      scan.take({
        freqsHz,
        rawDbm: Float32Array.from(raw),
        fromBin: 0,
        isWhole: true,
        completedAt,
      });
      return scan.results.frame;
    });

  test('holds the maximum of its traces, until it is reset', () => {
    const scan = scanOf();
    const frames = feed(
      scan,
      raise(noise({ frames: 20 }), (bin, at) => (bin + at === 30 ? -50 : -200)),
    );
    const highest = [...frames[0].smoothDbm].map((_, bin) =>
      Math.max(...frames.map((it) => it.smoothDbm[bin])),
    );
    expect([...scan.results.maxHoldDbm]).toEqual(highest);
    expect(highest[25]).toBe(-50);
    scan.resetMaxHold();
    const [next] = feed(scan, noise({ frames: 1 }));
    expect(scan.results.maxHoldDbm).toEqual(next.smoothDbm);
  });

  test('counts density in whole dB and past 16 bits, and Undo adds a reset back', () => {
    const scan = scanOf({ smoothWindow: 1 });
    feed(scan, Array(69_999).fill([-160, -70, 55]));
    const undo = scan.resetDensity();
    feed(scan, [[-160, -70, 55]]);
    undo();
    const { counts, frames } = scan.results.density;
    expect([frames, counts[0], counts[LEVEL_BUCKETS + 80], counts[3 * LEVEL_BUCKETS - 1]]).toEqual(
      Array(4).fill(70_000),
    );
  });

  test('keeps one waterfall row a frame, as many as the greatest depth', () => {
    const scan = scanOf();
    feed(scan, noise({ frames: 630, bins: 8 }));
    const times = [29, 30, 629, 630].map((row) => scan.results.waterfall.row(row)?.completedAt);
    expect(times).toEqual([undefined, 30, 629, undefined]);
  });

  test('keeps its grid when the analyzer comes back on other bins, and loses no carrier', () => {
    const scan = scanOf({ smoothWindow: 1 });
    feed(scan, [[-50, -100, -100]], Float64Array.of(0, 30, 60));
    feed(scan, [[-99, -99, -40, -99, -99, -98, -99]], Float64Array.of(0, 10, 20, 30, 40, 50, 60));
    expect([...scan.results.maxHoldDbm]).toEqual([-50, -40, -98]);
  });
});
