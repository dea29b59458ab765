import type { Identity, ModuleSlot } from './messages';

/** What the data sheets and the vendor's code say of a module. A unit's own line overrides it. */
export interface Model {
  name: string;
  minMhz: number;
  maxMhz: number;
  maxSpanMhz: number;
  /** Where it is more than a kHz for each point. */
  minSpanMhz?: number;
  takesMorePoints?: boolean;
  /** It has an attenuator, whose position is part of its report. */
  reportsInputStage?: boolean;
  /** Its samples already allow for its attenuator or LNA. */
  correctsInputStage?: boolean;
}

export const NO_MODULE = 255;

const range = (name: string, minMhz: number, maxMhz: number, maxSpanMhz: number): Model => ({
  name,
  minMhz,
  maxMhz,
  maxSpanMhz,
});
const MANY_POINTS = { takesMorePoints: true };
const PLUS = { takesMorePoints: true, reportsInputStage: true };

const MODELS: Record<number, Model | undefined> = {
  0: range('433M', 430, 440, 10),
  1: range('868M', 860, 870, 10),
  2: range('915M', 910, 920, 10),
  3: range('WSUB1G', 240, 960, 300),
  4: { ...range('2.4G', 2350, 2550, 85), minSpanMhz: 2 },
  5: range('WSUB3G', 15, 2700, 600),
  6: { ...range('6G', 4850, 6100, 600), minSpanMhz: 2 },
  10: { ...range('WSUB1G+', 0.05, 960, 959.95), ...PLUS },
  11: { ...range('Pro Audio', 15, 2700, 600), ...MANY_POINTS },
  12: { ...range('2.4G+', 2350, 2550, 85), correctsInputStage: true },
  13: { ...range('4G+', 240, 4000, 960), ...PLUS },
  14: { ...range('6G+', 240, 6100, 960), ...PLUS },
  16: { ...range('MW5G 3G', 15, 3000, 600), ...MANY_POINTS },
  17: { ...range('MW5G 4G', 15, 4000, 600), ...MANY_POINTS },
  18: { ...range('MW5G 5G', 15, 5000, 600), ...MANY_POINTS },
};

/** The IoT board and the Pro Audio report as one of these with no expansion. */
const LONE_3G_BOARD = { codes: [5, 11], ...MANY_POINTS, correctsInputStage: true };

export function modelOf({ models }: Identity, module: ModuleSlot): Model {
  const code = models[module];
  const model = MODELS[code] ?? range(`model ${code}`, 0.05, 6100, 100);
  const { codes, ...ofLoneBoard } = LONE_3G_BOARD;
  const isLoneBoard = codes.includes(code) && models.expansion === NO_MODULE;
  return isLoneBoard ? { ...model, ...ofLoneBoard } : model;
}
