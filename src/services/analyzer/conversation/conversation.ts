import type { Cancel, Clock } from '../../clock';
import { LINK_ERRORS, type LinkError } from '../linkErrors';
import { REQUEST_REPORT, STOP_SCREEN_DUMPS, type Command, type Setting } from '../wire/commands';
import { toLevels } from '../wire/levels';
import type { Facts, Message } from '../wire/messages';
import type { Agenda, KnownUnit } from './agenda';
import { Liveness } from './liveness';
import type { Outbox } from './outbox';
import { LEAST_PATIENCE_MS, Pace } from './pace';
import { Replies, type Reply } from './replies';
import { agree, UnitState } from './unitState';

export interface Wire {
  write(bytes: Uint8Array): Promise<void>;
  reopen(): Promise<void>;
  /** What has come of a line that has not ended yet. */
  unfinishedLine(): Uint8Array;
  /** Damage was seen of late. */
  isSuspect(): boolean;
}

/** A pause this long ends a run of lines. It is shorter than a sweep, so it costs the unit none. */
const END_OF_RUN_MS = 80;
/** A unit that is in its menu reads nothing, so a silent one is asked ever more seldom. */
const REST_PER_SILENCE = 0.4;
const ROLE_ERRORS = { generator: LINK_ERRORS.generator, sniffer: LINK_ERRORS.wrongMode };

/**
 * Brings the analyzer to what the agenda wants, one command at a time. Sweeps carry no frequency,
 * so after any break in the stream they are held until a report vouches for them.
 */
export class Conversation {
  private readonly unit = new UnitState();
  private readonly replies: Replies;
  private readonly pace: Pace;
  private readonly liveness: Liveness;
  /** Off screen the app's timers stand still. */
  private mode: 'onScreen' | 'offScreen' | 'paused' = 'paused';
  private held: { samples: Uint8Array; facts: Facts; at: number }[] = [];
  /** How often each setting was sent in vain, with no break in the stream to excuse it. */
  private readonly tries = new Map<Setting, number>();
  private isRetuneEchoed = false;
  private cancelEndOfRun?: Cancel;
  /** In `liveness` time: the last request or reply, and the last sign that none is needed. */
  private exchangedAt = -Infinity;
  private progressedAt = 0;
  private dumpStoppedAt = -Infinity;
  private unfinishedBytes = 0;

  constructor(
    private readonly wire: Wire,
    private readonly clock: Clock,
    private readonly agenda: Agenda,
    private readonly outbox: Outbox,
  ) {
    this.replies = new Replies(outbox, (reply) => this.takeReply(reply));
    this.pace = new Pace(clock.now());
    this.liveness = new Liveness(clock, this.pace);
  }

  get mayAnswer(): boolean {
    return !this.liveness.isSilent;
  }

  /** Starts, resumes, or takes up a changed agenda once the command in flight is answered. */
  proceed(mode: 'onScreen' | 'offScreen'): void {
    if (this.mode === 'paused') this.unit.doubtAll();
    if (mode === 'offScreen') this.unit.doubt();
    this.mode = mode;
    this.held = [];
    this.isRetuneEchoed = false;
    this.tries.clear();
    this.liveness.expectSweep();
    this.liveness.watch(() => this.check());
    if (this.exchangedAt === -Infinity) {
      // The user has plugged in or tapped Retry, so the unit is asked whatever went unanswered.
      if (this.outbox.isFull) this.outbox.clear();
      this.ask();
    } else this.advance();
  }

  pause(): void {
    this.mode = 'paused';
    this.liveness.stop();
    this.cancelEndOfRun?.();
  }

  hear(message: Message): void {
    const { kind } = message;
    this.liveness.hear(kind);
    this.cancelEndOfRun?.();
    if (kind === 'screenDump') return this.stopDumps();
    if (kind === 'configuration' || kind === 'malformed') this.pace.sweepBeganAt = this.clock.now();
    if (kind === 'sweep' || kind === 'earlyEnd' || (kind === 'malformed' && message.isSweep)) {
      return this.takeSweep(message);
    }
    if (kind === 'malformed' || kind === 'restart') this.noteBreak();
    if (kind === 'unknown') this.unit.doubt();
    if (kind === 'restart') {
      this.outbox.clear();
      this.unit.doubtAll();
    }
    if (this.replies.add('facts' in message ? message.facts : undefined)) this.advance();
    else this.awaitEndOfRun();
  }

  private awaitEndOfRun(): void {
    const end = (): void => {
      this.replies.end();
      this.advance();
    };
    if (this.mode === 'paused' || !this.replies.mayEnd) return;
    if (this.mode === 'onScreen') this.cancelEndOfRun = this.clock.after(END_OF_RUN_MS, end);
    else end();
  }

  private takeReply(reply: Reply): void {
    this.unit.take(reply);
    const { configuration } = this.unit.believed;
    if (configuration) this.pace.expect(configuration);
    if (reply.label !== 'unasked') this.exchangedAt = this.liveness.now;
    if (reply.label === 'echo' && reply.command.setting === 'range') this.isRetuneEchoed = true;
  }

