import type { Clock } from '../clock';
import type { Span } from '../units';
import { HOLD, setMode, setModule, type Command, type Setting } from './commands';
import { Conversation, type Agenda, type SentCommand } from './conversation';
import { catalogueTuner, describeDevice, reaches, sweptSpan, tunersOf } from './device';
import type { DeviceInfo } from './device';
import { FoundSettings } from './foundSettings';
import { LINK_ERRORS, TOO_MANY_BINS_ADVICE, type LinkError } from './linkErrors';
import {
  DSP_FILTER,
  MODE,
  type Configuration,
  type Identity,
  type Message,
  type ModuleSlot,
} from './messages';
import { Scan, type ScanUpdate } from './scan';
import { planRefusal } from './scanPlan';

export interface ScanRequest {
  /** Without one, or with one out of reach, the analyzer's own span is scanned. */
  span?: Span;
  module?: ModuleSlot;
  fineResolution: boolean;
}

export interface SessionListener {
  /** The unit was identified and a scan of `span` begins. */
  onScan(device: DeviceInfo, span: Span, freqsHz: Float64Array): void;
  /** Whether the analyzer is answering. */
  onLive(isLive: boolean): void;
  onUpdate(update: ScanUpdate): void;
  onFailure(error: LinkError): void;
}

/** What a session that was cut off leaves to the next one. */
export interface Legacy {
  found?: FoundSettings;
  retune?: SentCommand;
}

/** One analyzer on one open port: scans it, and at the end hands it back as it was found. */
export class Session implements Agenda {
  private readonly conversation: Conversation;
  private found?: FoundSettings;
  private usersDsp?: number;
  private scan?: Scan;
  private module?: ModuleSlot;
  private onHandedBack?: () => void;

  constructor(
    private readonly write: (bytes: Uint8Array) => Promise<void>,
    private readonly clock: Clock,
    private readonly listener: SessionListener,
    private request: ScanRequest,
    legacy: Legacy,
  ) {
    this.conversation = new Conversation(write, clock, this, legacy.retune);
    this.found = legacy.found;
  }

  hear(message: Message): void {
    if (message.kind === 'generator') return this.onFailure(LINK_ERRORS.generator);
    if (message.kind === 'sniffer') return this.onFailure(LINK_ERRORS.wrongMode);
    if (message.kind === 'dsp' && message.value !== DSP_FILTER) this.usersDsp = message.value;
    this.conversation.hear(message);
  }

  play(): void {
    this.scan?.restartFrame();
    this.conversation.proceed();
  }

  pause(): void {
    this.conversation.pause();
  }

  restart(request: ScanRequest): void {
    this.request = request;
    if (this.onHandedBack) return;
    this.scan = undefined;
    this.module = undefined;
    this.play();
  }

  holdTimers(isHeld: boolean): void {
    this.conversation.deadline.hold(isHeld);
  }

  handBack(onDone: () => void): void {
    this.onHandedBack = onDone;
    if (this.conversation.unit.identity) this.conversation.proceed();
    else this.finishHandBack();
  }

  end(): Legacy {
    this.onHandedBack = undefined;
    this.conversation.end();
    return { found: this.found, retune: this.conversation.unansweredRetune };
  }

  nextCommand(now: Configuration, identity: Identity): Command | undefined {
    const { dsp } = this.conversation.unit;
    if (!this.found || JSON.stringify(this.found.identity) !== JSON.stringify(identity)) {
      this.found = new FoundSettings(identity, now);
      this.scan = undefined;
    }
    if (this.onHandedBack) {
      const { lastBinAtStop } = this.scan?.device ?? catalogueTuner(identity, now.module);
      const command = this.found.restore(now, dsp, lastBinAtStop);
      if (!command) this.found = undefined;
      return command ?? this.finishHandBack();
    }

    if (now.mode === MODE.wifi) return setMode(now, { ...now, mode: MODE.analyzer });
    if (now.mode !== MODE.analyzer) return this.onFailure(LINK_ERRORS.wrongMode);
    const found = this.found.of(now);
    this.found.dsp = this.usersDsp ?? this.found.dsp;
    this.module ??= this.chooseModule(describeDevice(identity, found));
    if (now.module !== this.module) return setModule(now, this.module);

    const scan = this.scan ?? this.beginScan(describeDevice(identity, found), found);
    const command = planRefusal(scan.plan) ? undefined : scan.nextCommand(now, dsp);
    const refusal = planRefusal(scan.plan);
    return refusal ? this.onFailure({ text: refusal, advice: TOO_MANY_BINS_ADVICE }) : command;
  }

  onRangeEcho(echo: Configuration): void {
    if (!this.onHandedBack) this.scan?.learnFromEcho(echo);
  }

  onSweep(levelsDbm: Float32Array, now: Configuration): void {
    const update = this.scan?.add(levelsDbm, now, this.clock.now());
    // The retune goes out first, so that the analyzer works while the frame is processed.
    this.conversation.advance();
    this.listener.onLive(true);
    if (update) this.listener.onUpdate(update);
  }

  onStall(): void {
    if (!this.onHandedBack) this.listener.onLive(false);
  }

  onIgnored(setting: Setting, now: Configuration): boolean {
    return !this.onHandedBack && (this.scan?.doWithout(setting, now) ?? false);
  }

  onFailure(error: LinkError): undefined {
    if (this.onHandedBack) return this.finishHandBack();
    this.end();
    this.listener.onFailure(error);
  }

  /** The module asked for if it reaches the span, or else whichever does. */
  private chooseModule(device: DeviceInfo): ModuleSlot {
    const { module, span } = this.request;
    const able = tunersOf(device).filter((tuner) => span && reaches(tuner, span));
    return (able.find((tuner) => tuner.module === module) ?? able[0] ?? device).module;
  }

  private beginScan(device: DeviceInfo, found: Configuration): Scan {
    const wanted = this.request.span;
    const span = wanted && reaches(device, wanted) ? wanted : sweptSpan(found);
    const scan = new Scan(device, span, this.request.fineResolution);
    this.scan = scan;
    this.listener.onScan(device, span, scan.stitcher.freqsHz);
    return scan;
  }

  private finishHandBack(): undefined {
    const onDone = this.onHandedBack ?? ((): void => undefined);
    const isAnalyzer = this.conversation.unit.identity !== undefined;
    this.end();
    if (isAnalyzer) this.write(HOLD).then(onDone, onDone);
    else onDone();
  }
}
