import * as fc from 'fast-check';
import { mhz } from '../../../testkit/scenes';
import { planScan } from '../../services/analyzer/plan/scanPlan';
import { Stitcher } from '../../services/analyzer/plan/stitcher';
import { COMBO, OLD_STANDARD, PLUS } from '../../services/standIn/personalities';
import { flatScene } from '../../services/standIn/scenes';
import { PERSONALITIES, plugged } from '../support/links';

const retunes = (unit) =>
  unit.commands.filter((it) => it.startsWith('C2-F')).map((it) => it.slice(5, 20));
const stepsOf = (freqsHz) => [...freqsHz].slice(1).map((hz, bin) => hz - freqsHz[bin]);
const homeOn = (personality, home, more = {}) => ({
  ...personality,
  modules: [{ ...personality.modules[0], ...more, home }],
});

describe.each(PERSONALITIES)('on %s', (_, personality) => {
  test('the first scan takes the span that the unit is on, with no retune', async () => {
    const { rig, unit, misplaced } = plugged(personality, {});
    const { startHz, stepHz } = unit.settings.bins;
    const { freqsHz } = await rig.nextFrame();
    expect([...freqsHz]).toEqual(Array.from({ length: 112 }, (_, bin) => startHz + bin * stepHz));
    expect(rig.states).toEqual(['permissionPending', 'connecting', 'configuring', 'scanning']);
    expect([retunes(unit), misplaced]).toEqual([[], []]);
  });

  test('a span out of reach gives way to its own', async () => {
    const { rig, unit } = plugged(personality, { span: mhz(5000, 5100) });
    expect((await rig.nextFrame()).freqsHz[0]).toBe(unit.settings.bins.startHz);
  });

  test('levels are true, whatever its offset, attenuator, max hold and DSP', async () => {
    const { rig, unit } = plugged(personality, { span: mhz(470, 490) }, flatScene(-40));
    await rig.nextFrame();
    unit.scene = flatScene(-80);
    await rig.nextFrame();
    expect(new Set((await rig.nextFrame()).rawDbm)).toEqual(new Set([-80]));
    expect(unit.settings.calculator ?? 0).toBe(0);
  });

  test('470-698 MHz has 100 kHz bins, and takes no more than the unit needs', async () => {
    const { rig, misplaced } = plugged(personality, { span: mhz(470, 698) });
    const [first, second] = [await rig.nextFrame(), await rig.nextFrame()];
    expect([...second.freqsHz]).toEqual(
      Array.from({ length: 2281 }, (_, bin) => 470e6 + bin * 100e3),
    );
    // Virtual time: this counts the analyzer's waits, not the speed of the machine.
    expect(second.completedAt - first.completedAt).toBeLessThan(personality.isPlus ? 5200 : 5700);
    expect([misplaced, rig.link.quality.malformedLines]).toEqual([[], 0]);
  });

  test('a span under its minimum is swept wider and cropped', async () => {
    const { rig, unit } = plugged(personality, { span: mhz(959.9, 960) });
    const { freqsHz } = await rig.nextFrame();
    expect(retunes(unit)).toEqual([
      personality === COMBO ? expect.stringMatching(/^0959900,096001[23]$/) : '0959888,0960000',
    ]);
    expect(Math.abs(freqsHz[0] - 959.9e6)).toBeLessThan(1000);
    expect(Math.abs(freqsHz.at(-1) - 960e6)).toBeLessThanOrEqual(1000);
  });

  test('closing puts back what was changed, and ends with a hold', async () => {
    const { rig, unit, standIn } = plugged(personality, { span: mhz(470, 698) });
    const found = unit.settings.configurationLine();
    await rig.nextFrame();
    expect(unit.settings.configurationLine()).not.toBe(found);
    rig.setOnScreen(false);
    await rig.clock.run(5000);
    expect(standIn.isOpen).toBe(false);
    await rig.clock.run(15_000);
    expect(unit.settings.configurationLine()).toBe(found);
    expect([unit.commands.at(-1), standIn.isOpen, rig.clock.pendingTimers]).toEqual([
      'CH',
      false,
      0,
    ]);
  });

  test('Wi-Fi mode is left for the scan, and restored after it', async () => {
    const { rig, unit, misplaced } = plugged({ ...personality, mode: 2 });
    await rig.nextFrame();
    expect([unit.settings.mode, misplaced]).toEqual([0, []]);
    rig.link.setForeground(false);
    await rig.clock.run(5000);
    expect(unit.commands.slice(-2)).toEqual(['CW1', 'CH']);
  });

  test('any span gives an even, ascending frame that covers it', async () => {
    const khz = fc.integer({ min: 240_000, max: 959_900 });
    const width = fc.oneof(
      fc.integer({ min: 100, max: 3000 }),
      fc.integer({ min: 100, max: 720_000 }),
    );
    const property = fc.asyncProperty(
      khz,
      width,
      fc.boolean(),
      async (start, span, fineResolution) => {
        const wanted = { startHz: start * 1e3, stopHz: Math.min(960_000, start + span) * 1e3 };
        const { rig, unit, misplaced } = plugged(personality, { span: wanted, fineResolution });
        const { freqsHz } = await rig.nextFrame();
        const steps = stepsOf(freqsHz);
        expect(Math.max(...steps) / Math.min(...steps)).toBeLessThan(1.02);
        expect(Math.min(...steps)).toBeGreaterThan(0);
        expect(Math.abs(freqsHz[0] - wanted.startHz)).toBeLessThanOrEqual(steps[0]);
        // At its upper limit old firmware ends a step short, and its step is cut to whole Hz.
        expect(Math.abs(freqsHz.at(-1) - wanted.stopHz)).toBeLessThanOrEqual(
          Math.max(...steps) + 112,
        );
        expect(freqsHz.length).toBeLessThan(2500);
        expect([misplaced, unit.rangesRefused, unit.overflows]).toEqual([[], 0, 0]);
      },
    );
    await fc.assert(property);
  });
});

