import { playRecording, TOO_SHORT } from '../../../testkit/playRecording';
import { meanPowerDb, play, strongSpikes } from '../../../testkit/quality';
import { loadRecording, recordingNames, sweepsOf } from '../../../testkit/recordings';
import { shareOfFrames } from '../../../testkit/signalQuality';
import { BIAS_REFUSALS, NoiseSurvey } from '../../services/spectrum/survey/noiseSurvey';
import { withRecordings } from '../support/sweeps';

withRecordings('99% of strong spikes keep their level, in each recording', async () => {
  let total = 0;
  for (const name of recordingNames()) {
    const { found, kept } = strongSpikes(await play(sweepsOf(name)));
    expect(kept).toBeGreaterThanOrEqual(0.99 * found);
    total += found;
  }
  expect(total).toBeGreaterThan(1000);
});

withRecordings('the median alone loses the carrier of cw-1400', async () => {
  const frames = await play(sweepsOf('cw-1400'), { keepNarrowSignals: false });
  expect(strongSpikes(frames)).toMatchObject({ found: 53, kept: 0 });
});

withRecordings.each([
  ['sat137-clamped', BIAS_REFUSALS.clamped],
  ['fm-93m9', BIAS_REFUSALS.clamped],
  ['uhf-470-600', TOO_SHORT],
])('Measure refuses %s and changes nothing', async (name, refusal) => {
  const { measurement, smoothing } = await playRecording(loadRecording(name), { measures: true });
  expect(measurement).toEqual({ refusal });
  expect(smoothing.biasConstant).toBe(0.4);
});

withRecordings('dtv-845-855 is three channels, and its noise is that of its two gaps', async () => {
  const { frames, detections } = await playRecording(loadRecording('dtv-845-855'));
  expect(shareOfFrames(frames, ({ peaks }) => peaks.length === 3)).toBe(1);
  const gapsDbm = meanPowerDb(sweepsOf('dtv-845-855').slice(-40), [10, 11, 12, 13, 100, 101, 102]);
  // Bin 13 lies on a channel's skirt, 4 dB over the rest.
  const noiseDbm = meanPowerDb(sweepsOf('dtv-845-855'), [10, 11, 12, 100, 101, 102]);
  expect(shareOfFrames(frames, (it) => Math.abs(it.noiseFloorDbm - noiseDbm) <= 2)).toBe(1);
  expect(Math.abs(new NoiseSurvey(detections).meanPowerDbm - gapsDbm)).toBeLessThan(0.3);
});

withRecordings('a floor taken from two narrow gaps does not follow their ripple', async () => {
  const floors = (await play(sweepsOf('dtv-845-855'))).map((it) => it.noiseFloorDbm);
  expect(Math.max(...floors) - Math.min(...floors)).toBeLessThan(2);
});

withRecordings("no floor is said to lie on signals, but the formula's on TV", async () => {
  for (const name of recordingNames()) {
    expect((await play(sweepsOf(name))).some((it) => it.floorOnSignals)).toBe(false);
  }
  const plain = await play(sweepsOf('dtv-845-855'), { keepNarrowSignals: false });
  expect(plain.every((it) => it.floorOnSignals)).toBe(true);
});

withRecordings('the swings and fades of fm-93m9 seldom cost or add a row', async () => {
  const frames = await play(sweepsOf('fm-93m9'));
  expect(shareOfFrames(frames, ({ peaks }) => peaks.length === 1)).toBeGreaterThanOrEqual(0.975);
});
