import { flipBits, loseBytes, switchAttenuatorUnheard } from '../../../testkit/faults';
import { mhz } from '../../../testkit/scenes';
import { LINK_ERRORS } from '../../services/analyzer/linkErrors';
import { COMBO, PLUS } from '../../services/standIn/personalities';
import { seededRandom } from '../../services/standIn/random';
import { flatScene } from '../../services/standIn/scenes';
import { lineBytes } from '../../services/standIn/simulatedAnalyzer';
import { SNIFFER_MODE } from '../../services/standIn/unitSettings';
import { PERSONALITIES, plugged } from '../support/links';

const UHF = { span: mhz(470, 698) };
const NARROW = { span: mhz(470, 480) };

const isGrey = ({ snapshot }) => snapshot.liveBins === 0 && snapshot.frameMs === undefined;

/** From now, the seconds until the trace is grey, and then those until an error is named. */
async function timesToNotice(rig) {
  const times = [];
  for (const isReached of [() => isGrey(rig), () => rig.error !== undefined]) {
    const from = rig.clock.now();
    await rig.clock.run(120_000, isReached);
    times.push((rig.clock.now() - from) / 1000);
  }
  return times;
}

describe.each(PERSONALITIES)('on %s', (_, personality) => {
  const greyWithinS = personality.isPlus ? 5 : 3.1;

  test.each([
    ['writes that fail', 'cannotWrite', ({ standIn }) => (standIn.failingWrites = Infinity)],
    ['a unit that hears nothing', 'cannotWrite', ({ unit }) => (unit.receive = () => undefined)],
    ['5% of bytes lost', 'unstable', ({ rig }) => loseBytes(rig, 0.05, seededRandom(1))],
    [
      'junk in place of all',
      'unstable',
      ({ standIn }) => (standIn.tamper = () => lineBytes('\x81')),
    ],
    [
      'chatter in place of all',
      'unstable',
      ({ standIn }) => (standIn.tamper = () => lineBytes('#K1')),
    ],
  ])(
    'with %s the trace greys, and the cause is named within 10 s more',
    async (_, error, cause) => {
      const link = plugged(personality, UHF);
      const { rig } = link;
      await rig.nextFrame();
      cause(link);
      // The retune that has just gone out may still bring its sub-band.
      await rig.clock.run(personality.isPlus ? 1730 : 280);
      const [greyS, errorS] = await timesToNotice(rig);
      expect([greyS <= greyWithinS, errorS <= 10, rig.error]).toEqual([
        true,
        true,
        LINK_ERRORS[error],
      ]);
    },
  );

  test('writes that fail from the start are named within 13 s, though sweeps arrive', async () => {
    const { rig, standIn } = plugged(personality, UHF);
    standIn.failingWrites = Infinity;
    await rig.clock.run(12_600);
    expect(rig.error).toBe(LINK_ERRORS.cannotWrite);
    standIn.failingWrites = 0;
    expect(await rig.heals(12_000)).toBe(true);
  });

  test.each([600_000, 8000])('outages of %d ms do not lengthen the wait', async (outageMs) => {
    const { rig, standIn } = plugged(personality, NARROW);
    await rig.nextFrame();
    for (let outage = 0; outage < 3; outage++) {
      standIn.isSilent = true;
      await rig.clock.run(outageMs);
      standIn.isSilent = false;
      expect(await rig.heals(3000)).toBe(true);
    }
    standIn.isSilent = true;
    const [greyS, errorS] = await timesToNotice(rig);
    expect([greyS <= 3, greyS + errorS <= 9.01, rig.error]).toEqual([
      true,
      true,
      LINK_ERRORS.noResponse,
    ]);
  });

  test.each([0.02, 0.035])(
    'with %d of bytes lost, a trace that stands still is grey',
    async (share) => {
      const { rig } = plugged(personality, UHF);
      await rig.nextFrame();
      let [updatedAt, longestMs] = [rig.clock.now(), 0];
      rig.onFrame = () => (updatedAt = rig.clock.now());
      loseBytes(rig, share, seededRandom(2));
      await rig.clock.run(120_000, () => {
        if (!isGrey(rig)) longestMs = Math.max(longestMs, rig.clock.now() - updatedAt);
      });
      expect(longestMs / 1000).toBeLessThanOrEqual(greyWithinS);
      expect(rig.snapshot.isUnstable).toBe(true);
    },
  );

  test('sweeps that wait together for a report, or pile up in a stall, keep the frame time true', async () => {
    const { rig, standIn } = plugged(personality, NARROW);
    await rig.clock.run(5000);
    const { frameMs } = rig.snapshot;
    const shown = [];
    rig.onFrame = () => shown.push(rig.snapshot.frameMs / frameMs);
    standIn.failingWrites = 1;
    standIn.injectLines('\x81');
    await rig.clock.run(5000);
    await rig.stall(5000);
    await rig.clock.run(5000);
    expect([Math.min(...shown) > 0.9, Math.max(...shown) < 1.1]).toEqual([true, true]);
  });

  test('in a flood of junk the trace is live only while it moves, and its frame time is true', async () => {
    const { rig, standIn, misplaced } = plugged(personality, NARROW);
    await rig.clock.run(5000);
    const { frameMs } = rig.snapshot;
    for (let step = 0; step < 40; step++) {
      const { wholeFrames } = rig.snapshot;
      for (let line = 0; line < 50; line++) {
        standIn.injectLines(`junk ${step} ${line}`);
        await rig.clock.run(10);
      }
      if (step < 6 || isGrey(rig)) continue;
      expect(rig.snapshot.wholeFrames).toBeGreaterThan(wholeFrames);
      expect(rig.snapshot.frameMs / frameMs).toBeGreaterThan(0.9);
    }
    // Only a unit that sends each sweep in one piece gets any through.
    expect([isGrey(rig), rig.floods > 0, misplaced]).toEqual([!!personality.isPlus, true, []]);
  });

  test('after an outage only what has been swept since is live', async () => {
    const { rig, standIn } = plugged(personality, UHF);
    await rig.nextFrame();
    await rig.clock.run(3600);
    standIn.isSilent = true;
    await rig.clock.run(6000);
    standIn.isSilent = false;
    await rig.clock.run(10_000, () => !isGrey(rig));
    expect(rig.snapshot.liveBins).toBe(personality.isPlus ? 761 : 112);
  });

  test.each([UHF, NARROW, { span: mhz(470, 520) }])(
    'a bit flipped in 0.2% of bytes shows as a lasting "Link unstable": %j',
    async (request) => {
      const { rig } = plugged(personality, request);
      await rig.nextFrame();
      const mend = flipBits(rig, 0.002, seededRandom(1));
      // A scan of one long sweep has few bytes in which damage can show.
      const isOneSweep = personality.isPlus && request.span.stopHz === 520e6;
      await rig.clock.run(isOneSweep ? 400_000 : 120_000, () => rig.snapshot.isUnstable);
      expect(rig.snapshot.isUnstable).toBe(true);
      // It may lapse at first, while the rate of the damage is not known.
      let secondsShown = 0;
      for (let second = 0; second < 300; second++) {
        await rig.clock.run(1000);
        if (rig.snapshot.isUnstable) secondsShown++;
      }
      expect(secondsShown).toBeGreaterThan(270);
      mend();
      await rig.clock.run(120_000);
      expect(rig.snapshot.isUnstable).toBe(false);
    },
  );

  test.each([20, 45, 120, 3600])(
    '%d s in its menu overflow no buffer, with Retry tapped too',
    async (seconds) => {
      for (const request of [UHF, NARROW]) {
        const { rig, unit, misplaced } = plugged(personality, request);
        await rig.nextFrame();
        await rig.clock.run(100);
        unit.useMenu(() => undefined, 1000 * seconds);
        await rig.clock.run(12_000);
        expect(rig.error).toBe(LINK_ERRORS.noResponse);
        rig.link.connect();
        await rig.clock.run(1000 * seconds - 12_000);
        expect([await rig.heals(15_000), unit.overflows, misplaced]).toEqual([true, 0, []]);
      }
    },
  );

  test.each([false, true])(
    'in sniffer mode no hold is sent, if it was scanned before: %j',
    async (wasScanned) => {
      for (const leftAfterMs of [500, 1010, 1200, 5000]) {
        const { rig, standIn, unit } = plugged(personality, {});
        if (wasScanned) await rig.nextFrame();
        unit.useMenu((settings) => (settings.mode = SNIFFER_MODE));
        await rig.clock.run(leftAfterMs);
        rig.setOnScreen(false);
        await rig.clock.run(21_000);
        expect([unit.settings.mode, unit.commands.includes('CH'), standIn.isOpen]).toEqual([
          SNIFFER_MODE,
          false,
          false,
        ]);
      }
    },
  );
});