test("with Fine resolution off, sub-bands follow the spec's formula", async () => {
  const { rig, unit } = plugged(OLD_STANDARD, { span: mhz(470, 698), fineResolution: false });
  await rig.nextFrame();
  expect(retunes(unit)).toEqual(['0470000,0570000', '0570000,0670000', '0670000,0770000']);
});

test('bins are 500 kHz above 1 GHz, and a huge span stays at 112 points a sweep', async () => {
  const { rig } = plugged(PLUS);
  await rig.nextFrame();
  const tuner = { ...rig.device, maxFreqHz: 6100e6 };
  expect(planScan(mhz(2400, 2500), tuner, true).binWidthHz).toBe(500e3);
  const { bins, subBands } = planScan(mhz(240, 6100), tuner, true);
  expect([bins, subBands[0].points]).toEqual([2443, 112]);
});

test('a unit that sweeps far slower than most is scanned at its own pace', async () => {
  const { rig, unit } = plugged({ ...COMBO, sweepMs: () => 1200 }, {});
  await rig.clock.run(8000);
  await rig.nextFrame();
  const sent = unit.commands.length;
  const [first, second] = [await rig.nextFrame(), await rig.nextFrame()];
  expect([second.completedAt - first.completedAt, unit.commands.length]).toEqual([1200, sent]);
});

test('an old 2.4G unit found on its narrowest span is never asked for less', async () => {
  const home = { startHz: 2400e6, stepHz: 17_857, points: 112 };
  const personality = homeOn(OLD_STANDARD, home, { code: 4, minFreqHz: 2350e6, maxFreqHz: 2550e6 });
  const { rig, unit } = plugged(personality, { span: mhz(2440, 2440.5) });
  await rig.nextFrame();
  expect(retunes(unit)).toEqual(['2440000,2442000']);
});

test('a seam is averaged as power', () => {
  const layout = [0, 10].map((startHz) => ({ startHz, stepHz: 10, points: 2 }));
  const stitcher = new Stitcher(layout, { startHz: 0, stopHz: 20 });
  const seamOf = (a, b) => stitcher.stitch([Float32Array.of(-100, a), Float32Array.of(b, -100)]);
  expect([...seamOf(-50, -50).rawDbm]).toEqual([-100, -50, -100]);
  expect(seamOf(-50, -100).rawDbm[1]).toBeCloseTo(-53.01, 2);
});

