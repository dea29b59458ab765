import * as fc from 'fast-check';
import { play, settled } from '../../../testkit/quality';
import { Rig } from '../../../testkit/rig';
import { crowdedBand, mhz, noise, raise } from '../../../testkit/scenes';
import {
  binOf,
  hzOf,
  oneRowShare,
  rowsOn,
  shareOfFrames,
  signalAt,
  stage,
  sweepsOfAir,
} from '../../../testkit/signalQuality';
import { mean, toDb, toPower } from '../../services/spectrum/maths/statistics';
import { isWide } from '../../services/spectrum/peaks/signal';
import { COMBO } from '../../services/standIn/personalities';
import { seededRandom } from '../../services/standIn/random';
import { noisyScene } from '../../services/standIn/scenes';
import { formatFrequency } from '../../services/units';

const rowCounts = (frames) => new Set(settled(frames).map(({ peaks }) => peaks.length));
const binsOf = ({ peaks }) => peaks.map(({ freqHz }) => Math.round(binOf(freqHz)));

const onEachSeed = (scene) =>
  Promise.all(Array.from({ length: 20 }, (_, seed) => play(noise({ seed, ...scene }))));

async function scanned(span, air) {
  const rig = new Rig({ span });
  rig.standIn.plugIn(COMBO, noisyScene(air));
  const frames = [];
  while (frames.length < 30) frames.push(await rig.nextFrame());
  return frames;
}

describe("with Keep narrow signals off, the formula's peaks", () => {
  const plain = (sweeps) =>
    play(
      sweeps.map((it) => [...it, ...Array(60).fill(0)].map((db) => db - 100)),
      { smoothWindow: 1, keepNarrowSignals: false },
    );
  const peakBins = async (levels) => binsOf((await plain([levels]))[0]);

  test.each([
    ['need 6 dB of SNR', [0, 5.5, 0, 0, 0, 6, 0], [5]],
    ['may lie at an end of the span', [9, 0, 0, 0, 9], [0, 4]],
    ['on a flat top are one, at its centre', [0, 9, 9, 9, 0], [2]],
    ['are not shoulders', [0, 9, 9, 9, 9, 9, 12, 0], [6]],
    ['are not 2 bins from a higher peak', [0, 20, 0, 15, 0], [1]],
    ['may be 3 bins from one', [0, 20, 0, 0, 15, 0], [1, 4]],
    ['may be 2 bins from a higher maximum that is no peak', [0, 30, 0, 20, 0, 15, 0], [1, 5]],
  ])('%s', async (_, levels, bins) => expect(await peakBins(levels)).toEqual(bins));

  test('are the 20 strongest', async () => {
    const levels = Array.from({ length: 100 }, (_, bin) => (bin % 4 ? 0 : 10 + bin / 4));
    expect(await peakBins(levels)).toEqual(
      Array.from({ length: 20 }, (_, index) => 20 + 4 * index),
    );
  });

  test.each([
    [20, 8, 'high'],
    [20, 7, 'medium'],
    [19.5, 10, 'medium'],
    [10, 10, 'medium'],
    [9.5, 10, 'low'],
  ])(
    'with %d dB in %d of the last 10 frames have %s confidence',
    async (snr, appearances, confidence) => {
      const history = [
        ...Array(5).fill(snr),
        ...Array(10 - appearances).fill(0),
        ...Array(appearances).fill(snr),
      ];
      const frames = await plain(history.map((level) => [0, 0, level]));
      expect(frames.at(-1).peaks[0].confidence).toBe(confidence);
    },
  );
});