test.each([UHF, NARROW])('an attenuator line that is lost shifts no level: %j', async (request) => {
  // Such a unit gives no sign of the menu but its configuration line.
  const personality = { ...PLUS, earlyEnd: [] };
  const { rig, unit } = plugged(personality, request, flatScene(-60));
  const levels = new Set();
  rig.onFrame = ({ rawDbm }) => rawDbm.forEach((it) => levels.add(it));
  await rig.nextFrame();
  switchAttenuatorUnheard(rig);
  await rig.clock.run(20_000);
  expect([unit.settings.inputStage, rig.snapshot.conditions.inputStage, [...levels]]).toEqual([
    0,
    0,
    [-60],
  ]);
});

test('a configuration line that changes nothing makes the app ask, with no other sign', async () => {
  const { rig, standIn, unit } = plugged(PLUS, NARROW, flatScene(-60));
  await rig.nextFrame();
  const levels = new Set();
  rig.onFrame = ({ rawDbm }) => levels.add(rawDbm[0]);
  standIn.tamper = (bytes) => {
    if (bytes.at(-1) !== 0x0a) return bytes;
    standIn.tamper = (whole) => whole;
    unit.settings.inputStage = 0;
    return [...bytes, ...lineBytes(unit.settings.configurationLine())];
  };
  await rig.clock.run(3000);
  expect([rig.snapshot.conditions.inputStage, [...levels]]).toEqual([0, [-60]]);
});

