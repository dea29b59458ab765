// What to tell the unit next. Nothing here follows a script: each step compares the unit with what
// is wanted of it, so that a reboot, a keypad change and Apply all take the same path.
import {
  setCalculator,
  setDsp,
  setMode,
  setModule,
  setPoints,
  setRange,
  type Command,
  type Setting,
} from '../wire/commands';
import { sweptSpan } from './device';
import type { FoundSettings } from './foundSettings';
import { LINK_ERRORS, TOO_MANY_BINS_ADVICE, type LinkError } from '../linkErrors';
import {
  CALCULATOR_NORMAL,
  DSP_FILTER,
  MODE,
  STANDARD_POINTS,
  type ModuleSlot,
} from '../wire/messages';
import type { Scan } from './scan';
import { planRefusal } from './scanPlan';
import { areSameBins, stepsPerSweep } from '../wire/subBand';
import type { KnownUnit } from '../conversation/unitState';

export type Step =
  { kind: 'send'; command: Command } | { kind: 'ready' } | { kind: 'fail'; error: LinkError };

function firstOf(commands: (Command | undefined)[]): Step {
  const command = commands.find((it) => it !== undefined);
  return command ? { kind: 'send', command } : { kind: 'ready' };
}

/** Towards the sweep of the scan's next sub-band. There is a scan once the unit is on `module`. */
export function stepToScan(unit: KnownUnit, module?: ModuleSlot, scan?: Scan): Step {
  const { configuration: now, dsp } = unit;
  if (now.mode === MODE.wifi) return firstOf([setMode(now, { ...now, mode: MODE.analyzer })]);
  if (now.mode !== MODE.analyzer) return { kind: 'fail', error: LINK_ERRORS.wrongMode };
  if (!scan || now.module !== module) return firstOf([module && setModule(now, module)]);
  const refusal = planRefusal(scan.plan);
  if (refusal) return { kind: 'fail', error: { text: refusal, advice: TOO_MANY_BINS_ADVICE } };

  const { band, device } = scan;
  // In its fast mode a unit streams a flat line above 112 points.
  const needsFilter = device.takesMorePoints && band.points > STANDARD_POINTS;
  const isAdopted = band.echoed && areSameBins(band.echoed, now);
  // The range comes before the calculator, since it ends any slow sweep that the unit was found on.
  return firstOf([
    setDsp(dsp, needsFilter ? DSP_FILTER : undefined),
    setPoints(now, band.points),
    isAdopted ? undefined : setRange(now, band, device.lastBinAtStop),
    setCalculator(now, CALCULATOR_NORMAL),
  ]);
}

/** Towards the settings that the unit was found on, but for those that it will not take. */
export function stepToRestore(
  { configuration: now, dsp }: KnownUnit,
  found: FoundSettings,
  lastBinAtStop: boolean,
  givenUp: ReadonlySet<Setting>,
): Step {
  if (now.mode !== MODE.analyzer) return { kind: 'ready' };
  const wanted = (commands: (Command | undefined)[]): Command[] =>
    commands.flatMap((it) => (it && !givenUp.has(it.setting) ? it : []));
  const binsBack = (module: ModuleSlot): Command[] => {
    const { found: own, last } = found.modules[module] ?? {};
    if (!own || !last || areSameBins(last, own)) return [];
    const { points } = own;
    const span = sweptSpan(own, stepsPerSweep(points, lastBinAtStop));
    return wanted([
      setPoints(last, points),
      setRange(last, { ...span, points, index: 0 }, lastBinAtStop),
    ]);
  };
  const other = now.module === 'main' ? 'expansion' : 'main';
  return firstOf([
    ...binsBack(now.module),
    ...wanted([
      setDsp(dsp, found.dsp),
      setModule(now, binsBack(other).length > 0 ? other : found.first.module),
      setCalculator(now, found.first.calculator),
      setMode(now, found.first),
    ]),
  ]);
}
