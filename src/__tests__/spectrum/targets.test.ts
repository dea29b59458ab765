import {
  meets,
  RECORDING_TARGETS,
  sceneTargets,
  targetsOnRealNoise,
} from '../../../testkit/targets';
import { withRecordings } from '../support/sweeps';

async function hold({ measure, bound }) {
  const value = await measure();
  expect({ value, isMet: meets(value, bound) }).toEqual({ value, isMet: true });
}

test.each(sceneTargets(() => undefined))("$name, on the stand-in's noise: $bound", hold);
withRecordings.each(targetsOnRealNoise('ism433-ook'))('$name, on real noise: $bound', hold);
withRecordings.each(RECORDING_TARGETS)('$name: $bound', hold);
