import * as fc from 'fast-check';
import { FAULTS } from '../../../testkit/faults';
import { mhz, signatureScene } from '../../../testkit/scenes';
import { LINK_ERRORS } from '../../services/analyzer/linkErrors';
import { COMBO, PLUS } from '../../services/standIn/personalities';
import { seededRandom } from '../../services/standIn/random';
import { flatScene } from '../../services/standIn/scenes';
import { lineBytes } from '../../services/standIn/simulatedAnalyzer';
import { damageNext, PERSONALITIES, plugged, text } from '../support/links';

const SPANS = [mhz(470, 480), mhz(470, 600)];

describe.each(PERSONALITIES)('on %s', (_, personality) => {
  test.each(Object.keys(FAULTS))('the scan recovers from %s', async (fault) => {
    for (const span of SPANS) {
      const { rig, unit, misplaced } = plugged(personality, { span });
      const { freqsHz } = await rig.nextFrame();
      await rig.clock.run(130);
      await FAULTS[fault](rig, seededRandom(3));
      expect(await rig.heals(15_000)).toBe(true);
      expect((await rig.nextFrame()).freqsHz).toEqual(freqsHz);
      expect([rig.state, misplaced, unit.overflows]).toEqual(['scanning', [], 0]);
    }
  });

  test('a port opened mid-sweep gives true levels', async () => {
    const { rig, standIn, misplaced } = plugged(personality);
    await rig.clock.run(0);
    standIn.inject([...Array(40).fill(190), 0x24, 0x53, 112, ...Array(30).fill(190), 13, 10]);
    await rig.nextFrame();
    expect(misplaced).toEqual([]);
  });

  test.each([
    ['start', 9],
    ['step', 16],
    ['offset', 72],
  ])('an echo with a wrong digit in its %s is not believed', async (_, at) => {
    const { rig, standIn, misplaced } = plugged(personality, { span: SPANS[1] });
    await rig.nextFrame();
    damageNext(standIn, '#C2-F', (bytes) => bytes.with(at, bytes[at] ^ 1));
    await rig.nextFrame();
    await rig.nextFrame();
    expect(misplaced).toEqual([]);
  });

  test('a keypad change whose line is damaged moves no level', async () => {
    const { rig, standIn, unit, misplaced } = plugged(personality, { span: SPANS[0] });
    await rig.nextFrame();
    damageNext(standIn, '#C2-F', (bytes) => bytes.slice(30));
    unit.useKeypad(800e6, 810e6);
    await rig.nextFrame();
    await rig.nextFrame();
    expect(misplaced).toEqual([]);
  });

  test('a keypad change that is never heard moves no level', async () => {
    const { rig, standIn, unit, misplaced } = plugged(personality, { span: SPANS[0] });
    await rig.nextFrame();
    standIn.isSilent = true;
    unit.useKeypad(800e6, 810e6);
    await rig.clock.run(1050);
    standIn.isSilent = false;
    await rig.nextFrame();
    await rig.nextFrame();
    expect(misplaced).toEqual([]);
  });

  test('silence gets three requests 3 s apart, then the error', async () => {
    const { rig, standIn } = plugged(personality);
    const write = jest.spyOn(standIn, 'write');
    standIn.isSilent = true;
    await rig.clock.run(8999);
    expect(rig.state).toBe('configuring');
    await rig.clock.run(1);
    expect(rig.error.text).toBe('No response — check that the cable carries data');
    expect(write.mock.calls.map(([bytes]) => text(bytes))).toEqual(Array(3).fill('#\x04C0'));
  });

  test('silence in mid-scan soon stops passing for live, and ends in the error', async () => {
    const { rig, standIn, unit } = plugged(personality);
    await rig.nextFrame();
    unit.switchOff();
    await rig.clock.run(3000);
    expect(rig.state).toBe('configuring');
    await rig.clock.run(7000);
    expect(rig.error).toBe(LINK_ERRORS.noResponse);
    // Switched on again, it is picked up with no tap.
    unit.reboot();
    await rig.clock.run(3000);
    expect([rig.state, standIn.isOpen]).toEqual(['scanning', true]);
  });

  test('writes that keep failing end in an error, which passes with them', async () => {
    const { rig, standIn } = plugged({ ...personality, isOnHold: true });
    standIn.failingWrites = 3;
    await expect(rig.nextFrame()).rejects.toThrow(LINK_ERRORS.cannotWrite.text);
    expect(await rig.heals(10_000)).toBe(true);
  });

  test('a detach in any state leaves it disconnected, with no timer running', async () => {
    const steps = [...Array(24).keys()].map((turns) => async () => {
      while (turns-- > 0) await undefined;
    });
    const later = (ms, then) => (rig) => rig.clock.run(ms).then(() => then?.(rig));
    const fail = (rig) => {
      rig.standIn.isSilent = true;
      return rig.clock.run(20_000);
    };
    const seen = new Set();
    for (const reach of [...steps, later(1000), later(1000, (rig) => rig.link.pause()), fail]) {
      const { rig, standIn, unit } = plugged(personality);
      await reach(rig);
      seen.add(rig.state);
      standIn.unplug();
      unit.switchOff();
      await rig.clock.run(10);
      expect([rig.state, rig.clock.pendingTimers]).toEqual(['disconnected', 0]);
    }
    expect(seen.size).toBe(7);
  });

  test('Pause in mid-retune stops frames and commands, and Play starts a fresh frame', async () => {
    const { rig, unit } = plugged(personality, { span: SPANS[1] }, flatScene(-80));
    await rig.nextFrame();
    await rig.clock.run(1520);
    rig.link.pause();
    await rig.clock.run(1000);
    const sent = unit.commands.length;
    rig.onFrame = jest.fn();
    await rig.clock.run(60_000);
    expect([rig.state, unit.commands.length, rig.onFrame.mock.calls]).toEqual(['paused', sent, []]);
    unit.scene = flatScene(-60);
    rig.link.play();
    expect(new Set((await rig.nextFrame()).rawDbm)).toEqual(new Set([-60]));
  });

  test('no timeout runs in the background, and a pause outlasts it', async () => {
    const { rig, standIn } = plugged(personality);
    await rig.nextFrame();
    rig.link.pause();
    standIn.isSilent = true;
    rig.setOnScreen(false);
    await rig.clock.run(600_000);
    expect(standIn.isOpen).toBe(false);
    standIn.isSilent = false;
    rig.setOnScreen(true);
    await rig.clock.run(10_000);
    expect(rig.state).toBe('paused');
    expect(rig.states).not.toContain('error');
  });

  test('what a replug interrupted is still put back at the end', async () => {
    const { rig, standIn, unit } = plugged(personality);
    const found = unit.settings.configurationLine();
    await rig.nextFrame();
    standIn.replug();
    await rig.nextFrame();
    rig.link.setForeground(false);
    await rig.clock.run(5000);
    expect(unit.settings.configurationLine()).toBe(found);
  });

  test('a noisy line slows the scan but does not stop it', async () => {
    const { rig, standIn, misplaced } = plugged(personality, { span: SPANS[0] });
    standIn.tamper = (bytes) =>
      text(bytes).endsWith('\r\n') ? [...bytes, ...lineBytes('\x81')] : bytes;
    for (let frame = 0; frame < 5; frame++) await rig.nextFrame();
    expect([misplaced, rig.link.quality.malformedLines > 4]).toEqual([[], true]);
  });
});

