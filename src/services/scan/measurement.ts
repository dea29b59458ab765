import type { DeviceInfo } from '../analyzer/device';
import type { Conditions, ScanUpdate } from '../analyzer/scan';
import type { ScanRequest } from '../analyzer/session';
import { nearestBin, regrid } from '../spectrum/maths/bins';
import { Density } from '../spectrum/history/density';
import { holdMaximum } from '../spectrum/history/maxHold';
import { framesToSurvey } from '../spectrum/survey/noiseSurvey';
import { ScanProcessor, type Frame } from '../spectrum/scanProcessor';
import type { Detection } from '../spectrum/detect/detector';
import type { Smoothing } from '../spectrum/trace/smoothing';
import { WaterfallHistory } from '../spectrum/history/waterfall';
import type { Span } from '../units';
import { FrameTimer } from './frameTimer';
import type { Markers } from './markers';

/** All that decides what is measured. How it is shown is no part of it. */
export interface ScanSettings extends ScanRequest, Smoothing {}

export type Undo = () => void;

/** What a measurement holds at one moment. */
export interface Results {
  span?: Span;
  /** The scan's grid of bins, known once it has begun on an analyzer. */
  freqsHz?: Float64Array;
  frame?: Frame;
  /** How far the frame under way has come. Absent where one sweep makes a frame. */
  sweptBins?: number;
  /** The bins before this one have been measured since the scan was last interrupted. */
  liveBins: number;
  wholeFrames: number;
  conditions?: Conditions;
  /** How long a frame has lately taken. */
  frameMs?: number;
  maxHoldDbm?: Float32Array;
  /** These two grow in place, with `wholeFrames`. */
  density?: Density;
  waterfall?: WaterfallHistory;
  /** The last whole frames, oldest first: enough to survey the noise or try other smoothing. */
  detections: readonly Detection[];
  markers: Markers;
}

/** One scan, and everything that it has built up on its one grid of bins. */
export class Measurement {
  /** What it runs on, once it has begun. */
  device?: DeviceInfo;
  private processor?: ScanProcessor;
  private frame?: Frame;
  private sweptBins?: number;
  private liveBins = 0;
  private conditions?: Conditions;
  private readonly frameTimer = new FrameTimer();
  /** Over whole frames, and over those and the frame under way. */
  private heldDbm?: Float32Array;
  private maxHoldDbm?: Float32Array;
  private density?: Density;
  private detections: readonly Detection[] = [];
  private readonly waterfall = new WaterfallHistory();

  constructor(
    readonly settings: ScanSettings,
    readonly span: Span,
    public markers: Markers,
    readonly startedAt: number,
  ) {}

  get results(): Results {
    const { span, frame, sweptBins, conditions, maxHoldDbm, density, waterfall } = this;
    return {
      ...{ span, frame, sweptBins, conditions, maxHoldDbm, density, waterfall },
      freqsHz: this.processor?.freqsHz,
      liveBins: this.liveBins,
      wholeFrames: waterfall.total,
      frameMs: this.frameTimer.usualMs,
      detections: this.detections,
      markers: this.markers,
    };
  }

  /** The grid follows what the analyzer proves to sweep, until a whole frame has fixed it. */
  useGrid(freqsHz: Float64Array): ScanProcessor {
    const { processor } = this;
    if (processor && (processor.freqsHz === freqsHz || this.waterfall.total > 0)) return processor;
    this.frame = this.heldDbm = this.maxHoldDbm = undefined;
    return (this.processor = new ScanProcessor(freqsHz, this.settings));
  }

  take(update: ScanUpdate): void {
    const processor = this.useGrid(update.freqsHz);
    const { freqsHz } = processor;
    const isOnGrid = update.freqsHz === freqsHz;
    const rawDbm = isOnGrid ? update.rawDbm : regrid(update.rawDbm, update.freqsHz, freqsHz);
    this.conditions = update.conditions;
    this.liveBins = Math.max(this.liveBins, rawDbm.length);
    this.frameTimer.time(update.completedAt, update.progress);
    if (update.progress < 1) {
      if (rawDbm.length === 0) return;
      const fromBin = nearestBin(freqsHz, update.freqsHz[update.fromBin]);
      this.frame = processor.process(rawDbm, Math.min(fromBin, rawDbm.length - 1)).frame;
      this.sweptBins = rawDbm.length;
      this.maxHoldDbm = holdMaximum(this.heldDbm, this.frame.smoothDbm);
      return;
    }
    const { frame, detection } = processor.process(rawDbm);
    const { smoothDbm } = (this.frame = frame);
    this.detections = [...this.detections.slice(1 - framesToSurvey(freqsHz.length)), detection];
    this.sweptBins = update.fromBin > 0 ? 0 : undefined;
    this.maxHoldDbm = this.heldDbm = holdMaximum(this.heldDbm, smoothDbm);
    (this.density ??= new Density(freqsHz.length)).add(smoothDbm);
    this.waterfall.add(smoothDbm, update.completedAt, this.frameTimer.usualMs);
  }

  /** The frame under way will not be finished. What it showed stays in max hold. */
  interrupt(isStale: boolean): void {
    if (isStale) this.liveBins = 0;
    this.heldDbm = this.maxHoldDbm;
    this.sweptBins = undefined;
    this.frameTimer.interrupt();
    this.waterfall.interrupt();
  }

  /** Its Undo keeps what was measured meanwhile too. */
  resetMaxHold(): Undo {
    const { maxHoldDbm } = this;
    this.heldDbm = this.maxHoldDbm = undefined;
    return () => {
      this.heldDbm = holdMaximum(maxHoldDbm, this.heldDbm);
      this.maxHoldDbm = holdMaximum(maxHoldDbm, this.maxHoldDbm);
    };
  }

  resetDensity(): Undo {
    const { density } = this;
    this.density = undefined;
    return () =>
      (this.density = (density && this.density?.plus(density)) ?? density ?? this.density);
  }
}
