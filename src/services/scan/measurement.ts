import type { DeviceInfo } from '../analyzer/device';
import type { ScanUpdate } from '../analyzer/scan';
import type { ScanRequest } from '../analyzer/session';
import { regrid } from '../spectrum/bins';
import { Density } from '../spectrum/density';
import { holdMaximum } from '../spectrum/maxHold';
import { framesToSurvey } from '../spectrum/noiseSurvey';
import { ScanProcessor, type Frame } from '../spectrum/scanProcessor';
import type { Reading } from '../spectrum/signalDetector';
import type { Smoothing } from '../spectrum/traceSmoother';
import { WaterfallHistory } from '../spectrum/waterfallHistory';
import type { Span } from '../units';
import type { Marker } from './markers';

/** All that decides what is measured. How it is shown is no part of it. */
export interface ScanSettings extends ScanRequest, Smoothing {}

export type Undo = () => void;

/** What a measurement holds at one moment. */
export interface Results {
  span?: Span;
  /** The scan's grid of bins, known once it has begun on an analyzer. */
  freqsHz?: Float64Array;
  frame?: Frame;
  /** How far the frame under way has come. Absent between frames. */
  sweptBins?: number;
  wholeFrames: number;
  maxHoldDbm?: Float32Array;
  /** These two grow in place, with `wholeFrames`. */
  density?: Density;
  waterfall?: WaterfallHistory;
  /** The last whole frames, oldest first: enough to survey the noise or try other smoothing. */
  readings: readonly Reading[];
  markers: readonly Marker[];
}

/** One scan, and everything that it has built up on its one grid of bins. */
export class Measurement {
  /** What it runs on, once it has begun. */
  device?: DeviceInfo;
  private processor?: ScanProcessor;
  private frame?: Frame;
  private sweptBins?: number;
  private maxHoldDbm?: Float32Array;
  private density?: Density;
  private readings: readonly Reading[] = [];
  private readonly waterfall = new WaterfallHistory();

  constructor(
    readonly settings: ScanSettings,
    readonly span: Span,
    public markers: readonly Marker[],
    readonly startedAt: number,
  ) {}

  get results(): Results {
    const { span, frame, sweptBins, maxHoldDbm, density, waterfall, readings, markers } = this;
    const freqsHz = this.processor?.freqsHz;
    const wholeFrames = waterfall.total;
    const layers = { maxHoldDbm, density, waterfall };
    return { span, freqsHz, frame, sweptBins, wholeFrames, ...layers, readings, markers };
  }

  /** The grid follows what the analyzer proves to sweep, until a whole frame has fixed it. */
  useGrid(freqsHz: Float64Array): ScanProcessor {
    const { processor } = this;
    if (processor && (processor.freqsHz === freqsHz || this.waterfall.total > 0)) return processor;
    this.frame = this.maxHoldDbm = undefined;
    return (this.processor = new ScanProcessor(freqsHz, this.settings));
  }

  /** True when the update changed the frame. */
  take(update: ScanUpdate): boolean {
    const processor = this.useGrid(update.freqsHz);
    const { freqsHz } = processor;
    const isOnGrid = update.freqsHz === freqsHz;
    const rawDbm = isOnGrid ? update.rawDbm : regrid(update.rawDbm, update.freqsHz, freqsHz);
    if (!update.isWhole) {
      this.sweptBins = rawDbm.length;
      if (this.waterfall.total > 0) return false;
      this.frame = processor.preview(rawDbm, update.fromBin);
      return true;
    }
    const { frame, reading } = processor.process(rawDbm);
    const { smoothDbm } = (this.frame = frame);
    this.readings = [...this.readings.slice(1 - framesToSurvey(freqsHz.length)), reading];
    this.sweptBins = undefined;
    this.maxHoldDbm = holdMaximum(this.maxHoldDbm, smoothDbm);
    (this.density ??= new Density(freqsHz.length)).add(smoothDbm);
    this.waterfall.add(smoothDbm, update.completedAt);
    return true;
  }

  /** Its Undo keeps what was measured meanwhile too. */
  resetMaxHold(): Undo {
    const { maxHoldDbm } = this;
    this.maxHoldDbm = undefined;
    return () => (this.maxHoldDbm = holdMaximum(maxHoldDbm, this.maxHoldDbm));
  }

  resetDensity(): Undo {
    const { density } = this;
    this.density = undefined;
    return () =>
      (this.density = (density && this.density?.plus(density)) ?? density ?? this.density);
  }
}
