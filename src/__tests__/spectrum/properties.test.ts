import * as fc from 'fast-check';
import { watch } from '../../../testkit/motionTargets';
import * as scenes from '../../../testkit/movingScenes';
import { play, settled } from '../../../testkit/quality';
import { recordingNames, sweepsOf } from '../../../testkit/recordings';
import { crowdedBand } from '../../../testkit/scenes';
import { hzOf, sweepsOfAir } from '../../../testkit/signalQuality';
import { mean } from '../../services/spectrum/maths/statistics';
import { seededRandom } from '../../services/standIn/random';
import { withRecordings } from '../support/sweeps';

const FEW_RUNS = { numRuns: Math.ceil(fc.readConfigureGlobal().numRuns / 5) };

describe('with each sweep raised by its own amount, the rows stay and the floor follows', () => {
  async function expectSame(sweeps, seed) {
    const random = seededRandom(seed);
    const gainsDb = sweeps.map(() => Math.round(40 * random()) / 2 - 10);
    const plain = await play(sweeps);
    const raised = await play(sweeps.map((sweep, at) => sweep.map((it) => it + gainsDb[at])));
    const isSame = ({ peaks, noiseFloorDbm }, at) =>
      Math.abs(noiseFloorDbm - plain[at].noiseFloorDbm - gainsDb[at]) < 0.1 &&
      peaks.length === plain[at].peaks.length &&
      peaks.every(({ freqHz }, row) => Math.abs(freqHz - plain[at].peaks[row].freqHz) < 10e3);
    expect(mean(raised.map((frame, at) => Number(isSame(frame, at))))).toBeGreaterThanOrEqual(0.95);
  }

  test('on any crowded band', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), (seed) => {
        const air = crowdedBand({ startHz: hzOf(0), stepHz: 100e3, points: 200 }, seed);
        return expectSame(sweepsOfAir(air, { bins: 200, frames: 100 }), seed);
      }),
      FEW_RUNS,
    ));

  withRecordings('on any recording of over 10 sweeps', async () => {
    for (const sweeps of recordingNames()
      .map(sweepsOf)
      .filter((it) => it.length > 10)) {
      await fc.assert(
        fc.asyncProperty(fc.nat(), (seed) => expectSame(sweeps, seed)),
        { numRuns: 3 },
      );
    }
  });
});

/** The bins 15 dB over the floor that no row covers, or reaches without a fall to under 6 dB. */
function unlistedBins({ smoothDbm, noiseFloorDbm, allPeaks }) {
  const snr = (bin) => smoothDbm[bin] - noiseFloorDbm;
  const isListed = new Uint8Array(smoothDbm.length);
  for (let { first, last } of allPeaks.map(({ signal }) => signal)) {
    while (snr(first - 1) >= 6) first--;
    while (snr(last + 1) >= 6) last++;
    isListed.fill(1, Math.max(0, first - 2), last + 3);
  }
  return [...smoothDbm.keys()].filter((bin) => snr(bin) >= 15 && !isListed[bin]);
}

test('any stretch of the trace 15 dB over the floor has a row, while levels move', () => {
  const { steppingTv, swayingCity, rippledTv, bursts, channelBlock } = scenes;
  const scene = fc.constantFrom(steppingTv, swayingCity, rippledTv, bursts, channelBlock);
  return fc.assert(
    fc.asyncProperty(scene, fc.nat(1e6), async (airOf, seed) => {
      expect((await watch(airOf(seed), seed)).flatMap(unlistedBins)).toEqual([]);
    }),
    FEW_RUNS,
  );
});

test('a strong stretch has a row even without edges', async () => {
  const swell = Array.from({ length: 900 }, (_, bin) => 24 * Math.sin((Math.PI * bin) / 900) ** 2);
  const sweeps = sweepsOfAir({}, { bins: 900 }).map((it) => it.map((db, bin) => db + swell[bin]));
  expect(settled(await play(sweeps)).flatMap(unlistedBins)).toEqual([]);
});
