import { TOO_MANY_BINS_ADVICE } from '../services/analyzer/linkErrors';
import { FAMILY_LIMITS, reaches, tunerFor, tunersOf } from '../services/analyzer/plan/device';
import type { DeviceInfo, Tuner } from '../services/analyzer/plan/device';
import { planRefusal, planScan, type ScanPlan } from '../services/analyzer/plan/scanPlan';
import { parseQuantity, type Quantity } from '../services/input/quantity';
import { constantFor } from '../services/spectrum/trace/bias';
import type { Smoothing } from '../services/spectrum/trace/smoothing';
import { formatMhz, formatRange, KHZ, MHZ, type Span } from '../services/units';
import { readNumber, type NumberField } from './saved/numberSettings';
import { DISPLAY_SETTINGS, MIN_AMPLITUDE_RANGE_DB, PLACEHOLDER_SPAN } from './saved/savedState';
import type { SavedState, ScanConfig } from './saved/savedState';

export type TextField = NumberField | keyof Span;
export type FieldErrors = Partial<Record<TextField, string>>;

/** The settings while they are being edited, with numbers as typed. */
export type Draft = Omit<ScanConfig, NumberField | 'span'> & Record<TextField, string>;

/** The fields that the user has touched. */
export type Edits = Partial<Draft>;

export interface Review {
  errors: FieldErrors;
  /** Each of these is present once its own fields are sound. */
  plan?: ScanPlan;
  smoothing?: Smoothing;
  /** What Apply saves: only what was touched. */
  change?: Partial<ScanConfig>;
}

const DISPLAY_FIELDS: string[] = DISPLAY_SETTINGS.flat();
const RANGE_FIELDS = ['startHz', 'stopHz', 'module'];
/** A measured constant follows the window, and a typed one replaces it. */
const BIAS_FIELDS = ['smoothWindow', 'biasConstant', 'measuredConstants'];
const MIN_SPAN_HZ = 100 * KHZ;
const FREQUENCY: Quantity = {
  units: { '': MHZ, mhz: MHZ, m: MHZ, ghz: 1e9, g: 1e9, khz: KHZ, k: KHZ, hz: 1 },
  example: '470.5',
  largest: FAMILY_LIMITS.maxFreqHz,
};

const PRESETS = [
  { name: 'FM broadcast', startHz: 87.5 * MHZ, stopHz: 108 * MHZ },
  { name: 'UHF TV/mics', startHz: 470 * MHZ, stopHz: 698 * MHZ },
  { name: 'Wi-Fi 2.4 GHz', startHz: 2400 * MHZ, stopHz: 2500 * MHZ },
];

function spanFields({ startHz, stopHz }: Span): Pick<Draft, keyof Span> {
  return { startHz: formatMhz(startHz), stopHz: formatMhz(stopHz) };
}

