import {
  setCalculator,
  setDsp,
  setMode,
  setModule,
  setPoints,
  setRange,
  type Command,
} from './commands';
import { sweptSpan } from './device';
import { MODE, type Configuration, type Identity, type ModuleSlot } from './messages';
import { stepsPerSweep } from './subBand';

/** How an analyzer was set before the app changed anything, and the way back there. */
export class FoundSettings {
  private readonly byModule: Partial<Record<ModuleSlot, Configuration>> = {};
  /** Units report it only once it has been set, so it is often never known. */
  dsp?: number;

  constructor(
    readonly identity: Identity,
    private readonly first: Configuration,
  ) {}

  /** The active module's first analyzer-mode configuration, which `now` becomes if it is that. */
  of(now: Configuration): Configuration {
    return (this.byModule[now.module] ??= now);
  }

  /** The next command towards the settings as found, or nothing once they are back. */
  restore(
    now: Configuration,
    dsp: number | undefined,
    lastBinAtStop: boolean,
  ): Command | undefined {
    if (now.mode !== MODE.analyzer) return undefined;
    const found = this.of(now);
    const { points } = found;
    const span = sweptSpan(found, stepsPerSweep(points, lastBinAtStop));
    return (
      setPoints(now, points) ??
      setRange(now, { ...span, points, index: 0 }, lastBinAtStop) ??
      setDsp(now, dsp, this.dsp) ??
      setModule(now, this.first.module) ??
      setCalculator(now, this.first.calculator) ??
      setMode(now, this.first)
    );
  }
}
