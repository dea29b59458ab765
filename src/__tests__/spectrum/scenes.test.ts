import { playRecording } from '../../../testkit/playRecording';
import * as quality from '../../../testkit/quality';
import { binRange } from '../../../testkit/recordings';
import { referenceTrace } from '../../../testkit/reference';
import { noise, raise } from '../../../testkit/scenes';
import { shareOfFrames, signalAt, stage } from '../../../testkit/signalQuality';
import { noiseBins } from '../../services/spectrum/survey/noiseBins';
import { BIAS_REFUSALS, NoiseSurvey } from '../../services/spectrum/survey/noiseSurvey';
import { NOISE_DBM } from '../../services/standIn/scenes';
import { largestGap } from '../support/sweeps';

const { play, keptShare } = quality;
const ALL = binRange(0, 111);
const tvChannel = (bin) => (bin >= 30 && bin < 90 ? -75 : -100);
const GROUNDS = {
  flat: () => -100,
  sloping: (bin) => -110 + bin / 6,
  stepped: (bin) => (bin < 56 ? -100 : -95),
  'TV channel': tvChannel,
};

describe.each(Object.entries(GROUNDS))('on a %s ground', (_, ground) => {
  test.each([1.7, 3.3])(
    'noise with a sigma of %d dB is seldom taken for a signal',
    async (sigma) => {
      const frames = await play(noise({ sigma, ground, frames: 600 }));
      expect(quality.takenForSignalShare(frames, ALL)).toBeLessThanOrEqual(0.0005);
    },
  );

  test('a burst shows in its own frame, at the ends, on the edges and on top', async () => {
    const bins = [0, 27, 30, 56, 70, 92, 111];
    const isOn = (bin, frame) => bins.includes(bin) && frame % 7 === 0;
    const quiet = noise({ ground, frames: 30 });
    const frames = await play(
      raise(quiet, (bin, at) => (isOn(bin, at) ? ground(bin) + 20 : undefined)),
    );
    frames.forEach(({ smoothDbm, rawDbm }, at) => {
      for (const bin of bins) {
        if (isOn(bin, at)) expect(smoothDbm[bin]).toBe(rawDbm[bin]);
        else expect(smoothDbm[bin]).toBeLessThan(ground(bin) + 10);
      }
    });
  });

  test('weak steady carriers are found by their persistence', async () => {
    const bins = [0, 20, 60, 100];
    const sweeps = raise(noise({ ground, sigma: 3.3 }), (bin) =>
      bins.includes(bin) ? ground(bin) + 8 : undefined,
    );
    const frames = await play(sweeps);
    for (const bin of bins) expect(keptShare(frames, [bin])).toBeGreaterThanOrEqual(0.9);
  });
});

test('a weak carrier goes when it stops', async () => {
  const isOn = (frame) => frame % 40 < 20;
  const sweeps = raise(noise({ frames: 400 }), (bin, at) =>
    bin === 50 && isOn(at) ? -92 : undefined,
  );
  const off = (await play(sweeps)).filter((_, at) => !isOn(at));
  expect(shareOfFrames(off, ({ peaks }) => peaks.length > 0)).toBeLessThan(0.03);
  expect(Math.max(...off.map(({ smoothDbm }) => smoothDbm[50]))).toBeLessThan(-93);
});

test.each([1, 2, 5, 10])('a signal %d bins wide keeps its measured level', async (width) => {
  const bins = binRange(40, 39 + width);
  const frames = await play(
    noise({ ground: (bin) => (bins.includes(bin) ? -70 : -100), frames: 40 }),
  );
  expect(quality.takenForSignalShare(frames, bins)).toBe(1);
});

test('the top of a TV channel over a clamped floor is the median plus the bias', async () => {
  const frames = await play(raise(noise({ ground: tvChannel, frames: 60 }), () => -97));
  const exact = frames.filter(
    ({ rawDbm, smoothDbm }) => largestGap(smoothDbm, referenceTrace([...rawDbm], 5)) < 0.01,
  );
  expect(exact.length).toBeGreaterThanOrEqual(58);
});

test('a clamped floor shows a weak carrier, and not the noise that pokes through', async () => {
  const frames = await play(raise(noise({ sigma: 3 }), (bin) => (bin === 50 ? -92 : -97.5)));
  expect(keptShare(frames, [50])).toBeGreaterThanOrEqual(0.9);
  expect(quality.takenForSignalShare(frames, binRange(55, 111))).toBeLessThanOrEqual(0.0005);
});

test.each([
  [4, 2, 30],
  [2, 1, 30],
  [3, 1, 30],
  [3, 2, 30],
  [2, 1, 8],
])(
  'a rack with period %d, width %d, %d dB up shows carriers and gaps',
  async (period, width, aboveDb) => {
    const { free, kept } = await quality.rack(noise({ sigma: 3 }), { period, width, aboveDb });
    expect(free).toBeGreaterThanOrEqual(0.95);
    expect(kept).toBeGreaterThanOrEqual(0.95);
  },
);

test('a noise-like carrier that lifts its bin by 3 dB reads as measured', async () => {
  const bins = [20, 50, 80];
  const frames = await play(noise({ ground: (bin) => (bins.includes(bin) ? -97 : -100) }));
  expect(quality.takenForSignalShare(frames.slice(50), bins)).toBeGreaterThanOrEqual(0.9);
});

