import type { Cancel, Clock } from '../../clock';
import type { SerialPort } from './serialPort';
import { ConnectionLog, type ConnectionReport } from './connectionLog';
import { LineQuality } from './lineQuality';
import type { LinkError } from '../linkErrors';
import {
  connectionOf,
  errorOf,
  FIRST_STATE,
  hasSession,
  transition,
  type ConnectionState,
  type LinkEvent,
  type Phase,
} from './linkStates';
import { parseMessage } from '../wire/messages';
import { Session, type Continuity, type ScanRequest, type SessionListener } from './session';

export interface LinkStatus {
  connection: ConnectionState;
  error?: LinkError;
  /** Damage is costing sweeps. */
  isUnstable: boolean;
}

export interface LinkListener extends Pick<SessionListener, 'onScan' | 'onUpdate'> {
  onStatus(status: LinkStatus): void;
  /** More than 50 malformed lines in 10 s. */
  onFlood(): void;
}

const BAUD = 500_000;
const REOPEN_MS = 2000;
/** Long enough to put both modules of a combo back. */
const HAND_BACK_LIMIT_MS = 20_000;

/** Runs the state machine of `linkStates`: feeds it events, and does what each phase calls for. */
export class AnalyzerLink {
  readonly quality = new LineQuality();
  private readonly log: ConnectionLog;
  private readonly kept: Continuity;
  private state = FIRST_STATE;
  private session?: Session;
  private cancelReopen?: Cancel;

  constructor(
    private readonly port: SerialPort,
    private readonly clock: Clock,
    private readonly listener: LinkListener,
    request: ScanRequest,
  ) {
    this.kept = { request };
    this.log = new ConnectionLog(clock);
    port.onLine((line) => this.hear(line));
    port.onAttach(() => this.dispatch({ kind: 'attached' }));
    port.onDetach(() => this.dispatch({ kind: 'detached' }));
    port.onFailure((cause) => {
      this.log.fault('Reading', cause);
      this.dispatch({ kind: 'readFailed' });
    });
  }

  /** Looks for an analyzer. `isUserAction` lets a browser show its port chooser. */
  connect(isUserAction = false): void {
    this.dispatch({ kind: 'retry', mayPrompt: isUserAction });
  }

  pause(): void {
    this.dispatch({ kind: 'pause' });
  }

  play(): void {
    this.dispatch({ kind: 'play' });
  }

  restartScan(request: ScanRequest): void {
    Object.assign(this.kept, { request, module: undefined, scan: undefined });
    const { isPaused, isOnScreen } = this.state;
    this.dispatch({ kind: 'restart' });
    if (isOnScreen && !isPaused) this.session?.play();
  }

  /** Leaving the screen is the last moment that Android offers to put the analyzer back. */
  setForeground(isForeground: boolean): void {
    this.dispatch({ kind: isForeground ? 'returned' : 'left' });
    const { phase } = this.state;
    // Android's own dialog for a new device grants access too, and says nothing to the app.
    if (!isForeground || (phase.kind !== 'asking' && phase.kind !== 'denied')) return;
    this.during(phase, 'Checking permission', this.port.hasPermission(phase.id), (isGranted) => {
      if (isGranted) this.dispatch({ kind: 'granted' });
    });
  }

  report(): ConnectionReport {
    return this.log.report(this.port.unfinishedLine());
  }

  private dispatch(event: LinkEvent): void {
    const before = this.state;
    const after = (this.state = transition(before, event));
    if (after === before) return;
    const { phase, isPaused } = after;
    this.log.state(event.kind, phase.kind, errorOf(phase));
    if (!hasSession(phase)) this.quality.forgetLosses();
    this.publish();
    if (phase !== before.phase) this.enter(phase);
    if (isPaused === before.isPaused || phase.kind === 'handingBack') return;
    if (isPaused) this.session?.pause();
    else this.session?.play();
  }

