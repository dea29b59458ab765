import { mhz } from '../../../testkit/scenes';
import { COMBO, OLD_STANDARD, PLUS } from '../../services/standIn/personalities';
import { PERSONALITIES, plugged } from '../support/links';

const onHome = (personality, home) => ({
  ...personality,
  modules: personality.modules.map((it) => ({ ...it, home: { ...it.home, ...home } })),
});
const widenedTo2Mhz = ({ startHz, stopHz }) => {
  const moreHz = Math.max(0, 2e6 - (stopHz - startHz)) / 2;
  return { startHz: startHz - moreHz, stopHz: stopHz + moreHz };
};
const eachConfiguration = (change) => (lines) =>
  lines.map((it) => (it.startsWith('#C2-F') ? change(it) : it));

/** Scans two frames, which must be true, cover the span and show no error. */
async function expectScans(personality, span, fineResolution = true) {
  const { rig, unit, misplaced } = plugged(personality, { span, fineResolution });
  const [first, second] = [await rig.nextFrame(), await rig.nextFrame()];
  const { freqsHz } = second;
  const stepHz = freqsHz[1] - freqsHz[0];
  expect(Math.abs(freqsHz[0] - span.startHz)).toBeLessThan(stepHz);
  expect(Math.abs(freqsHz.at(-1) - span.stopHz)).toBeLessThan(stepHz);
  expect([misplaced, unit.overflows, rig.link.quality.malformedLines]).toEqual([[], 0, 0]);
  expect(rig.states.slice(3)).toEqual(['scanning']);
  return {
    rig,
    unit,
    freqsHz,
    firstMs: first.completedAt,
    frameMs: second.completedAt - first.completedAt,
  };
}

test.each([
  ['somewhere else', COMBO],
  ['on just that', onHome(COMBO, { startHz: 2439.5e6, stepHz: 18_018 })],
])('a unit that widens 1 MHz to 2, found %s, is cropped', async (_, personality) => {
  const modules = personality.modules.slice(1);
  const { freqsHz } = await expectScans(
    {
      ...personality,
      modules: [{ ...modules[0], code: 12 }],
      activeModule: 0,
      bend: widenedTo2Mhz,
    },
    mhz(2440, 2441),
  );
  expect(freqsHz[1] - freqsHz[0]).toBe(18_018);
});

describe.each(PERSONALITIES)('%s', (_, personality) => {
  test('that echoes each start 1 kHz low is scanned on its own bins, and no slower', async () => {
    const bend = ({ startHz, stopHz }) => ({ startHz: startHz - 1000, stopHz });
    const { freqsHz, frameMs } = await expectScans({ ...personality, bend }, mhz(470, 698));
    expect([freqsHz[0], frameMs < 5700]).toEqual([469_999_000, true]);
  });

  test.each([
    ['a trailing comma', eachConfiguration((line) => `${line},`)],
    ['a 14th field', eachConfiguration((line) => (line.length > 79 ? `${line},0017` : line))],
    ['lines of its own', (lines) => [...lines, '#BAT:087', '#LFLO2', 'HWSTATUS:015']],
  ])('with %s is scanned', async (_, reword) => {
    await expectScans({ ...personality, reword }, mhz(470, 500));
  });

  test('that is found on a zero span is scanned, on the span asked for or on 10 MHz', async () => {
    const stuck = onHome(personality, { startHz: 500e6, stepHz: 0 });
    await expectScans(stuck, mhz(470, 480));
    const { rig, unit, misplaced } = plugged(stuck, {});
    await rig.nextFrame();
    expect([rig.snapshot.span, misplaced]).toEqual([mhz(500, 510), []]);
    rig.setOnScreen(false);
    await rig.clock.run(5000);
    expect([unit.isOnHold, unit.rangesRefused]).toEqual([true, 0]);
  });

  test('that was left sending screen dumps is told to stop', async () => {
    const { rig, unit } = await expectScans({ ...personality, sendsDumps: true }, mhz(470, 480));
    const [before, after] = [await rig.nextFrame(), await rig.nextFrame()];
    expect([unit.sendsDumps, after.completedAt - before.completedAt < 250]).toEqual([false, true]);
  });
});

test('a unit that sweeps less than its widest span is given narrower sub-bands', async () => {
  const bend = ({ startHz, stopHz }) => ({ startHz, stopHz: Math.min(stopHz, startHz + 100e6) });
  await expectScans({ ...COMBO, bend }, mhz(470, 698), false);
});

test('a unit that stays on a far wider range is not taken to have accepted a narrow one', async () => {
  const { rig, unit } = plugged(onHome(COMBO, { startHz: 400e6, stepHz: 1e6 }), {
    span: mhz(470, 472),
  });
  unit.settings.tune = () => false;
  await expect(rig.nextFrame()).rejects.toThrow('does not accept the scan settings');
});

test('a configuration line after the DSP reply changes nothing', async () => {
  const reword = (lines) =>
    lines[0] === 'DSP:1' ? [...lines, unit.settings.configurationLine()] : lines;
  const { rig, unit, misplaced } = plugged({ ...PLUS, reword });
  await rig.nextFrame();
  expect([unit.commands.filter((it) => it === 'Cp1').length, misplaced]).toEqual([1, []]);
});

describe.each([COMBO, OLD_STANDARD])('a standard unit on firmware $firmware', (personality) => {
  test.each([3500, 5000, 7000])(
    'found on a sweep of %d ms gets no more requests than it must',
    async (slowMs) => {
      const wide = onHome(personality, { startHz: 300e6, stepHz: 800e3 });
      const sweepMs = ({ stepHz }) => (stepHz === 800e3 ? slowMs : 110);
      const { unit, firstMs } = await expectScans({ ...wide, sweepMs }, mhz(470, 480));
      // It reads one request for each sweep: those sent 3 s apart into its silence, then the retune.
      const requests = Math.ceil(slowMs / 3000);
      expect(unit.commands.findIndex((it) => it !== 'C0')).toBe(requests);
      expect(firstMs).toBeLessThan((requests + 1) * slowMs + 1000);
    },
  );
});

test.each([5, 7, 9])('a WSUB1G+ that takes %d ms a point loses no sweep', async (ms) => {
  const sweepMs = ({ points }) => points * ms;
  const { rig } = await expectScans({ ...PLUS, sweepMs }, mhz(470, 698));
  const [before, after] = [await rig.nextFrame(), await rig.nextFrame()];
  expect(after.completedAt - before.completedAt).toBeLessThan(3 * (761 * ms + 60));
  expect(before.completedAt).toBeLessThan(9 * 761 * ms + 2000);
});

test('a unit with a narrow RBW is given the time that such sweeps take', async () => {
  const personality = {
    ...onHome(PLUS, { stepHz: 3900, points: 900 }),
    sweepMs: ({ points }) => points * 7.2,
  };
  const { rig, unit } = plugged(personality, { fineResolution: false });
  await rig.nextFrame();
  const sent = unit.commands.length;
  for (let frame = 0; frame < 3; frame++) await rig.nextFrame();
  expect([unit.commands.slice(sent), rig.states.slice(3)]).toEqual([[], ['scanning']]);
});
