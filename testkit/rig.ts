import type { AnalyzerLink } from '../src/services/analyzer/link/link';
import type { ConnectionState } from '../src/services/analyzer/link/linkStates';
import type { LinkError } from '../src/services/analyzer/linkErrors';
import type { DeviceInfo } from '../src/services/analyzer/plan/device';
import { LiveScan, NO_SCAN, type ScanSnapshot } from '../src/services/scan/liveScan';
import type { ScanSettings } from '../src/services/scan/measurement';
import { FramedPort } from '../src/services/serial/serialPort';
import type { Frame } from '../src/services/spectrum/scanProcessor';
import { StandIn } from '../src/services/standIn/standIn';
import { DEFAULT_SAVED_STATE, scanSettingsOf } from '../src/store/saved/savedState';
import { AppTimers } from './appTimers';
import { VirtualClock } from './virtualClock';

export interface TimedFrame extends Frame {
  completedAt: number;
}

const PATIENCE_MS = 120_000;

/** The app's own live scan on the stand-in's bytes, in virtual time. */
export class Rig {
  readonly clock = new VirtualClock();
  readonly standIn = new StandIn(this.clock);
  readonly timers = new AppTimers(this.clock);
  readonly scan: LiveScan;
  readonly states: ConnectionState[] = [];
  settings: ScanSettings;
  snapshot = NO_SCAN;
  device?: DeviceInfo;
  floods = 0;
  /** Sees every frame, unfinished ones included. */
  onFrame: (frame: TimedFrame, isWhole: boolean) => void = () => undefined;
  private wholeFrame?: TimedFrame;

  /** Takes the settings that differ from the app's defaults. */
  constructor(settings: Partial<ScanSettings> = {}) {
    this.settings = { ...scanSettingsOf(DEFAULT_SAVED_STATE.lastConfig), ...settings };
    this.scan = new LiveScan(new FramedPort(this.standIn), this.timers, this.settings, {
      onSnapshot: (snapshot) => this.take(snapshot),
      onDevice: (device) => (this.device = device),
      onSetAside: () => undefined,
      onFlood: () => this.floods++,
    });
  }

  get link(): AnalyzerLink {
    return this.scan.link;
  }

  get state(): ConnectionState {
    return this.snapshot.connection;
  }

  get error(): LinkError | undefined {
    return this.snapshot.error;
  }

  /** As Apply does. */
  restart(change: Partial<ScanSettings>): void {
    this.settings = { ...this.settings, ...change };
    this.scan.restart(this.settings);
  }

  /** As Android does it, with the app's timers stopped meanwhile. */
  setOnScreen(isOnScreen: boolean): void {
    if (isOnScreen) this.timers.resume();
    this.link.setForeground(isOnScreen);
    if (!isOnScreen) this.timers.stop();
  }

  /** The app's thread stands still, and then fires its timers before it reads what has piled up. */
  async stall(ms: number): Promise<void> {
    this.timers.stop();
    this.standIn.hold(true);
    await this.clock.run(ms);
    this.timers.resume();
    this.standIn.hold(false);
  }

  /** Throws when the link comes to an error or stays silent instead. */
  async nextFrame(): Promise<TimedFrame> {
    const [before, { error }] = [this.wholeFrame, this];
    const hasFailed = (): boolean => this.error !== undefined && this.error !== error;
    await this.clock.run(PATIENCE_MS, () => this.wholeFrame !== before || hasFailed());
    if (this.wholeFrame && this.wholeFrame !== before) return this.wholeFrame;
    throw new Error(this.error?.text ?? `No frame came, and the link is ${this.state}`);
  }

  /** Whether a whole frame comes within `ms`, whatever errors show meanwhile. */
  async heals(ms: number): Promise<boolean> {
    const before = this.wholeFrame;
    await this.clock.run(ms, () => this.wholeFrame !== before);
    return this.wholeFrame !== before && this.state === 'scanning';
  }

  private take(snapshot: ScanSnapshot): void {
    const before = this.snapshot;
    this.snapshot = snapshot;
    if (snapshot.connection !== before.connection) this.states.push(snapshot.connection);
    if (!snapshot.frame || snapshot.frame === before.frame) return;
    const frame = { ...snapshot.frame, completedAt: this.clock.now() };
    const isWhole = snapshot.wholeFrames > before.wholeFrames;
    if (isWhole) this.wholeFrame = frame;
    this.onFrame(frame, isWhole);
  }
}