  private enter(phase: Phase): void {
    const { port } = this;
    this.cancelReopen?.();
    if (!hasSession(phase)) {
      this.session?.pause();
      this.session = undefined;
    }
    switch (phase.kind) {
      case 'absent':
      case 'away':
        return this.close();
      case 'looking':
        this.close();
        return this.during(phase, 'Listing devices', this.look(phase.mayPrompt), (found) => {
          this.dispatch(found ? { kind: 'found', id: found.id } : { kind: 'notFound' });
          if (found?.isGranted) this.dispatch({ kind: 'granted' });
        });
      case 'asking':
        return this.during(
          phase,
          'Asking permission',
          port.requestPermission(phase.id),
          (isGranted) => this.dispatch({ kind: isGranted ? 'granted' : 'denied' }),
        );
      case 'opening':
        return this.open(phase);
      case 'blocked':
        this.close();
        this.cancelReopen = this.clock.after(REOPEN_MS, () => this.open(phase));
        return;
      case 'configuring':
        if (this.session) return;
        this.session = this.createSession();
        return this.state.isPaused ? undefined : this.session.play();
      case 'handingBack':
        // With a silent unit nothing would wake the app again, since its timers have stopped.
        port.closeAfter(HAND_BACK_LIMIT_MS).catch((cause) => this.log.fault('Closing', cause));
        return this.session?.handBack();
    }
  }

  /** Takes up the result of some work, or nothing if it failed, unless the link has moved on. */
  private during<Result>(
    phase: Phase,
    doing: string,
    work: Promise<Result>,
    then: (result?: Result) => void,
  ): void {
    work
      .catch((cause) => void this.log.fault(doing, cause))
      .then((result) => this.state.phase === phase && then(result));
  }

  private async look(mayPrompt: boolean): Promise<{ id: string; isGranted: boolean } | undefined> {
    const [id] = await this.port.list(mayPrompt);
    return id === undefined ? undefined : { id, isGranted: await this.port.hasPermission(id) };
  }

  private open(phase: Phase): void {
    this.during(
      phase,
      'Opening',
      this.port.open(BAUD).then(() => true),
      (isOpen) => this.dispatch({ kind: isOpen ? 'opened' : 'notOpened' }),
    );
  }

  private close(): void {
    this.port.close().catch((cause) => this.log.fault('Closing', cause));
  }

  private createSession(): Session {
    const { port, log } = this;
    const wire = {
      unfinishedLine: () => port.unfinishedLine(),
      write(bytes: Uint8Array): Promise<void> {
        log.sent(bytes);
        const written = port.write(bytes);
        written.catch((cause) => log.fault('Writing', cause));
        return written;
      },
    };
    const whileCurrent = (event: LinkEvent): void => {
      if (this.session === session) this.dispatch(event);
    };
    const session: Session = new Session(
      wire,
      this.clock,
      {
        onScan: (device, span, freqsHz) => {
          const { request } = this.kept;
          if (!request.span) this.kept.request = { ...request, span, module: device.module };
          this.listener.onScan(device, span, freqsHz);
        },
        onUpdate: (update) => this.listener.onUpdate(update),
        onLive: (isLive) => whileCurrent({ kind: isLive ? 'live' : 'stalled' }),
        onFailure: (error) => whileCurrent({ kind: 'failed', error }),
        onHandedBack: () => whileCurrent({ kind: 'handedBack' }),
      },
      this.kept,
    );
    return session;
  }

  private hear(line: Uint8Array): void {
    const message = parseMessage(line);
    const { quality } = this;
    const wasUnstable = quality.isUnstable;
    this.log.received(line, message);
    if (quality.count(message, this.clock.now())) this.listener.onFlood();
    if (quality.isUnstable !== wasUnstable) {
      this.log.note(quality.isUnstable ? 'Damage is costing sweeps' : 'The line is clean again');
      this.publish();
    }
    this.session?.hear(message);
  }

  private publish(): void {
    const { state, quality } = this;
    this.listener.onStatus({
      connection: connectionOf(state),
      error: errorOf(state.phase),
      isUnstable: quality.isUnstable,
    });
  }
}
