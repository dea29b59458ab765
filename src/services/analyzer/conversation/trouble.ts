import type { Setting } from '../wire/commands';
import { LINK_ERRORS, type LinkError } from '../linkErrors';

/** Three requests, 3 s apart. */
const SILENCE_LIMIT_MS = 9000;
const REQUEST_EVERY_MS = 3000;
const LEAST_WAIT_MS = 1000;
const TRIES = 3;
/** Bounds a unit that answers everything and yet never settles. */
const MAX_REQUESTS = 40;

/** What has gone wrong since the last good sweep, and the error that it amounts to. */
export class Trouble {
  /** How long the unit has been waited for in vain, since it last said anything. */
  silentMs = 0;
  lastWriteFailed = false;
  private junkLines = 0;
  private junkInSilence = 0;
  private sweeplessWaits = 0;
  private requests = 0;
  private readonly tries = new Map<Setting, number>();

  /** How long to wait for a silent unit's report. */
  get nextWaitMs(): number {
    return Math.min(REQUEST_EVERY_MS, Math.max(LEAST_WAIT_MS, SILENCE_LIMIT_MS - this.silentMs));
  }

  triesOf(setting: Setting): number {
    return this.tries.get(setting) ?? 0;
  }

  isIgnored(setting: Setting): boolean {
    return this.triesOf(setting) >= TRIES;
  }

  get isGivenUpOn(): boolean {
    return this.silentMs >= SILENCE_LIMIT_MS;
  }

  countJunk(): void {
    this.junkLines++;
    this.junkInSilence++;
  }

  countHeard(): void {
    this.silentMs = this.junkInSilence = 0;
  }

  countObeyed(setting: Setting): void {
    this.tries.delete(setting);
  }

  countRequest(setting?: Setting): LinkError | undefined {
    if (setting) this.tries.set(setting, this.triesOf(setting) + 1);
    return ++this.requests > MAX_REQUESTS ? this.blame(LINK_ERRORS.refused) : undefined;
  }

  /** The first wait of a silence, for a sweep or for a command's reply. */
  countFirstWait(waitedMs: number, isForSweep: boolean): LinkError | undefined {
    this.silentMs += waitedMs;
    // A unit that is switched off may end on half a line.
    this.junkInSilence = 0;
    return isForSweep && ++this.sweeplessWaits >= TRIES
      ? this.blame(LINK_ERRORS.noSweeps)
      : undefined;
  }

  countWaitForReport(waitedMs: number, isAnalyzer: boolean): LinkError | undefined {
    this.silentMs += waitedMs;
    if (!this.isGivenUpOn) return undefined;
    if (this.lastWriteFailed) return LINK_ERRORS.cannotWrite;
    if (this.junkInSilence === 0) return LINK_ERRORS.noResponse;
    return isAnalyzer ? LINK_ERRORS.unstable : LINK_ERRORS.foreignDevice;
  }

  /** A damaged line is the likelier cause of anything. */
  blame(error: LinkError): LinkError {
    return this.junkLines >= TRIES ? LINK_ERRORS.unstable : error;
  }

  startAfresh(): void {
    this.junkLines = this.sweeplessWaits = this.requests = 0;
    this.tries.clear();
  }
}