  /** Takes the end of a sweep, whole or not. */
  private takeSweep(message: Message): void {
    const { outbox, unit, pace } = this;
    const at = this.clock.now();
    this.replies.end();
    // The menu cuts a sweep short too, and in it anything can be changed.
    const isCut = message.kind === 'earlyEnd';
    if (isCut && !outbox.explainsCut) unit.doubtAll();
    // One that took too long may be two halves from either side of an outage.
    const isWhole = message.kind === 'sweep' && at - pace.sweepBeganAt < pace.patienceMs;
    if (message.kind === 'sweep' ? pace.time(at) : !isCut) this.noteBreak();
    if (isWhole && !outbox.command && this.mode === 'onScreen') {
      const recent = this.held.filter((it) => at - it.at < pace.patienceMs);
      this.held = [...recent, { samples: message.samples, facts: unit.heard, at }];
    }
    if (outbox.countSweepEnd()) unit.doubt();
    // Lines are to follow a cut, so nothing is sent before them.
    if (isCut) return;
    this.advance();
    // Altered samples look like any others, so a suspect line is tested with text.
    const isUntested = this.liveness.now - this.exchangedAt >= LEAST_PATIENCE_MS;
    if (isUntested && outbox.isEmpty && this.wire.isSuspect()) this.ask();
  }

  /** Bytes were lost or may have been, so the unit may have changed, and is not to blame. */
  private noteBreak(): void {
    this.unit.doubt();
    this.tries.clear();
    // Later on, a restart would show in the point count.
    if (this.outbox.command?.setting === 'points') this.unit.doubtAll();
  }

  private advance(): void {
    while (this.mode !== 'paused' && this.takeStep());
    this.agenda.onIdle();
  }

  /** Sends the next request, or hands over a sweep. True when there may be more to do at once. */
  private takeStep(): boolean {
    const { agenda, outbox, tries } = this;
    const { known: unit, otherRole } = this.unit;
    if (otherRole) this.fail(ROLE_ERRORS[otherRole]);
    else if (!unit && !outbox.awaitsReport) this.ask();
    if (!unit || outbox.command) return false;

    // A retune that changes nothing has no echo, but neither has one that was lost.
    const step = agenda.nextStep(unit, this.isRetuneEchoed || (tries.get('range') ?? 0) > 1);
    this.isRetuneEchoed = false;
    if (!step) return this.release(unit);
    if ('advice' in step) this.fail(step);
    // Only the last report shows that the unit's buffer is empty.
    return 'bytes' in step && !outbox.awaitsReport && this.insist(step, unit);
  }

  /** Sends a command, unless it was ignored too often. True when there is a way round it. */
  private insist(command: Command, unit: KnownUnit): boolean {
    const { setting, assumedDsp } = command;
    const tries = this.tries.get(setting) ?? 0;
    if (tries < command.tries) {
      this.tries.set(setting, tries + 1);
      this.liveness.allowFor(`${setting} ${tries}`);
      this.held = [];
      this.ask(command);
      return false;
    }
    this.unit.dsp ??= assumedDsp;
    const isSettled = assumedDsp !== undefined || this.agenda.onIgnored(setting, unit);
    if (isSettled) this.tries.delete(setting);
    else this.fail(LINK_ERRORS.refused);
    return isSettled;
  }

  /** Takes up the oldest held sweep. False when there is none. */
  private release(unit: KnownUnit): boolean {
    const sweep = this.held.shift();
    if (!sweep) return false;
    const ageMs = this.clock.now() - sweep.at;
    const isVouchedFor = agree(sweep.facts, this.unit.believed) && ageMs < this.pace.patienceMs;
    if (isVouchedFor && sweep.samples.length === unit.configuration.points) {
      this.tries.clear();
      this.progressedAt = this.liveness.now;
      this.liveness.expectSweep(ageMs);
      this.agenda.onSweep(toLevels(sweep.samples, unit), unit, sweep.at);
    }
    return true;
  }

  /** Without a command, it asks for a report. */
  private ask(command?: Command): void {
    if (this.mode === 'paused') return;
    this.exchangedAt = this.liveness.now;
    if (this.outbox.isFull) return;
    this.outbox.add(command);
    this.write(command?.bytes ?? REQUEST_REPORT);
  }

  private write(bytes: Uint8Array): void {
    this.wire.write(bytes).then(
      () => (this.liveness.lastWriteFailed = false),
      () => {
        this.liveness.lastWriteFailed = true;
        this.tries.clear();
      },
    );
  }

  /** Dumps take two thirds of a unit's time. The command has no reply. */
  private stopDumps(): void {
    const { now } = this.liveness;
    if (this.mode === 'paused' || now - this.dumpStoppedAt < LEAST_PATIENCE_MS) return;
    this.dumpStoppedAt = now;
    this.write(STOP_SCREEN_DUMPS);
  }

  private check(): void {
    const { liveness } = this;
    const { now } = liveness;
    const { length } = this.wire.unfinishedLine();
    if (length > this.unfinishedBytes) {
      liveness.heardAt = now;
      // A request would cut short a sweep that is still trickling in.
      if (this.unit.known) this.progressedAt = now;
    }
    this.unfinishedBytes = length;
    if (liveness.isStale) this.agenda.onStall();
    if (liveness.error) this.fail(liveness.error);

    const restMs = liveness.lastWriteFailed ? 0 : REST_PER_SILENCE * (now - liveness.heardAt);
    const waitMs = Math.max(restMs, this.pace.patienceMs, this.outbox.command?.workMs ?? 0);
    if (now - Math.max(this.exchangedAt, this.progressedAt) >= waitMs) this.askAgain();
  }

  private askAgain(): void {
    this.noteBreak();
    this.unit.doubtAll();
    this.agenda.onStall();
    if (this.liveness.lastWriteFailed) this.outbox.clear();
    if (!this.liveness.isSilent) return this.ask();
    // A bridge can stay mute until its port is opened again.
    this.exchangedAt = this.liveness.now;
    this.wire.reopen().then(() => this.ask());
  }

  private fail(error: LinkError): void {
    this.liveness.waitAgain();
    this.agenda.onFailure(error);
  }
}