/** An undefined value takes an edit back, and a typed constant takes back a measured one. */
export function withEdit(edits: Edits, change: Edits): Edits {
  const typed = 'biasConstant' in change ? { measuredConstants: undefined } : {};
  const entries = Object.entries({ ...edits, ...typed, ...change });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

export function draftOf(saved: SavedState, edits: Edits = {}, scanned?: Span): Draft {
  const before = savedDraft(saved, scanned);
  const measuredConstants =
    edits.measuredConstants ?? ('biasConstant' in edits ? undefined : before.measuredConstants);
  const draft = { ...before, ...edits, measuredConstants };
  if (!measuredConstants) return draft;
  const { value: window = saved.lastConfig.smoothWindow } = readNumber(
    'smoothWindow',
    draft.smoothWindow,
  );
  return { ...draft, biasConstant: String(constantFor(measuredConstants, window)) };
}

/** The range is the saved one, unless the analyzer cannot reach that and scans `scanned` instead. */
function savedDraft({ lastConfig, lastDevice }: SavedState, scanned?: Span): Draft {
  const { span = PLACEHOLDER_SPAN, ...config } = lastConfig;
  const tuner = lastDevice && tunerFor(lastDevice, span, config.module);
  return {
    ...config,
    module: lastDevice?.otherModule && (tuner ?? lastDevice).module,
    ...spanFields(lastDevice && !tuner ? (scanned ?? span) : span),
    smoothWindow: String(config.smoothWindow),
    biasConstant: String(config.biasConstant),
    ampTopDbm: String(config.ampTopDbm),
    ampBottomDbm: String(config.ampBottomDbm),
    waterfallRows: String(config.waterfallRows),
  };
}

/** Whether Apply starts a new scan: the Display section only changes how this one is drawn. */
export function startsNewScan(edits: Edits): boolean {
  return Object.keys(edits).some((field) => !DISPLAY_FIELDS.includes(field));
}

export function chosenTuner({ module }: Draft, device?: DeviceInfo): Tuner | undefined {
  return module && device?.otherModule?.module === module ? device.otherModule : device;
}

/** Those that either module reaches. One that the chosen module does not reach switches to the other. */
export function presetsFor(
  { module }: Draft,
  device?: DeviceInfo,
): { name: string; change: Edits }[] {
  return PRESETS.flatMap(({ name, ...span }) => {
    const tuner = device && tunerFor(device, span, module);
    if (device && !tuner) return [];
    return { name, change: { ...spanFields(span), module: device?.otherModule && tuner?.module } };
  });
}

/** `device` is the connected analyzer or else the last one, if there has been one. */
export function reviewDraft(draft: Draft, edits: Edits, device?: DeviceInfo): Review {
  const { span, plan, ...range } = reviewRange(draft, device);
  const isRangeChosen = RANGE_FIELDS.some((field) => field in edits);
  // An untouched range is not saved, so only what another resolution does to it counts.
  const errors = isRangeChosen || (span && 'fineResolution' in edits) ? range.errors : {};
  const read = (field: NumberField): number => {
    const { value = NaN, error } = readNumber(field, draft[field]);
    if (error) errors[field] = error;
    return value;
  };
  const { startHz: _start, stopHz: _stop, module, ...choices } = draft;
  const smoothing = {
    smoothWindow: read('smoothWindow'),
    biasConstant: read('biasConstant'),
    keepNarrowSignals: draft.keepNarrowSignals,
    steadyFloor: draft.steadyFloor,
  };
  const settings = {
    ...choices,
    ...smoothing,
    ampTopDbm: read('ampTopDbm'),
    ampBottomDbm: read('ampBottomDbm'),
    waterfallRows: read('waterfallRows'),
  };
  if (settings.ampTopDbm - settings.ampBottomDbm < MIN_AMPLITUDE_RANGE_DB) {
    errors.ampTopDbm = `Must be at least ${MIN_AMPLITUDE_RANGE_DB} dB above the bottom`;
  }
  const isTouched = (name: string): boolean =>
    name in edits || (BIAS_FIELDS.includes(name) && BIAS_FIELDS.some((it) => it in edits));
  const touched = Object.fromEntries(Object.entries(settings).filter(([name]) => isTouched(name)));
  const change = isRangeChosen ? { ...touched, span, module } : touched;
  return {
    errors,
    plan,
    smoothing: errors.smoothWindow || errors.biasConstant ? undefined : smoothing,
    change: Object.keys(errors).length === 0 ? change : undefined,
  };
}

function reviewRange(
  draft: Draft,
  device?: DeviceInfo,
): Pick<Review, 'errors' | 'plan'> & { span?: Span } {
  const errors: FieldErrors = {};
  const start = parseQuantity(draft.startHz, FREQUENCY);
  const stop = parseQuantity(draft.stopHz, FREQUENCY);
  const span = { startHz: Math.round(start.value ?? NaN), stopHz: Math.round(stop.value ?? NaN) };
  const tuner = chosenTuner(draft, device);
  const { minFreqHz, maxFreqHz } = tuner ?? FAMILY_LIMITS;
  const able = device && tunersOf(device).find((it) => it !== tuner && reaches(it, span));
  const outOfRange =
    `Must be within ${formatRange(minFreqHz, maxFreqHz)}` +
    (able ? `. Only the ${able.model} module reaches this range` : '');

  for (const [field, { error }] of [['startHz', start] as const, ['stopHz', stop] as const]) {
    if (error) errors[field] = error;
    else if (span[field] < minFreqHz || span[field] > maxFreqHz) errors[field] = outOfRange;
  }
  if (errors.startHz || errors.stopHz) return { errors };

  const spanHz = span.stopHz - span.startHz;
  if (spanHz < MIN_SPAN_HZ) {
    errors.stopHz = spanHz <= 0 ? 'Must be above the start' : 'The span must be at least 0.1 MHz';
    return { errors };
  }
  const plan = tuner && planScan(span, tuner, draft.fineResolution);
  const refusal = plan && planRefusal(plan);
  if (!refusal) return { errors, span, plan };
  errors.stopHz = `${refusal}. ${TOO_MANY_BINS_ADVICE}`;
  return { errors, span };
}
