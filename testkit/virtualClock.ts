import type { Cancel, Clock } from '../src/services/clock';

interface Timer {
  dueAt: number;
  action: () => void;
}

/** Longer than any chain of promises that the link runs between two timers. */
const SETTLING_TURNS = 30;

/** A clock that jumps from one timer to the next, so that hours of scanning take seconds. */
export class VirtualClock implements Clock {
  private time = 0;
  private timers: Timer[] = [];

  get pendingTimers(): number {
    return this.timers.length;
  }

  now(): number {
    return this.time;
  }

  after(ms: number, action: () => void): Cancel {
    const timer = { dueAt: this.time + ms, action };
    const later = this.timers.findIndex(({ dueAt }) => dueAt > timer.dueAt);
    this.timers.splice(later < 0 ? this.timers.length : later, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  /** Runs for `ms`, or until `isDone`. */
  async run(ms: number, isDone: () => boolean = () => false): Promise<void> {
    const end = this.time + ms;
    for (;;) {
      for (let turn = 0; turn < SETTLING_TURNS; turn++) await undefined;
      if (isDone()) return;
      const [timer] = this.timers;
      if (!timer || timer.dueAt > end) break;
      this.timers.shift();
      this.time = timer.dueAt;
      timer.action();
    }
    this.time = end;
  }
}
