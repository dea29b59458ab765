import type { Configuration, Identity, ModuleSlot } from './messages';
import { modelOf } from './models';

/** By the digit that a unit reports. */
export const INPUT_STAGES = [
  { name: undefined, lossDb: 0 },
  { name: '30 dB attenuator', lossDb: 30 },
  { name: 'LNA', lossDb: -25 },
  { name: '60 dB attenuator', lossDb: 60 },
];

/** All that decides what a sample means. */
export interface Receiver {
  identity?: Identity;
  configuration?: Configuration;
  inputStage?: number;
  isCalibrated?: Record<ModuleSlot, boolean>;
}

export function toLevels(samples: Uint8Array, receiver: Receiver): Float32Array {
  const { identity, configuration, inputStage = 0, isCalibrated } = receiver;
  const { module = 'main', offsetDb = 0 } = configuration ?? {};
  const correctsItself =
    isCalibrated?.[module] === false || (identity && modelOf(identity, module).correctsInputStage);
  const zeroDbm = offsetDb + (correctsItself ? 0 : INPUT_STAGES[inputStage].lossDb);
  const levelsDbm = new Float32Array(samples.length);
  for (let i = 0; i < samples.length; i++) levelsDbm[i] = zeroDbm - samples[i] / 2;
  return levelsDbm;
}