test('a lost attenuator line is asked for again', async () => {
  const { rig, standIn, misplaced } = plugged(PLUS, {});
  damageNext(standIn, 'RF Explorer', (bytes) => bytes.slice(0, -5));
  await rig.nextFrame();
  expect(misplaced).toEqual([]);
});

test('a restart whose greeting is lost does not leave the flat line of the fast DSP', async () => {
  const { rig, standIn, unit, misplaced } = plugged(PLUS);
  await rig.nextFrame();
  damageNext(standIn, '(C)', (bytes) => bytes.slice(text(bytes).indexOf('#C2-F')));
  unit.reboot();
  await rig.nextFrame();
  await rig.nextFrame();
  expect(misplaced).toEqual([]);
});

test('a DSP mode that the unit reported is put back', async () => {
  const { rig, standIn, unit } = plugged(PLUS);
  damageNext(standIn, 'RF Explorer', (bytes) => [...bytes, ...lineBytes('DSP:2')], 2);
  await rig.nextFrame();
  expect(unit.settings.dsp).toBe(1);
  rig.link.setForeground(false);
  await rig.clock.run(5000);
  expect(unit.settings.dsp).toBe(2);
});

test('a different analyzer is scanned on its own terms', async () => {
  const { rig, standIn, misplaced } = plugged(PLUS);
  await rig.nextFrame();
  const combo = standIn.plugIn(COMBO, signatureScene);
  const found = combo.settings.configurationLine();
  await rig.nextFrame();
  rig.link.setForeground(false);
  await rig.clock.run(5000);
  expect([rig.device.model, combo.settings.configurationLine(), misplaced]).toEqual([
    'WSUB3G',
    found,
    [],
  ]);
});

