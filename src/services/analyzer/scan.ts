import type { Span } from '../units';
import { setCalculator, setDsp, setPoints, setRange, type Command, type Setting } from './commands';
import type { DeviceInfo } from './device';
import { CALCULATOR_NORMAL, DSP_FILTER, STANDARD_POINTS, type Configuration } from './messages';
import { planScan, type ScanPlan } from './scanPlan';
import { Stitcher } from './stitcher';
import { areSameBins, binsOf, isTunedTo, type SubBand } from './subBand';

/** The frame under way, after one more sub-band. */
export interface ScanUpdate {
  freqsHz: Float64Array;
  /** From the first bin, as far as this frame has come. */
  rawDbm: Float32Array;
  /** Where the newest sub-band begins. */
  fromBin: number;
  isWhole: boolean;
  completedAt: number;
}

/** Cycles through the sub-bands of one span, and plans anew when the unit proves different. */
export class Scan {
  plan: ScanPlan;
  stitcher: Stitcher;
  private sweeps: Float32Array[] = [];

  constructor(
    public device: DeviceInfo,
    private readonly span: Span,
    private readonly fineResolution: boolean,
  ) {
    this.plan = planScan(span, device, fineResolution);
    this.stitcher = this.plannedStitcher();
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

  /** Takes the current sub-band's sweep, on the bins that the analyzer echoed. */
  add(levelsDbm: Float32Array, echo: Configuration, completedAt: number): ScanUpdate {
    const { sweeps } = this;
    const { layout } = this.stitcher;
    if (!areSameBins(layout[sweeps.length], echo)) {
      const echoed = layout.map((bins, index) => (index === sweeps.length ? echo : bins));
      this.stitcher = new Stitcher(echoed, this.span);
    }
    const isWhole = sweeps.push(levelsDbm) === layout.length;
    if (isWhole) this.restartFrame();
    return {
      freqsHz: this.stitcher.freqsHz,
      ...this.stitcher.stitch(sweeps),
      isWhole,
      completedAt,
    };
  }

  restartFrame(): void {
    this.sweeps = [];
  }

  private replan(learnt: Partial<DeviceInfo>): void {
    this.device = { ...this.device, ...learnt };
    this.plan = planScan(this.span, this.device, this.fineResolution);
    this.stitcher = this.plannedStitcher();
    this.restartFrame();
  }

  private plannedStitcher(): Stitcher {
    const layout = this.plan.subBands.map((band) => binsOf(band, this.device.lastBinAtStop));
    return new Stitcher(layout, this.span);
  }
}
