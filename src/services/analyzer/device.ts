import { clamp, KHZ, MHZ, type Span } from '../units';
import { STANDARD_POINTS, type Configuration, type Identity, type ModuleSlot } from './messages';
import { stepsPerSweep } from './subBand';

export interface FrequencyLimits {
  minFreqHz: number;
  maxFreqHz: number;
}

/** One receiver module: what a scan on it can be planned from. */
export interface Tuner extends FrequencyLimits {
  model: string;
  module: ModuleSlot;
  minSpanHz: number;
  maxSpanHz: number;
  sweepPoints: number;
  takesMorePoints: boolean;
  /** Old firmware steps by span/points, and so ends one step short of the stop it was given. */
  lastBinAtStop: boolean;
}

export interface DeviceInfo extends Tuner {
  firmware: string;
  /** A combo's idle module, as its data sheet gives it. */
  otherModule?: Tuner;
}

export const FAMILY_LIMITS: FrequencyLimits = { minFreqHz: 50 * KHZ, maxFreqHz: 6100 * MHZ };
const NO_MODULE = 255;
const LAST_OLD_STEP_FIRMWARE = 1.12;

type Model = [name: string, minMhz: number, maxMhz: number, maxSpanMhz: number];
const MODELS: Record<number, Model | undefined> = {
  0: ['433M', 430, 440, 10],
  1: ['868M', 860, 870, 10],
  2: ['915M', 910, 920, 10],
  3: ['WSUB1G', 240, 960, 300],
  4: ['2.4G', 2350, 2550, 85],
  5: ['WSUB3G', 15, 2700, 600],
  6: ['6G', 4850, 6100, 600],
  10: ['WSUB1G+', 0.05, 960, 959.95],
  11: ['Pro Audio', 15, 2700, 600],
  12: ['2.4G+', 2350, 2550, 85],
  13: ['4G+', 240, 4000, 960],
  14: ['6G+', 240, 6100, 960],
  16: ['MW5G 3G', 15, 3000, 600],
  17: ['MW5G 4G', 15, 4000, 600],
  18: ['MW5G 5G', 15, 5000, 600],
};
const MANY_POINT_MODELS = [10, 11, 13, 14, 16, 17, 18];
const WIDE_STEP_MODELS = [4, 6];

/** The IoT board and the Pro Audio, which report as a lone 3 GHz module. */
export function isLone3gBoard({ models }: Identity): boolean {
  return [5, 11].includes(models.main) && models.expansion === NO_MODULE;
}

export function catalogueTuner(identity: Identity, module: ModuleSlot): Tuner {
  const code = identity.models[module];
  const [model, minMhz, maxMhz, maxSpanMhz] = MODELS[code] ?? [`model ${code}`, 0.05, 6100, 100];
  return {
    model,
    module,
    minFreqHz: Math.round(minMhz * MHZ),
    maxFreqHz: Math.round(maxMhz * MHZ),
    minSpanHz: WIDE_STEP_MODELS.includes(code) ? 2 * MHZ : STANDARD_POINTS * KHZ,
    maxSpanHz: Math.round(maxSpanMhz * MHZ),
    sweepPoints: STANDARD_POINTS,
    takesMorePoints: MANY_POINT_MODELS.includes(code) || isLone3gBoard(identity),
    lastBinAtStop: parseFloat(identity.firmware) > LAST_OLD_STEP_FIRMWARE,
  };
}

/** The unit's own configuration line overrides the catalogue. */
export function describeDevice(identity: Identity, configuration: Configuration): DeviceInfo {
  const { module, minFreqHz, maxFreqHz, maxSpanHz, points } = configuration;
  const tuner = catalogueTuner(identity, module);
  const other = module === 'main' ? 'expansion' : 'main';
  const usualMinSpanHz = Math.max(tuner.minSpanHz, points * KHZ);
  const { startHz, stopHz } = sweptSpan(configuration, stepsPerSweep(points, tuner.lastBinAtStop));
  return {
    ...tuner,
    minFreqHz,
    maxFreqHz,
    maxSpanHz,
    // A span that the unit is already sweeping is one that it can sweep.
    minSpanHz: Math.min(usualMinSpanHz, stopHz - startHz),
    sweepPoints: points,
    firmware: identity.firmware,
    otherModule: identity.models[other] === NO_MODULE ? undefined : catalogueTuner(identity, other),
  };
}

/** The active module first. */
export function tunersOf(device: DeviceInfo): Tuner[] {
  return device.otherModule ? [device, device.otherModule] : [device];
}

export function reaches(limits: FrequencyLimits, { startHz, stopHz }: Span): boolean {
  return startHz >= limits.minFreqHz && stopHz <= limits.maxFreqHz;
}

/** From the first bin over `steps` steps, in the whole kHz that commands take, within limits. */
export function sweptSpan(configuration: Configuration, steps = configuration.points - 1): Span {
  const { startHz, stepHz, minFreqHz, maxFreqHz } = configuration;
  const widthHz = Math.min(Math.round((stepHz * steps) / KHZ) * KHZ, maxFreqHz - minFreqHz);
  const start = clamp(startHz, minFreqHz, maxFreqHz - widthHz);
  return { startHz: start, stopHz: start + widthHz };
}