test('twelve microphones between six TV channels are eighteen rows', async () => {
  const channels = [488, 494, 500, 512, 518, 524].map((start) => ({
    ...mhz(start + 0.3, start + 5.7),
    levelDbm: -65,
  }));
  const carriers = Array.from({ length: 12 }, (_, index) => ({
    freqHz: 506.3e6 + index * 475e3,
    levelDbm: -88 + ((index * 7) % 24),
  }));
  const frames = await scanned(mhz(488, 530), { channels, carriers });
  expect(rowCounts(frames)).toEqual(new Set([18]));
  for (const carrier of carriers) expect(oneRowShare(frames, carrier)).toBe(1);
  const wide = frames.at(-1).peaks.filter(({ signal }) => isWide(signal));
  expect(wide.map(({ freqHz }) => Math.round(freqHz / 2e5) / 5)).toEqual([
    491, 497, 503, 515, 521, 527,
  ]);
  for (const { levelDbm } of wide) expect(Math.abs(levelDbm + 65)).toBeLessThan(1.5);
});

test('three 200 kHz microphones on a 3 MHz span are three rows, at their centres', async () => {
  const carriers = [518.6, 519.5, 520.3].map((it, index) => ({
    freqHz: it * 1e6,
    widthHz: 200e3,
    levelDbm: -60 - 12 * index,
  }));
  const frames = await scanned(mhz(518, 521), { carriers });
  expect(rowCounts(frames)).toEqual(new Set([3]));
  frames
    .at(-1)
    .peaks.forEach(({ freqHz }, index) =>
      expect(Math.abs(freqHz - carriers[index].freqHz)).toBeLessThan(15e3),
    );
});

test('a microphone on 518.200 reads 518.20 on a 6 MHz span', async () => {
  const frames = await scanned(mhz(516, 522), { carriers: [{ freqHz: 518.2e6, levelDbm: -70 }] });
  const texts = frames.map(({ peaks: [peak] }) => formatFrequency(peak.freqHz, peak.accuracyHz));
  expect(new Set(texts)).toEqual(new Set(['518.20 MHz']));
});

test.each([
  [8, 0],
  [8, 5],
  [-8, 5],
  [-8, -5],
])('a tilt of %d dB with a step of %d is no peak', async (tiltDb, stepDb) => {
  const ground = (bin) => -100 + (tiltDb * bin) / 111 + (bin > 70 ? stepDb : 0);
  const frames = await play(noise({ ground, frames: 60 }));
  expect(shareOfFrames(frames, ({ peaks }) => peaks.length > 0)).toBeLessThanOrEqual(0.02);
});

test('a floor that turns up at an end of the span is seldom a peak', async () => {
  const ground = (bin) => -100 + Math.max(0, 2.5 - 1.2 * bin);
  const runs = await onEachSeed({ ground, bins: 40, frames: 80, sigma: 3.3 });
  const shares = runs.map((frames) => shareOfFrames(frames, ({ peaks }) => peaks.length > 0));
  expect(mean(shares)).toBeLessThanOrEqual(0.04);
});

test('a narrow signal is never taken for a wide one, even in a first frame', async () => {
  const ground = (bin) => (bin % 20 === 9 || bin % 20 === 10 ? -92 : -100);
  const frames = (await onEachSeed({ ground, frames: 2, sigma: 3.3 })).flat();
  const wide = frames.flatMap(({ peaks }) => peaks.filter(({ signal }) => isWide(signal)));
  expect(wide.filter(({ signal }) => signal.last - signal.first < 5)).toEqual([]);
});

test('a jumpy bin in the gap between two weak channels costs neither its row', async () => {
  const ground = (bin, at) => {
    if (bin === 55) return at % 2 ? -99 : -107;
    return (bin >= 15 && bin < 45) || (bin >= 65 && bin < 95) ? -90 : -100;
  };
  expect(rowCounts(await play(noise({ ground, frames: 40, sigma: 3 })))).toEqual(new Set([2]));
});

test('a floor that rises and falls slowly is no peak', async () => {
  const ground = (bin) => -100 + 12 * Math.sin((Math.PI * bin) / 600);
  const frames = await play(noise({ ground, bins: 600, frames: 40 }));
  expect(shareOfFrames(frames, ({ peaks }) => peaks.length > 0)).toBeLessThanOrEqual(0.05);
});

test.each([4, 4.5, 6])('a weaker microphone %d bins from a TV edge has its row', async (bins) => {
  const microphone = signalAt(30 - bins, 1, 20);
  const { frames } = await stage({ carriers: [microphone, signalAt(30, 55, 25)] });
  expect([oneRowShare(frames, microphone), rowCounts(frames)]).toEqual([1, new Set([2])]);
});

