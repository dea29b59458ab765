import { motionTargets } from '../../../testkit/motionTargets';
import { realFading } from '../../../testkit/recordings';
import { meets, RECORDING_TARGETS, sceneTargets } from '../../../testkit/targets';
import { withRecordings } from '../support/sweeps';

async function hold({ measure, bound }) {
  const value = await measure();
  expect({ value, isMet: meets(value, bound) }).toEqual({ value, isMet: true });
}

const onNoise = (fading) => [...sceneTargets(fading), ...motionTargets(fading)];

test.each(onNoise(() => undefined))("$name, on the stand-in's noise: $bound", hold);
withRecordings.each(onNoise(() => realFading('noise-137')))('$name, on real noise: $bound', hold);
withRecordings.each(RECORDING_TARGETS)('$name: $bound', hold);
