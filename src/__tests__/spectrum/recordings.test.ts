import * as quality from '../../../testkit/quality';
import { loadRecording, NOISE_BINS, recordingNames } from '../../../testkit/recordings';
import { playRecording } from '../../../testkit/playRecording';
import { BIAS_REFUSALS } from '../../services/spectrum/biasMeter';
import { withRecordings } from '../support/sweeps';

const { play } = quality;
const sweepsOf = (name) => loadRecording(name).sweepsDbm;

withRecordings('99% of strong spikes keep their level, in every recording', async () => {
  let total = 0;
  for (const name of recordingNames()) {
    const { found, kept } = quality.strongSpikes(await play(sweepsOf(name)));
    expect(kept).toBeGreaterThanOrEqual(0.99 * found);
    total += found;
  }
  expect(total).toBeGreaterThan(1000);
});

withRecordings('the median alone loses the carrier of cw-1400', async () => {
  const frames = await play(sweepsOf('cw-1400'), { keepNarrowSignals: false });
  expect(quality.strongSpikes(frames)).toEqual({ found: 53, kept: 0 });
});

withRecordings('weak steady carriers keep their level in 90% of frames', async () => {
  const added = quality.withCarriers(sweepsOf('noise-137'), [40], 8);
  expect(quality.keptShare(await play(added), [40])).toBeGreaterThanOrEqual(0.9);
  expect(quality.keptShare(await play(sweepsOf('wifi-bursts')), [70])).toBeGreaterThanOrEqual(0.9);
});

withRecordings('95% of the free bins in a rack of microphones read free', async () => {
  expect((await quality.rack(sweepsOf('noise-137'))).free).toBeGreaterThanOrEqual(0.95);
});

describe.each(Object.entries(NOISE_BINS))('the noise of %s', (name, bins) => {
  withRecordings('is seldom taken for a signal, and is 1.8 times calmer', async () => {
    const frames = await play(sweepsOf(name));
    expect(quality.takenForSignalShare(frames, bins)).toBeLessThanOrEqual(0.0005);
    expect(quality.rippleGain(frames, bins)).toBeGreaterThanOrEqual(1.8);
  });

  withRecordings('is 3 times calmer with Steady the floor', async () => {
    const frames = await play(sweepsOf(name), { steadyFloor: true });
    expect(quality.rippleGain(frames, bins)).toBeGreaterThanOrEqual(3);
  });

  withRecordings('reads its mean power within 0.25 dB after Measure', async () => {
    expect(Math.abs(await quality.biasErrorDb(sweepsOf(name), bins))).toBeLessThanOrEqual(0.25);
  });
});

withRecordings.each([
  ['sat137-clamped', BIAS_REFUSALS.clamped],
  ['fm-93m9', BIAS_REFUSALS.clamped],
  ['dtv-845-855', BIAS_REFUSALS.noNoise],
  ['uhf-470-600', BIAS_REFUSALS.tooShort],
])('Measure refuses %s and changes nothing', async (name, refusal) => {
  const { measurement, smoothing } = await playRecording(loadRecording(name), { measures: true });
  expect(measurement).toEqual({ refusal });
  expect(smoothing.biasConstant).toBe(0.4);
});

withRecordings('the floor is said to lie on signals only where they fill the span', async () => {
  expect((await play(sweepsOf('dtv-845-855'))).every((it) => it.floorOnSignals)).toBe(true);
  for (const name of Object.keys(NOISE_BINS)) {
    expect((await play(sweepsOf(name))).some((it) => it.floorOnSignals)).toBe(false);
  }
});
