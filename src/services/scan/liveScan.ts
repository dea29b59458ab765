import { AnalyzerLink, type LinkStatus } from '../analyzer/link/link';
import { isRunning } from '../analyzer/link/linkStates';
import type { SerialPort } from '../analyzer/link/serialPort';
import type { DeviceInfo } from '../analyzer/plan/device';
import type { ScanUpdate } from '../analyzer/plan/scan';
import type { Clock } from '../clock';
import { isSameSpan, type Span } from '../units';
import type { Layer } from './heldLayers';
import { markersWithin, type Markers } from './markers';
import { areSameSettings, Measurement, type Results, type ScanSettings } from './measurement';

export interface ScanSnapshot extends Results, LinkStatus {}

export interface ScanListener {
  onSnapshot(snapshot: ScanSnapshot): void;
  /** A scan begins or resumes, on the unit's own span if it cannot reach the one asked for. */
  onDevice(device: DeviceInfo, span: Span): void;
  /** More than 50 malformed lines in 10 s. */
  onFlood(): void;
  /** An analyzer began a scan in place of a long one. */
  onSetAside(undo: ScanUndo): void;
}

export interface Undo {
  run(): void;
  /** False for good once it would do nothing. */
  canRun(): boolean;
}

/** Brings a long scan back, with the settings that it ran under. */
export interface ScanUndo extends Undo {
  settings: ScanSettings;
}

export const NO_SCAN: ScanSnapshot = {
  connection: 'disconnected',
  isUnstable: false,
  liveBins: 0,
  wholeFrames: 0,
  detections: [],
  markers: [],
};

const WORTH_AN_UNDO_MS = 30_000;
const MAX_SCANS = 5;

const analyzerOf = (device?: DeviceInfo): string =>
  [device?.model, device?.module, device?.firmware].join();

/** The one owner of the live scan: the link, and what has been measured through it. */
export class LiveScan {
  readonly link: AnalyzerLink;
  private status: LinkStatus = { connection: 'disconnected', isUnstable: false };
  /** The scan on screen, and then those set aside, for an Undo or for an analyzer that returns. */
  private scans: Measurement[] = [];
  private lastId = 0;

  constructor(
    port: SerialPort,
    private readonly clock: Clock,
    private settings: ScanSettings,
    private readonly listener: ScanListener,
  ) {
    this.link = new AnalyzerLink(
      port,
      clock,
      {
        onStatus: (status) => this.takeStatus(status),
        onScan: (device, span, freqsHz) => this.begin(device, span, freqsHz),
        onUpdate: (update) => this.take(update),
        onFlood: () => listener.onFlood(),
      },
      settings,
    );
  }

  get snapshot(): ScanSnapshot {
    const results = this.current?.results;
    // A frame time says that frames are coming.
    const frameMs = results?.liveBins ? results.frameMs : undefined;
    return { ...NO_SCAN, ...results, frameMs, ...this.status };
  }

  /** False while new settings wait for an analyzer, and a frozen scan stays up. */
  get showsItsSettings(): boolean {
    return !this.current || areSameSettings(this.current.settings, this.settings);
  }

  /** Starts a new scan: now, or as soon as there is an analyzer to run it on. */
  restart(settings: ScanSettings): ScanUndo | undefined {
    const { current } = this;
    const { connection } = this.status;
    const hasAnalyzer = isRunning(connection) || connection === 'paused';
    // The span that was asked for may be out of the analyzer's reach, and then stays so.
    const span =
      current && isSameSpan(current.settings.span, settings.span) ? current.span : settings.span;
    this.settings = settings;
    let undo: ScanUndo | undefined;
    if (span && (hasAnalyzer || !current?.results.frame)) {
      this.show(this.newScan(span));
      undo = this.undoTo(current);
    }
    this.link.restartScan(settings);
    this.publish();
    return undo;
  }

  reset(layer: Layer): Undo {
    const { current } = this;
    const undo = current?.layers?.reset(layer);
    this.publish();
    return {
      run: () => {
        undo?.();
        this.publish();
      },
      canRun: () => undo !== undefined && this.current === current,
    };
  }

  changeMarkers(change: (markers: Markers) => Markers): void {
    if (this.current) this.current.markers = change(this.current.markers);
    this.publish();
  }

  private get current(): Measurement | undefined {
    return this.scans[0];
  }

  private newScan(span: Span): Measurement {
    const markers = markersWithin(this.current?.markers ?? [], span);
    return new Measurement(++this.lastId, this.settings, span, markers, this.clock.now());
  }

  /** Of the others, it keeps each analyzer's latest, and the long ones. */
  private show(scan: Measurement): void {
    const { current } = this;
    if (current && current !== scan) {
      current.isLong =
        current.results.frame !== undefined &&
        this.clock.now() - current.startedAt >= WORTH_AN_UNDO_MS;
      current.wasPaused = this.status.connection === 'paused';
    }
    current?.interrupt(true);
    const others = this.scans.filter((it) => it !== scan);
    const kept = others.filter((it) => it.isLong || (it.device && it === this.latestOn(it.device)));
    this.scans = [scan, ...kept].slice(0, MAX_SCANS);
  }

  private latestOn(device: DeviceInfo): Measurement | undefined {
    return this.scans.find((it) => analyzerOf(it.device) === analyzerOf(device));
  }

  /** There is a way back if a long scan, on any analyzer, ran under the settings of the one just left. */
  private undoTo(left?: Measurement): ScanUndo | undefined {
    const isWorthIt = (it: Measurement): boolean =>
      it.isLong && areSameSettings(it.settings, left?.settings);
    const scan = this.scans.slice(1).find(isWorthIt);
    if (!scan) return undefined;
    return {
      settings: scan.settings,
      canRun: () => this.scans.indexOf(scan) > 0,
      run: () => {
        const { current } = this;
        this.settings = scan.settings;
        this.show(scan);
        this.link.restartScan({ ...scan.settings, module: scan.device?.module });
        if (scan.wasPaused) this.link.pause();
        this.publish();
        this.offerUndoTo(current);
      },
    };
  }

  private offerUndoTo(left?: Measurement): void {
    const undo = this.undoTo(left);
    if (undo) this.listener.onSetAside(undo);
  }

  /** An analyzer resumes its latest scan if the settings are still the same, or else starts anew. */
  private begin(device: DeviceInfo, span: Span, freqsHz: Float64Array): void {
    if (!this.settings.span) {
      this.settings = { ...this.settings, span, module: device.otherModule && device.module };
    }
    const { current } = this;
    const own = current && !current.device ? current : this.latestOn(device);
    const fits = own && isSameSpan(own.span, span) && areSameSettings(own.settings, this.settings);
    const scan = fits ? own : this.newScan(span);
    scan.device = device;
    this.show(scan);
    scan.useGrid(freqsHz);
    this.listener.onDevice(device, span);
    this.publish();
    // Another analyzer under the same settings takes nothing away: the first resumes when it is back.
    const left = [own, current].find(
      (it) => it?.isLong && !areSameSettings(it.settings, this.settings),
    );
    if (!fits) this.offerUndoTo(left);
  }

  private take(update: ScanUpdate): void {
    this.current?.take(update);
    this.publish();
  }

  private takeStatus(status: LinkStatus): void {
    const { connection } = status;
    const before = this.status.connection;
    // A paused trace stays in colour, and is old from the moment that the scan goes on.
    if (connection !== before) this.current?.interrupt(connection !== 'paused');
    this.status = status;
    this.publish();
  }

  private publish(): void {
    this.listener.onSnapshot(this.snapshot);
  }
}