test('a carrier on a TV channel, and a burst on it, are rows of their own', async () => {
  const sweeps = sweepsOfAir({ carriers: [signalAt(20, 61, 20), signalAt(35, 1, 32)] });
  const frames = await play(
    raise(sweeps, (bin, at) => (bin === 70 && at === 25 ? -62 : undefined)),
  );
  expect([24, 25, 26].map((at) => binsOf(frames[at]))).toEqual([
    [35, 50],
    [35, 50, 70],
    [35, 50],
  ]);
});

test('a burst beside a lasting carrier is listed where it is', async () => {
  const sweeps = sweepsOfAir({ carriers: [signalAt(50, 3, 12)] });
  const frames = await play(
    raise(sweeps, (bin, at) => (bin === 52 && at === 25 ? -50 : undefined)),
  );
  expect(frames[25].peaks).toMatchObject([{ levelDbm: -50 }]);
  expect(binOf(frames[25].peaks[0].freqHz)).toBeCloseTo(52, 1);
});

test('a TV channel with a multipath dip is one row', async () => {
  const ground = (bin) =>
    bin < 15 || bin > 95 ? -105 : -72 - 9 * Math.exp(-(((bin - 55) / 10) ** 2));
  expect(rowCounts(await play(noise({ ground, frames: 40 })))).toEqual(new Set([1]));
});

test.each([2, 4, 6, 10])(
  'a rounded signal %d bins to its half-power point is one row',
  async (reach) => {
    const ground = (bin) => toDb(toPower(-100) + toPower(-65 - 3 * ((bin - 56) / reach) ** 2));
    const frames = await play(noise({ ground, frames: 40 }));
    expect(
      oneRowShare(frames, { freqHz: hzOf(56), widthHz: 2 * reach * 1e5 }),
    ).toBeGreaterThanOrEqual(0.95);
  },
);

test('carriers 3 bins apart, whose skirts join, each have a row and rank by their level', async () => {
  const rack = Array.from({ length: 12 }, (_, index) => signalAt(10 + 3 * index, 1, 40));
  const lone = Array.from({ length: 12 }, (_, index) => signalAt(70 + 10 * index, 1, 14 + index));
  const { frames } = await stage({ carriers: [...rack, ...lone] }, { bins: 200 });
  for (const carrier of [...rack, ...lone.slice(4)]) expect(oneRowShare(frames, carrier)).toBe(1);
  expect(frames.at(-1).allPeaks).toHaveLength(24);
});

test.each([
  [1, 25],
  [8, 25],
  [30, 25],
  [60, 20],
])(
  'a signal %d bins wide and %d dB up that comes and goes has one row just while it is on',
  async (width, aboveDb) => {
    const signal = { ...signalAt(40, width, aboveDb), duty: 0.5 };
    const { frames } = await stage({ carriers: [signal] }, { frames: 400 });
    const isRight = (frame) =>
      rowsOn(frame, signal) === Number(mean(frame.rawDbm.subarray(40, 40 + width)) > -93);
    expect(shareOfFrames(frames, isRight)).toBeGreaterThanOrEqual(0.98);
  },
);

test('signals are listed in the frame that they come on, and gone in the one that they go off', async () => {
  const carriers = [signalAt(10, 41, 30), signalAt(70, 7, 30), signalAt(100, 1, 30)];
  const [on, off] = [sweepsOfAir({ carriers }), sweepsOfAir({ seed: 2 })];
  const frames = await play([...off, ...on, ...off]);
  expect(frames.map(({ peaks }) => peaks.length)).toEqual(
    [0, 3, 0].flatMap((it) => Array(30).fill(it)),
  );
});

