import { switchAttenuatorUnheard } from '../../../testkit/faults';
import { slowerBy } from '../../../testkit/manners';
import { mhz } from '../../../testkit/scenes';
import { COMBO, PLUS } from '../../services/standIn/personalities';
import { flatScene } from '../../services/standIn/scenes';
import { lineBytes } from '../../services/standIn/simulatedAnalyzer';
import { damageNext, plugged } from '../support/links';

const UHF = { span: mhz(470, 698) };
const NARROW = { span: mhz(470, 480) };
const ONE_LONG_SWEEP = { span: mhz(470, 520) };

async function silence({ standIn, clock }, ms) {
  standIn.isSilent = true;
  await clock.run(ms);
  standIn.isSilent = false;
}

/** Silences the line, and gives the time until the trace is grey. */
async function msToGrey(rig) {
  const from = rig.clock.now();
  rig.standIn.isSilent = true;
  await rig.clock.run(60_000, () => rig.snapshot.liveBins === 0);
  return rig.clock.now() - from;
}

describe('the fast DSP mode leaves no flat line when it is chosen', () => {
  test.each([
    ['in the menu', ({ unit }, choose) => unit.useMenu(choose)],
    ['during a silence', ({ rig }, choose) => (choose(), silence(rig, 5000))],
    ['during a pause', ({ rig }, choose) => (rig.link.pause(), choose(), rig.link.play())],
  ])('%s', async (_, when) => {
    const link = plugged(PLUS, ONE_LONG_SWEEP);
    await link.rig.nextFrame();
    await when(link, () => (link.unit.settings.dsp = 2));
    await link.rig.clock.run(8000);
    expect([link.unit.settings.dsp, link.misplaced]).toEqual([1, []]);
  });
});

describe('no level is shifted by', () => {
  test('an attenuator line that damage has made into an unknown one', async () => {
    const { rig, standIn, unit } = plugged(PLUS, NARROW, flatScene(-60));
    await rig.nextFrame();
    standIn.tamper = (bytes) => {
      if (bytes.at(-1) !== 0x0a) return bytes;
      standIn.tamper = (whole) => whole;
      unit.settings.inputStage = 0;
      return [...bytes, ...lineBytes('#q0')];
    };
    await rig.clock.run(1000);
    expect((await rig.nextFrame()).rawDbm[0]).toBe(-60);
  });

  test('a visit to the menu whose lines pass for a lost echo', async () => {
    const { rig, standIn, unit } = plugged(PLUS, UHF, flatScene(-60));
    await rig.nextFrame();
    damageNext(standIn, '#C2-F', () => []);
    await rig.clock.run(300);
    switchAttenuatorUnheard(rig);
    const { rawDbm } = await rig.nextFrame();
    expect([unit.settings.inputStage, ...new Set(rawDbm)]).toEqual([0, -60]);
  });

  test('an attenuator line that three reports in a row have lost', async () => {
    const { rig, standIn, misplaced } = plugged({ ...PLUS, calculator: 0 }, {});
    damageNext(standIn, 'RF Explorer', (bytes) => bytes.slice(0, -5), 3);
    await rig.nextFrame();
    expect(misplaced).toEqual([]);
  });
});

describe('nothing old is shown from', () => {
  test('two half sweeps that an outage has joined', async () => {
    const { rig, unit } = plugged({ ...PLUS, sweepMs: () => 200 }, NARROW, flatScene(-40));
    await rig.nextFrame();
    await rig.clock.run(1000, () => rig.snapshot.wholeFrames === 3);
    await rig.clock.run(150);
    unit.scene = flatScene(-80);
    const levels = new Set();
    rig.onFrame = ({ rawDbm }) => rawDbm.forEach((it) => levels.add(it));
    await silence(rig, 8000);
    await rig.clock.run(3000);
    expect([...levels]).toEqual([-80]);
  });

  test('a sweep whose report came too late', async () => {
    const { rig, standIn, unit } = plugged(COMBO, NARROW);
    await rig.clock.run(3000);
    damageNext(standIn, '$S', (bytes) => [...lineBytes('\x81'), ...bytes]);
    const write = jest.spyOn(standIn, 'write');
    await rig.clock.run(1000, () => write.mock.calls.length > 0);
    unit.scene = () => undefined;
    rig.onFrame = jest.fn();
    await silence(rig, 5000);
    await rig.clock.run(3000);
    expect(rig.onFrame).not.toHaveBeenCalled();
  });
});

