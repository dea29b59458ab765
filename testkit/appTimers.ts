import type { Cancel, Clock } from '../src/services/clock';

/** The app's own timers, which Android stops in the background and a busy thread holds up. */
export class AppTimers implements Clock {
  private overdue?: Set<() => void>;

  constructor(private readonly clock: Clock) {}

  now(): number {
    return this.clock.now();
  }

  after(ms: number, action: () => void): Cancel {
    const own = (): void => action();
    const cancel = this.clock.after(ms, () => (this.overdue ? this.overdue.add(own) : action()));
    return () => {
      cancel();
      this.overdue?.delete(own);
    };
  }

  stop(): void {
    this.overdue ??= new Set();
  }

  /** Fires at once all that fell due meanwhile. */
  resume(): void {
    this.overdue?.forEach((action) => action());
    this.overdue = undefined;
  }
}
