import { RECORDINGS_DIR } from '../../../scripts/bench/recordings';
import { seededRandom } from '../../services/serial/standIn/random';

export const withRecordings = RECORDINGS_DIR ? test : test.skip;

/** Gaussian noise around `ground(bin, frame)`. */
export function noise({
  seed = 1,
  frames = 200,
  bins = 112,
  sigma = 2.5,
  ground = () => -100,
} = {}) {
  const random = seededRandom(seed);
  const gaussian = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  return Array.from({ length: frames }, (_, frame) =>
    Array.from({ length: bins }, (_, bin) => ground(bin, frame) + sigma * gaussian()),
  );
}

/** Raises bins to `level(bin, frame)`, where that gives one. */
export function raise(sweeps, level) {
  return sweeps.map((sweep, frame) =>
    sweep.map((it, bin) => Math.max(it, level(bin, frame) ?? it)),
  );
}

export function largestGap(a, b) {
  expect(a).toHaveLength(b.length);
  return Array.from(a).reduce(
    (worst, value, index) => Math.max(worst, Math.abs(value - b[index])),
    0,
  );
}
