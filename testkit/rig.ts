import type { DeviceInfo } from '../src/services/analyzer/device';
import { AnalyzerLink, type ConnectionState } from '../src/services/analyzer/link';
import type { LinkError } from '../src/services/analyzer/linkErrors';
import type { StitchedFrame } from '../src/services/analyzer/scan';
import type { ScanRequest } from '../src/services/analyzer/session';
import { FramedPort } from '../src/services/serial/serialPort';
import { StandIn } from '../src/services/serial/standIn/standIn';
import { VirtualClock } from '../src/services/serial/standIn/virtualClock';
import type { Span } from '../src/services/units';

const PATIENCE_MS = 120_000;

/** The real link on the stand-in's bytes, in virtual time. */
export class Rig {
  readonly clock = new VirtualClock();
  readonly standIn = new StandIn(this.clock);
  readonly link: AnalyzerLink;
  readonly states: ConnectionState[] = [];
  error?: LinkError;
  scan?: { device: DeviceInfo; span: Span };
  unstableWarnings = 0;
  /** Sees every frame, unfinished ones included. */
  onFrame: (frame: StitchedFrame) => void = () => undefined;
  private wholeFrame?: StitchedFrame;

  constructor(request: ScanRequest) {
    this.link = new AnalyzerLink(
      new FramedPort(this.standIn),
      this.clock,
      {
        onState: (state, error) => {
          this.states.push(state);
          this.error = error;
        },
        onScan: (device, span) => (this.scan = { device, span }),
        onFrame: (frame) => {
          if (frame.progress === 1) this.wholeFrame = frame;
          this.onFrame(frame);
        },
        onUnstable: () => this.unstableWarnings++,
      },
      request,
    );
  }

  get state(): ConnectionState {
    return this.states.at(-1) ?? 'disconnected';
  }

  /** Throws when the link fails or stays silent instead. */
  async nextFrame(): Promise<StitchedFrame> {
    const before = this.wholeFrame;
    await this.clock.run(PATIENCE_MS, () => this.wholeFrame !== before || this.state === 'error');
    if (this.wholeFrame && this.wholeFrame !== before) return this.wholeFrame;
    throw new Error(this.error?.text ?? `No frame came, and the link is ${this.state}`);
  }
}