describe('the wait for a sweep is not lengthened by', () => {
  test('a stall of the app in the very first sweep', async () => {
    const { rig, unit } = plugged(slowerBy(2)(PLUS), ONE_LONG_SWEEP);
    await rig.clock.run(5000, () => unit.commands.at(-1)?.startsWith('C2-F'));
    await rig.clock.run(100);
    await rig.stall(4000);
    await rig.nextFrame();
    // A unit that has not been timed is allowed 4 ms for each of its 501 points.
    expect(await msToGrey(rig)).toBeLessThanOrEqual(1500 + 2 * 4 * 501);
  });

  test('an outage before the only sweep so far', async () => {
    const link = plugged(COMBO, NARROW);
    await silence(link.rig, 60_000);
    await link.rig.clock.run(110);
    link.unit.isOnHold = true;
    await silence(link.rig, 1000);
    expect(await link.rig.heals(6000)).toBe(true);
  });

  test('sweeps that were damaged', async () => {
    const { rig, standIn } = plugged({ ...COMBO, sweepMs: () => 700 }, NARROW);
    await rig.nextFrame();
    let sweeps = 0;
    standIn.tamper = (bytes) => (bytes[0] === 0x24 && sweeps++ % 2 ? bytes.slice(9) : bytes);
    await rig.clock.run(20_000);
    await rig.nextFrame();
    expect(await msToGrey(rig)).toBeLessThanOrEqual(3000);
  });
});

test('sweeps that pile up in a stall do not make the next ones late', async () => {
  const { rig, unit } = plugged(PLUS, ONE_LONG_SWEEP);
  await rig.clock.run(10_000);
  const sent = unit.commands.length;
  await rig.stall(6000);
  await rig.clock.run(10_000);
  // The stall could have hidden a visit to the menu, so the DSP mode is set once more.
  expect(unit.commands.slice(sent)).toEqual(['C0', 'Cp1']);
});

test('a unit that falls silent before its first sweep stops passing for connected', async () => {
  const { rig, unit } = plugged(COMBO, NARROW);
  await rig.clock.run(2000, () => rig.state === 'scanning');
  unit.switchOff();
  await rig.clock.run(3100);
  expect(rig.state).toBe('configuring');
});

test('a sweep that trickles in far slower than foreseen is not cut short', async () => {
  const { rig, misplaced } = plugged(slowerBy(5)(PLUS), UHF);
  expect([await rig.heals(45_000), misplaced]).toEqual([true, []]);
});

test('a lost request is repeated, though a very long sweep is trickling in', async () => {
  const home = { startHz: 400e6, stepHz: 2000, points: 20_000 };
  const { rig, standIn } = plugged({ ...PLUS, modules: [{ ...PLUS.modules[0], home }] }, NARROW);
  standIn.failingWrites = 1;
  expect(await rig.heals(5000)).toBe(true);
});

test('a unit on hold is scanned as soon as writes stop failing', async () => {
  const { rig, standIn } = plugged({ ...COMBO, isOnHold: true }, NARROW);
  standIn.failingWrites = Infinity;
  await rig.clock.run(100_000);
  standIn.failingWrites = 0;
  expect(await rig.heals(5000)).toBe(true);
});

test('requests that a dead cable has lost hardly delay the next connection', async () => {
  const { rig, standIn } = plugged(COMBO, UHF);
  await silence(rig, 20_000);
  standIn.replug();
  await rig.clock.run(1700);
  expect(rig.snapshot.liveBins).toBeGreaterThan(0);
});

test('a damaged echo costs little time, and nothing is sent in the middle of its report', async () => {
  const personality = {
    ...COMBO,
    reword: (lines) => (lines.length > 1 ? [...lines, '#K1'] : lines),
  };
  const { rig, standIn, unit } = plugged({ ...personality, lineMs: 10 }, UHF);
  const first = await rig.nextFrame();
  const sent = unit.commands.length;
  damageNext(standIn, '#C2-F', (bytes) => bytes.toSpliced(20, 1));
  expect((await rig.nextFrame()).completedAt - first.completedAt).toBeLessThan(6500);
  const reports = unit.commands.slice(sent).filter((it) => it === 'C0');
  expect([unit.interruptions, reports.length]).toEqual([0, 2]);
});

test('the report of a restart is not taken for the answer to a retune', async () => {
  const { rig, unit } = plugged(COMBO, { span: mhz(470, 480), fineResolution: false });
  await rig.nextFrame();
  rig.restart({ span: mhz(95, 150) });
  unit.reboot();
  expect((await rig.nextFrame()).freqsHz).toHaveLength(112);
});

test('a port that opens in mid-line does not have the line tested', async () => {
  const { rig, standIn, unit } = plugged(COMBO, NARROW);
  await rig.clock.run(0);
  standIn.inject([190, 190, 13, 10]);
  await rig.nextFrame();
  const sent = unit.commands.length;
  await rig.clock.run(20_000);
  expect(unit.commands.slice(sent)).toEqual([]);
});

test('a unit in a mode that the app does not know is not put on hold', async () => {
  const { rig, standIn, unit } = plugged({ ...COMBO, mode: 10 }, NARROW);
  await rig.clock.run(2000);
  rig.setOnScreen(false);
  await rig.clock.run(2000);
  expect([unit.commands.includes('CH'), standIn.isOpen]).toEqual([false, false]);
});
