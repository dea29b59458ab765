import { loseBytes, sendJunkEachSecond } from '../../../testkit/faults';
import { mhz, signatureScene } from '../../../testkit/scenes';
import { LINK_ERRORS } from '../../services/analyzer/linkErrors';
import { COMBO, PLUS } from '../../services/standIn/personalities';
import { seededRandom } from '../../services/standIn/random';
import { lineBytes } from '../../services/standIn/simulatedAnalyzer';
import { SERIAL_NUMBER } from '../../services/standIn/unitSettings';
import { damageNext, expectHandedBack, PERSONALITIES, plugged, text } from '../support/links';

const UHF = { span: mhz(470, 698) };
const NARROW = { span: mhz(470, 480) };

function errorsOf(rig) {
  return rig.link.report().log.flatMap((line) => line.match(/now failed \((.*)\)/)?.[1] ?? []);
}

describe.each(PERSONALITIES)('on %s', (_, personality) => {
  test('an error from a dead line ends as soon as sweeps arrive', async () => {
    const { rig, standIn } = plugged(personality, NARROW);
    await rig.nextFrame();
    standIn.isSilent = true;
    await rig.clock.run(12_000);
    expect(rig.error).toBe(LINK_ERRORS.noResponse);
    standIn.isSilent = false;
    expect(await rig.heals(1000)).toBe(true);
  });

  test.each([NARROW, UHF])('stalls of the app are not blamed on the unit: %j', async (request) => {
    const { rig, misplaced } = plugged(personality, request);
    await rig.nextFrame();
    for (const ms of [2500, 5000, 3300, 4100, 9500]) {
      await rig.stall(ms);
      await rig.clock.run(5);
    }
    await rig.nextFrame();
    expect([rig.states.slice(3), misplaced]).toEqual([['scanning'], []]);
  });

  test.each([
    ['in mid-scan', 0],
    ['just after leaving and returning', 500],
  ])('a unit that is off is reported within 10 s, %s', async (_, awayMs) => {
    const { rig, unit } = plugged(personality, UHF);
    await rig.nextFrame();
    await rig.clock.run(700);
    unit.switchOff();
    rig.setOnScreen(awayMs === 0);
    await rig.clock.run(awayMs);
    rig.setOnScreen(true);
    await rig.clock.run(10_000 - awayMs);
    expect(rig.error).toBe(LINK_ERRORS.noResponse);
  });

  test('whichever reply is lost while handing back, the unit is restored and held, with no timer', async () => {
    for (let lost = 0; lost < 3; lost++) {
      const { rig, standIn, unit } = plugged(personality, UHF);
      const found = unit.settings.configurationLine();
      await rig.nextFrame();
      await rig.clock.run(1000);
      let replies = 0;
      standIn.tamper = (bytes) =>
        /^(#C|RF Ex)/.test(text(bytes)) && replies++ === lost ? [] : bytes;
      rig.setOnScreen(false);
      await rig.clock.run(8000);
      expectHandedBack(standIn, found);
    }
  });

  test('leaving in an error restores and holds the unit, and closes the port', async () => {
    const { rig, standIn, unit } = plugged(personality, NARROW);
    const found = unit.settings.configurationLine();
    await rig.nextFrame();
    unit.scene = () => undefined;
    await expect(rig.nextFrame().then(() => rig.nextFrame())).rejects.toThrow(
      LINK_ERRORS.noSweeps.text,
    );
    rig.setOnScreen(false);
    await rig.clock.run(2000);
    expectHandedBack(standIn, found);
  });
});

test('leaving with a silent unit closes the port at once, and it is restored another time', async () => {
  const { rig, standIn, unit } = plugged(COMBO, NARROW);
  const found = unit.settings.configurationLine();
  await rig.nextFrame();
  standIn.isSilent = true;
  await rig.clock.run(10_000);
  rig.setOnScreen(false);
  await rig.clock.run(10);
  expect(standIn.isOpen).toBe(false);
  standIn.isSilent = false;
  rig.setOnScreen(true);
  await rig.nextFrame();
  rig.setOnScreen(false);
  await rig.clock.run(2000);
  expect(unit.settings.configurationLine()).toBe(found);
});

test('a combo that was scanned on both modules has both put back', async () => {
  const { rig, unit } = plugged(COMBO, { ...NARROW, module: 'main' });
  const found = [unit.settings.configurationLine(), ...unit.settings.binsByModule];
  await rig.nextFrame();
  rig.restart({ span: mhz(2400, 2410), module: 'expansion' });
  await rig.clock.run(500);
  expect(rig.state).toBe('configuring');
  await rig.nextFrame();
  rig.setOnScreen(false);
  await rig.clock.run(10_000);
  expect([unit.settings.configurationLine(), ...unit.settings.binsByModule]).toEqual(found);
  expect(unit.isOnHold).toBe(true);
});

test('a setting that the unit will not take back does not keep the others from it', async () => {
  const { rig, unit } = plugged(COMBO, NARROW);
  await rig.nextFrame();
  unit.settings.tune = () => false;
  rig.setOnScreen(false);
  await rig.clock.run(10_000);
  expect([unit.settings.calculator, unit.isOnHold]).toEqual([4, true]);
});

test.each([
  ['a junk line each second', async (rig) => sendJunkEachSecond(rig, 40)],
  [
    '0.3% of bytes lost',
    async (rig) => {
      const mend = loseBytes(rig, 0.003, seededRandom(1));
      await rig.clock.run(40_000);
      mend();
    },
  ],
])('%s on a WSUB1G+ is named as damage, for as long as it lasts', async (_, damage) => {
  const { rig, misplaced } = plugged(PLUS, UHF);
  await rig.nextFrame();
  const flags = [];
  for (let second = 10; second < 40; second++)
    rig.clock.after(1000 * second, () => flags.push(rig.snapshot.isUnstable));
  await damage(rig);
  expect([...new Set(flags)]).toEqual([true]);
  expect(errorsOf(rig).filter((it) => it !== 'Link unstable')).toEqual([]);
  await rig.clock.run(15_000);
  expect([rig.state, rig.snapshot.isUnstable, misplaced]).toEqual(['scanning', false, []]);
});

test('echoes that always come damaged are put down to the line, and not to the unit', async () => {
  const { rig, standIn } = plugged(COMBO, UHF);
  await rig.nextFrame();
  standIn.tamper = (bytes) =>
    text(bytes).includes('#C2-F') ? bytes.filter((it) => it !== 0x3a) : bytes;
  await rig.clock.run(90_000);
  expect(errorsOf(rig)).toEqual(['Link unstable']);
});

test.each([
  ['cannotOpen', ({ standIn }, isOn) => (standIn.isTaken = isOn)],
  ['wrongMode', ({ unit }, isOn) => (unit.settings.mode = isOn ? 10 : 0)],
  ['noSweeps', ({ unit }, isOn) => (unit.scene = isOn ? () => undefined : signatureScene)],
  [
    'refused',
    ({ unit }, isOn) => (isOn ? (unit.settings.tune = () => false) : delete unit.settings.tune),
  ],
  [
    'generator',
    ({ standIn }, isOn) =>
      (standIn.tamper = (bytes) => (isOn ? lineBytes('#C3-M:060,255,01.31') : bytes)),
  ],
  [
    'foreignDevice',
    ({ standIn }, isOn) => (standIn.tamper = (bytes) => (isOn ? lineBytes('$GPGGA,1') : bytes)),
  ],
])('the error %s stays while its cause does, and then ends by itself', async (error, cause) => {
  const link = plugged(COMBO, NARROW);
  const { rig } = link;
  cause(link, true);
  await rig.clock.run(60_000);
  expect([rig.error, rig.states.filter((it) => it === 'error')]).toEqual([
    LINK_ERRORS[error],
    ['error'],
  ]);
  cause(link, false);
  expect([await rig.heals(10_000), link.misplaced, link.unit.overflows]).toEqual([true, [], 0]);
});

test('settings that undo each other end in an error, and not in an endless exchange', async () => {
  const { rig, unit } = plugged(PLUS, UHF);
  const { settings } = unit;
  const tune = settings.tune.bind(settings);
  // A new range takes the point count back, and a new point count the range.
  settings.tune = (startHz, stopHz, points = 112) => tune(startHz, stopHz, points);
  await expect(rig.nextFrame()).rejects.toThrow(LINK_ERRORS.refused.text);
});

describe('the connection report', () => {
  test('tells states, commands, replies and causes', async () => {
    const { rig, standIn } = plugged(COMBO, NARROW);
    standIn.isTaken = true;
    await rig.clock.run(100);
    Object.assign(standIn, { isTaken: false, failingWrites: 1 });
    await rig.heals(10_000);
    standIn.failReading();
    const log = rig.link.report().log.join('\n');
    expect(log).toMatch(/^0\.000 attached: now looking\n/);
    for (const part of [
      'Opening failed: Error: The interface is claimed',
      'notOpened: now blocked (The USB port could not be opened)',
      'Writing failed: Error: The write failed',
      'sent # C2-F:0470000,0480000,-010,-120',
      'identity #C2-M:003,005,01.34',
      'calculator #C+\\x00',
      'Reading failed: Queueing USB request failed',
    ]) {
      expect(log).toContain(part);
    }
  });

  test('stays bounded, and an old error outlasts an hour of exchanges', async () => {
    const { rig, standIn } = plugged(COMBO, UHF);
    standIn.isSilent = true;
    await rig.clock.run(10_000);
    standIn.isSilent = false;
    await rig.clock.run(300_000);
    const { log, bytes } = rig.link.report();
    expect([log.length < 600, atob(bytes).length < 67_000]).toEqual([true, true]);
    expect(errorsOf(rig)).toEqual([LINK_ERRORS.noResponse.text]);
  });

  test('holds no serial number, however many bytes were lost just before it', async () => {
    const shares = (text) =>
      [...SERIAL_NUMBER].some((_, at) => at < 13 && text.includes(SERIAL_NUMBER.slice(at, at + 4)));
    const sweep = [0x24, 0x53, 112, ...Array(112).fill(200), 13, 10];
    const lines = ['#CAL:10', '(C) Ariel Rocholl 2010', 'HWSTATUS:015', '#C3-M:060,255,01.31'];
    const configuration =
      '#C2-F:0470000,0090090,-010,-120,0112,1,000,0015000,2700000,0600000,00109,0000,000,1';
    const leaks = [];
    for (const before of [
      sweep,
      ...[...lines, configuration, '#C2-M:003,005,01.34'].map(lineBytes),
    ]) {
      const { rig, standIn, unit } = plugged(COMBO, NARROW);
      await rig.nextFrame();
      unit.switchOff();
      const whole = [...before, ...lineBytes('#Sn').slice(0, 3)];
      for (let left = 0; left <= whole.length; left++) {
        standIn.inject([...whole.slice(0, left), ...lineBytes(SERIAL_NUMBER), ...sweep]);
        await rig.clock.run(2);
      }
      const { log, bytes } = rig.link.report();
      if (shares(log.join() + atob(bytes))) leaks.push(text(before));
    }
    expect(leaks).toEqual([]);
  });

  test('holds no serial number, whatever byte of its line was lost', async () => {
    const line = `#Sn${SERIAL_NUMBER}\r\n`;
    for (let lost = -1; lost <= line.length; lost++) {
      const { rig, standIn } = plugged(COMBO, NARROW);
      damageNext(standIn, 'RF Explorer', (bytes) =>
        bytes.filter((_, at) => at !== text(bytes).indexOf(line) + lost),
      );
      await rig.heals(10_000);
      standIn.inject(lineBytes(line).slice(0, 14));
      await rig.clock.run(2);
      const { log, bytes } = rig.link.report();
      for (let at = 0; at + 6 <= SERIAL_NUMBER.length; at++) {
        expect(log.join() + atob(bytes)).not.toContain(SERIAL_NUMBER.slice(at, at + 6));
      }
    }
  });
});
