import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { COMBO } from '../../services/standIn/personalities';
import { noisyScene } from '../../services/standIn/scenes';
import {
  apply,
  drawn,
  exported,
  highest,
  launch,
  launchOnUhf,
  outside,
  pathsIn,
  press,
  quit,
  range,
  tap,
  toast,
  usb,
  wait,
} from '../support/app';
import { disk } from '../support/disk';
import '../support/seed';

const RESETS = ['Reset max hold', 'Reset density'];
/** The highest of density's cells, as a level. */
const densestDbm = () =>
  Math.max(
    ...pathsIn('density').flatMap(({ d }) =>
      [...d.matchAll(/M0 ([\d.]+)/g)].map(([, y]) => -20 - (100 * y) / 171),
    ),
  );

async function scanMicrophone(mhz) {
  const unit = await launchOnUhf({ carriers: [{ freqHz: mhz * 1e6, levelDbm: -50 }] });
  for (const label of ['Max hold', 'Density']) await press(label);
  await wait(1000);
  unit.scene = noisyScene();
}

test('a microphone that went off before a reset is in neither layer, nor in the export', async () => {
  await scanMicrophone(480);
  await wait(2000);
  await apply({}, ...RESETS);
  await wait(12_000);
  const exportedDbm = Math.max(...(await exported('Max hold')).map(([, dbm]) => dbm));
  for (const dbm of [highest('max-hold'), densestDbm(), exportedDbm]) {
    expect(dbm).toBeGreaterThan(-105);
    expect(dbm).toBeLessThan(-90);
  }
});

test('after a reset, max hold shows only what was swept, and is not exported with gaps', async () => {
  await scanMicrophone(680);
  await press('Pause');
  await apply({}, ...RESETS);
  await press('Play');
  await wait(2000);
  await press('Pause');
  expect(highest('max-hold')).toBeLessThan(-90);
  expect(drawn('max-hold').at(-1).x).toBeLessThan(400);
  await press('Export');
  await press('Export CSV');
  expect(toast()).toHaveTextContent(/until the whole span has been swept/);
  expect(disk.namesIn('exports')).toEqual([]);
});

// Android's path parser throws on one, where a browser draws nothing.
test('under any run of actions, no path holds a NaN or an infinity', async () => {
  const steps = [
    () => wait(700),
    () => wait(3000),
    () => apply({}, ...RESETS),
    () => apply(range('470', '698')),
    () => apply(range('500', '500.1')),
    () => apply({ 'Top (dBm)': '-140', 'Bottom (dBm)': '-150' }),
    () => press(screen.getByLabelText(/^Mode/)),
    () => tap('Spectrum', 0.999),
    () => outside(() => usb().unplug()),
    () => outside(() => usb().replug()),
    () => (usb().analyzer.scene = ({ points }) => Array(points).fill(0)),
  ];
  const script = fc.array(fc.nat(steps.length - 1), { minLength: 12, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(script, async (indices) => {
      await quit();
      usb().unplug();
      disk.reset();
      await launch();
      await apply(range('470', '560'));
      for (const label of ['Max hold', 'Density']) await press(label);
      usb().plugIn(COMBO, noisyScene({ carriers: [{ freqHz: 500e6, levelDbm: -50 }] }));
      await wait(1500);
      for (const index of indices) {
        await steps[index]();
        await wait(400);
        const paths = screen.root.findAll((node) => node.type === 'RNSVGPath');
        expect(paths.length).toBeGreaterThan(1);
        expect(
          paths.map(({ props }) => props.d).filter((d) => /NaN|Infinity|undefined/.test(d)),
        ).toEqual([]);
      }
    }),
    { numRuns: Math.ceil(fc.readConfigureGlobal().numRuns / 16), endOnFailure: true },
  );
});
