import { z } from 'zod';
import {
  DEFAULT_SAVED_STATE,
  MIN_AMPLITUDE_RANGE_DB,
  SAVED_SCHEMAS,
  SAVED_VERSION,
  type SavedState,
} from './savedState';

const fieldsOf = (json: unknown): Record<string, unknown> =>
  z.record(z.string(), z.unknown()).catch({}).parse(json);

export function isFromNewerVersion(json: unknown): boolean {
  const { version } = fieldsOf(json);
  return typeof version === 'number' && version > SAVED_VERSION;
}

/** Reads each setting and record by itself, so that one that is not sound costs no other. */
export function readSavedFile(json: unknown): { state: SavedState; isMended: boolean } {
  let isMended = false;
  const sound = <Value>(schema: z.ZodType<Value>, value: unknown, fallback: Value): Value => {
    const { success, data } = schema.safeParse(value);
    isMended ||= !success;
    return success ? data : fallback;
  };
  const eachField = <Fields extends Record<string, unknown>>(
    { shape }: { shape: Record<keyof Fields, z.ZodType> },
    value: unknown,
    defaults: Fields,
  ): Fields => {
    const found = fieldsOf(value);
    const entries = Object.entries(shape)
      .map(([name, schema]) => [name, sound(schema, found[name], defaults[name])])
      .filter(([, field]) => field !== undefined);
    return Object.fromEntries(entries) as Fields;
  };

  const { scanConfig, toggles, device, exportRecord, peakOrder } = SAVED_SCHEMAS;
  const defaults = DEFAULT_SAVED_STATE;
  const found = fieldsOf(fieldsOf(json).state);
  const lastConfig = eachField(scanConfig, found.lastConfig, defaults.lastConfig);
  // Of two amplitudes that contradict each other, the second falls back only if it has to.
  for (const edge of ['ampTopDbm', 'ampBottomDbm'] as const) {
    if (lastConfig.ampTopDbm - lastConfig.ampBottomDbm >= MIN_AMPLITUDE_RANGE_DB) break;
    lastConfig[edge] = defaults.lastConfig[edge];
    isMended = true;
  }
  const state = {
    lastConfig,
    toggles: eachField(toggles, found.toggles, defaults.toggles),
    lastDevice: sound(device.optional(), found.lastDevice, undefined),
    peakOrder: sound(peakOrder.optional(), found.peakOrder, undefined),
    exports: sound(z.array(z.unknown()), found.exports, []).flatMap(
      (record) => sound(exportRecord.optional(), record, undefined) ?? [],
    ),
  };
  return { state, isMended };
}
