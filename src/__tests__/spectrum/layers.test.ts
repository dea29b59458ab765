import { noise, raise } from '../../../testkit/scenes';
import { Measurement } from '../../services/scan/measurement';
import { LEVEL_BUCKETS } from '../../services/spectrum/history/density';
import { DEFAULT_SAVED_STATE } from '../../store/saved/savedState';

const binsHz = (bins) => Float64Array.from({ length: bins }, (_, bin) => bin);

describe('a scan', () => {
  const settings = DEFAULT_SAVED_STATE.lastConfig;
  const scanOf = (change) => new Measurement(1, { ...settings, ...change }, {}, [], 0);
  const feed = (scan, sweeps, freqsHz = scan.results.freqsHz ?? binsHz(sweeps[0].length)) =>
    sweeps.map((raw, completedAt) => {
      scan.take({
        freqsHz,
        rawDbm: Float32Array.from(raw),
        fromBin: 0,
        progress: 1,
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
    scan.layers.reset('maxHold');
    // The first was under way at the reset.
    const [, next] = feed(scan, noise({ frames: 2 }));
    expect(scan.results.maxHoldDbm).toEqual(next.smoothDbm);
  });

  test('counts density in whole dB and past 16 bits, and Undo adds a reset back', () => {
    const scan = scanOf({ smoothWindow: 1 });
    feed(scan, Array(69_999).fill([-160, -70, 55]));
    const undo = scan.layers.reset('density');
    feed(scan, Array(2).fill([-160, -70, 55]));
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
