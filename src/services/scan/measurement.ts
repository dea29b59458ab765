import type { ScanRequest } from '../analyzer/link/session';
import type { DeviceInfo } from '../analyzer/plan/device';
import type { Conditions, ScanUpdate } from '../analyzer/plan/scan';
import type { Detection } from '../spectrum/detect/detector';
import type { Density } from '../spectrum/history/density';
import { WaterfallHistory } from '../spectrum/history/waterfall';
import { nearestBin, regrid } from '../spectrum/maths/bins';
import { ScanProcessor, type Frame } from '../spectrum/scanProcessor';
import { framesToSurvey } from '../spectrum/survey/noiseSurvey';
import type { Smoothing } from '../spectrum/trace/smoothing';
import { isSameSpan, type Span } from '../units';
import { FrameTimer } from './frameTimer';
import { HeldLayers } from './heldLayers';
import type { Markers } from './markers';

/** All that decides what is measured. How it is shown is no part of it. */
export interface ScanSettings extends ScanRequest, Smoothing {}

const MEASURED_WITH = [
  'fineResolution',
  'smoothWindow',
  'biasConstant',
  'keepNarrowSignals',
  'steadyFloor',
] as const;

/** The module is left out: it tells analyzers apart. */
export function areSameSettings(a: ScanSettings, b?: ScanSettings): boolean {
  return isSameSpan(a.span, b?.span) && MEASURED_WITH.every((name) => a[name] === b?.[name]);
}

/** What a measurement holds at one moment. */
export interface Results {
  /** Tells one scan from another. */
  scanId?: number;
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
  /** Until a sweep has passed over all of it, it has gaps. */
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
  layers?: HeldLayers;
  /** As they were when it last gave way to another scan. */
  isLong = false;
  wasPaused = false;
  private processor?: ScanProcessor;
  private frame?: Frame;
  private sweptBins?: number;
  private liveBins = 0;
  private conditions?: Conditions;
  private readonly frameTimer = new FrameTimer();
  private detections: readonly Detection[] = [];
  private readonly waterfall = new WaterfallHistory();

  constructor(
    readonly id: number,
    readonly settings: ScanSettings,
    readonly span: Span,
    public markers: Markers,
    readonly startedAt: number,
  ) {}

  get results(): Results {
    const { span, frame, sweptBins, conditions, waterfall } = this;
    return {
      ...{ scanId: this.id, span, frame, sweptBins, conditions, waterfall },
      maxHoldDbm: this.layers?.maxHoldDbm,
      density: this.layers?.density,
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
    this.frame = undefined;
    this.layers = new HeldLayers(freqsHz.length);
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
    if (rawDbm.length === 0) return;

    const isWhole = update.progress === 1;
    const fromBin = Math.min(
      nearestBin(freqsHz, update.freqsHz[update.fromBin]),
      rawDbm.length - 1,
    );
    const { frame, detection } = processor.process(rawDbm, isWhole ? undefined : fromBin);
    this.frame = frame;
    this.sweptBins = !isWhole ? rawDbm.length : fromBin > 0 ? 0 : undefined;
    this.layers?.take(frame.smoothDbm, update.fromBin, rawDbm.length, isWhole);
    if (!isWhole) return;
    this.detections = [...this.detections.slice(1 - framesToSurvey(freqsHz.length)), detection];
    this.waterfall.add(frame.smoothDbm, update.completedAt, this.frameTimer.usualMs);
  }

  /** The frame under way will not be finished. */
  interrupt(isStale: boolean): void {
    if (isStale) this.liveBins = 0;
    this.sweptBins = undefined;
    this.layers?.interrupt();
    this.frameTimer.interrupt();
    this.waterfall.interrupt();
  }
}
