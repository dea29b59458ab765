import { screen } from '@testing-library/react-native';
import { COMBO, PLUS } from '../../services/standIn/personalities';
import { flatScene } from '../../services/standIn/scenes';
import {
  apply,
  chipText,
  exported,
  highest,
  launchScanning,
  outside,
  pathsIn,
  press,
  range,
  tap,
  toast,
  type,
  undo,
  usb,
  wait,
} from '../support/app';

const NEW_SCAN = /^Apply starts a new scan/;
const readout = () => screen.getByTestId('span-readout');
const layers = () => ({
  maxHold: screen.getByTestId('max-hold').props.d,
  density: pathsIn('density'),
  waterfall: pathsIn('strip'),
  markers: screen.queryAllByTestId('marker-label').map((it) => it.props.accessibilityLabel),
});

/** Two seconds of -60 dBm and then -100, with max hold and density shown. */
async function catchBurst(quietMs = 1000, personality = COMBO) {
  const unit = await launchScanning(flatScene(-60), personality);
  await press('Max hold');
  await press('Density');
  unit.scene = flatScene(-100);
  await wait(quietMs);
  return unit;
}

test.each([
  ['the palette', {}, ['Grey']],
  ['Top', { 'Top (dBm)': '-70' }, []],
  ['the depth', { 'Waterfall depth (rows)': '100' }, []],
])('a change of %s redraws the same scan', async (_, typed, taps) => {
  await catchBurst();
  await press('Pause');
  await wait(1000);
  const before = layers();
  await press('Settings');
  await type(typed);
  for (const label of taps) await press(label);
  expect(screen.queryByText(NEW_SCAN)).toBeNull();
  await press('Apply');
  expect(layers().waterfall).not.toEqual(before.waterfall);
  expect((await exported('Max hold'))[0]).toEqual([95, -59.8]);
  await apply({ 'Top (dBm)': '-20', 'Waterfall depth (rows)': '300' }, 'Viridis');
  expect(layers()).toEqual(before);
});

test('levels that were measured above the window show once it is raised', async () => {
  await launchScanning(flatScene(-10));
  await press('Density');
  await apply({ 'Top (dBm)': '0', 'Bottom (dBm)': '-20' }, 'Grey');
  // Half-way up the window: mid grey, and the middle of the plot's 171 dp.
  expect([...new Set(pathsIn('strip').map(({ colour }) => colour))]).toEqual([0x848484]);
  expect(pathsIn('density')[0].d).toMatch(/^M0 81\.5m/);
});

test('unplugged, a change of Top redraws the frozen scan', async () => {
  await catchBurst();
  await outside(() => usb().unplug());
  await apply({ 'Top (dBm)': '-70' });
  expect(highest('max-hold')).toBe(-20);
  expect((await exported('Max hold'))[0]).toEqual([95, -59.8]);
});

test('unplugged, another span leaves the frozen scan up until the new one begins', async () => {
  await catchBurst(30_000);
  await outside(() => usb().unplug());
  await apply(range('88', '108'));
  expect(toast()).toHaveTextContent(/88–108 MHz is scanned once an analyzer is connected/);
  expect(readout()).toHaveTextContent('95–105 MHz');
  expect((await exported('Max hold'))[0]).toEqual([95, -59.8]);
  await outside(() => usb().replug());
  await wait(2000);
  expect(readout()).toHaveTextContent('88–108 MHz');
  expect(highest('max-hold')).toBeCloseTo(-99.8, 0);
  await undo();
  expect(highest('max-hold')).toBeCloseTo(-59.8, 0);
});

test('Reset density and Apply leave max hold', async () => {
  await catchBurst();
  await apply({}, 'Reset density');
  await wait(1500);
  expect(highest('max-hold')).toBeCloseTo(-59.8, 0);
  expect(pathsIn('density')).toHaveLength(1);
});

test('each reset has its own Undo, a repeated one too, and what came since is kept', async () => {
  const unit = await catchBurst();
  await press('Settings');
  for (const label of ['Reset max hold', 'Reset max hold', 'Reset density', 'Cancel'])
    await press(label);
  unit.scene = (bins) => flatScene(-100)(bins).with(5, -40);
  await wait(1000);
  for (const text of [/Density was reset/, /Max hold was reset/, /Max hold was reset/]) {
    expect(toast()).toHaveTextContent(text);
    await undo();
  }
  expect(toast()).toBeNull();
  expect((await exported('Max hold')).slice(4, 7).map(([, dbm]) => dbm)).toEqual([
    -59.8, -40, -59.8,
  ]);
  // The row of -60 dBm is back.
  expect(pathsIn('density').some(({ d }) => d.includes('M0 66.5m'))).toBe(true);
});

test.each([
  ['span', range('88', '96'), []],
  ['smoothing', { 'Smoothing window': '9', 'Top (dBm)': '-30' }, []],
  ['module', range('500', '510'), ['WSUB1G 240–960 MHz']],
])(
  'another %s says that it starts a new scan, and Undo brings a long one back',
  async (_, typed, taps) => {
    await catchBurst(29_000);
    await tap('Spectrum', 0.7);
    await press('Pause');
    await wait(2500);
    const before = layers();
    await press('Settings');
    await type(typed);
    for (const label of taps) await press(label);
    expect(screen.getByText(NEW_SCAN)).toBeOnTheScreen();
    await press('Apply');
    await wait(3500);
    expect(highest('max-hold')).toBeLessThan(-95);
    await outside(() => usb().unplug());
    await undo();
    expect(layers()).toEqual(before);
    await outside(() => usb().replug());
    await wait(4000);
    expect([chipText(), layers().maxHold]).toEqual(['Connected WSUB3G', before.maxHold]);
    expect(layers().waterfall).not.toEqual(before.waterfall);
    await press('Settings');
    const values = ['Start (MHz)', 'Smoothing window', 'Top (dBm)'];
    expect(values.map((label) => screen.getByLabelText(label).props.value)).toEqual([
      '95',
      '5',
      '-20',
    ]);
  },
);

test('a scan of under 30 s gives way with no toast', async () => {
  await catchBurst(27_000);
  await apply(range('88', '108'));
  expect(toast()).toBeNull();
});

test('an analyzer that cannot reach the span changes neither the choice nor its scan', async () => {
  const combo = await launchScanning(flatScene(-60), { ...COMBO, activeModule: 0 });
  await press('Max hold');
  await apply(range('2400', '2500'), 'WSUB3G 15–2700 MHz');
  await wait(4000);
  await outside(() => usb().plugIn(PLUS, flatScene(-90)));
  await wait(2000);
  expect(readout()).toHaveTextContent('431–441 MHz');
  await apply({}, 'Grey');
  await outside(() => usb().plugIn(combo.personality, flatScene(-100)));
  await wait(4000);
  expect(readout()).toHaveTextContent('2400–2500 MHz');
  expect(chipText()).toBe('Connected WSUB3G');
  expect([highest('trace'), highest('max-hold')].map(Math.round)).toEqual([-100, -60]);
});
