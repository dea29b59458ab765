import type { Clock } from '../clock';
import { Cadence } from './cadence';
import { requestReport, sweepTimeoutMs, type Command, type Setting } from './commands';
import { Deadline } from './deadline';
import { LINK_ERRORS, type LinkError } from './linkErrors';
import type { Configuration, Identity, Message } from './messages';
import { UnitState } from './unitState';

/** Says what the analyzer should be doing, and takes what it sends. */
export interface Agenda {
  /** The next command, or nothing once the unit is as wanted. */
  nextCommand(now: Configuration, identity: Identity): Command | undefined;
  onRangeEcho(echo: Configuration): void;
  /** A sweep on the bins of `now`, made while the unit was as wanted. */
  onSweep(levelsDbm: Float32Array, now: Configuration): void;
  onStall(): void;
  /** The unit keeps ignoring a setting. True when the agenda can do without it. */
  onIgnored(setting: Setting, now: Configuration): boolean;
  onFailure(error: LinkError): void;
}

export interface SentCommand {
  command: Command;
  dueAt: number;
}

const TRIES = 3;
/** Bounds a unit that answers everything and yet never settles. */
const MAX_COMMANDS_PER_SWEEP = 40;
/** Bounds the rechecks for junk between two sweeps: a noisy line slows a scan, but no more. */
const MAX_DOUBTS = 2;

/**
 * Brings the analyzer to what the agenda wants: one command at a time, each paced by its reply,
 * since the unit's buffer holds only two. A missing reply is settled by asking for a full report.
 */
export class Conversation {
  readonly unit = new UnitState();
  readonly deadline: Deadline;
  private readonly cadence = new Cadence();
  private pending?: SentCommand;
  private isPaused = false;
  /** These count from the last good sweep. */
  private misses = new Map<Setting | 'sweep', number>();
  private commands = 0;
  private doubts = 0;
  private askedForInputStage = false;
  private lastWriteFailed = false;
  private heard: 'nothing' | 'gibberish' | 'analyzer' = 'nothing';

  constructor(
    private readonly write: (bytes: Uint8Array) => Promise<void>,
    private readonly clock: Clock,
    private readonly agenda: Agenda,
    inherited?: SentCommand,
  ) {
    this.deadline = new Deadline(clock);
    if (inherited && inherited.dueAt > clock.now()) this.awaitReply(inherited);
  }

  /** A retune fills half of the unit's buffer, and may still lie there after a quick replug. */
  get unansweredRetune(): SentCommand | undefined {
    return this.pending?.command.setting === 'range' ? this.pending : undefined;
  }

  /** Starts, resumes, or takes up a changed agenda once the command in flight is answered. */
  proceed(): void {
    if (this.isPaused) this.unit.isCurrent = false;
    this.isPaused = false;
    this.cadence.forget();
    this.resetCounts();
    this.advance();
  }

  pause(): void {
    this.isPaused = true;
    if (!this.pending) this.deadline.clear();
  }

  end(): void {
    this.isPaused = true;
    this.deadline.clear();
  }

  hear(message: Message): void {
    this.unit.hear(message);
    if (message.kind === 'malformed') {
      if (this.heard === 'nothing') this.heard = 'gibberish';
      if (this.doubts < MAX_DOUBTS) this.doubt();
      return;
    }
    if (message.kind !== 'harmless') this.heard = 'analyzer';
    if (message.kind === 'earlyEnd') return this.doubt();
    if (message.kind === 'sweep') return this.takeSweep(message.samples);

    const asked = this.pending?.command;
    const answered = asked?.isReply(message) ? asked.setting : undefined;
    if (answered) {
      this.pending = undefined;
      this.deadline.clear();
      this.misses.delete('report');
    }
    if (message.kind === 'configuration') {
      if (answered === 'range') this.agenda.onRangeEcho(message.configuration);
      // Any line but an echo may follow a restart, which resets the DSP mode without a word.
      else if (answered !== 'points') this.unit.dsp = undefined;
    }
    if (answered || message.kind === 'configuration') this.advance();
  }

  /** Something broke the stream unasked, and a configuration line may have been lost in it. */
  private doubt(): void {
    if (this.pending || !this.unit.isCurrent) return;
    this.doubts++;
    this.unit.isCurrent = false;
    this.advance();
  }

  private takeSweep(samples: Uint8Array): void {
    const { unit } = this;
    if (this.pending || this.isPaused) return;
    if (unit.isCurrent && unit.configuration) {
      if (samples.length !== unit.configuration.points) return;
      if (this.cadence.isLate(this.clock.now(), unit.configuration)) this.doubt();
    }
    if (unit.owesInputStage && !this.askedForInputStage) {
      this.askedForInputStage = true;
      unit.isCurrent = false;
    }
    const now = this.advance();
    if (!now) return;
    this.resetCounts();
    this.agenda.onSweep(unit.toLevels(samples), now);
  }

  /** Sends the next command if one is due. Gives the configuration if sweeps are now wanted. */
  advance(): Configuration | undefined {
    if (this.pending || this.isPaused) return undefined;
    const { unit } = this;
    const now = unit.isCurrent ? unit.configuration : undefined;
    const command =
      now && unit.identity
        ? this.agenda.nextCommand(now, unit.identity)
        : requestReport(() => unit.identity !== undefined);
    // The agenda may have ended the conversation.
    if (this.isPaused) return undefined;
    if (command) this.send(command);
    else if (now) this.awaitSweep(now);
    return command ? undefined : now;
  }

  private awaitSweep(now: Configuration): void {
    this.cadence.mark(this.clock.now());
    this.deadline.set(sweepTimeoutMs(now), () => this.miss('sweep'));
  }

  private send(command: Command): void {
    if (++this.commands > MAX_COMMANDS_PER_SWEEP) return this.agenda.onFailure(LINK_ERRORS.refused);
    this.awaitReply({ command, dueAt: this.clock.now() + command.timeoutMs });
    // A failed write is a command that gets no reply, and is tried again as one.
    this.write(command.bytes).then(
      () => (this.lastWriteFailed = false),
      () => (this.lastWriteFailed = true),
    );
  }

  private awaitReply(sent: SentCommand): void {
    const { setting, timeoutMs } = sent.command;
    this.pending = sent;
    this.deadline.set(Math.min(timeoutMs, sent.dueAt - this.clock.now()), () => this.miss(setting));
  }

  private miss(awaited: Setting | 'sweep'): void {
    const { unit, agenda } = this;
    this.pending = undefined;
    unit.isCurrent = false;
    if (this.isPaused) return;
    const misses = (this.misses.get(awaited) ?? 0) + 1;
    this.misses.set(awaited, misses);
    agenda.onStall();
    if (misses >= TRIES) {
      if (awaited === 'sweep') return agenda.onFailure(LINK_ERRORS.noSweeps);
      if (awaited === 'report') return agenda.onFailure(this.silenceError());
      if (!unit.configuration || !agenda.onIgnored(awaited, unit.configuration)) {
        return agenda.onFailure(LINK_ERRORS.refused);
      }
    }
    this.advance();
  }

  private silenceError(): LinkError {
    if (this.lastWriteFailed) return LINK_ERRORS.cannotWrite;
    return this.heard === 'gibberish' ? LINK_ERRORS.foreignDevice : LINK_ERRORS.noResponse;
  }

  private resetCounts(): void {
    this.misses.clear();
    this.commands = 0;
    this.doubts = 0;
  }
}
