import type { Cancel, Clock } from '../../clock';
import { clamp } from '../../units';
import { LINK_ERRORS, type LinkError } from '../linkErrors';
import type { Message } from '../wire/messages';
import { LEAST_PATIENCE_MS, type Pace } from './pace';

const TICK_MS = 100;
/** Three requests. */
const SILENCE_LIMIT_MS = 3 * LEAST_PATIENCE_MS;
/** From a grey trace to an error, at the most. */
const GRACE_MS = 9500;
const JUNK_LINES = 3;

/**
 * The one rule for being alive: the time since the last sweep that was taken. What else arrives
 * only decides which cause is named.
 */
export class Liveness {
  /** It stands still while the app does, so that the app's stalls are not blamed on the unit. */
  now = 0;
  heardAt = 0;
  lastWriteFailed = false;
  private cancelTick?: Cancel;
  private liveUntil = Infinity;
  private wasAnalyzerHeard = false;
  /** When the present wait began, what has come in it, and the steps that it has allowed for. */
  private waitingSince = 0;
  private arrivals: Partial<Record<Message['kind'], number>> = {};
  private readonly steps = new Set<string>();

  constructor(
    private readonly clock: Clock,
    private readonly pace: Pace,
  ) {}

  get isStale(): boolean {
    return this.now >= this.liveUntil;
  }

  get isSilent(): boolean {
    return this.isUnanswered && this.now - this.heardAt >= SILENCE_LIMIT_MS;
  }

  /** The likeliest cause, once the wait is over. */
  get error(): LinkError | undefined {
    const { malformed = 0, sweep, configuration } = this.arrivals;
    const isOverdue = this.now - this.waitingSince >= this.pace.patienceMs + GRACE_MS;
    if (!isOverdue && !this.isSilent) return undefined;
    if (this.lastWriteFailed) return LINK_ERRORS.cannotWrite;
    if (this.isUnanswered) return LINK_ERRORS.noResponse;
    if (!this.wasAnalyzerHeard) return LINK_ERRORS.foreignDevice;
    if (malformed >= JUNK_LINES || !(sweep || configuration)) return LINK_ERRORS.unstable;
    if (!sweep) return LINK_ERRORS.noSweeps;
    return configuration ? LINK_ERRORS.refused : LINK_ERRORS.cannotWrite;
  }

  private get isUnanswered(): boolean {
    return this.now - this.heardAt >= this.pace.patienceMs + LEAST_PATIENCE_MS;
  }

  watch(onTick: () => void): void {
    const before = this.clock.now();
    this.stop();
    this.cancelTick = this.clock.after(TICK_MS, () => {
      this.now += clamp(this.clock.now() - before, TICK_MS, 2 * TICK_MS);
      this.watch(onTick);
      onTick();
    });
  }

  stop(): void {
    this.cancelTick?.();
  }

  hear(kind: Message['kind']): void {
    this.heardAt = this.now;
    this.wasAnalyzerHeard ||= kind === 'sweep' || kind === 'identity' || kind === 'configuration';
    this.arrivals[kind] = (this.arrivals[kind] ?? 0) + 1;
  }

  /** Begins the wait for the next sweep. Without one before it, there is no trace to go stale. */
  expectSweep(ageOfLastMs = -Infinity): void {
    this.liveUntil = this.now - ageOfLastMs + this.pace.freshMs;
    this.steps.clear();
    this.waitAgain();
  }

  /** A unit that has to be set up needs longer, but only once for each step. */
  allowFor(step: string): void {
    if (!this.steps.has(step)) this.waitAgain();
    this.steps.add(step);
  }

  waitAgain(): void {
    this.waitingSince = this.now;
    this.arrivals = {};
  }
}
