import type { Clock } from '../../clock';
import type { Span } from '../../units';
import type { Agenda, KnownUnit, Step } from '../conversation/agenda';
import { Conversation, type Wire } from '../conversation/conversation';
import type { Outbox } from '../conversation/outbox';
import type { LinkError } from '../linkErrors';
import {
  catalogueTuner,
  describeDevice,
  reaches,
  sweptSpan,
  tunerFor,
  type DeviceInfo,
} from '../plan/device';
import { FoundSettings } from '../plan/foundSettings';
import { stepToRestore, stepToScan } from '../plan/nextStep';
import { Scan, type ScanUpdate } from '../plan/scan';
import { HOLD, type Setting } from '../wire/commands';
import { isEqual, MODE } from '../wire/messages';
import type { Configuration, Identity, Message, ModuleSlot } from '../wire/messages';
import type { LinkEvent } from './linkStates';

export interface ScanRequest {
  /** Without one, or with one out of reach, the analyzer's own span is scanned. */
  span?: Span;
  module?: ModuleSlot;
  fineResolution: boolean;
}

export interface ScanListener {
  /** The unit was identified, and a scan of `span` begins on these bins. */
  onScan(device: DeviceInfo, span: Span, freqsHz: Float64Array): void;
  onUpdate(update: ScanUpdate): void;
}

/** What outlasts a session, so that the next one on the same analyzer carries on. */
export interface CarryOver {
  request: ScanRequest;
  outbox: Outbox;
  identity?: Identity;
  found?: FoundSettings;
  module?: ModuleSlot;
  scan?: Scan;
}

/** One analyzer on one open port: scans it, and at the end hands it back as it was found. */
export class Session implements Agenda {
  private readonly conversation: Conversation;
  private readonly updates: ScanUpdate[] = [];
  /** The settings that the unit will not take. */
  private readonly givenUp = new Set<Setting>();
  private isAnnounced = false;
  private isHandingBack = false;

  constructor(
    private readonly wire: Wire,
    clock: Clock,
    private readonly kept: CarryOver,
    private readonly listener: ScanListener,
    private readonly tell: (event: LinkEvent, cause?: LinkError) => void,
  ) {
    this.conversation = new Conversation(wire, clock, this, kept.outbox);
  }

  hear(message: Message): void {
    this.conversation.hear(message);
  }

  /** Starts a fresh frame of whatever is now requested. */
  play(): void {
    this.isAnnounced = false;
    this.givenUp.clear();
    this.kept.scan?.restartFrame();
    this.conversation.proceed('onScreen');
  }

  pause(): void {
    this.conversation.pause();
  }

  handBack(): void {
    this.isHandingBack = true;
    this.givenUp.clear();
    if (this.kept.found && this.conversation.mayAnswer) this.conversation.proceed('offScreen');
    else this.tell('handedBack');
  }

  nextStep(unit: KnownUnit, isRetuned: boolean): Step {
    const { kept, givenUp } = this;
    const { identity, configuration: now } = unit;
    if (!isEqual(identity, kept.identity)) {
      Object.assign(kept, { identity, found: undefined, module: undefined, scan: undefined });
    }
    const found = (kept.found ??= new FoundSettings(now));
    found.note(unit);
    if (this.isHandingBack) return this.restore(unit, found);
    const own = found.modules[now.module]?.found;
    if (own && now.mode === MODE.analyzer) this.plan(unit, own, isRetuned);
    return stepToScan(unit, givenUp, kept.module, kept.scan);
  }

  onSweep(levelsDbm: Float32Array, unit: KnownUnit, at: number): void {
    const update = this.kept.scan?.add(levelsDbm, unit, at);
    if (update) this.updates.push(update);
  }

  /** Any retune has gone out by now, so the analyzer works while these are processed. */
  onIdle(): void {
    for (const update of this.updates.splice(0)) {
      this.tell('live');
      this.listener.onUpdate(update);
    }
  }

  /** The sub-bands that the frame has so far would be old by its end. */
  onStall(): void {
    this.kept.scan?.restartFrame();
    this.tell('stalled');
  }

  onIgnored(setting: Setting, { configuration }: KnownUnit): boolean {
    this.givenUp.add(setting);
    return this.isHandingBack || (this.kept.scan?.doWithout(setting, configuration) ?? false);
  }

  onFailure(error: LinkError): void {
    if (this.isHandingBack) this.tell('handedBack');
    else this.tell('failed', error);
  }

  /** `own` is what the active module was found on. */
  private plan(
    { identity, configuration: now }: KnownUnit,
    own: Configuration,
    isRetuned: boolean,
  ): void {
    const { kept } = this;
    const { span, module, fineResolution } = kept.request;
    kept.module ??= ((span && tunerFor(describeDevice(identity, own), span, module)) || own).module;
    if (now.module !== kept.module) return this.onStall();
    if (!kept.scan) {
      const device = describeDevice(identity, own);
      const scanned = span && reaches(device, span) ? span : sweptSpan(own);
      kept.scan = new Scan(device, scanned, fineResolution);
      if (!span) kept.request = { ...kept.request, span: scanned, module: device.module };
      this.listener.onScan(device, scanned, kept.scan.freqsHz);
    } else if (isRetuned) {
      kept.scan.learnFrom(now);
    }
    if (!this.isAnnounced) this.tell('live');
    this.isAnnounced = true;
  }

  /** Ends with a hold, but only in a mode that is known to take one: in sniffer mode a unit hangs. */
  private restore(unit: KnownUnit, found: FoundSettings): Step {
    const { module, mode } = unit.configuration;
    const { lastBinAtStop } = this.kept.scan?.device ?? catalogueTuner(unit.identity, module);
    const step = stepToRestore(unit, found, lastBinAtStop, this.givenUp);
    if (step) return step;
    const done = (): void => this.tell('handedBack');
    this.kept.found = undefined;
    this.conversation.pause();
    if (Object.values(MODE).includes(mode)) this.wire.write(HOLD).then(done, done);
    else done();
  }
}
