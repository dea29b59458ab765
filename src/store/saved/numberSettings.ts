import { z } from 'zod';
import { parseQuantity, type Parsed, type Quantity } from '../../services/input/quantity';
import { HIGHEST_DBM, LOWEST_DBM } from '../../services/spectrum/history/levelRange';
import { MAX_WATERFALL_ROWS } from '../../services/spectrum/history/waterfall';
import { MAX_BIAS_CONSTANT, MAX_WINDOW } from '../../services/spectrum/trace/bias';

const within = (lowest: number, highest: number, rule: string): z.ZodNumber =>
  z.number().min(lowest, rule).max(highest, rule);
const WINDOW_RULE = `Use an odd number from 1 to ${MAX_WINDOW}`;
const ROWS_RULE = `Use a whole number from 100 to ${MAX_WATERFALL_ROWS}`;
const amplitude = within(LOWEST_DBM, HIGHEST_DBM, `Use ${LOWEST_DBM} to ${HIGHEST_DBM} dBm`);

/** Each typed number's rule, for the form and the saved file alike. */
export const NUMBER_RULES = {
  smoothWindow: within(1, MAX_WINDOW, WINDOW_RULE).refine((it) => it % 2 === 1, WINDOW_RULE),
  biasConstant: within(0, MAX_BIAS_CONSTANT, `Use a number from 0 to ${MAX_BIAS_CONSTANT}`),
  ampTopDbm: amplitude,
  ampBottomDbm: amplitude,
  waterfallRows: within(100, MAX_WATERFALL_ROWS, ROWS_RULE).int(ROWS_RULE),
};

export type NumberField = keyof typeof NUMBER_RULES;

const LEVEL: Quantity = { units: { '': 1, dbm: 1, db: 1 }, example: '-20', largest: 150 };
const QUANTITIES: Record<NumberField, Quantity> = {
  smoothWindow: { units: { '': 1, bin: 1, bins: 1 }, example: '5', largest: 15 },
  biasConstant: { units: { '': 1, db: 1 }, example: '0.4', largest: 10 },
  ampTopDbm: LEVEL,
  ampBottomDbm: LEVEL,
  waterfallRows: { units: { '': 1, rows: 1 }, example: '300', largest: 600 },
};

export function readNumber(field: NumberField, typed: string): Parsed {
  const parsed = parseQuantity(typed, QUANTITIES[field]);
  const error =
    parsed.error ?? NUMBER_RULES[field].safeParse(parsed.value).error?.issues[0].message;
  return error === undefined ? parsed : { error };
}