test.each([
  ['a signal generator', '#C3-M:060,255,01.31', LINK_ERRORS.generator],
  ['a GPS receiver', '$GPGGA,123519,4807.038,N', LINK_ERRORS.foreignDevice],
  ['a unit in sniffer mode', '#C4-F:0433920,0,006,00000,000,000', LINK_ERRORS.wrongMode],
])('%s gets its own message', async (_, line, error) => {
  const { rig, standIn } = plugged(COMBO);
  standIn.tamper = () => lineBytes(line);
  await expect(rig.nextFrame()).rejects.toThrow(error.text);
});

test.each([
  ['never sweeps', COMBO, () => undefined, LINK_ERRORS.noSweeps],
  ['will not retune', { ...COMBO, mode: 0 }, signatureScene, LINK_ERRORS.refused],
])('a unit that answers but %s ends in an error', async (_, personality, scene, error) => {
  const { rig, unit } = plugged(personality, error === LINK_ERRORS.refused ? undefined : {}, scene);
  unit.settings.tune = () => false;
  await expect(rig.nextFrame()).rejects.toThrow(error.text);
});

test('the permission prompt may pause the app, and a denial does not prompt again', async () => {
  const { rig, standIn } = plugged(COMBO);
  const prompt = jest.spyOn(standIn, 'requestPermission').mockImplementationOnce(async () => {
    rig.link.setForeground(false);
    return false;
  });
  await rig.clock.run(100);
  rig.link.setForeground(true);
  await rig.clock.run(100);
  expect([rig.error, prompt.mock.calls.length]).toEqual([LINK_ERRORS.denied, 1]);

  prompt.mockImplementationOnce(async () => {
    rig.link.setForeground(false);
    return true;
  });
  rig.link.connect();
  await rig.clock.run(60_000);
  rig.link.setForeground(true);
  await rig.clock.run(1000);
  expect(rig.state).toBe('scanning');
});

test('under any run of faults, no level is misplaced and no command overflows', async () => {
  const span = fc
    .tuple(fc.integer({ min: 240, max: 800 }), fc.integer({ min: 1, max: 160 }))
    .map(([start, width]) => mhz(start, start + width));
  const fault = fc.oneof({ weight: 8, arbitrary: fc.constantFrom(...Object.keys(FAULTS)) }, span);
  const script = fc.array(fc.tuple(fc.nat(1500), fault), { minLength: 1, maxLength: 8 });
  const setup = fc.tuple(fc.constantFrom(...PERSONALITIES), span, fc.boolean(), fc.nat());
  await fc.assert(
    fc.asyncProperty(
      setup,
      script,
      async ([[, personality], span, fineResolution, seed], steps) => {
        const { rig, standIn, unit, misplaced } = plugged(personality, { span, fineResolution });
        const random = seededRandom(seed);
        standIn.chunkBytes = () => Math.ceil(200 * random() ** 3);
        for (const [waitMs, step] of steps) {
          await rig.clock.run(waitMs);
          if (typeof step === 'string') await FAULTS[step](rig, random);
          else rig.restart({ span: (span = step) });
        }
        await rig.clock.run(25_000);
        const { freqsHz } = await rig.nextFrame();
        expect([freqsHz[0], rig.state]).toEqual([span.startHz, 'scanning']);
        expect([misplaced, unit.overflows, unit.rangesRefused]).toEqual([[], 0, 0]);
      },
    ),
  );
});
