import { LEVEL_BUCKETS } from '../../services/spectrum/density';
import { PeakTracker } from '../../services/spectrum/peaks';
import { ScanProcessor } from '../../services/spectrum/scanProcessor';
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
  const settings = { ...DEFAULT_SAVED_STATE.lastConfig, waterfallRows: 100 };
  const feed = (processor, sweeps) =>
    sweeps.map((raw, completedAt) =>
      processor.process({ rawDbm: Float32Array.from(raw), completedAt }),
    );

  test('holds the maximum of its traces, until it is reset', () => {
    const processor = new ScanProcessor(binsHz(112), settings);
    const frames = feed(
      processor,
      raise(noise({ frames: 20 }), (bin, at) => (bin + at === 30 ? -50 : -200)),
    );
    const highest = [...frames[0].smoothDbm].map((_, bin) =>
      Math.max(...frames.map((it) => it.smoothDbm[bin])),
    );
    expect([...processor.maxHold.levelsDbm]).toEqual(highest);
    expect(highest[25]).toBe(-50);
    processor.resetMaxHold();
    const [next] = feed(processor, noise({ frames: 1 }));
    expect(processor.maxHold.levelsDbm).toEqual(next.smoothDbm);
  });

  test('counts density past 16 bits, with levels outside the window at its edges', () => {
    const processor = new ScanProcessor(binsHz(3), { ...settings, smoothWindow: 1 });
    feed(processor, Array(70_000).fill([-140, -70, 5]));
    const { counts, frames } = processor.density;
    expect(frames).toBe(70_000);
    expect([counts[0], counts[LEVEL_BUCKETS + 32], counts[3 * LEVEL_BUCKETS - 1]]).toEqual([
      70_000, 70_000, 70_000,
    ]);
  });

  test('keeps one waterfall row a frame, and drops the oldest', () => {
    const processor = new ScanProcessor(binsHz(112), settings);
    feed(processor, noise({ frames: 130 }));
    const times = [29, 30, 129, 130].map((row) => processor.waterfall.row(row)?.completedAt);
    expect(times).toEqual([undefined, 30, 129, undefined]);
  });
});
