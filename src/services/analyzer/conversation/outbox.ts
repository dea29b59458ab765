import { WORK_MS, type Command } from '../wire/commands';
import { STANDARD_POINTS, type Message } from '../wire/messages';

/** A request for the unit's report, or a command that changes a setting. */
export type Request = 'report' | Command;

/**
 * The requests that the unit has yet to answer. It reads about one for each sweep, in order, from
 * a buffer that holds two commands, so a reply shows that all before it have left the buffer.
 */
export class Outbox {
  private requests: Request[] = [];
  /** Since the last request or reply. */
  private sweeps = 0;
  private since = 0;
  /** A unit that starts up has an empty buffer, and sends a report of its own accord. */
  private inReport?: 'asked' | 'unasked';

  get isEmpty(): boolean {
    return this.requests.length === 0;
  }

  get awaitsReport(): boolean {
    return this.requests.includes('report');
  }

  get command(): Command | undefined {
    return this.requests.find((request) => request !== 'report');
  }

  isRecent(now: number): boolean {
    return now - this.since < WORK_MS;
  }

  add(request: Request, now: number): void {
    this.requests.push(request);
    this.restartCount(now);
  }

  clear(): void {
    this.requests = [];
  }

  /** Gives the request that a message answers, if any. */
  answer(message: Message, now: number): Request | undefined {
    const { kind } = message;
    const { inReport } = this;
    if (kind === 'restart') [this.requests, this.inReport] = [[], 'unasked'];
    if (kind === 'identity') this.inReport ??= 'asked';
    if (kind === 'configuration') this.inReport = undefined;
    if (inReport === 'unasked') return undefined;

    const { requests } = this;
    // A configuration line ends a report only behind an identity line. Alone, it is an echo.
    const endsReport =
      kind === 'configuration' ? inReport === 'asked' : kind === 'generator' || kind === 'sniffer';
    const index = requests.findIndex((it) =>
      it === 'report' ? endsReport : !endsReport && it.isReply(message),
    );
    if (index < 0) return undefined;
    this.requests = requests.slice(index + 1);
    this.restartCount(now);
    return requests[index];
  }

  /**
   * Counts a sweep, whole or damaged. True when the unit has swept on past the requests, which
   * were then lost or ignored. No timer has a part in this, since Android stops them.
   */
  isPassedBy(points: number, now: number): boolean {
    this.inReport = undefined;
    // A unit that takes many points cuts its sweep short for a command. Others finish it first.
    const tolerated = points > STANDARD_POINTS ? 0 : 1;
    const isOverdue = now - this.since >= (this.command?.workMs ?? WORK_MS);
    return ++this.sweeps > tolerated && isOverdue && !this.isEmpty;
  }

  private restartCount(now: number): void {
    this.sweeps = 0;
    this.since = now;
  }
}
