import { fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { flatScene } from '../../services/standIn/scenes';
import {
  apply,
  frequenciesOf,
  highest,
  launch,
  launchScanning,
  outside,
  press,
  quit,
  toast,
  type,
  undo,
  usb,
  wait,
} from '../support/app';
import { disk } from '../support/disk';
import '../support/seed';

const QUIET_DBM = -100;
const fresh = (stop) => ({ heldDbm: QUIET_DBM, stop, startedAt: Date.now() });

/** What the user has a right to expect, kept apart from the app. */
function user(unit) {
  let scan = fresh(105);
  let [isPlugged, burstDbm, savedStop, count] = [true, -95, 105, 0];
  const files = new Map();
  let undos = [];
  const offer = (next) => {
    undos.push({ holds: () => true, ...next });
    const oneTooMany = undos.filter(({ isOfScan }) => isOfScan).at(-6);
    undos = undos.filter((it) => it !== oneTooMany);
  };
  const giveWay = (next) => {
    const before = scan;
    [scan, savedStop] = [next, next.stop];
    undos = undos.filter(({ holds }) => holds());
    if (Date.now() - before.startedAt < 30_000) return;
    offer({ run: () => giveWay(before), holds: () => scan !== before, isOfScan: true });
  };

  const steps = {
    async burst() {
      if (!isPlugged) return;
      unit.scene = flatScene((scan.heldDbm = burstDbm += 2));
      await wait(700);
      unit.scene = flatScene(QUIET_DBM);
      await wait(700);
    },
    display: () => apply({ 'Waterfall depth (rows)': String(100 + count++) }, 'Inferno'),
    async newScan() {
      if (!isPlugged) return;
      // Long enough for an Undo, without the wait.
      jest.setSystemTime(Date.now() + 30_000);
      await wait(700);
      giveWay(fresh(scan.stop === 105 ? 104 : 105));
      await apply({ 'Stop (MHz)': String(savedStop) });
      await wait(1000);
    },
    async reset() {
      if (!isPlugged) return;
      const [of, { heldDbm }] = [scan, scan];
      await apply({}, 'Reset max hold');
      await wait(700);
      of.heldDbm = QUIET_DBM;
      const run = () => (of.heldDbm = Math.max(of.heldDbm, heldDbm));
      offer({ run, holds: () => scan === of, isOfScan: true });
    },
    async export() {
      const name = `file${count++}`;
      await press('Export');
      await type({ 'File name': name });
      await press('Export CSV');
      await press('Close');
      files.set(`${name}.csv`, disk.files.get(`file:///documents/exports/${name}.csv`));
    },
    async delete() {
      const [name, csv] = [...files].at(-1) ?? [];
      if (!name) return;
      await press('Export');
      await press(`Delete ${name}`);
      await press('Close');
      files.delete(name);
      offer({ run: () => files.set(name, csv) });
    },
    async undo() {
      if (undos.length === 0) return;
      await undo();
      undos.pop().run();
    },
    async plug() {
      isPlugged = !isPlugged;
      await outside(() => (isPlugged ? usb().replug() : usb().unplug()));
      await wait(1000);
    },
    async restart() {
      await quit();
      usb().replug();
      await launch();
      await wait(1500);
      [isPlugged, undos.length] = [true, 0];
      scan = fresh(savedStop);
    },
  };

  async function check() {
    expect(highest('max-hold')).toBeCloseTo(scan.heldDbm + 0.2, 0);
    expect(screen.getByTestId('span-readout')).toHaveTextContent(`95–${scan.stop} MHz`);
    expect(screen.getAllByTestId('strip').length).toBeGreaterThan(0);
    expect(toast() !== null).toBe(undos.length > 0);
    const onDisk = disk.namesIn('exports');
    expect(
      new Map(onDisk.map((it) => [it, disk.files.get(`file:///documents/exports/${it}`)])),
    ).toEqual(files);
    // Opening a sheet also gives the waiting toast its full time again.
    await press('Export');
    await wait(200);
    fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 500 } } });
    expect(frequenciesOf('past-export').sort()).toEqual(onDisk.sort());
    await press('Close');
  }
  return { steps, check };
}

test('under any run of actions, nothing goes but what the user asked to go', async () => {
  const names = [...Object.keys(user().steps), 'undo', 'burst'];
  const script = fc.array(fc.constantFrom(...names), { minLength: 14, maxLength: 14 });
  await fc.assert(
    fc.asyncProperty(script, async (actions) => {
      await quit();
      usb().unplug();
      disk.reset();
      const { steps, check } = user(await launchScanning(flatScene(QUIET_DBM)));
      await press('Max hold');
      for (const name of actions) {
        await steps[name]();
        await check();
      }
    }),
    { numRuns: Math.ceil(fc.readConfigureGlobal().numRuns / 20), endOnFailure: true },
  );
}, 600_000);
