import { STEADY_FRAMES } from './floorSteadier';
import { PeakTracker, type Peak } from './peaks';
import { SignalDetector, type Reading } from './signalDetector';
import { TraceSmoother, type Smoothing, type Trace } from './traceSmoother';

/** While a scan's first frame is arriving, its levels stop short of the last bin. */
export interface Frame extends Trace {
  freqsHz: Float64Array;
  rawDbm: Float32Array;
  peaks: Peak[];
}

/** Turns one scan's raw levels into its trace, floor and peaks. */
export class ScanProcessor {
  /** As many of the newest readings as a trace can depend on, oldest first. */
  readings: readonly Reading[] = [];
  private readonly detector: SignalDetector;
  private readonly smoother: TraceSmoother;
  private readonly peaks = new PeakTracker();

  constructor(
    readonly freqsHz: Float64Array,
    private readonly smoothing: Smoothing,
  ) {
    this.detector = new SignalDetector(freqsHz.length);
    this.smoother = new TraceSmoother(smoothing);
  }

  process(rawDbm: Float32Array): Frame {
    const { freqsHz } = this;
    const reading = this.detector.read(rawDbm);
    const trace = this.smoother.smooth(reading);
    this.readings = [...this.readings.slice(1 - STEADY_FRAMES), reading];
    return { freqsHz, rawDbm, ...trace, peaks: this.peaks.track(freqsHz, trace) };
  }

  /** The trace of a frame that is still arriving. It leaves no mark on the scan. */
  preview(rawDbm: Float32Array): Frame {
    const reading = new SignalDetector(rawDbm.length).read(rawDbm);
    const trace = new TraceSmoother(this.smoothing).smooth(reading);
    return { freqsHz: this.freqsHz, rawDbm, ...trace, peaks: [] };
  }
}
