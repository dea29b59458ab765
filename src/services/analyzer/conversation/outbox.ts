import type { Clock } from '../../clock';
import { REQUEST_REPORT, WORK_MS, type Command } from '../wire/commands';

/** Without a command, it asks for a report. */
interface Request {
  command?: Command;
  sentAt: number;
  /** Since it was sent, or since the last reply. */
  sweepEnds: number;
}

/** The unit's buffer of 64, less room for the two commands that have no reply. */
const BUFFER_BYTES = 56;

/**
 * The requests that may still lie in the unit's buffer: one command at most, and behind it requests
 * for a report. The unit reads them in order, and at the latest when a sweep ends.
 */
export class Outbox {
  private requests: Request[] = [];

  constructor(private readonly clock: Clock) {}

  get command(): Command | undefined {
    return this.requests[0]?.command;
  }

  get awaitsReport(): boolean {
    return this.requests.some(({ command }) => !command);
  }

  get isEmpty(): boolean {
    return this.requests.length === 0;
  }

  /** A request cuts short the sweep that it arrives in, and no later one. */
  get explainsCut(): boolean {
    return this.requests.some(({ sweepEnds }) => sweepEnds === 0);
  }

  get isFull(): boolean {
    const bytes = this.requests.flatMap(({ command }) => [...(command?.bytes ?? REQUEST_REPORT)]);
    return bytes.length + REQUEST_REPORT.length > BUFFER_BYTES;
  }

  add(command?: Command): void {
    this.requests.push({ command, sentAt: this.clock.now(), sweepEnds: 0 });
  }

  countReply(label: 'echo' | 'report'): void {
    if (label === 'echo') this.requests.shift();
    // Requests for a report are alike, and the older ones are the likelier to have been lost.
    else if (this.awaitsReport) this.requests.pop();
    for (const request of this.requests) request.sweepEnds = 0;
  }

  /**
   * Forgets what the unit has swept on past, which was lost or ignored, and says if there was any.
   * No timer has a part in this, since Android stops them.
   */
  countSweepEnd(): boolean {
    const { length } = this.requests;
    this.requests = this.requests.filter(
      (it) => ++it.sweepEnds < 2 || this.clock.now() - it.sentAt < (it.command?.workMs ?? WORK_MS),
    );
    return this.requests.length < length;
  }

  clear(): void {
    this.requests = [];
  }
}
