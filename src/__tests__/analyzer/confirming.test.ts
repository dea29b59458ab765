import { flipped } from '../../../testkit/faults';
import { mhz, misplacedBins, signatureDbm } from '../../../testkit/scenes';
import { COMBO, PLUS } from '../../services/standIn/personalities';
import { flatScene } from '../../services/standIn/scenes';
import { lineBytes } from '../../services/standIn/simulatedAnalyzer';
import { damageNext, PERSONALITIES, plugged, text } from '../support/links';

const isReply = (bytes) => /^(RF Explorer|#C|DSP)/.test(text(bytes.slice(0, 11)));
const levelsOf = ({ rawDbm }) => [...new Set(rawDbm)];

describe.each(PERSONALITIES)('on %s', (_, personality) => {
  test('no single flipped bit of a report or an echo moves a level, ends the scan or costs max hold', async () => {
    const span = personality.isPlus ? mhz(470, 482) : mhz(470, 490);
    const { rig, standIn, unit, misplaced } = plugged(personality, { span, smoothWindow: 1 });
    const found = unit.settings.configurationLine();
    const { freqsHz } = await rig.nextFrame();
    const { waterfall } = rig.snapshot;

    // Coming back on screen takes the unit through every kind of reply.
    const comeBack = async (damage) => {
      rig.setOnScreen(false);
      await rig.clock.run(10_000, () => !standIn.isOpen);
      await rig.clock.run(300);
      const restored = unit.settings.configurationLine();
      const replies = [];
      standIn.tamper = (bytes) => (isReply(bytes) ? damage(bytes, replies.push(bytes) - 1) : bytes);
      rig.setOnScreen(true);
      const isHealed = await rig.heals(6000);
      standIn.tamper = (bytes) => bytes;
      return { replies, isSound: isHealed && restored === found };
    };
    const { replies } = await comeBack((bytes) => bytes);
    expect(replies.length).toBeGreaterThanOrEqual(4);

    const failures = [];
    for (const [index, reply] of replies.entries()) {
      // The banner and the serial number are only skipped over, so each has one bit a byte flipped.
      const skipped = [...text(reply).matchAll(/(?<=RF Explorer|#Sn)[^\r]+/g)];
      const isSkipped = (at) =>
        skipped.some((it) => at >= it.index && at < it.index + it[0].length);
      for (let bit = 0; bit < 8 * reply.length; bit++) {
        if (isSkipped(bit >> 3) && bit % 8 !== (bit >> 3) % 8) continue;
        const { isSound } = await comeBack((bytes, at) =>
          at === index ? flipped(bytes, bit) : bytes,
        );
        if (!isSound) failures.push(text(flipped(reply, bit)));
      }
    }
    expect([failures, misplaced, unit.overflows]).toEqual([[], [], 0]);
    expect(rig.states).not.toContain('error');
    expect([rig.snapshot.waterfall === waterfall, rig.snapshot.freqsHz]).toEqual([true, freqsHz]);
    expect(misplacedBins({ freqsHz, rawDbm: rig.snapshot.maxHoldDbm })).toEqual([]);
  });

  test.each([
    ['its mode', /,000,0/, ',010,0'],
    ['its kind', /#C2-F/, '#C3-F'],
    ['its offset', /(#C2-F:(?:[^,]*,){11}.)0\d\d/, '$1020'],
    ['its firmware', /(#C2-M:.{12})\d/, '$15'],
  ])('a first report altered in %s is not believed', async (_, pattern, altered) => {
    const { rig, standIn, unit } = plugged(personality, {}, flatScene(-60));
    const found = unit.settings.configurationLine();
    damageNext(standIn, 'RF Explorer', (bytes) => {
      expect(text(bytes)).toMatch(pattern);
      return [...Buffer.from(text(bytes).replace(pattern, altered), 'latin1')];
    });
    expect(levelsOf(await rig.nextFrame())).toEqual([-60]);
    expect([rig.states.includes('error'), rig.device.firmware]).toEqual([
      false,
      personality.firmware,
    ]);
    rig.setOnScreen(false);
    await rig.clock.run(5000);
    expect(unit.settings.configurationLine()).toBe(found);
  });
});

test('one altered attenuator line shifts no level, and a real change is followed', async () => {
  const { rig, standIn, unit } = plugged({ ...PLUS, inputStage: 0 }, {}, flatScene(-60));
  const levels = new Set();
  rig.onFrame = (frame) => levels.add(...levelsOf(frame));
  await rig.nextFrame();
  standIn.injectLines('#a1');
  await rig.clock.run(2000);
  for (const stage of [1, 0]) {
    unit.settings.inputStage = stage;
    unit.useKeypad(431e6, 441e6);
    // The second time its line is lost, and only the pause in the sweeps tells of it.
    if (stage) damageNext(standIn, '#C2-F', (bytes) => [...lineBytes('#a1'), ...bytes]);
    await rig.clock.run(3000);
    expect([rig.snapshot.conditions.inputStage, [...levels]]).toEqual([stage, [-60]]);
  }
});

test('a point count that was changed while the app was away costs no max hold', async () => {
  const { rig, unit } = plugged(
    PLUS,
    { span: mhz(470, 480), fineResolution: false },
    flatScene(-40),
  );
  await rig.nextFrame();
  rig.setOnScreen(false);
  await rig.clock.run(5000);
  unit.settings.setPoints(512);
  unit.scene = flatScene(-80);
  rig.setOnScreen(true);
  expect((await rig.nextFrame()).freqsHz).toHaveLength(112);
  expect(Math.round(Math.min(...rig.snapshot.maxHoldDbm))).toBe(-40);
  rig.setOnScreen(false);
  await rig.clock.run(5000);
  expect(unit.settings.bins.points).toBe(512);
});

test('two stalls are not learnt as the usual pace, so an unheard keypad change moves no level', async () => {
  for (let phaseMs = 0; phaseMs < 330; phaseMs += 30) {
    for (const [, personality] of PERSONALITIES) {
      const { rig, standIn, unit, misplaced } = plugged(personality, { span: mhz(470, 480) });
      await rig.nextFrame();
      for (const ms of [2000, 2000]) {
        await rig.stall(ms);
        await rig.clock.run(phaseMs);
      }
      damageNext(standIn, '#C2-F', () => []);
      unit.useKeypad(800e6, 810e6);
      await rig.clock.run(5000);
      const { freqsHz, rawDbm } = await rig.nextFrame();
      expect([misplaced, Math.abs(rawDbm[0] - signatureDbm(freqsHz[0])) < 0.3]).toEqual([[], true]);
    }
  }
});

test('a late sweep is held for the report, and not dropped', async () => {
  let sweeps = 0;
  const { rig, unit } = plugged({ ...COMBO, calculator: 0 }, {}, (bins) =>
    flatScene(-20 - sweeps++ / 2)(bins),
  );
  await rig.nextFrame();
  const levels = [];
  rig.onFrame = ({ rawDbm }) => levels.push(rawDbm[0]);
  const sent = unit.commands.length;
  await rig.stall(2000);
  await rig.clock.run(1000);
  expect(unit.commands.slice(sent)).toEqual(['C0']);
  expect(new Set(levels.slice(1).map((level, at) => level - levels[at]))).toEqual(new Set([-0.5]));
  expect(levels.length).toBeGreaterThan(24);
});

test('a restart that is never heard, just after the DSP mode was set, leaves no flat line', async () => {
  const { rig, standIn, unit, misplaced } = plugged(PLUS);
  await rig.clock.run(1000, () => unit.commands.includes('Cp1'));
  await rig.clock.run(2);
  unit.reboot();
  standIn.isSilent = true;
  await rig.clock.run(1500);
  standIn.isSilent = false;
  await rig.nextFrame();
  expect(misplaced).toEqual([]);
});
