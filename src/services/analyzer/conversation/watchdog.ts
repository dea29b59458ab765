import type { Cancel, Clock } from '../../clock';

const CATCH_UP_MS = 200;

/**
 * One timeout at a time, which does not blame the unit for a stall of the app. After a stall timers
 * fire before the bytes that piled up are read, so the last of each wait is a timer of its own.
 */
export class Watchdog {
  private cancel?: Cancel;

  constructor(private readonly clock: Clock) {}

  set(ms: number, onExpiry: () => void): void {
    this.clear();
    this.cancel = this.clock.after(ms - CATCH_UP_MS, () => {
      this.cancel = this.clock.after(CATCH_UP_MS, onExpiry);
    });
  }

  clear(): void {
    this.cancel?.();
  }
}
