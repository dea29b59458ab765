import * as fc from 'fast-check';
import { play } from '../../../testkit/quality';
import { loadRecording, recordingNames } from '../../../testkit/recordings';
import { referenceFloor, referenceTrace } from '../../../testkit/reference';
import { snrDb } from '../../services/spectrum/floor/noiseFloor';
import { lowerEnvelope } from '../../services/spectrum/maths/filters';
import { ScanProcessor } from '../../services/spectrum/scanProcessor';
import { biasDb } from '../../services/spectrum/trace/bias';
import { DEFAULT_SMOOTHING } from '../../services/spectrum/trace/smoothing';
import { largestGap, withRecordings } from '../support/sweeps';

const WINDOWS = [1, 3, 5, 7, 9, 11, 13, 15];
const level = fc.integer({ min: -255, max: 0 }).map((sample) => sample / 2);
const frame = fc.array(level, { minLength: 1, maxLength: 80, size: 'max' });

const processorOf = (bins, settings) =>
  new ScanProcessor(
    Float64Array.from({ length: bins }, (_, bin) => bin),
    { ...DEFAULT_SMOOTHING, ...settings },
  );

function smooth(raw, settings) {
  const { frame, detection } = processorOf(raw.length, settings).process(Float32Array.from(raw));
  return { ...detection, ...frame };
}

test('the median is truncated at the edges, and an even count takes the middle two', () => {
  const settings = { smoothWindow: 3, biasConstant: 0, keepNarrowSignals: false };
  const { smoothDbm, noiseFloorDbm } = smooth([-100, -90, -95, -99, -80], settings);
  expect([...smoothDbm]).toEqual([-95, -95, -95, -95, -89.5]);
  expect(noiseFloorDbm).toBe(-95);
});

test('the bias follows the window and stops at 2.5 dB', () => {
  expect(biasDb(1, 0.4)).toBe(0);
  expect(biasDb(5, 0.4)).toBeCloseTo(0.2377, 4);
  expect(biasDb(15, 0.4)).toBe(0.4);
  expect(biasDb(15, 9)).toBe(2.5);
});

test('SNR is never negative', () => {
  expect([snrDb(-80, -100), snrDb(-103, -100)]).toEqual([20, 0]);
});

test.each([false, true])('any frame matches the reference (keep narrow signals: %s)', (keeps) => {
  const constant = fc.double({ min: 0, max: 10, noNaN: true });
  fc.assert(
    fc.property(frame, fc.constantFrom(...WINDOWS), constant, (raw, smoothWindow, biasConstant) => {
      const trace = smooth(raw, { smoothWindow, biasConstant, keepNarrowSignals: keeps });
      const expected = referenceTrace(raw, smoothWindow, biasConstant, keeps ? trace.isSignal : []);
      expect(largestGap(trace.smoothDbm, expected)).toBeLessThan(1e-4);
      const underFormulaDb = referenceFloor(expected) - trace.noiseFloorDbm;
      expect(keeps ? Math.min(0, underFormulaDb) : underFormulaDb).toBeCloseTo(0, 3);
    }),
  );
});

test('the lower envelope is the maximum of the minima', () => {
  const slide = (values, pick) =>
    values.map((_, bin) => pick(...values.slice(Math.max(0, bin - 5), bin + 6)));
  fc.assert(
    fc.property(frame, (raw) => {
      const expected = slide(slide(raw, Math.min), Math.max);
      expect(largestGap(lowerEnvelope(Float32Array.from(raw), 5), expected)).toBe(0);
    }),
  );
});

test('no run of frames gives NaN', () => {
  const run = fc
    .integer({ min: 1, max: 30 })
    .chain((bins) =>
      fc.array(fc.array(level, { minLength: bins, maxLength: bins }), { minLength: 1 }),
    );
  fc.assert(
    fc.property(run, fc.constantFrom(...WINDOWS), (frames, smoothWindow) => {
      const processor = processorOf(frames[0].length, { smoothWindow, steadyFloor: true });
      for (const raw of frames) {
        const { smoothDbm, noiseFloorDbm, peaks } = processor.process(Float32Array.from(raw)).frame;
        const ofPeaks = peaks.flatMap(({ freqHz, snrDb }) => [freqHz, snrDb]);
        expect([...smoothDbm, noiseFloorDbm, ...ofPeaks].every(Number.isFinite)).toBe(true);
      }
    }),
  );
});

withRecordings('the plain median is the formula on every recording, at every window', async () => {
  expect(recordingNames().length).toBeGreaterThan(0);
  for (const { sweepsDbm } of recordingNames().map(loadRecording)) {
    for (const smoothWindow of WINDOWS) {
      const frames = await play(sweepsDbm, { smoothWindow, keepNarrowSignals: false });
      const expected = sweepsDbm.map((sweep) => referenceTrace(sweep, smoothWindow));
      const floors = frames.map(({ noiseFloorDbm }) => noiseFloorDbm);
      expect(
        largestGap(
          frames.flatMap((it) => [...it.smoothDbm]),
          expected.flat(),
        ),
      ).toBeLessThan(0.01);
      expect(largestGap(floors, expected.map(referenceFloor))).toBeLessThan(0.01);
    }
  }
});
