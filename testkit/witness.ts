import type { Scene } from '../src/services/standIn/scenes';
import type { Rig, TimedFrame } from './rig';
import { signatureDbm } from './scenes';

const LOOK_EVERY_MS = 250;
/** The longest that a fault stalls the app, while sweeps pile up. */
const STALL_MS = 5000;
/** The wire's half-dB steps. */
const TOLERANCE_DB = 0.3;

/** A level that gives its frequency away, and sinks by the second, so that it gives its age away too. */
const levelDbm = (hz: number, at: number): number =>
  -38 + signatureDbm(hz) / 2.5 - (Math.floor(at / 1000) % 40) / 2;

/** Knows what was on the air and when, and notes all that the screen would show untruly. */
export class Witness {
  readonly findings: string[] = [];
  private readonly sweepsAt = new Set<number>();
  private checkedBins = 0;
  /** When the newest sweep on the screen was measured, in the time that the app has been running. */
  private shownAt = 0;
  private runningMs = 0;

  /** `freshMs` is how long a trace may show as live after its sweep began. */
  constructor(
    private readonly rig: Rig,
    private readonly freshMs: number,
  ) {
    rig.onFrame = (frame): void => this.checkLevels(frame);
    this.look();
  }

  readonly scene: Scene = ({ startHz, stepHz, points }) => {
    const now = this.rig.clock.now();
    this.sweepsAt.add(now - (now % 1000));
    return Array.from({ length: points }, (_, bin) => levelDbm(startHz + bin * stepHz, now));
  };

  /** The newest sub-band, less the edges that it shares, must be what the unit has lately measured. */
  private checkLevels({ freqsHz, rawDbm }: TimedFrame): void {
    const { sweptBins, conditions } = this.rig.snapshot;
    const end = sweptBins || rawDbm.length;
    const from = this.checkedBins < end ? this.checkedBins : 0;
    const bins = Array.from({ length: Math.max(0, end - from - 1) }, (_, index) => from + index);
    // The unit's own max hold keeps old levels, and the conditions then say so.
    const since = conditions?.calculator ? 0 : this.rig.clock.now() - 2 * this.freshMs - STALL_MS;
    const times = [...this.sweepsAt].reverse().filter((at) => at >= since);
    const isTrue = (bin: number): boolean =>
      times.some((at) => Math.abs(rawDbm[bin] - levelDbm(freqsHz[bin], at)) < TOLERANCE_DB);
    if (!bins.every(isTrue)) this.note(`wrong levels from ${freqsHz[from]} Hz`);
    this.checkedBins = sweptBins ?? 0;
    this.shownAt = this.runningMs;
  }

  private look(): void {
    const { connection, liveBins, frameMs } = this.rig.snapshot;
    // A paused trace says that it is, and an app that stands still can draw nothing.
    if (connection !== 'paused') this.runningMs += LOOK_EVERY_MS;
    const isLive = connection === 'scanning' && liveBins > 0;
    if (isLive && this.runningMs - this.shownAt > this.freshMs) this.note('an old trace is live');
    if (frameMs && !isLive && connection !== 'paused') this.note('a grey trace has a frame time');
    this.rig.timers.after(LOOK_EVERY_MS, () => this.look());
  }

  private note(finding: string): void {
    this.findings.push(`${this.rig.clock.now() / 1000} s: ${finding}`);
  }
}
