import { median } from '../spectrum/maths/statistics';

const REMEMBERED_SWEEPS = 15;
/** No unit sweeps this quickly: sweeps so close together piled up while the app stood still. */
const PILED_UP_MS = 20;

/** Works out how long a frame takes, from the pace of its sweeps. */
export class FrameTimer {
  /** The median of late, so that one slow sweep does not move it. */
  usualMs?: number;
  private timesMs: number[] = [];
  private last?: { at: number; share: number };

  /** Takes a sweep that has brought its frame to `share` of its sub-bands. */
  time(at: number, share: number): void {
    const { last } = this;
    this.last = { at, share };
    const gained = last && share - (last.share % 1);
    if (!gained || gained < 0 || at - last.at < PILED_UP_MS) return;
    this.timesMs = [...this.timesMs.slice(1 - REMEMBERED_SWEEPS), (at - last.at) / gained];
    this.usualMs = median(this.timesMs);
  }

  interrupt(): void {
    this.last = undefined;
  }
}
