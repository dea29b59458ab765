import { quantise, type AmplitudeWindow } from './amplitude';
import { Density } from './density';
import { STEADY_FRAMES } from './floorSteadier';
import { holdMaximum, type MaxHold } from './maxHold';
import { PeakTracker, type Peak } from './peaks';
import { SignalDetector, type Reading } from './signalDetector';
import { TraceSmoother, type Smoothing, type Trace } from './traceSmoother';
import { WaterfallHistory } from './waterfallHistory';

export interface RawFrame {
  freqsHz: Float64Array;
  rawDbm: Float32Array;
  completedAt: number;
}

export interface Frame extends RawFrame, Trace {
  peaks: Peak[];
}

export interface ProcessingSettings extends Smoothing, AmplitudeWindow {
  waterfallRows: number;
}

/** Everything that one scan builds up, frame by frame, on one set of bins. */
export class ScanProcessor {
  maxHold?: MaxHold;
  density: Density;
  readonly waterfall: WaterfallHistory;
  /** As many of the newest readings as a trace can depend on, oldest first. */
  readings: readonly Reading[] = [];
  private readonly detector: SignalDetector;
  private readonly smoother: TraceSmoother;
  private readonly peaks = new PeakTracker();

  constructor(
    readonly freqsHz: Float64Array,
    private readonly settings: ProcessingSettings,
  ) {
    this.detector = new SignalDetector(freqsHz.length);
    this.smoother = new TraceSmoother(settings);
    this.density = new Density(freqsHz.length);
    this.waterfall = new WaterfallHistory(settings.waterfallRows);
  }

  process({ rawDbm, completedAt }: RawFrame): Frame {
    const { freqsHz } = this;
    const reading = this.detector.read(rawDbm);
    const trace = this.smoother.smooth(reading);
    const levels = quantise(trace.smoothDbm, this.settings);
    this.readings = [...this.readings.slice(1 - STEADY_FRAMES), reading];
    this.maxHold = holdMaximum(this.maxHold, trace.smoothDbm, completedAt);
    this.density.add(levels);
    this.waterfall.add({ completedAt, levels });
    return { freqsHz, rawDbm, completedAt, ...trace, peaks: this.peaks.track(freqsHz, trace) };
  }

  resetMaxHold(): void {
    this.maxHold = undefined;
  }

  resetDensity(): void {
    this.density = new Density(this.freqsHz.length);
  }
}

/** The trace of a frame that is still arriving. It leaves no mark on the scan. */
export function processPartialFrame(partial: RawFrame, smoothing: Smoothing): Frame {
  const reading = new SignalDetector(partial.rawDbm.length).read(partial.rawDbm);
  return { ...partial, ...new TraceSmoother(smoothing).smooth(reading), peaks: [] };
}
