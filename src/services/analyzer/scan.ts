import type { RawFrame } from '../spectrum/scanProcessor';
import type { Span } from '../units';
import { setCalculator, setDsp, setPoints, setRange, type Command, type Setting } from './commands';
import type { DeviceInfo } from './device';
import { CALCULATOR_NORMAL, DSP_FILTER, STANDARD_POINTS, type Configuration } from './messages';
import { isTunedTo, planScan, type ScanPlan, type SubBand } from './scanPlan';
import { stitch, type Sweep } from './stitcher';

export interface StitchedFrame extends RawFrame {
  /** The share of the sub-bands that it holds. Only a scan's first frame is shown unfinished. */
  progress: number;
}

const MAX_PARTIAL_FRAMES = 24;

/** Cycles through the sub-bands of one span, and plans anew when the unit proves different. */
export class Scan {
  plan: ScanPlan;
  private sweeps: Sweep[] = [];
  private isFirstFrame = true;

  constructor(
    public device: DeviceInfo,
    private readonly span: Span,
    private readonly fineResolution: boolean,
  ) {
    this.plan = planScan(span, device, fineResolution);
  }

  private get band(): SubBand {
    return this.plan.subBands[this.sweeps.length];
  }

  /** What the unit must be told before its sweeps are the next sub-band's. */
  nextCommand(now: Configuration, dsp: number | undefined): Command | undefined {
    const { band, device } = this;
    // In its fast mode a unit streams a flat line above 112 points.
    const needsFilter = device.takesMorePoints && band.points > STANDARD_POINTS;
    const preparation =
      setCalculator(now, CALCULATOR_NORMAL) ??
      setDsp(now, dsp, needsFilter ? DSP_FILTER : undefined) ??
      setPoints(now, band.points);
    if (preparation) return preparation;
    if (band.stopHz - band.startHz > now.maxSpanHz && now.maxSpanHz < device.maxSpanHz) {
      this.replan({ maxSpanHz: now.maxSpanHz });
      return this.plan.subBands.length > 0 ? this.nextCommand(now, dsp) : undefined;
    }
    return setRange(now, band, device.lastBinAtStop);
  }

  /** The firmware version only hints at the step formula. The echo of a retune shows it. */
  learnFromEcho(echo: Configuration): void {
    const { band } = this;
    const { lastBinAtStop } = this.device;
    if (!isTunedTo(echo, band, lastBinAtStop) && isTunedTo(echo, band, !lastBinAtStop)) {
      this.replan({ lastBinAtStop: !lastBinAtStop });
    }
  }

  /** Plans around a setting that the unit ignores. False when the scan needs it. */
  doWithout(setting: Setting, now: Configuration): boolean {
    if (setting !== 'dsp' && setting !== 'points') return false;
    const sweepPoints = setting === 'dsp' ? STANDARD_POINTS : now.points;
    this.replan({ takesMorePoints: false, sweepPoints });
    return true;
  }

  /** Takes the current sub-band's sweep, and gives a frame when there is one to show. */
  add(sweep: Sweep): StitchedFrame | undefined {
    const { sweeps } = this;
    const count = this.plan.subBands.length;
    sweeps.push(sweep);
    if (sweeps.length === count) {
      this.restartFrame();
      this.isFirstFrame = false;
    } else if (!this.isFirstFrame || (sweeps.length - 1) % Math.ceil(count / MAX_PARTIAL_FRAMES)) {
      return undefined;
    }
    return { ...stitch(sweeps, this.span), progress: sweeps.length / count };
  }

  restartFrame(): void {
    this.sweeps = [];
  }

  private replan(learnt: Partial<DeviceInfo>): void {
    this.device = { ...this.device, ...learnt };
    this.plan = planScan(this.span, this.device, this.fineResolution);
    this.restartFrame();
  }
}
