import type { Clock } from '../clock';
import type { SerialPort } from '../serial/serialPort';
import { LINK_ERRORS, type LinkError } from './linkErrors';
import { MalformedCounter } from './malformedCounter';
import { parseMessage } from './messages';
import { Session, type Legacy, type ScanRequest, type SessionListener } from './session';

export type ConnectionState =
  | 'disconnected'
  | 'permissionPending'
  | 'connecting'
  | 'configuring'
  | 'scanning'
  | 'paused'
  | 'error';

export interface LinkListener extends Pick<SessionListener, 'onScan' | 'onUpdate'> {
  onState(state: ConnectionState, error?: LinkError): void;
  onFlood(): void;
}

const BAUD = 500_000;

/** The connection's states, from the plug to a running session. */
export class AnalyzerLink {
  readonly malformed = new MalformedCounter();
  private state: ConnectionState = 'disconnected';
  private error?: LinkError;
  private session?: Session;
  private legacy: Legacy = {};
  /** Raised whenever the connection is dropped, so that steps still under way give up. */
  private generation = 0;
  private isForeground = true;
  private isHandingBack = false;
  private isPausedByUser = false;
  private isAskingPermission = false;

  constructor(
    private readonly port: SerialPort,
    private readonly clock: Clock,
    private readonly listener: LinkListener,
    private request: ScanRequest,
  ) {
    port.onLine((line) => this.hear(line));
    port.onAttach(() => {
      if (this.state === 'disconnected' || this.state === 'error') this.connect();
    });
    port.onDetach(() => {
      this.isPausedByUser = false;
      this.drop();
      this.setState('disconnected');
    });
  }

  /** Starts over with whatever is plugged in. `isUserAction` lets a browser show its port chooser. */
  connect(isUserAction = false): void {
    this.drop();
    const { generation } = this;
    if (!this.isForeground) return this.setState('disconnected');
    this.open(isUserAction, () => generation !== this.generation).catch(() => {
      if (generation === this.generation) this.setState('error', LINK_ERRORS.cannotOpen);
    });
  }

  pause(): void {
    if (this.state !== 'scanning') return;
    this.isPausedByUser = true;
    this.session?.pause();
    this.setState('paused');
  }

  play(): void {
    if (this.state !== 'paused') return;
    this.isPausedByUser = false;
    this.setState('scanning');
    this.session?.play();
  }

  restartScan(request: ScanRequest): void {
    this.request = request;
    this.isPausedByUser = false;
    if (this.session) this.session.restart(request);
    else if (this.state === 'error' && this.error !== LINK_ERRORS.denied) this.connect();
  }

  /** Leaving the screen is the last moment that Android offers to put the analyzer back. */
  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.session?.holdTimers(!isForeground);
    // The permission prompt itself sends the app to the background.
    if (this.isHandingBack || this.isAskingPermission || this.state === 'error') return;
    if (isForeground) this.connect();
    else this.handBack();
  }

  private async open(isUserAction: boolean, isStale: () => boolean): Promise<void> {
    const [id] = await this.port.list(isUserAction);
    if (isStale()) return;
    if (id === undefined) return this.setState('disconnected');

    this.setState('permissionPending');
    this.isAskingPermission = true;
    const isGranted = await this.port.requestPermission(id).catch(() => false);
    if (isStale()) return;
    this.isAskingPermission = false;
    if (!isGranted) return this.setState('error', LINK_ERRORS.denied);

    this.setState('connecting');
    if (!this.isForeground) return;
    await this.port.open(BAUD);
    if (isStale()) return;
    this.setState('configuring');
    this.session = this.createSession();
    this.session.play();
  }

  private createSession(): Session {
    const listener: SessionListener = {
      onScan: (device, span, freqsHz) => {
        this.listener.onScan(device, span, freqsHz);
        if (!this.request.span) this.request = { ...this.request, span, module: device.module };
        this.setState('scanning');
        if (this.isPausedByUser) this.pause();
      },
      onLive: (isLive) => {
        if (this.session) this.setState(isLive ? 'scanning' : 'configuring');
      },
      onUpdate: (update) => this.listener.onUpdate(update),
      onFailure: (error) => {
        this.endSession();
        this.setState('error', error);
      },
    };
    const write = (bytes: Uint8Array): Promise<void> => this.port.write(bytes);
    return new Session(write, this.clock, listener, this.request, this.legacy);
  }

  private hear(line: Uint8Array): void {
    const message = parseMessage(line);
    if (this.session) {
      if (message.kind === 'malformed' && this.malformed.count(this.clock.now())) {
        this.listener.onFlood();
      }
      this.session.hear(message);
    } else if (this.error === LINK_ERRORS.noResponse && message.kind === 'configuration') {
      // The port stays open after silence, so a unit that is switched on late is picked up.
      this.connect();
    }
  }

  /** Ends in `connect`, which closes the port and reopens it only if the app is back on screen. */
  private handBack(): void {
    const { session, generation } = this;
    if (!session) return this.connect();
    if (this.isHandingBack) return;
    this.isHandingBack = true;
    this.setState('configuring');
    session.handBack(() => {
      if (generation === this.generation) this.connect();
    });
  }

  private endSession(): void {
    this.legacy = this.session?.end() ?? this.legacy;
    this.session = undefined;
  }

  private drop(): void {
    this.generation++;
    this.isHandingBack = false;
    this.isAskingPermission = false;
    this.endSession();
    // A port that is already gone cannot be closed, and need not be.
    this.port.close().catch(() => undefined);
  }

  private setState(state: ConnectionState, error?: LinkError): void {
    if (state === this.state && error === this.error) return;
    this.state = state;
    this.error = error;
    this.listener.onState(state, error);
  }
}
