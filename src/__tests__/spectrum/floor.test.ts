import { play, settled } from '../../../testkit/quality';
import { Rig } from '../../../testkit/rig';
import { mhz, noise } from '../../../testkit/scenes';
import {
  hasFormulasFloor as isFormulas,
  occupiedBand,
  oneRowShare,
  signalAt,
  stage,
  sweepsOfAir,
} from '../../../testkit/signalQuality';
import { PLUS } from '../../services/standIn/personalities';
import { NOISE_DBM, noisyScene } from '../../services/standIn/scenes';

const floorsOf = (frames) => frames.map(({ noiseFloorDbm }) => noiseFloorDbm);
const within = (bin, ...ranges) => ranges.some(([first, last]) => bin >= first && bin <= last);

function expectAllNear(floors, dbm, reachDb) {
  expect(Math.min(...floors)).toBeGreaterThan(dbm - reachDb);
  expect(Math.max(...floors)).toBeLessThan(dbm + reachDb);
}

test('with 21 of 23 TV channels on, the floor is the noise and microphones are listed', async () => {
  const starts = Array.from({ length: 23 }, (_, index) => 470 + 6 * index).filter(
    (it) => it !== 518 && it !== 566,
  );
  const channels = starts.map((start, index) => ({
    ...mhz(start + 0.3, start + 5.7),
    levelDbm: -87 + ((index * 7) % 25),
  }));
  const carriers = [
    { freqHz: 520.4e6, levelDbm: -90 },
    { freqHz: 568.1e6, levelDbm: -85 },
  ];
  const rig = new Rig({ span: mhz(470, 608) });
  rig.standIn.plugIn({ ...PLUS, inputStage: 0 }, noisyScene({ channels, carriers }));
  const frames = [];
  while (frames.length < 20) frames.push(await rig.nextFrame());
  expectAllNear(floorsOf(frames), NOISE_DBM, 2);
  for (const carrier of carriers) {
    expect(oneRowShare(frames, carrier)).toBe(1);
    const { snrDb } = frames[19].peaks.find(
      ({ freqHz }) => Math.abs(freqHz - carrier.freqHz) < 25e3,
    );
    expect(Math.abs(snrDb - (carrier.levelDbm - NOISE_DBM))).toBeLessThan(1.5);
  }
  expect([frames[19].peaks.length, frames[19].allPeaks.length]).toEqual([20, 23]);
});

test.each([
  ['a dip of 4 dB', (bin) => (within(bin, [40, 49]) ? -104 : -100)],
  ['a band change of 5 dB near one end', (bin) => (bin < 12 ? -105 : -100)],
  ['one deep notch of 4 bins', (bin) => (within(bin, [40, 43]) ? -120 : -100)],
  ['single bins that read far too low', (bin) => (bin % 16 === 0 ? -120 : -100)],
  ['TV over two thirds of the span', (bin) => (bin < 74 ? -70 : -100)],
])("the floor stays the formula's beside %s", async (_, ground) => {
  expect((await play(noise({ ground, frames: 60 }))).every(isFormulas)).toBe(true);
});

test.each([0.72, 0.74, 0.76, 0.78])('at an occupancy of %d it does not hop', async (occupied) => {
  const { frames } = await stage(occupiedBand(112, occupied, 3), { frames: 300 });
  const floors = floorsOf(settled(frames));
  const steps = floors.slice(1).map((floor, at) => Math.abs(floor - floors[at]));
  expect(Math.max(...steps)).toBeLessThan(3);
  expectAllNear(floors, NOISE_DBM, 3);
});

test.each([
  ['sharp edges', () => false],
  ['skirts', (bin) => [0, 34, 38, 73, 77, 111].includes(bin) && -93],
  ['wide bursts on them', (bin, frame) => frame % 4 === 3 && within(bin, [92, 111]) && -55],
])('two gaps of 3 bins hold it in every frame, between weak channels with %s', async (_, other) => {
  const ground = (bin, frame) =>
    within(bin, [35, 37], [74, 76]) ? -100 : other(bin, frame) || -85;
  const frames = await play(noise({ ground, frames: 300, sigma: 3 }));
  expectAllNear(floorsOf(settled(frames)), -100, 2);
});

test('a window that fills the gaps in does not lift the floor', async () => {
  const ground = (bin) => (bin % 18 < 6 ? -100 : -70);
  expectAllNear(floorsOf(await play(noise({ ground, frames: 30 }), { smoothWindow: 15 })), -100, 2);
});

test('wide bursts that fill the span do not move it, even in their own frame', async () => {
  const ground = (bin, frame) => (frame % 5 === 4 && within(bin, [5, 106]) ? -70 : -100);
  expectAllNear(floorsOf(await play(noise({ ground, frames: 40 }))), -100.5, 2);
});

test.each([20, -20])('it follows at once when every level moves by %d dB', async (db) => {
  const frames = await play(
    noise({ ground: (_, frame) => (frame < 20 ? -90 : db - 90), frames: 30 }),
  );
  expectAllNear(floorsOf(frames.slice(20)), db - 91, 2);
  expect(frames.some(({ floorOnSignals }) => floorOnSignals)).toBe(false);
});

test("once the signals go, it is soon the formula's again", async () => {
  const ground = (bin, frame) => (frame < 30 && within(bin, [5, 106]) ? -70 : -100);
  const frames = await play(noise({ ground, frames: 40 }));
  expect(frames.slice(0, 30).some(isFormulas)).toBe(false);
  expect(frames.slice(38).every(isFormulas)).toBe(true);
});

test('it warns where gaps show that there is noise, but too little of it', async () => {
  const warns = async (...gaps) => {
    const ground = (bin) => (within(bin, ...gaps) ? -100 : -70);
    return (await play(noise({ ground, frames: 20 }))).map(({ floorOnSignals }) => floorOnSignals);
  };
  expect(await warns([50, 53])).toEqual(Array(20).fill(true));
  expect(await warns([50, 50])).toEqual(Array(20).fill(false));
  expect(await warns([20, 22], [80, 82])).toEqual(Array(20).fill(false));
});

test('the deep fades of one frame of noise raise no warning', async () => {
  const { frames } = await stage({}, { bins: 5000, frames: 2 });
  expect(frames.map(({ floorOnSignals }) => floorOnSignals)).toEqual([false, false]);
});

test.each([8, -8])(
  'between adjacent TV channels it follows a step of %d dB at once',
  async (db) => {
    const carriers = Array.from({ length: 20 }, (_, at) => signalAt(3 + 60 * at, 55, 20 + at));
    const noises = [-100 - db / 2, -100 + db / 2];
    const frames = await play(
      noises.flatMap((noiseDbm, seed) => sweepsOfAir({ seed, carriers, noiseDbm }, { bins: 1200 })),
    );
    expectAllNear(floorsOf(frames.slice(10, 30)), noises[0], 3);
    expectAllNear(floorsOf(frames.slice(30)), noises[1], 3);
  },
);
