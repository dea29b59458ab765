export interface AmplitudeWindow {
  ampTopDbm: number;
  ampBottomDbm: number;
}

export const LEVEL_STEPS = 256;

/** Levels as steps of the amplitude window. Those outside it land on its edge. */
export function quantise(levelsDbm: Float32Array, window: AmplitudeWindow): Uint8Array {
  const { ampTopDbm, ampBottomDbm } = window;
  const stepsPerDb = LEVEL_STEPS / (ampTopDbm - ampBottomDbm);
  const steps = new Uint8Array(levelsDbm.length);
  for (let bin = 0; bin < steps.length; bin++) {
    const step = (levelsDbm[bin] - ampBottomDbm) * stepsPerDb;
    steps[bin] = step < 0 ? 0 : step >= LEVEL_STEPS ? LEVEL_STEPS - 1 : step;
  }
  return steps;
}
