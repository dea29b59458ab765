import type { Facts } from './messages';
import { modelOf } from './models';

/** By the digit that a unit reports. */
export const INPUT_STAGES = [
  { name: undefined, lossDb: 0 },
  { name: '30 dB attenuator', lossDb: 30 },
  { name: 'LNA', lossDb: -25 },
  { name: '60 dB attenuator', lossDb: 60 },
  { name: '12 dB LNA', lossDb: -12 },
];

export function toLevels(samples: Uint8Array, facts: Facts): Float32Array {
  const { identity, configuration, inputStage = 0, calibration } = facts;
  const { module = 'main', offsetDb = 0 } = configuration ?? {};
  const correctsItself =
    calibration?.[module] === false || (identity && modelOf(identity, module).correctsInputStage);
  const zeroDbm = offsetDb + (correctsItself ? 0 : INPUT_STAGES[inputStage].lossDb);
  const levelsDbm = new Float32Array(samples.length);
  for (let i = 0; i < samples.length; i++) levelsDbm[i] = zeroDbm - samples[i] / 2;
  return levelsDbm;
}
