import { isEqual, type Facts } from '../wire/messages';
import { modelOf } from '../wire/models';
import type { KnownUnit } from './agenda';
import type { Reply } from './replies';

/** A line that is left out this often again is one that the unit does not send. */
const REPEATS_WITHOUT_A_LINE = 3;

/** Whether `facts` says nothing that `others` does not. */
const addsNothing = (facts: Facts, others: Facts): boolean =>
  Object.entries(facts).every(([kind, value]) => isEqual(value, others[kind as keyof Facts]));

export const agree = (a: Facts, b: Facts): boolean => addsNothing(a, b) && addsNothing(b, a);

/**
 * What the unit has said of itself. Lines have no checksum, so apart from an echo that was
 * foreseen, nothing is believed until a whole report repeats all that was last heard.
 */
export class UnitState {
  heard: Facts = {};
  believed: Facts = {};
  private isInDoubt = true;
  private repeats = 0;
  /** Few reports show the DSP mode, so any line of it counts. A wrong one costs only a command. */
  dsp?: number;

  get known(): KnownUnit | undefined {
    const { identity, configuration, role, dsp: reportedDsp } = this.believed;
    if (this.isInDoubt || role || !identity || !configuration) return undefined;
    return { ...this.believed, identity, configuration, dsp: this.dsp, reportedDsp };
  }

  get otherRole(): Facts['role'] {
    return this.isInDoubt ? undefined : this.believed.role;
  }

  take(reply: Reply): void {
    const { calculator, ...facts } = reply.facts;
    const { configuration } = this.heard;
    this.dsp = facts.dsp ?? this.dsp;
    if (reply.label === 'report') return this.takeReport(facts);
    if (reply.label === 'echo' && reply.command.isForeseen(reply.facts)) {
      this.heard = { ...this.heard, configuration: facts.configuration ?? configuration };
      this.believed = { ...this.believed, configuration: this.heard.configuration };
      return;
    }
    // The calculator is a field of the configuration, which a report has to confirm.
    if (calculator !== undefined && calculator !== (configuration?.calculator ?? calculator)) {
      facts.configuration ??= configuration && { ...configuration, calculator };
    }
    // A unit sends its configuration when anything was changed, so even the same line is news.
    if (!facts.configuration && addsNothing(facts, this.heard)) return;
    this.heard = { ...this.heard, ...facts };
    this.doubt();
  }

  /** The stream was broken, and a line may have been lost in it. */
  doubt(): void {
    this.isInDoubt = true;
  }

  /** A restart or the menu may also have changed the DSP mode, which few reports show. */
  doubtAll(): void {
    this.dsp = undefined;
    this.doubt();
  }

  private takeReport(report: Facts): void {
    this.repeats = agree(report, this.heard) ? this.repeats + 1 : 0;
    this.heard = report;
    this.isInDoubt = this.repeats < (this.lacksLevelLine(report) ? REPEATS_WITHOUT_A_LINE : 1);
    if (this.isInDoubt) return;
    // Only a restart takes back the point count unasked.
    if (report.configuration?.points !== this.believed.configuration?.points) this.dsp = report.dsp;
    this.believed = report;
  }

  /** The last believed report says which lines to expect, and before it the model does. */
  private lacksLevelLine(report: Facts): boolean {
    const { identity, configuration } = report;
    if (!identity || !configuration) return false;
    const { reportsInputStage } = modelOf(identity, configuration.module);
    const isExpected = (kind: keyof Facts): boolean | undefined =>
      this.believed.configuration?.module === configuration.module
        ? kind in this.believed
        : reportsInputStage;
    return (['inputStage', 'calibration'] as const).some((it) => isExpected(it) && !(it in report));
  }
}
