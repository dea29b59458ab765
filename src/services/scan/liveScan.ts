import type { DeviceInfo } from '../analyzer/device';
import { AnalyzerLink, type LinkStatus } from '../analyzer/link';
import { isRunning } from '../analyzer/linkStates';
import type { ScanUpdate } from '../analyzer/scan';
import type { Clock } from '../clock';
import type { SerialPort } from '../serial/serialPort';
import { isSameSpan, type Span } from '../units';
import { markersWithin, type Markers } from './markers';
import { Measurement, type Results, type ScanSettings, type Undo } from './measurement';

export interface ScanSnapshot extends Results, LinkStatus {}

export interface ScanListener {
  onSnapshot(snapshot: ScanSnapshot): void;
  /** A scan begins or resumes, on the unit's own span if it cannot reach the one asked for. */
  onDevice(device: DeviceInfo, span: Span): void;
  /** More than 50 malformed lines in 10 s. */
  onFlood(): void;
}

/** Is told that a long scan gave way to a new one, and how to bring it back. */
export type OnSetAside = (settings: ScanSettings, undo: Undo) => void;

export const NO_SCAN: ScanSnapshot = {
  connection: 'disconnected',
  isUnstable: false,
  liveBins: 0,
  wholeFrames: 0,
  detections: [],
  markers: [],
};

const WORTH_AN_UNDO_MS = 30_000;

const analyzerOf = ({ model, module, firmware }: DeviceInfo): string =>
  [model, module, firmware].join();

/** The one owner of the live scan: the link, and what has been measured through it. */
export class LiveScan {
  readonly link: AnalyzerLink;
  private status: LinkStatus = { connection: 'disconnected', isUnstable: false };
  private current?: Measurement;
  /** Each analyzer's scan since the last restart, which resumes when that analyzer is back. */
  private readonly byAnalyzer = new Map<string, Measurement>();
  /** Present while a restart waits for an analyzer, and the frozen scan stays up. */
  private dueRestart?: OnSetAside;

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
    return { ...NO_SCAN, ...this.current?.results, ...this.status };
  }

  /** Starts a new scan: now, or as soon as there is an analyzer to run it on. */
  restart(settings: ScanSettings, onSetAside: OnSetAside): void {
    const { span = this.current?.span } = settings;
    const { connection } = this.status;
    const hasAnalyzer = isRunning(connection) || connection === 'paused';
    this.settings = settings;
    this.byAnalyzer.clear();
    if (span && (hasAnalyzer || !this.current?.results.frame)) {
      this.replace(this.newMeasurement(span), onSetAside);
    } else {
      this.dueRestart = onSetAside;
    }
    this.link.restartScan(settings);
  }

  reset(layer: 'maxHold' | 'density'): Undo {
    const undo = layer === 'maxHold' ? this.current?.resetMaxHold() : this.current?.resetDensity();
    this.publish();
    return () => {
      undo?.();
      this.publish();
    };
  }

  changeMarkers(change: (markers: Markers) => Markers): void {
    if (this.current) this.current.markers = change(this.current.markers);
    this.publish();
  }

  private newMeasurement(span: Span): Measurement {
    const markers = markersWithin(this.current?.markers ?? [], span);
    return new Measurement(this.settings, span, markers, this.clock.now());
  }

  private replace(next: Measurement, onSetAside: OnSetAside): void {
    const before = this.current;
    before?.interrupt(true);
    this.current = next;
    this.dueRestart = undefined;
    this.publish();
    if (!before?.results.frame || this.clock.now() - before.startedAt < WORTH_AN_UNDO_MS) return;
    onSetAside(before.settings, () => {
      this.settings = before.settings;
      this.replace(before, onSetAside);
      this.link.restartScan({ ...before.settings, module: before.device?.module });
    });
  }

  /** The same analyzer on the same span resumes its scan. Anything else starts a new one. */
  private begin(device: DeviceInfo, span: Span, freqsHz: Float64Array): void {
    if (!this.settings.span) {
      this.settings = { ...this.settings, span, module: device.otherModule && device.module };
    }
    if (this.dueRestart) this.replace(this.newMeasurement(span), this.dueRestart);

    const analyzer = analyzerOf(device);
    const isOwn = (it?: Measurement): boolean =>
      it !== undefined && analyzerOf(it.device ?? device) === analyzer && isSameSpan(it.span, span);
    const known = [this.current, this.byAnalyzer.get(analyzer)];
    this.current?.interrupt(true);
    const measurement = (this.current = known.find(isOwn) ?? this.newMeasurement(span));
    this.byAnalyzer.set(analyzer, measurement);
    measurement.device = device;
    measurement.useGrid(freqsHz);
    this.listener.onDevice(device, span);
    this.publish();
  }

  private take(update: ScanUpdate): void {
    this.current?.take(update);
    this.publish();
  }

  private takeStatus(status: LinkStatus): void {
    const { connection } = status;
    const isResumed = this.status.connection === 'paused' && connection !== 'paused';
    // A paused trace stays in colour, and is old from the moment that the scan goes on.
    if (!isRunning(connection) || isResumed) this.current?.interrupt(connection !== 'paused');
    this.status = status;
    this.publish();
  }

  private publish(): void {
    this.listener.onSnapshot(this.snapshot);
  }
}
