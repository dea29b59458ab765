import { KHZ, MHZ, type Span } from '../../units';
import type { KnownUnit } from '../conversation/agenda';
import type { Setting } from '../wire/commands';
import { STANDARD_POINTS, type Configuration } from '../wire/messages';
import {
  areSameBins,
  binsOf,
  isTunedTo,
  stepsPerSweep,
  type Bins,
  type SubBand,
} from '../wire/subBand';
import type { DeviceInfo } from './device';
import { planScan, type ScanPlan } from './scanPlan';
import { Stitcher } from './stitcher';

/** What the levels were measured with. */
export interface Conditions {
  rbwHz?: number;
  inputStage?: number;
  /** The unit's own max hold or average, where it would not switch that off. */
  calculator?: number;
}

/** The frame under way, after one more sub-band. */
export interface ScanUpdate {
  freqsHz: Float64Array;
  /** From the first bin, as far as this frame has come. */
  rawDbm: Float32Array;
  /** Where the newest sub-band begins. */
  fromBin: number;
  /** The share of its sub-bands that it has. */
  progress: number;
  completedAt: number;
  conditions: Conditions;
}

/** The widest minimum span that any model is said to have. */
const WIDEST_MIN_SPAN_HZ = 2 * MHZ;
/** An echo may miss the start of what it should cover by one step, and the stop by two. */
const SLACK_STEPS = { start: 1, stop: 2 };

/** Cycles through the sub-bands of one span, and plans anew when the unit proves different. */
export class Scan {
  plan: ScanPlan;
  private stitcher: Stitcher;
  private sweeps: Float32Array[] = [];

  constructor(
    public device: DeviceInfo,
    readonly span: Span,
    private readonly fineResolution: boolean,
  ) {
    this.plan = planScan(span, device, fineResolution);
    this.stitcher = this.newStitcher();
  }

  get freqsHz(): Float64Array {
    return this.stitcher.freqsHz;
  }

  /** The sub-band whose sweep is next. */
  get band(): SubBand {
    return this.plan.subBands[this.sweeps.length];
  }

  /** Takes the unit as it is, where its confirmed answer to a retune differs from the request. */
  learnFrom(echo: Configuration): void {
    const { band, span } = this;
    const { lastBinAtStop, minSpanHz } = this.device;
    if (echo.points !== band.points || isTunedTo(echo, band, lastBinAtStop)) return;
    const { startHz, stepHz, points } = echo;
    const [askedHz, sweptHz] = [
      band.stopHz - band.startHz,
      stepHz * stepsPerSweep(points, lastBinAtStop),
    ];
    const isStartCovered =
      startHz - SLACK_STEPS.start * stepHz <= Math.max(band.startHz, span.startHz);
    const isStopCovered =
      startHz + sweptHz + SLACK_STEPS.stop * stepHz >= Math.min(band.stopHz, span.stopHz);

    // The firmware version only hints at the step formula.
    if (isTunedTo(echo, band, !lastBinAtStop)) {
      this.replan({ lastBinAtStop: !lastBinAtStop });
    } else if (isStartCovered && isStopCovered) {
      if (sweptHz <= Math.max(2 * askedHz, WIDEST_MIN_SPAN_HZ)) this.adopt(echo);
    } else if (startHz === band.startHz && sweptHz >= Math.max(minSpanHz, askedHz / 8)) {
      this.replan({ maxSpanHz: Math.round(sweptHz / KHZ) * KHZ });
    }
  }

  /** Plans around a setting that the unit ignores. False when the scan needs it. */
  doWithout(setting: Setting, now: Configuration): boolean {
    if (setting !== 'dsp' && setting !== 'points') return setting === 'calculator';
    const sweepPoints = setting === 'dsp' ? STANDARD_POINTS : now.points;
    this.replan({ takesMorePoints: false, sweepPoints });
    return true;
  }

  /** Takes the current sub-band's sweep, on the bins that the unit echoed. */
  add(
    levelsDbm: Float32Array,
    { configuration, inputStage }: KnownUnit,
    completedAt: number,
  ): ScanUpdate {
    const { sweeps } = this;
    this.adopt(configuration);
    const progress = sweeps.push(levelsDbm) / this.plan.subBands.length;
    if (progress === 1) this.restartFrame();
    const { rbwHz, calculator } = configuration;
    const conditions = { rbwHz, inputStage, calculator };
    const { freqsHz } = this;
    return { freqsHz, ...this.stitcher.stitch(sweeps), progress, completedAt, conditions };
  }

  restartFrame(): void {
    this.sweeps = [];
  }

  private adopt({ startHz, stepHz, points }: Bins): void {
    const { band } = this;
    const echoed = { startHz, stepHz, points };
    if (areSameBins(this.stitcher.layout[band.index], echoed)) return;
    band.echoed = echoed;
    this.stitcher = this.newStitcher();
  }

  private replan(learnt: Partial<DeviceInfo>): void {
    this.device = { ...this.device, ...learnt };
    this.plan = planScan(this.span, this.device, this.fineResolution);
    this.stitcher = this.newStitcher();
    this.restartFrame();
  }

  private newStitcher(): Stitcher {
    const { lastBinAtStop } = this.device;
    return new Stitcher(
      this.plan.subBands.map((it) => it.echoed ?? binsOf(it, lastBinAtStop)),
      this.span,
    );
  }
}