test('the high end of a steep slope is not taken for a faint carrier', async () => {
  const frames = await play(noise({ ground: (bin) => -120 + bin / 3, sigma: 1.8, frames: 400 }));
  expect(quality.takenForSignalShare(frames, binRange(108, 111))).toBeLessThanOrEqual(0.005);
});

test('the calm carriers of a rack do not make the noise between them look calm', async () => {
  const isCarrier = (bin) => bin % 8 < 4;
  const frames = await play(
    raise(noise({ sigma: 3.3 }), (bin) => (isCarrier(bin) ? -60 : undefined)),
  );
  expect(
    quality.takenForSignalShare(
      frames,
      ALL.filter((bin) => !isCarrier(bin)),
    ),
  ).toBeLessThanOrEqual(0.002);
});

describe('the mean noise power', () => {
  const errorOf = ({ detections }) =>
    Math.abs(new NoiseSurvey(detections).meanPowerDbm - NOISE_DBM);

  test('is right from the first frame of a wide scan', async () => {
    expect(errorOf(await stage({}, { bins: 2281, frames: 1 }))).toBeLessThan(0.15);
  });

  test('takes plain noise whole, before its average has settled', async () => {
    const { detections } = await stage({}, { bins: 1000, frames: 1 });
    expect(noiseBins(detections[0]).length).toBeGreaterThanOrEqual(980);
  });

  test('leaves out faint carriers and their skirts', async () => {
    const carriers = Array.from({ length: 16 }, (_, index) => signalAt(3 + 7 * index, 1, 5));
    expect(errorOf(await stage({ carriers }, { frames: 60 }))).toBeLessThan(0.15);
  });

  test('leaves out the skirts of narrow bursts', async () => {
    const carriers = [10, 30, 50, 70, 90].map((bin) => ({ ...signalAt(bin, 1, 24), duty: 0.15 }));
    expect(errorOf(await stage({ carriers }, { frames: 40 }))).toBeLessThan(0.15);
  });

  test('leaves out bursts', async () => {
    const carriers = [{ ...signalAt(30, 40, 25), duty: 0.1 }];
    expect(errorOf(await stage({ carriers }, { frames: 60 }))).toBeLessThan(0.15);
  });
});

describe('Steady the floor', () => {
  test('lets a burst through that is too short for its neighbourhood to notice', async () => {
    const ground = (bin, at) => (at === 12 && bin >= 50 && bin <= 51 ? -88 : -100);
    const settings = { steadyFloor: true, keepNarrowSignals: false, smoothWindow: 3 };
    const frames = await play(noise({ ground, frames: 13, sigma: 1.8 }), settings);
    expect(frames[12].smoothDbm[50]).toBeGreaterThan(-92);
  });

  test('calms the noise 3 times, where the median alone gives 1.8', async () => {
    expect(quality.rippleGain(await play(noise()), ALL)).toBeGreaterThanOrEqual(1.8);
    expect(
      quality.rippleGain(await play(noise(), { steadyFloor: true }), ALL),
    ).toBeGreaterThanOrEqual(3);
  });

  test.each([
    [1, 20],
    [40, 20],
    [40, 7],
  ])('lets a signal %d bins wide and %d dB up come and go at once', async (width, upDb) => {
    const isOn = (frame) => frame === 12 || (frame >= 20 && frame < 30);
    const ground = (bin, at) => (isOn(at) && Math.abs(bin - 50) < width / 2 ? upDb - 100 : -100);
    const frames = await play(noise({ ground, frames: 40, sigma: 1.8 }), { steadyFloor: true });
    const seen = frames.map(({ smoothDbm }) => smoothDbm[50] > upDb / 2 - 100);
    expect(seen).toEqual(frames.map((_, at) => isOn(at)));
  });
});

describe('Measure', () => {
  const measure = async (sweepsDbm, settings = {}) => {
    const recording = { startHz: 1e8, stepHz: 1e5, points: sweepsDbm[0].length, sweepsDbm };
    return (await playRecording(recording, { measures: true, ...settings })).measurement;
  };

  test.each([3, 5, 15])('ignores carriers and channels at window %d', async (smoothWindow) => {
    const sweeps = raise(noise({ ground: tvChannel, sigma: 3 }), (bin) =>
      bin === 100 ? -60 : undefined,
    );
    const errorDb = await quality.biasErrorDb(sweeps, binRange(0, 20), { smoothWindow });
    expect(Math.abs(errorDb)).toBeLessThanOrEqual(0.25);
  });

  test('needs only a few frames of a wide scan', async () => {
    // Gaussian noise in dB has a mean power of sigma² × ln(10) / 20 above its median: 1.04 dB.
    const { constants } = await measure(noise({ bins: 2400, frames: 5, sigma: 3 }));
    expect(constants.at(-1)).toBeCloseTo(1.04, 1);
  });

  test('is not misled by a slope', async () => {
    const { constants } = await measure(noise({ ground: (bin) => -104 + bin / 14, sigma: 2 }));
    expect(constants.at(-1)).toBeCloseTo(0.46, 0.7);
  });

  test('says why it cannot', async () => {
    const filled = noise({ frames: 40, ground: (bin) => (bin < 4 ? -100 : -70) });
    expect(await measure(noise({ sigma: 5.5 }))).toEqual({ refusal: BIAS_REFUSALS.notNoise });
    expect(await measure(raise(noise(), () => -99))).toEqual({ refusal: BIAS_REFUSALS.clamped });
    expect(await measure(filled)).toEqual({ refusal: BIAS_REFUSALS.noNoise });
  });
});