test('a first read that fails before the port is said to be open has it opened again', async () => {
  const { rig, standIn } = plugged(COMBO, NARROW);
  standIn.failingOpens = 1;
  expect([await rig.heals(3500), standIn.opens]).toEqual([true, 2]);
  expect(rig.states).not.toContain('error');
});

test('reads that always fail are named, until they pass', async () => {
  const { rig, standIn } = plugged(COMBO, NARROW);
  standIn.failingOpens = 10;
  await rig.clock.run(2100);
  expect(rig.error).toBe(LINK_ERRORS.cannotOpen);
  expect(await rig.heals(20_000)).toBe(true);
});

test('a mute bridge is opened again between tries, under one error that advises plugging in again', async () => {
  const { rig, standIn } = plugged({ ...COMBO, isOnHold: true }, NARROW);
  standIn.muteOpens = 4;
  await rig.clock.run(9000);
  expect(rig.error.advice).toMatch(/plug it in again/);
  expect([await rig.heals(40_000), standIn.opens]).toEqual([true, 5]);
  expect(rig.states.slice(3)).toEqual(['error', 'scanning']);
});

test('Retry asks a unit that was asked as often as its buffer allows', async () => {
  const { rig, standIn } = plugged({ ...COMBO, isOnHold: true }, NARROW);
  standIn.isSilent = true;
  await rig.clock.run(3_600_000);
  standIn.isSilent = false;
  rig.link.connect();
  expect(await rig.heals(3000)).toBe(true);
});
