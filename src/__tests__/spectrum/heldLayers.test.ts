import * as fc from 'fast-check';
import { Rig } from '../../../testkit/rig';
import { CROWDED_UHF, mhz } from '../../../testkit/scenes';
import { LEVEL_BUCKETS } from '../../services/spectrum/history/density';
import { LOWEST_DBM } from '../../services/spectrum/history/levelRange';
import { COMBO, PLUS } from '../../services/standIn/personalities';
import { flatScene, noisyScene } from '../../services/standIn/scenes';

const step = fc.record({
  action: fc.constantFrom('reset', 'reset', 'pause', 'play', 'replug', 'wait'),
  ms: fc.integer({ min: 0, max: 4000 }),
});
const runs = { numRuns: Math.ceil(fc.readConfigureGlobal().numRuns / 3) };

/** `onReset` comes just before each reset, and `check` with each update and after each step. */
async function act(personality, scene, steps, { onReset, check }) {
  const rig = new Rig({ span: mhz(470, 610) });
  const unit = rig.standIn.plugIn(
    { ...personality, inputStage: personality.inputStage && 0 },
    scene,
  );
  await rig.nextFrame();
  rig.onFrame = () => check(rig.snapshot);
  const actions = {
    reset: () => (onReset(unit), rig.scan.reset('maxHold'), rig.scan.reset('density')),
    pause: () => rig.link.pause(),
    play: () => rig.link.play(),
    replug: () => rig.standIn.replug(),
    wait: () => undefined,
  };
  for (const { action, ms } of steps) {
    actions[action]();
    await rig.clock.run(ms);
    check(rig.snapshot);
  }
  rig.link.play();
  for (let frame = 0; frame < 3; frame++) await rig.nextFrame();
  return rig.snapshot;
}

const anyRun = (property) =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(COMBO, PLUS), fc.array(step, { minLength: 6 }), property),
    runs,
  );

test('whenever resets, pauses and replugs come, both layers hold nothing from before their reset', () =>
  anyRun(async (personality, steps) => {
    // Every level falls by 5 dB at each reset.
    let nowDbm = -30;
    const isNow = (dbm) => dbm > nowDbm - 1 && dbm < nowDbm + 1;
    const { maxHoldDbm, density } = await act(personality, flatScene(nowDbm), steps, {
      onReset: (unit) => (unit.scene = flatScene((nowDbm -= 5))),
      check({ maxHoldDbm = [], density }) {
        expect([...maxHoldDbm].filter((dbm) => dbm > -Infinity && !isNow(dbm))).toEqual([]);
        const buckets = density ? [...density.lowestBucket, ...density.highestBucket] : [];
        expect(buckets.filter((it) => !isNow(it + LOWEST_DBM))).toEqual([]);
      },
    });
    expect(maxHoldDbm.every(isNow)).toBe(true);
    expect(density.counts[LEVEL_BUCKETS + nowDbm - LOWEST_DBM]).toBe(density.frames);
  }));

test('on a crowded band max hold never falls, and is never under a trace swept since', () =>
  anyRun(async (personality, steps) => {
    let before = [];
    await act(personality, noisyScene(CROWDED_UHF), steps, {
      onReset: () => (before = []),
      check({ maxHoldDbm = [], frame, sweptBins }) {
        expect(before.findIndex((dbm, bin) => !(maxHoldDbm[bin] >= dbm))).toBe(-1);
        const isHeld = (bin) => bin < sweptBins && maxHoldDbm[bin] > -Infinity;
        expect(frame.smoothDbm.findIndex((dbm, bin) => isHeld(bin) && dbm > maxHoldDbm[bin])).toBe(
          -1,
        );
        before = maxHoldDbm;
      },
    });
  }));
