import type { Command } from '../wire/commands';
import type { Facts } from '../wire/messages';
import type { Outbox } from './outbox';

export type Reply =
  { label: 'echo'; facts: Facts; command: Command } | { label: 'report' | 'unasked'; facts: Facts };

const isReport = ({ identity, configuration, role }: Facts): boolean =>
  role !== undefined || (identity !== undefined && configuration !== undefined);

/**
 * The one place that says what a line is. The reply to the command in flight is its echo. Other
 * lines are gathered into a run, which a sweep or a pause ends. A run in which the unit gives its
 * identity and configuration, in any order, is a report. Any other is unasked.
 */
export class Replies {
  private run?: Facts;
  private kindsInReport: string[] = [];

  constructor(
    private readonly outbox: Outbox,
    private readonly onReply: (reply: Reply) => void,
  ) {}

  /** False while lines of a report that was asked for are known to be still to come. */
  get mayEnd(): boolean {
    const { run = {} } = this;
    if (!this.outbox.awaitsReport || run.role) return true;
    return isReport(run) && this.kindsInReport.every((kind) => kind in run);
  }

  /** Takes a line, and says whether it is an echo. */
  add(facts: Facts = {}): boolean {
    const { command, awaitsReport } = this.outbox;
    if (awaitsReport || !command?.isReply(facts)) {
      this.run = { ...this.run, ...facts };
      return false;
    }
    this.end();
    this.outbox.countReply('echo');
    this.onReply({ label: 'echo', facts, command });
    return true;
  }

  end(): void {
    const { run: facts, outbox } = this;
    if (!facts) return;
    this.run = undefined;
    if (outbox.command?.isReply(facts)) outbox.countReply('echo');
    // Even a report that lost lines shows that its request has left the buffer.
    if (facts.identity || facts.role) outbox.countReply('report');
    if (isReport(facts)) this.kindsInReport = Object.keys(facts);
    this.onReply({ label: isReport(facts) ? 'report' : 'unasked', facts });
  }
}
