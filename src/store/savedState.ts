import { z } from 'zod';
import { DEFAULT_SMOOTHING } from '../services/spectrum/traceSmoother';
import { NUMBER_RULES } from './numberSettings';

/** Raise this with any change that older files would fail, and migrate them in `parseSavedFile`. */
export const SAVED_VERSION = 1;
export const PALETTES = ['viridis', 'inferno', 'grey'] as const;
export const MIN_AMPLITUDE_RANGE_DB = 10;

const hertz = z.number().nonnegative();
const moduleSlot = z.enum(['main', 'expansion']);
const span = z.object({ startHz: hertz, stopHz: hertz }).refine((it) => it.startHz < it.stopHz);

const scanConfig = z
  .object({
    span: span.optional(),
    module: moduleSlot.optional(),
    fineResolution: z.boolean(),
    ...NUMBER_RULES,
    keepNarrowSignals: z.boolean(),
    steadyFloor: z.boolean(),
    palette: z.enum(PALETTES),
    mode: z.enum(['dBm', 'SNR']),
  })
  .refine((it) => it.ampTopDbm - it.ampBottomDbm >= MIN_AMPLITUDE_RANGE_DB);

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

const exportRecord = z.object({
  id: z.string(),
  fileName: z.string().regex(/^[^/\\]+\.csv$/),
  uri: z.string(),
  source: z.enum(['trace', 'maxhold']),
  startHz: hertz,
  stopHz: hertz,
  points: z.number(),
  createdAt: z.number(),
});

const savedState = z.object({
  lastConfig: scanConfig,
  toggles: z.object({
    maxHold: z.boolean(),
    density: z.boolean(),
    peaks: z.boolean(),
    noiseLine: z.boolean(),
  }),
  lastDevice: tuner.extend({ firmware: z.string(), otherModule: tuner.optional() }).optional(),
  exports: z.array(exportRecord),
});

const savedFile = z.object({ version: z.literal(SAVED_VERSION), state: savedState });

export type SavedState = z.infer<typeof savedState>;
export type ScanConfig = SavedState['lastConfig'];
export type Toggle = keyof SavedState['toggles'];
export type ExportRecord = z.infer<typeof exportRecord>;
export type Palette = ScanConfig['palette'];
export type DisplayMode = ScanConfig['mode'];

export function parseSavedFile(json: unknown): z.infer<typeof savedFile> {
  return savedFile.parse(json);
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
