import * as fc from 'fast-check';
import { FAULTS, OUTAGES } from '../../../testkit/faults';
import { COSTLY_MANNERS, MANNERS, reportOrder, slowerBy } from '../../../testkit/manners';
import { Rig } from '../../../testkit/rig';
import { mhz } from '../../../testkit/scenes';
import { Witness } from '../../../testkit/witness';
import { COMBO, OLD_STANDARD, PLUS } from '../../services/standIn/personalities';
import { seededRandom } from '../../services/standIn/random';

const MODELS = { OLD_STANDARD, COMBO, PLUS };
const ALL_MANNERS = { ...MANNERS, ...COSTLY_MANNERS };
const ALL_FAULTS = { ...FAULTS, ...OUTAGES };

const span = fc
  .tuple(fc.integer({ min: 240, max: 730 }), fc.integer({ min: 1, max: 228 }))
  .map(([start, width]) => mhz(start, start + width));
const setups = fc.record({
  model: fc.constantFrom('OLD_STANDARD', 'COMBO', 'PLUS', 'PLUS'),
  manners: fc.subarray(Object.keys(ALL_MANNERS)),
  ranks: fc.array(fc.nat(9), { minLength: 7, maxLength: 7 }),
  pace: fc.constantFrom(0.5, 1, 1, 1.5, 2),
  span,
  fineResolution: fc.boolean(),
  seed: fc.nat(),
});
const step = fc.oneof({ weight: 8, arbitrary: fc.constantFrom(...Object.keys(ALL_FAULTS)) }, span);
const scripts = fc.array(fc.tuple(fc.nat(4000), step), { minLength: 1, maxLength: 6 });

test('with any manners and faults, levels are true, a trace comes, and none is live when stale', async () => {
  const property = fc.asyncProperty(setups, scripts, async (setup, script) => {
    const { model, manners, ranks, pace, fineResolution, seed } = setup;
    const changes = [reportOrder(ranks), slowerBy(pace), ...manners.map((it) => ALL_MANNERS[it])];
    const personality = changes.reduce((it, change) => change(it), MODELS[model]);
    const sweepMs = personality.sweepMs({ points: 900 });
    // Where each request waits for a sweep to end, one that gets no answer costs three.
    const setUpSweeps = personality.earlyEnd?.length === 0 ? 25 : 4;
    let { span } = setup;
    const rig = new Rig({ span, fineResolution });
    // What the manual allows a unit that has not been timed yet, or else one of this pace.
    const untimedMs = personality.isPlus ? 3600 : fineResolution ? 750 : 1900;
    const witness = new Witness(rig, 1500 + 2 * Math.max(sweepMs, untimedMs) + 500);
    const unit = rig.standIn.plugIn(personality, witness.scene);
    const random = seededRandom(seed);
    rig.standIn.chunkBytes = () => Math.ceil(200 * random() ** 3);
    const isLive = () => rig.state === 'scanning' && rig.snapshot.liveBins > 0;
    const comesWithin = (ms) => rig.clock.run(ms, isLive).then(isLive);

    // Half of the runs begin with a sound connection, and half are struck while they connect.
    if (seed % 2) {
      expect(await comesWithin(12_000 + 4 * sweepMs)).toBe(true);
      expect([rig.states.slice(3), rig.snapshot.isUnstable]).toEqual([['scanning'], false]);
    }
    for (const [waitMs, step] of script) {
      await rig.clock.run(waitMs);
      if (typeof step === 'string') await ALL_FAULTS[step](rig, random);
      else rig.restart({ span: (span = step) });
    }
    await rig.clock.run(15_000);
    expect(await comesWithin(5000 + setUpSweeps * sweepMs)).toBe(true);
    await rig.clock.run(1000);
    expect(await rig.heals(15_000 + 12 * sweepMs)).toBe(true);
    expect(rig.snapshot.freqsHz[0]).toBe(span.startHz);
    expect([witness.findings, unit.overflows, unit.rangesRefused]).toEqual([[], 0, 0]);
  });
  await fc.assert(property);
});
