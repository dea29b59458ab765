// What to tell the unit next. Nothing here follows a script: each step compares the unit with what
// is wanted of it, so that a reboot, a keypad change and Apply all take the same path.
import type { KnownUnit, Step } from '../conversation/agenda';
import { LINK_ERRORS, TOO_MANY_BINS_ADVICE } from '../linkErrors';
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
import {
  CALCULATOR_NORMAL,
  DSP_FILTER,
  MODE,
  STANDARD_POINTS,
  type ModuleSlot,
} from '../wire/messages';
import { areSameBins, stepsPerSweep } from '../wire/subBand';
import { sweptSpan } from './device';
import type { FoundSettings } from './foundSettings';
import type { Scan } from './scan';
import { planRefusal } from './scanPlan';

/** Towards the sweep of the scan's next sub-band. There is a scan once the unit is on `module`. */
export function stepToScan(
  unit: KnownUnit,
  givenUp: ReadonlySet<Setting>,
  module?: ModuleSlot,
  scan?: Scan,
): Step {
  const { configuration: now, dsp } = unit;
  if (now.mode === MODE.wifi) return setMode(now, { ...now, mode: MODE.analyzer });
  if (now.mode !== MODE.analyzer) return LINK_ERRORS.wrongMode;
  if (!scan || now.module !== module) return module && setModule(now, module);
  const refusal = planRefusal(scan.plan);
  if (refusal) return { text: refusal, advice: TOO_MANY_BINS_ADVICE };

  const { band, device } = scan;
  // In its fast mode a unit streams a flat line above 112 points.
  const needsFilter = device.takesMorePoints && band.points > STANDARD_POINTS;
  const isAdopted = band.echoed && areSameBins(band.echoed, now);
  const calculator = givenUp.has('calculator') ? undefined : setCalculator(now, CALCULATOR_NORMAL);
  // Each command may have to wait for a sweep, so the calculator is set while sweeps are short:
  // before the points grow, or else after the range has ended whatever the unit was found on.
  return [
    band.points > now.points ? calculator : undefined,
    setDsp(dsp, needsFilter ? DSP_FILTER : undefined),
    setPoints(now, band.points),
    isAdopted ? undefined : setRange(now, band, device.lastBinAtStop),
    calculator,
  ].find(Boolean);
}

/** Towards the settings that the unit was found on, but for those that it will not take. */
export function stepToRestore(
  { configuration: now, dsp }: KnownUnit,
  found: FoundSettings,
  lastBinAtStop: boolean,
  givenUp: ReadonlySet<Setting>,
): Step {
  if (now.mode !== MODE.analyzer) return undefined;
  const first = (...commands: (Command | undefined)[]): Command | undefined =>
    commands.find((it) => it && !givenUp.has(it.setting));
  const binsBack = (module: ModuleSlot): Command | undefined => {
    const { found: own, last } = found.modules[module] ?? {};
    if (!own || !last || areSameBins(last, own)) return undefined;
    const { points } = own;
    const band = { ...sweptSpan(own, stepsPerSweep(points, lastBinAtStop)), points, index: 0 };
    return first(setPoints(last, points), setRange(last, band, lastBinAtStop));
  };
  const other = now.module === 'main' ? 'expansion' : 'main';
  return first(
    binsBack(now.module),
    setDsp(dsp, found.dsp),
    setModule(now, binsBack(other) ? other : found.first.module),
    setCalculator(now, found.first.calculator),
    setMode(now, found.first),
  );
}
