import { clamp, KHZ, MHZ, type Span } from '../../units';
import {
  STANDARD_POINTS,
  type Configuration,
  type Identity,
  type ModuleSlot,
} from '../wire/messages';
import { modelOf, NO_MODULE } from '../wire/models';
import { stepsPerSweep } from '../wire/subBand';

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
const LAST_OLD_STEP_FIRMWARE = 1.12;
/** A unit can be found stuck on a zero span, which no command can ask for. */
const IN_PLACE_OF_ZERO_SPAN_HZ = 10 * MHZ;

export function catalogueTuner(identity: Identity, module: ModuleSlot): Tuner {
  const model = modelOf(identity, module);
  return {
    model: model.name,
    module,
    minFreqHz: Math.round(model.minMhz * MHZ),
    maxFreqHz: Math.round(model.maxMhz * MHZ),
    minSpanHz: model.minSpanMhz ? model.minSpanMhz * MHZ : STANDARD_POINTS * KHZ,
    maxSpanHz: Math.round(model.maxSpanMhz * MHZ),
    sweepPoints: STANDARD_POINTS,
    takesMorePoints: model.takesMorePoints ?? false,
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

/** The module asked for if it reaches the span, or else whichever does. */
export function tunerFor(device: DeviceInfo, span: Span, module?: ModuleSlot): Tuner | undefined {
  const able = tunersOf(device).filter((tuner) => reaches(tuner, span));
  return able.find((tuner) => tuner.module === module) ?? able[0];
}

/** From the first bin over `steps` steps, in the whole kHz that commands take, within limits. */
export function sweptSpan(configuration: Configuration, steps = configuration.points - 1): Span {
  const { startHz, stepHz, minFreqHz, maxFreqHz } = configuration;
  const sweptHz = Math.round((stepHz * steps) / KHZ) * KHZ || IN_PLACE_OF_ZERO_SPAN_HZ;
  const widthHz = Math.min(sweptHz, maxFreqHz - minFreqHz);
  const start = clamp(startHz, minFreqHz, maxFreqHz - widthHz);
  return { startHz: start, stopHz: start + widthHz };
}
