import { emptyMemory, memoryOf } from './detect/binMemory';
import { detect, type Detection } from './detect/detector';
import { findFloor, type Floor } from './floor/noiseFloor';
import { overlaid, type PerBin } from './maths/bins';
import { calmErrorOf, calmTrace, shapeRaggedSignals } from './peaks/calmTrace';
import { findCarriers } from './peaks/carriers';
import { localMaxima } from './peaks/localMaxima';
import { listedPeaks, PeakTracker, type Peak } from './peaks/peakTracker';
import { asPeaks, type Signal, type Trace } from './peaks/signal';
import { findWideSignals } from './peaks/wideSignals';
import { smoothTrace, type Smoothed, type Smoothing } from './trace/smoothing';

/** While a scan's first frame is arriving, its levels stop short of the last bin. */
export interface Frame extends Floor {
  freqsHz: Float64Array;
  rawDbm: Float32Array;
  smoothDbm: Float32Array;
  /** The 20 or fewer that are listed, and all of them. Both in order of frequency. */
  peaks: readonly Peak[];
  allPeaks: readonly Peak[];
  /** Of the peaks of the last few whole frames. */
  recentIds: readonly number[];
}

interface State extends Smoothed {
  detection: Detection;
  calmDbm: Float32Array;
  floor?: Floor;
}

/** How far a bin's neighbours have a say in its level: the CFAR's reach, and then the median's. */
const CONTEXT_BINS = 20;

function emptyState(bins: number): State {
  const detection = { ...emptyMemory(bins), frame: 0 };
  return { detection, smoothDbm: detection.rawDbm, calmDbm: detection.rawDbm, medians: [] };
}

/** Turns one scan's raw levels into its trace, floor and peaks. */
export class ScanProcessor {
  /** As the last whole frame left it, and as it is shown now. */
  private past: State;
  private shown = emptyState(0);
  private readonly tracker: PeakTracker;

  constructor(
    readonly freqsHz: Float64Array,
    private readonly smoothing: Smoothing,
  ) {
    this.past = emptyState(freqsHz.length);
    this.tracker = new PeakTracker(freqsHz, smoothing.keepNarrowSignals);
  }

  /**
   * Takes a frame as far as it has come. Given `newFromBin`, the frame is unfinished: only the bins
   * from there on are worked on, against the last floor, and the next frame's past stays as it is.
   */
  process(sweptDbm: Float32Array, newFromBin?: number): { frame: Frame; detection: Detection } {
    const { past, shown, smoothing, freqsHz } = this;
    const { smoothWindow } = smoothing;
    const isWhole = newFromBin === undefined;
    const rawDbm = overlaid(shown.detection.rawDbm, sweptDbm, 0);
    const first = Math.max(0, (newFromBin ?? 0) - CONTEXT_BINS);
    const from = Math.max(0, first - CONTEXT_BINS);
    const to = Math.min(rawDbm.length, sweptDbm.length + CONTEXT_BINS);
    const part = <Bins extends PerBin>(all: Bins): Bins => all.subarray(from, to) as Bins;
    const renewed = <Bins extends PerBin>(all: Bins, worked: PerBin): Bins =>
      overlaid(all, worked.subarray(first - from, sweptDbm.length - from), first);

    const frame = past.detection.frame + 1;
    const found = detect(
      part(rawDbm),
      frame,
      memoryOf((name) => part(past.detection[name])),
      smoothWindow,
    );
    const detection = { frame, ...memoryOf((name) => renewed(shown.detection[name], found[name])) };
    const smoothed = smoothTrace(found, smoothing, past.medians.map(part));
    const smoothDbm = renewed(shown.smoothDbm, smoothed.smoothDbm);

    const floor = (!isWhole && past.floor) || findFloor(detection, smoothDbm, smoothing);
    const floorDbm = floor.noiseFloorDbm;
    const riseDb = floorDbm - (past.floor ?? floor).noiseFloorDbm;
    const calmed = calmTrace(part(past.calmDbm), riseDb, smoothed.smoothDbm, found, smoothWindow);
    shapeRaggedSignals(calmed, found, floor);
    const calmDbm = renewed(shown.calmDbm, calmed);

    const calmError = calmErrorOf(frame, smoothWindow);
    const signals = this.signalsOf({ ...detection, smoothDbm, calmDbm, calmError, floorDbm });
    const allPeaks = this.tracker.track(asPeaks(signals, floorDbm), floorDbm, isWhole);

    this.shown = { detection, smoothDbm, calmDbm, medians: smoothed.medians, floor };
    if (isWhole) this.past = this.shown;
    const peaks = { allPeaks, peaks: listedPeaks(allPeaks), recentIds: this.tracker.recentIds };
    return { frame: { freqsHz, rawDbm, smoothDbm, ...floor, ...peaks }, detection };
  }

  private signalsOf(trace: Trace): Signal[] {
    if (!this.smoothing.keepNarrowSignals) return localMaxima(trace.smoothDbm, trace.floorDbm);
    const { carriers, isCarrier } = findCarriers(trace);
    return [...carriers, ...findWideSignals(trace, isCarrier)];
  }
}