test('a peak keeps its identity, through a short absence and beside another', async () => {
  const carriers = [
    signalAt(10, 61, 20),
    signalAt(36, 1, 40),
    { ...signalAt(90.5, 1, 25), duty: 0.6 },
  ];
  const { frames } = await stage({ carriers }, { frames: 60 });
  const ids = settled(frames).flatMap(({ peaks }) =>
    peaks.map(({ id, freqHz }) => `${id} ${Math.round(binOf(freqHz) / 4)}`),
  );
  expect(new Set(ids).size).toBe(3);
});

test("on any crowded band, peaks keep the formula's rules", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.integer({ min: 20, max: 300 }), async (seed, bins) => {
      const air = crowdedBand({ startHz: hzOf(0), stepHz: 100e3, points: bins }, seed);
      for (const { peaks, allPeaks } of (await stage(air, { bins, frames: 8 })).frames) {
        const centres = allPeaks.map(({ freqHz }) => binOf(freqHz));
        expect(peaks).toHaveLength(Math.min(20, allPeaks.length));
        expect(new Set(allPeaks.map(({ id }) => id)).size).toBe(allPeaks.length);
        expect(allPeaks.filter(({ snrDb }) => !(snrDb >= 6))).toEqual([]);
        expect(centres.filter((it) => !(it >= 0 && it <= bins - 1))).toEqual([]);
        const isTooClose = (_, at) =>
          centres[at] - centres[at - 1] < 2.499 &&
          allPeaks[at].levelDbm !== allPeaks[at - 1].levelDbm;
        expect(centres.filter(isTooClose)).toEqual([]);
      }
    }),
  );
});

test('a wide signal keeps its identity when an edge moves', async () => {
  const ground = (bin, at) => (bin >= 20 && bin < (at < 15 ? 70 : 80) ? -70 : -100);
  const frames = await play(noise({ ground, frames: 25 }));
  expect(new Set(frames.flatMap(({ peaks }) => peaks.map(({ id }) => id))).size).toBe(1);
});

test('a noise-like signal at the limit of narrow is one row, on any noise', async () => {
  const signal = signalAt(20.25, 10, 10);
  const ground = (bin) => (bin === 20 ? -96 : bin > 20 && bin <= 30 ? -90 : -100);
  const runs = await onEachSeed({ ground, bins: 60, frames: 14, sigma: 3 });
  expect(mean(runs.map((frames) => oneRowShare(frames, signal)))).toBeGreaterThanOrEqual(0.98);
});

test('a microphone whose top has a dip of 3 dB is one row, however long it is watched', async () => {
  const ground = (bin) => (bin === 53 ? -78 : bin >= 50 && bin <= 56 ? -75 : -100);
  expect(rowCounts(await play(noise({ ground, frames: 120, sigma: 1.8 })))).toEqual(new Set([1]));
});

test('a faint signal with gentle flanks is one row', async () => {
  const ground = (bin) => -100 + Math.max(0, 11 - Math.abs(bin - 56) / 3.5);
  const frames = await play(noise({ ground, frames: 80, sigma: 1.8 }));
  expect(shareOfFrames(frames.slice(30), ({ peaks }) => peaks.length === 1)).toBeGreaterThanOrEqual(
    0.95,
  );
});

test('a band change near an end of the span is seldom a peak, even in the first frames', async () => {
  const ground = (bin) => (bin > 90 ? -95 : -100);
  const frames = (await onEachSeed({ ground, frames: 14, sigma: 3.3 })).flatMap((it) =>
    it.slice(4),
  );
  expect(
    frames.filter(({ peaks }) => peaks.some(({ signal }) => isWide(signal))).length,
  ).toBeLessThanOrEqual(6);
});

test('one carrier of a rack that goes off loses its row, though its skirts are filled by others', async () => {
  const rack = [40, 43, 46].map((bin) => signalAt(bin, 1, 50));
  const frames = await play([
    ...sweepsOfAir({ carriers: rack }),
    ...sweepsOfAir({ carriers: [rack[0], rack[2]] }),
  ]);
  expect([29, 30, 31].map((at) => binsOf(frames[at]))).toEqual([
    [40, 43, 46],
    [40, 46],
    [40, 46],
  ]);
});