test.each([
  ['old steps on new firmware', { ...COMBO, hasOldStep: true }],
  ['new steps on old firmware', { ...OLD_STANDARD, hasOldStep: false }],
])('the step formula is learnt from the echo: %s', async (_, personality) => {
  const { rig, misplaced } = plugged(personality);
  const { freqsHz } = await rig.nextFrame();
  expect(freqsHz.at(-1)).toBe(500e6);
  expect(misplaced).toEqual([]);
});

test.each([
  ['the point count', { ...PLUS, isPlus: false }],
  [
    'the DSP mode, and says so,',
    {
      ...PLUS,
      ignores: ['Cp'],
      reword: (lines) => (lines.length > 1 ? [...lines, 'DSP:2'] : lines),
    },
  ],
])('a unit that ignores %s is scanned at 112 points', async (_, personality) => {
  const { rig, unit, misplaced } = plugged(personality);
  expect((await rig.nextFrame()).freqsHz).toHaveLength(301);
  expect([unit.settings.bins.points, misplaced]).toEqual([112, []]);
});

test.each([
  ['a 2.4G+', 12],
  ['the IoT board', 5],
])('%s compensates for its own input stage', async (_, code) => {
  const { rig } = plugged(homeOn(PLUS, PLUS.modules[0].home, { code }), {}, flatScene(-40));
  // The stand-in took 30 dB off, and the app must not add them.
  expect((await rig.nextFrame()).rawDbm[0]).toBe(-70);
});

describe('a combo', () => {
  test('switches to the module asked for, and back at the end', async () => {
    const { rig, unit, misplaced } = plugged(COMBO, { span: mhz(470, 500), module: 'main' });
    const found = unit.settings.configurationLine();
    await rig.nextFrame();
    expect(rig.device).toMatchObject({ model: 'WSUB1G', otherModule: { model: 'WSUB3G' } });
    rig.link.setForeground(false);
    await rig.clock.run(9000);
    expect([unit.settings.configurationLine(), misplaced]).toEqual([found, []]);
  });

  test('switches when only its other module reaches the span', async () => {
    const { rig } = plugged({ ...COMBO, activeModule: 0 }, { span: mhz(2400, 2500) });
    expect((await rig.nextFrame()).freqsHz[0]).toBe(2400e6);
  });
});

test('a unit set to more bins than the limit is refused, until Fine resolution is on', async () => {
  const personality = homeOn(PLUS, { startHz: 400e6, stepHz: 2000, points: 65_535 });
  const { rig } = plugged(personality, { fineResolution: false });
  await expect(rig.nextFrame()).rejects.toThrow(
    'This scan needs 65535 bins, and the limit is 30000',
  );
  rig.restart({ span: mhz(470, 500), fineResolution: true });
  await rig.clock.run(0);
  expect((await rig.nextFrame()).freqsHz).toHaveLength(301);
});

test('old firmware reaches the stop of a span that is just three of its widest', async () => {
  const { rig, misplaced } = plugged(OLD_STANDARD, { span: mhz(500, 800), fineResolution: false });
  expect([(await rig.nextFrame()).freqsHz.at(-1), misplaced]).toEqual([800e6, []]);
});

test.each([
  [COMBO, 470.03, 500, 470, 100, 3],
  [COMBO, 88, 108, 88, 100, 2],
  [COMBO, 2400, 2500, 2400, 500, 2],
  [PLUS, 50, 900, 50, 375, 3],
  // The last sub-band is moved down to stay within the unit's limit.
  [OLD_STANDARD, 930, 959.9, 930, 100, 3],
])(
  'several fine sub-bands have round bins: case %#',
  async (personality, start, stop, first, binKhz, count) => {
    const { rig, unit, misplaced } = plugged(personality, { span: mhz(start, stop) });
    const { freqsHz } = await rig.nextFrame();
    expect([freqsHz[0], ...new Set(stepsOf(freqsHz))]).toEqual([first * 1e6, binKhz * 1e3]);
    expect([new Set(retunes(unit)).size, misplaced, unit.rangesRefused]).toEqual([count, [], 0]);
  },
);

test('bins are not round where that would cost a sweep', async () => {
  const { rig, unit } = plugged(COMBO, { span: mhz(470.01, 492.21) });
  expect((await rig.nextFrame()).freqsHz[0]).toBe(470.01e6);
  expect(new Set(retunes(unit)).size).toBe(2);
});
