import { z } from 'zod';
import type { ScanSettings } from '../../services/scan/measurement';
import { WINDOWS } from '../../services/spectrum/trace/bias';
import { DEFAULT_SMOOTHING } from '../../services/spectrum/trace/smoothing';
import { MHZ, type Span } from '../../services/units';
import { NUMBER_RULES } from './numberSettings';

/** Raise this with any change that older files would fail, and migrate them in `readSavedFile`. */
export const SAVED_VERSION = 1;
export const PALETTES = ['viridis', 'inferno', 'grey'] as const;
export const MIN_AMPLITUDE_RANGE_DB = 10;
/** What only redraws a scan. A group is undone whole, since a top may not fit a later bottom. */
export const DISPLAY_SETTINGS = [
  ['ampTopDbm', 'ampBottomDbm'],
  ['waterfallRows'],
  ['palette'],
] as const;
/** What the axis and the form show until a span has been chosen or an analyzer seen. */
export const PLACEHOLDER_SPAN: Span = { startHz: 470 * MHZ, stopHz: 698 * MHZ };

const hertz = z.number().nonnegative();
const moduleSlot = z.enum(['main', 'expansion']);
const span = z.object({ startHz: hertz, stopHz: hertz }).refine((it) => it.startHz < it.stopHz);

const scanConfig = z.object({
  span: span.optional(),
  module: moduleSlot.optional(),
  fineResolution: z.boolean(),
  ...NUMBER_RULES,
  /** Measure's bias constant for each window, until the user types one. */
  measuredConstants: z.array(NUMBER_RULES.biasConstant).length(WINDOWS.length).optional(),
  keepNarrowSignals: z.boolean(),
  steadyFloor: z.boolean(),
  palette: z.enum(PALETTES),
  mode: z.enum(['dBm', 'SNR']),
});

const toggles = z.object({
  maxHold: z.boolean(),
  density: z.boolean(),
  peaks: z.boolean(),
  noiseLine: z.boolean(),
});

const tuner = z.object({
  model: z.string(),
  module: moduleSlot,
  minFreqHz: hertz,
  maxFreqHz: hertz,
  minSpanHz: hertz,
  maxSpanHz: hertz.positive(),
  sweepPoints: z.number().int().min(2),
  takesMorePoints: z.boolean(),
  lastBinAtStop: z.boolean(),
});
const device = tuner.extend({ firmware: z.string(), otherModule: tuner.optional() });

const exportRecord = z.object({
  id: z.string(),
  fileName: z.string().regex(/^[^/]+\.csv$/i),
  uri: z.string(),
  /** Unknown for a file that was found without its record. */
  source: z.enum(['trace', 'maxhold']).optional(),
  startHz: hertz,
  stopHz: hertz,
  points: z.number(),
  // The range of a Date.
  createdAt: z.number().min(0).max(8.64e15),
});

const peakOrder = z.enum(['frequency', 'level']);

export const SAVED_SCHEMAS = { scanConfig, toggles, device, exportRecord, peakOrder };

export type ScanConfig = z.infer<typeof scanConfig>;
export type Toggle = keyof z.infer<typeof toggles>;
export type ExportRecord = z.infer<typeof exportRecord>;
export type PeakOrder = z.infer<typeof peakOrder>;
export type Palette = ScanConfig['palette'];
export type DisplayMode = ScanConfig['mode'];

export interface SavedState {
  lastConfig: ScanConfig;
  toggles: Record<Toggle, boolean>;
  lastDevice?: z.infer<typeof device>;
  peakOrder?: PeakOrder;
  exports: ExportRecord[];
}

export const DEFAULT_SAVED_STATE: SavedState = {
  lastConfig: {
    fineResolution: true,
    ...DEFAULT_SMOOTHING,
    ampTopDbm: -20,
    ampBottomDbm: -120,
    waterfallRows: 300,
    palette: 'viridis',
    mode: 'dBm',
  },
  toggles: { maxHold: false, density: false, peaks: true, noiseLine: true },
  exports: [],
};

export function scanSettingsOf(config: ScanConfig): ScanSettings {
  const { ampTopDbm, ampBottomDbm, waterfallRows, palette, mode, span, module, ...rest } = config;
  return { span, module, ...rest };
}
