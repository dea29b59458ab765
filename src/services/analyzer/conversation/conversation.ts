import type { Clock } from '../../clock';
import { Cadence } from './cadence';
import { isSameLine, REQUEST_REPORT, STOP_SCREEN_DUMPS, type Setting } from '../wire/commands';
import { toLevels, type Receiver } from '../wire/levels';
import { LINK_ERRORS, type LinkError } from '../linkErrors';
import { isSweepHeader, STANDARD_POINTS, type Message } from '../wire/messages';
import type { Step } from '../plan/nextStep';
import type { Outbox, Request } from './outbox';
import { Trouble } from './trouble';
import { UnitState, type KnownUnit } from './unitState';
import { Watchdog } from './watchdog';

export interface Wire {
  write(bytes: Uint8Array): Promise<void>;
  /** What has come of a line that has not ended yet. */
  unfinishedLine(): Uint8Array;
}

/** Says what the analyzer should be doing, and takes what it sends. */
export interface Agenda {
  /** `isRetuned` says that the unit has done what it will about the last retune. */
  onKnown(unit: KnownUnit, isRetuned: boolean): void;
  /** Changes nothing. */
  nextStep(unit: KnownUnit): Step;
  onReady(): void;
  /** A sweep that was made while the unit was as wanted. */
  onSweep(levelsDbm: Float32Array, unit: KnownUnit): void;
  /** The unit is silent, or switching its module. */
  onStall(): void;
  /** The unit keeps ignoring a setting. True when the agenda can do without it. */
  onIgnored(setting: Setting, unit: KnownUnit): boolean;
  /** The conversation goes on after it, at a slow pace. */
  onFailure(error: LinkError): void;
}

/** A standard unit reads no command until its sweep ends, and may be found on a very slow one. */
const UNKNOWN_PACE_MS = 8000;
const TRICKLE_MS = 400;
const REST_MS = 5000;
const DUMP_STOP_EVERY_MS = 3000;
const MAX_HELD_SWEEPS = 64;

/**
 * Brings the analyzer to what the agenda wants, one command at a time. Sweeps carry no frequency,
 * so after any break in the stream they are held until a report vouches for them.
 */
export class Conversation {
  private readonly unit = new UnitState();
  private readonly trouble = new Trouble();
  private readonly cadence: Cadence;
  private readonly watchdog: Watchdog;
  private held: { samples: Uint8Array; receiver: Receiver }[] = [];
  /** After a failure it rests before it tries again. */
  private pace: 'talking' | 'resting' | 'paused' = 'paused';
  private isRetuneEchoed = false;
  private wasHeard = false;
  private dumpStoppedAt = -Infinity;

  constructor(
    private readonly wire: Wire,
    private readonly clock: Clock,
    private readonly agenda: Agenda,
    private readonly outbox: Outbox,
  ) {
    this.cadence = new Cadence(clock.now());
    this.watchdog = new Watchdog(clock);
  }

  get mayAnswer(): boolean {
    return !this.trouble.isGivenUpOn;
  }

  /** Starts, resumes, or takes up a changed agenda once the command in flight is answered. */
  proceed(): void {
    if (this.pace !== 'talking') this.unit.suspectRestart();
    this.pace = 'talking';
    this.held = [];
    this.isRetuneEchoed = false;
    this.trouble.startAfresh();
    this.watch();
    if (this.wasHeard) this.advance();
    else this.ask();
  }

  pause(): void {
    this.pace = 'paused';
    this.watchdog.clear();
  }

  hear(message: Message): void {
    switch (message.kind) {
      case 'harmless':
        return;
      case 'screenDump':
        return this.stopDumps();
      case 'earlyEnd':
        // A command of ours cuts a sweep short, and so does the keypad.
        return this.outbox.isEmpty ? this.unit.doubt() : undefined;
      case 'malformed':
        this.trouble.countJunk();
        this.unit.doubt();
        return message.isSweep ? this.countSweep() : undefined;
      case 'sweep':
        this.unit.hear(message, false);
        return this.takeSweep(message.samples);
      default:
        return this.takeLine(message);
    }
  }

  private takeLine(message: Message): void {
    const request = this.outbox.answer(message, this.clock.now());
    const command = request === 'report' ? undefined : request;
    const isForeseen = command?.isForeseen(message) ?? false;
    this.unit.hear(message, isForeseen);
    if (command && isForeseen) this.trouble.countObeyed(command.setting);
    if (command?.setting === 'range') this.isRetuneEchoed = true;
    const wasSilent = this.noteHeard();
    if (this.pace === 'resting' && (wasSilent || message.kind === 'restart')) return this.proceed();
    if (request) this.watch();
    // The rest of a report is on its way behind these two.
    if (message.kind !== 'identity' && message.kind !== 'restart') this.advance();
  }

  private takeSweep(samples: Uint8Array): void {
    const receiver = this.unit.latest;
    const { configuration } = receiver;
    if (configuration && samples.length !== configuration.points) return this.countSweep();
    if (configuration && this.cadence.time(this.clock.now(), configuration)) this.unit.doubt();
    const wasSilent = this.noteHeard();
    if (this.pace === 'resting' && wasSilent) this.proceed();
    if (this.pace !== 'talking') return;

    if (!this.outbox.command)
      this.held = [...this.held.slice(1 - MAX_HELD_SWEEPS), { samples, receiver }];
    this.watch();
    this.countSweep();
    if (this.held.length > 0 && !this.outbox.awaitsReport) this.ask();
  }