test('a TV channel on raised ground loses its row in the frame that it goes off', async () => {
  const ground = (bin, at) => (at < 30 && bin > 150 && bin < 200 ? -70 : -100 + bin / 16);
  const frames = await play(noise({ ground, bins: 230, frames: 31 }));
  expect([29, 30].map((at) => frames[at].peaks.length)).toEqual([1, 0]);
});

test('past 20, narrow signals go before stronger wide ones', async () => {
  const narrow = Array.from({ length: 20 }, (_, index) => signalAt(80 + 8 * index, 1, 15));
  const { frames } = await stage({ carriers: [signalAt(10, 50, 45), ...narrow] }, { bins: 250 });
  expect(binsOf(frames.at(-1))).toEqual(narrow.map(({ freqHz }) => binOf(freqHz)));
});

test('a weak TV channel is one row in a first frame, and as soon as it comes on', async () => {
  const channel = (bin) => (bin >= 30 && bin < 85 ? -85 : -100);
  const first = await onEachSeed({ ground: channel, frames: 1, sigma: 3 });
  const firstRows = first.map(([{ peaks }]) => peaks.length);
  expect([Math.min(...firstRows), mean(firstRows) <= 1.05]).toEqual([1, true]);
  const later = await onEachSeed({
    ground: (bin, at) => (at < 20 ? -100 : channel(bin)),
    frames: 24,
    sigma: 3,
  });
  const rows = later.flatMap((frames) => frames.slice(20).map(({ peaks }) => peaks.length));
  expect([Math.min(...rows), mean(rows) <= 1.05]).toEqual([1, true]);
});

test('a weak channel that no valley parts from a far stronger one has a row of its own', async () => {
  const carriers = [signalAt(10, 57, 50), signalAt(70, 57, 16)];
  const { frames } = await stage({ carriers }, { bins: 140 });
  expect(carriers.map((it) => oneRowShare(frames, it))).toEqual([1, 1]);
});

test('digital microphones 600 kHz apart are one row each, with none in their valleys', async () => {
  const carriers = Array.from({ length: 12 }, (_, at) =>
    signalAt(20 + 6.1 * at, 3, 25 + (at % 4) * 3),
  );
  expect(rowCounts((await stage({ carriers }, { frames: 100 })).frames)).toEqual(new Set([12]));
});

test('a microphone that fades from 25 to 9 dB keeps its row in every frame', async () => {
  const [near, far] = [25, 9].map((db) =>
    sweepsOfAir({ seed: db, carriers: [signalAt(40, 1, db)] }),
  );
  expect(rowCounts(await play([...near, ...far]))).toEqual(new Set([1]));
});

test('a carrier too weak to show in one frame has its row within five', async () => {
  const [off, on] = [sweepsOfAir({}), sweepsOfAir({ seed: 2, carriers: [signalAt(40, 1, 9)] })];
  const frames = (await play([...off, ...on])).slice(34);
  expect(new Set(frames.map((it) => binsOf(it).join()))).toEqual(new Set(['40']));
});

test('the tightest and deepest ripple gives 8 TV channels under 0.3 false rows a frame', async () => {
  const carriers = Array.from({ length: 8 }, (_, at) => signalAt(50 + 118.6 * at, 55, 20 + 2 * at));
  const pathDb = (hz) => 5 * Math.sin((2 * Math.PI * binOf(hz)) / 13);
  const { frames } = await stage({ carriers, pathDb }, { bins: 1000, frames: 200 });
  expect(mean(settled(frames).map(({ peaks }) => peaks.length - 8))).toBeLessThan(0.3);
});

test('a ragged station with a thin fringe has no second row on top of its own', async () => {
  const random = seededRandom(1);
  const isHit = (bin) => random() < 0.6 * Math.exp(-(((bin - 56) / 9) ** 2));
  const frames = await play(noise().map((it) => it.map((db, bin) => (isHit(bin) ? -80 : db))));
  const onCentre = (frame) => binsOf(frame).filter((bin) => Math.abs(bin - 56) <= 1).length;
  expect(Math.max(...frames.slice(30).map(onCentre))).toBe(1);
});
