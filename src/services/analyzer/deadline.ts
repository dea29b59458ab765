import type { Cancel, Clock } from '../clock';

/**
 * One timeout at a time. Android stops JS timers in the background and fires them late on return,
 * so a deadline is held meanwhile and then starts afresh.
 */
export class Deadline {
  private armed?: { ms: number; onExpiry: () => void };
  private cancel?: Cancel;
  private isHeld = false;

  constructor(private readonly clock: Clock) {}

  set(ms: number, onExpiry: () => void): void {
    this.clear();
    this.armed = { ms, onExpiry };
    if (this.isHeld) return;
    this.cancel = this.clock.after(ms, () => {
      this.clear();
      onExpiry();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = undefined;
    this.armed = undefined;
  }

  hold(isHeld: boolean): void {
    this.isHeld = isHeld;
    if (this.armed) this.set(this.armed.ms, this.armed.onExpiry);
  }
}