  /** True when the unit had been silent. */
  private noteHeard(): boolean {
    const wasSilent = this.trouble.silentMs > 0;
    this.wasHeard = true;
    this.trouble.countHeard();
    this.cadence.mark(this.clock.now());
    return wasSilent;
  }

  private countSweep(): void {
    const points = this.unit.latest.configuration?.points ?? STANDARD_POINTS;
    if (this.outbox.isPassedBy(points, this.clock.now())) {
      this.outbox.clear();
      this.unit.suspectRestart();
      this.ask();
    }
    if (this.held.length > 0) this.advance();
  }

  /** Hands over the sweeps that are vouched for, and sends the next request if one is due. */
  private advance(): void {
    const { agenda, trouble } = this;
    while (this.pace === 'talking' && !this.outbox.command) {
      const role = this.unit.otherRole;
      if (role)
        return this.fail(role === 'generator' ? LINK_ERRORS.generator : LINK_ERRORS.wrongMode);
      const unit = this.unit.known;
      if (!unit) return this.outbox.awaitsReport ? undefined : this.ask();

      // A retune that changes nothing has no echo, but neither has one that was lost.
      agenda.onKnown(unit, this.isRetuneEchoed || trouble.triesOf('range') > 1);
      this.isRetuneEchoed = false;
      const step = agenda.nextStep(unit);
      if (step.kind === 'fail') return this.fail(step.error);
      if (step.kind === 'ready') {
        agenda.onReady();
        if (this.release(unit)) continue;
        return;
      }
      // Only the report's arrival shows that the unit's buffer is empty.
      if (this.outbox.awaitsReport) return;
      const { setting } = step.command;
      if (!trouble.isIgnored(setting)) return this.ask(step.command);
      const error = trouble.blame(LINK_ERRORS.refused);
      if (error !== LINK_ERRORS.refused || !agenda.onIgnored(setting, unit))
        return this.fail(error);
      trouble.countObeyed(setting);
    }
  }

  /** Takes up the oldest held sweep. False when there is none to take up yet. */
  private release(unit: KnownUnit): boolean {
    const sweep =
      this.pace === 'talking' && this.unit.areLevelsKnown ? this.held.shift() : undefined;
    if (!sweep) return false;
    if (isSameLine(sweep.receiver, this.unit.latest)) {
      this.trouble.startAfresh();
      this.agenda.onSweep(toLevels(sweep.samples, unit), unit);
    }
    return true;
  }

  private ask(request: Request = 'report'): void {
    if (this.pace !== 'talking') return;
    const command = request === 'report' ? undefined : request;
    const error = this.trouble.countRequest(command?.setting);
    if (error) return this.fail(error);
    if (command) this.held = [];
    if (command?.setting === 'module') this.agenda.onStall();
    this.outbox.add(request, this.clock.now());
    this.watch();
    this.write(command?.bytes ?? REQUEST_REPORT);
  }

  /** A failed write is a request that gets no reply, and is tried again as one. */
  private write(bytes: Uint8Array): void {
    this.wire.write(bytes).then(
      () => (this.trouble.lastWriteFailed = false),
      () => (this.trouble.lastWriteFailed = true),
    );
  }

  /** Dumps take two thirds of a unit's time. The command has no reply. */
  private stopDumps(): void {
    const now = this.clock.now();
    if (this.pace !== 'talking' || now - this.dumpStoppedAt < DUMP_STOP_EVERY_MS) return;
    this.dumpStoppedAt = now;
    this.write(STOP_SCREEN_DUMPS);
  }

  private watch(): void {
    if (this.pace !== 'talking') return;
    const { unit, trouble } = this;
    const { configuration } = unit.latest;
    const waitMs =
      !this.wasHeard || trouble.silentMs > 0
        ? trouble.nextWaitMs
        : Math.max(
            configuration && unit.wasEverKnown
              ? this.cadence.patienceMs(configuration)
              : UNKNOWN_PACE_MS,
            this.outbox.command?.workMs ?? 0,
          );
    this.watchdog.set(waitMs, () => this.onSilence(waitMs));
  }

  private onSilence(waitedMs: number, trickled = 0): void {
    const { trouble, outbox } = this;
    const unfinished = this.wire.unfinishedLine();
    // A request would cut short a sweep that is still trickling in.
    if (trouble.silentMs === 0 && isSweepHeader(unfinished) && unfinished.length > trickled) {
      return this.watchdog.set(TRICKLE_MS, () =>
        this.onSilence(waitedMs + TRICKLE_MS, unfinished.length),
      );
    }
    const error = outbox.awaitsReport
      ? trouble.countWaitForReport(waitedMs, this.wasHeard)
      : trouble.countFirstWait(waitedMs, outbox.isEmpty);
    this.unit.suspectRestart();
    this.agenda.onStall();
    if (error) this.fail(error);
    else this.ask();
  }

  private fail(error: LinkError): void {
    this.pace = 'resting';
    this.outbox.clear();
    this.watchdog.set(REST_MS, () => this.proceed());
    this.agenda.onFailure(error);
  }
}
