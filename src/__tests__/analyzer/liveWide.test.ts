import { Rig } from '../../../testkit/rig';
import { mhz } from '../../../testkit/scenes';
import { ScanProcessor } from '../../services/spectrum/scanProcessor';
import { DEMO_SCENE, noisyScene } from '../../services/standIn/scenes';
import { PERSONALITIES } from '../support/links';

const peakAt = ({ peaks }, hz) => peaks.find(({ freqHz }) => Math.abs(freqHz - hz) < 30e3);
const withoutIds = ({ peaks, allPeaks, recentIds, completedAt, ...rest }) => ({
  ...rest,
  peaks: peaks.map(({ id, ...peak }) => peak),
});

describe.each(PERSONALITIES)('UHF on %s', (_, personality) => {
  function scanning(settings, air = {}) {
    const rig = new Rig({ span: mhz(470, 698), ...settings });
    const unit = rig.standIn.plugIn(
      { ...personality, inputStage: personality.inputStage && 0 },
      noisyScene(air),
    );
    return { rig, unit };
  }

  test('fills its fixed grid in, starting within 3 s', async () => {
    const { rig } = scanning();
    const frames = [];
    rig.onFrame = (frame) => frames.push(frame);
    await rig.nextFrame();
    const filled = frames.map(({ smoothDbm }) => smoothDbm.length);
    expect(frames[0].completedAt).toBeLessThan(3000);
    expect(new Set(frames.map(({ freqsHz }) => freqsHz)).size).toBe(1);
    expect(filled).toHaveLength(personality.isPlus ? 3 : 21);
    expect(filled).toEqual([...new Set(filled)].sort((a, b) => a - b));
  });

  test.each([472.3e6, 481.1e6, 546e6])(
    'lists and holds a new carrier at %d Hz with its own sub-band, and drops it likewise',
    async (freqHz) => {
      const { rig, unit } = scanning();
      await rig.nextFrame();
      await rig.nextFrame();
      const bin = (freqHz - 470e6) / 100e3;
      const untilSwept = () => rig.clock.run(6000, () => rig.snapshot.sweptBins > bin);
      unit.scene = noisyScene({ carriers: [{ freqHz, levelDbm: -60 }] });
      await untilSwept();
      const { frame, maxHoldDbm, wholeFrames, density } = rig.snapshot;
      expect([peakAt(frame, freqHz)?.levelDbm, frame.smoothDbm[bin], maxHoldDbm[bin]]).toEqual([
        -60, -60, -60,
      ]);
      expect([wholeFrames, density.frames]).toEqual([2, 2]);
      const { id } = peakAt(frame, freqHz);
      expect(peakAt(await rig.nextFrame(), freqHz).id).toBe(id);

      unit.scene = noisyScene();
      await untilSwept();
      expect(peakAt(rig.snapshot.frame, freqHz)).toBeUndefined();
    },
  );

  test.each([{}, { steadyFloor: true }, { keepNarrowSignals: false }])(
    'has the whole frames that it would have had without the sub-bands between: %j',
    async (settings) => {
      const { rig } = scanning(settings, DEMO_SCENE);
      const frames = [await rig.nextFrame(), await rig.nextFrame(), await rig.nextFrame()];
      const apart = new ScanProcessor(frames[0].freqsHz, rig.settings);
      for (const frame of frames)
        expect(withoutIds(frame)).toEqual(withoutIds(apart.process(frame.rawDbm).frame));
    },
  );

  test('keeps one row and one identity for each signal while the sweep passes over it', async () => {
    const { rig } = scanning({}, DEMO_SCENE);
    for (let frame = 0; frame < 10; frame++) await rig.nextFrame();
    const lists = new Set();
    rig.onFrame = ({ allPeaks }) =>
      lists.add(
        allPeaks
          .filter((it) => it.confidence !== 'low')
          .map(({ id }) => id)
          .join(),
      );
    for (let frame = 0; frame < 3; frame++) await rig.nextFrame();
    expect([...lists].map((it) => it.split(',').length)).toEqual([21]);
  });

  test('keeps in max hold a burst whose frame was never finished', async () => {
    const { rig, unit } = scanning();
    await rig.nextFrame();
    unit.scene = noisyScene({ carriers: [{ freqHz: 475e6, levelDbm: -60 }] });
    await rig.clock.run(6000, () => rig.snapshot.sweptBins > 50);
    unit.scene = noisyScene();
    rig.standIn.replug();
    await rig.nextFrame();
    expect(rig.snapshot.maxHoldDbm[50]).toBe(-60);
  });
});
