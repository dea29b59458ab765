import type { KnownUnit } from '../conversation/agenda';
import { MODE, type Configuration, type ModuleSlot } from '../wire/messages';

/** How an analyzer was set before the app changed anything, and how each module was left since. */
export class FoundSettings {
  /** Units report it only once it has been set, so it is often never known. */
  dsp?: number;
  /** In analyzer mode. */
  readonly modules: Partial<Record<ModuleSlot, { found: Configuration; last: Configuration }>> = {};

  constructor(readonly first: Configuration) {}

  note({ configuration: last, reportedDsp }: KnownUnit): void {
    this.dsp ??= reportedDsp;
    if (last.mode !== MODE.analyzer) return;
    this.modules[last.module] = { found: this.modules[last.module]?.found ?? last, last };
  }
}
