import { chooseFloor, FIRST_CHOICE, type Floor } from './floorChoice';
import { findSignals } from './peaks/findSignals';
import { localMaxima } from './peaks/localMaxima';
import { listedPeaks, PeakTracker, type Peak } from './peaks/peakTracker';
import { asPeaks, shifted, type Signal } from './peaks/signal';
import { emptyPast, readFrame, slicePast, type Past, type Reading } from './signalDetector';
import { smoothTrace, type Smoothed, type Smoothing } from './traceSmoother';

/** While a scan's first frame is arriving, its levels stop short of the last bin. */
export interface Frame extends Floor {
  freqsHz: Float64Array;
  rawDbm: Float32Array;
  smoothDbm: Float32Array;
  /** The 20 or fewer that are listed, and all of them. Both in order of frequency. */
  peaks: readonly Peak[];
  allPeaks: readonly Peak[];
}

/** A sub-band is processed with this many bins beside it, so that its own have their context. */
const CONTEXT_BINS = 16;

/** Turns one scan's raw levels into its trace, floor and peaks. */
export class ScanProcessor {
  private reading?: Reading;
  private frame?: Frame;
  private medians: Smoothed['medians'] = [];
  private flooredBins = 0;
  private floorChoice = FIRST_CHOICE;
  private readonly tracker: PeakTracker;

  constructor(
    readonly freqsHz: Float64Array,
    private readonly smoothing: Smoothing,
  ) {
    this.tracker = new PeakTracker(freqsHz, smoothing.keepNarrowSignals);
  }

  /** Takes a whole frame. */
  process(rawDbm: Float32Array): { frame: Frame; reading: Reading } {
    const reading = readFrame(rawDbm, this.reading ?? emptyPast(rawDbm.length));
    const { smoothDbm, medians } = smoothTrace(reading, this.smoothing, this.medians);
    this.reading = reading;
    this.medians = medians;
    return { frame: this.frameOf(reading, smoothDbm, true), reading };
  }

  /**
   * Shows a frame that is still arriving, and whose newest sub-band begins at `fromBin`. It leaves
   * no mark on the whole frames.
   */
  preview(sweptDbm: Float32Array, fromBin: number): Frame {
    const { frame } = this;
    if (frame && this.reading) return this.patch(frame, this.reading, sweptDbm, fromBin);
    // A first frame has no floor yet, so it is worked out afresh each time that the frame doubles.
    if (frame && fromBin > 0 && sweptDbm.length < 1.9 * this.flooredBins) {
      return this.patch(frame, emptyPast(sweptDbm.length), sweptDbm, fromBin);
    }
    this.flooredBins = sweptDbm.length;
    const reading = readFrame(sweptDbm, emptyPast(sweptDbm.length));
    return this.frameOf(reading, smoothTrace(reading, this.smoothing, []).smoothDbm, false);
  }

  private frameOf(reading: Reading, smoothDbm: Float32Array, isWhole: boolean): Frame {
    const { floor, choice } = chooseFloor(reading, smoothDbm, this.smoothing, this.floorChoice);
    if (isWhole) this.floorChoice = choice;
    const signals = this.signalsOf(reading, smoothDbm, floor.noiseFloorDbm);
    const allPeaks = this.tracker.track(signals, floor.noiseFloorDbm, isWhole);
    const levels = { freqsHz: this.freqsHz, rawDbm: reading.rawDbm, smoothDbm };
    return (this.frame = { ...levels, ...floor, allPeaks, peaks: listedPeaks(allPeaks) });
  }

  private signalsOf(reading: Reading, smoothDbm: Float32Array, floorDbm: number): Signal[] {
    const candidates = this.smoothing.keepNarrowSignals
      ? findSignals(reading, smoothDbm, floorDbm)
      : localMaxima(smoothDbm, floorDbm);
    return asPeaks(candidates, floorDbm);
  }

  /** Works only on the newest sub-band and the signals that reach into it. The floor stays. */
  private patch(frame: Frame, past: Past, sweptDbm: Float32Array, fromBin: number): Frame {
    const bins = Math.max(frame.rawDbm.length, sweptDbm.length);
    const [rawDbm, smoothDbm] = [new Float32Array(bins), new Float32Array(bins)];
    rawDbm.set(frame.rawDbm);
    rawDbm.set(sweptDbm);
    smoothDbm.set(frame.smoothDbm);
    // The bins whose trace and peaks are renewed: a median or a signal may straddle the seam.
    let [first, end] = [Math.max(0, fromBin - CONTEXT_BINS / 2), sweptDbm.length];
    for (const { signal } of frame.allPeaks) {
      if (signal.first < first && signal.last >= first) first = signal.first;
      if (signal.first < end && signal.last >= end) end = signal.last + 1;
    }
    const [from, to] = [Math.max(0, first - CONTEXT_BINS), Math.min(bins, end + CONTEXT_BINS)];
    const reading = readFrame(rawDbm.subarray(from, to), slicePast(past, from, to));
    const medians = this.medians.map((levels) => levels.subarray(from, to));
    const patch = smoothTrace(reading, this.smoothing, medians).smoothDbm;
    smoothDbm.set(patch.subarray(first - from, sweptDbm.length - from), first);

    const isRenewed = ({ centre }: Signal): boolean => centre >= first - 0.5 && centre < end - 0.5;
    const signals = this.signalsOf(reading, patch, frame.noiseFloorDbm)
      .map((signal) => shifted(signal, from))
      .filter(isRenewed);
    const allPeaks = [
      ...frame.allPeaks.filter(({ signal }) => signal.centre < first - 0.5),
      ...this.tracker.track(signals, frame.noiseFloorDbm, false),
      ...frame.allPeaks.filter(({ signal }) => signal.centre >= end - 0.5),
    ];
    return (this.frame = { ...frame, rawDbm, smoothDbm, allPeaks, peaks: listedPeaks(allPeaks) });
  }
}
