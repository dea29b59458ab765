import { COSTLY_MANNERS, MANNERS } from '../../../testkit/manners';
import { mhz } from '../../../testkit/scenes';
import { COMBO, PLUS } from '../../services/standIn/personalities';
import { flatScene } from '../../services/standIn/scenes';
import { expectHandedBack, PERSONALITIES, plugged } from '../support/links';

const UHF = { span: mhz(470, 698) };

/** Scans UHF, which must be true and show no error or notice, and gives the time of a frame. */
async function frameMsOf({ rig, unit, misplaced }) {
  let wasUnstable = false;
  const first = await rig.nextFrame();
  const sent = unit.commands.length;
  await rig.clock.run(60_000, () => {
    wasUnstable ||= rig.snapshot.isUnstable;
    return rig.snapshot.wholeFrames === 5;
  });
  expect([rig.states.slice(3), wasUnstable, rig.floods]).toEqual([['scanning'], false, 0]);
  expect([misplaced, unit.overflows, unit.commands.slice(sent).includes('C0')]).toEqual([
    [],
    0,
    false,
  ]);
  return (rig.clock.now() - first.completedAt) / 4;
}

describe.each(PERSONALITIES)('%s', (_, personality) => {
  test.each(Object.keys(MANNERS))('that %s is scanned at full speed', async (manner) => {
    const link = plugged(MANNERS[manner](personality), UHF);
    expect(await frameMsOf(link)).toBeLessThan(personality.isPlus ? 5200 : 5700);
    expect(link.unit.settings.bins.points).toBe(personality.isPlus ? 761 : 112);
  });

  test.each(Object.keys(MANNERS).slice(0, 4))(
    'that %s, line by line, is sent nothing in the middle of a report',
    async (manner) => {
      const link = plugged({ ...MANNERS[manner](personality), lineMs: 30 }, UHF);
      await frameMsOf(link);
      await link.rig.stall(4000);
      await link.rig.nextFrame();
      expect(link.unit.interruptions).toBe(0);
    },
  );

  test.each(Object.keys(MANNERS))('that %s is handed back with few requests', async (manner) => {
    const { rig, unit, standIn } = plugged(MANNERS[manner](personality), UHF);
    const found = unit.settings.configurationLine();
    await rig.nextFrame();
    await rig.clock.run(60);
    const sent = unit.commands.length;
    rig.setOnScreen(false);
    await rig.clock.run(8000);
    expectHandedBack(standIn, found);
    expect(unit.commands.slice(sent).filter((it) => it === 'C0').length).toBeLessThanOrEqual(5);
  });

  test('whose report holds a line that never comes twice alike is scanned', async () => {
    let count = 0;
    const reword = (lines) => (lines.length > 1 ? [...lines, `#BAT:${count++}`] : lines);
    expect(await frameMsOf(plugged({ ...personality, reword }, UHF))).toBeLessThan(5700);
  });
});

describe('a WSUB1G+ that sends #CAL between identity and configuration', () => {
  const personality = MANNERS['sends #CAL between identity and configuration'](PLUS);

  test('scans on after one report too many', async () => {
    const { rig, unit, misplaced } = plugged(personality, UHF);
    await rig.nextFrame();
    const sent = unit.commands.length;
    unit.receive(Uint8Array.of(0x23, 4, 0x43, 0x30));
    expect(await rig.heals(6000)).toBe(true);
    expect([unit.commands.length - sent < 8, misplaced]).toEqual([true, []]);
  });

  test('scans on after answering 12 s late', async () => {
    const { rig, unit, misplaced } = plugged(personality, UHF);
    await rig.nextFrame();
    await rig.clock.run(500);
    unit.useMenu(() => undefined, 12_000);
    await rig.clock.run(12_000);
    expect([await rig.heals(10_000), misplaced]).toEqual([true, []]);
  });
});

test('a many-point unit that finishes its sweep before it reads a command keeps its many points', async () => {
  const link = plugged(COSTLY_MANNERS['finishes its sweep before it reads a command'](PLUS), UHF);
  // Each of three sub-bands takes it a stale sweep, a retune and a fresh sweep.
  expect(await frameMsOf(link)).toBeLessThan(1.01 * 3 * (2 * 761 * 2.2 + 50));
  expect(link.unit.settings.bins.points).toBe(761);
});

test('a DSP command that is lost twice is not taken for one that gets no answer', async () => {
  const { rig, standIn, unit, misplaced } = plugged(PLUS, UHF);
  const write = standIn.write.bind(standIn);
  let failures = 2;
  standIn.write = (bytes) =>
    bytes[3] === 0x70 && failures-- > 0 ? Promise.reject(new Error('Lost')) : write(bytes);
  await rig.nextFrame();
  expect([unit.settings.dsp, misplaced]).toEqual([1, []]);
});

test('the 12 dB LNA is allowed for', async () => {
  const { rig } = plugged({ ...PLUS, inputStage: 4 }, UHF, flatScene(-60));
  expect([...new Set((await rig.nextFrame()).rawDbm)]).toEqual([-60]);
  expect(await frameMsOf(plugged({ ...PLUS, inputStage: 4 }, UHF))).toBeLessThan(5200);
});

test.each([
  ['ignores C+', COSTLY_MANNERS['ignores C+'](COMBO)],
  ['ignores C+ at many points', COSTLY_MANNERS['ignores C+'](PLUS)],
  ['answers C+ and does nothing', COMBO],
])(
  'a unit that %s is scanned, and its max hold is among the conditions',
  async (_, personality) => {
    const link = plugged(personality, UHF);
    Object.defineProperty(link.unit.settings, 'calculator', { get: () => 4, set: () => undefined });
    expect(await frameMsOf(link)).toBeLessThan(5700);
    expect(link.rig.snapshot.conditions.calculator).toBe(4);
  },
);
