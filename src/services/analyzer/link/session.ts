import type { Clock } from '../../clock';
import type { Span } from '../../units';
import { HOLD, isSameLine, type Setting } from '../wire/commands';
import { Conversation, type Agenda, type Wire } from '../conversation/conversation';
import {
  catalogueTuner,
  describeDevice,
  reaches,
  sweptSpan,
  tunerFor,
  type DeviceInfo,
} from '../plan/device';
import { FoundSettings } from '../plan/foundSettings';
import type { LinkError } from '../linkErrors';
import { MODE, type Identity, type Message, type ModuleSlot } from '../wire/messages';
import { stepToRestore, stepToScan, type Step } from '../plan/nextStep';
import { Outbox } from '../conversation/outbox';
import { Scan, type ScanUpdate } from '../plan/scan';
import type { KnownUnit } from '../conversation/unitState';

export interface ScanRequest {
  /** Without one, or with one out of reach, the analyzer's own span is scanned. */
  span?: Span;
  module?: ModuleSlot;
  fineResolution: boolean;
}

export interface SessionListener {
  /** The unit was identified, and a scan of `span` begins on these bins. */
  onScan(device: DeviceInfo, span: Span, freqsHz: Float64Array): void;
  onUpdate(update: ScanUpdate): void;
  /** Whether the analyzer is answering, on the module that the scan needs. */
  onLive(isLive: boolean): void;
  onFailure(error: LinkError): void;
  onHandedBack(): void;
}

/** What outlasts a session, so that the next one on the same analyzer carries on. */
export interface Continuity {
  request: ScanRequest;
  identity?: Identity;
  outbox?: Outbox;
  found?: FoundSettings;
  module?: ModuleSlot;
  scan?: Scan;
}

/** One analyzer on one open port: scans it, and at the end hands it back as it was found. */
export class Session implements Agenda {
  private readonly conversation: Conversation;
  private readonly updates: ScanUpdate[] = [];
  private isAnnounced = false;
  /** Present while handing back: the settings that the unit will not take. */
  private givenUp?: Set<Setting>;

  constructor(
    private readonly wire: Wire,
    private readonly clock: Clock,
    private readonly listener: SessionListener,
    private readonly kept: Continuity,
  ) {
    // After a quick replug the last session's requests still lie in the unit's buffer.
    if (!kept.outbox?.isRecent(clock.now())) kept.outbox = new Outbox();
    this.conversation = new Conversation(wire, clock, this, kept.outbox);
  }

  hear(message: Message): void {
    this.conversation.hear(message);
    // Any retune has gone out by now, so the analyzer works while these are processed.
    for (const update of this.updates.splice(0)) {
      this.listener.onLive(true);
      this.listener.onUpdate(update);
    }
  }

  /** Starts a fresh frame of whatever is now requested. */
  play(): void {
    this.isAnnounced = false;
    this.kept.scan?.restartFrame();
    this.conversation.proceed();
  }

  pause(): void {
    this.conversation.pause();
  }

  handBack(): void {
    this.givenUp = new Set();
    if (this.kept.found && this.conversation.mayAnswer) this.conversation.proceed();
    else this.finish();
  }

  onKnown(unit: KnownUnit, isRetuned: boolean): void {
    const { kept } = this;
    const { identity, configuration: now } = unit;
    if (!isSameLine(identity, kept.identity)) {
      Object.assign(kept, { identity, found: undefined, module: undefined, scan: undefined });
    }
    const found = (kept.found ??= new FoundSettings(now));
    found.note(unit);
    const own = found.modules[now.module]?.found;
    if (this.givenUp || !own || now.mode !== MODE.analyzer) return;

    const { span, module, fineResolution } = kept.request;
    kept.module ??= ((span && tunerFor(describeDevice(identity, own), span, module)) || own).module;
    if (now.module !== kept.module) return;
    if (!kept.scan) {
      const device = describeDevice(identity, own);
      kept.scan = new Scan(
        device,
        span && reaches(device, span) ? span : sweptSpan(own),
        fineResolution,
      );
      this.listener.onScan(device, kept.scan.span, kept.scan.freqsHz);
    } else if (isRetuned) {
      kept.scan.learnFrom(now);
    }
    if (!this.isAnnounced) this.listener.onLive(true);
    this.isAnnounced = true;
  }

  nextStep(unit: KnownUnit): Step {
    const { found, module, scan } = this.kept;
    if (!this.givenUp || !found) return stepToScan(unit, module, scan);
    const { lastBinAtStop } =
      scan?.device ?? catalogueTuner(unit.identity, unit.configuration.module);
    return stepToRestore(unit, found, lastBinAtStop, this.givenUp);
  }

  onReady(): void {
    if (!this.givenUp) return;
    this.kept.found = undefined;
    this.finish();
  }

  onSweep(levelsDbm: Float32Array, unit: KnownUnit): void {
    const update = this.kept.scan?.add(levelsDbm, unit, this.clock.now());
    if (update) this.updates.push(update);
  }

  onStall(): void {
    this.listener.onLive(false);
  }

  onIgnored(setting: Setting, { configuration }: KnownUnit): boolean {
    this.givenUp?.add(setting);
    return (
      this.givenUp !== undefined || (this.kept.scan?.doWithout(setting, configuration) ?? false)
    );
  }

  onFailure(error: LinkError): void {
    if (this.givenUp) this.finish();
    else this.listener.onFailure(error);
  }

  /** The hold goes out even to a unit that has fallen silent, since it may still be listening. */
  private finish(): void {
    const done = (): void => this.listener.onHandedBack();
    this.conversation.pause();
    if (this.kept.identity) this.wire.write(HOLD).then(done, done);
    else done();
  }
}
