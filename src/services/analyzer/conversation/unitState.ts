import { Fact } from './fact';
import type { Receiver } from '../wire/levels';
import type { Configuration, Identity, Message, ModuleSlot } from '../wire/messages';
import { modelOf } from '../wire/models';

/** An analyzer whose identity and configuration are both confirmed and current. */
export interface KnownUnit extends Receiver {
  identity: Identity;
  configuration: Configuration;
  /** The DSP mode that it is in, and the one that it reported unasked. Most report none. */
  dsp?: number;
  reportedDsp?: number;
}

/** What the unit has said about itself so far, and how much of that is believed. */
export class UnitState {
  private readonly identity = new Fact<Identity>();
  private readonly configuration = new Fact<Configuration>();
  private readonly inputStage = new Fact<number>();
  private readonly isCalibrated = new Fact<Record<ModuleSlot, boolean>>();
  private readonly reportedDsp = new Fact<number>();
  private readonly role = new Fact<'generator' | 'sniffer'>();
  private dsp?: number;
  /** From a report's identity line to the next sweep. */
  private isInReport = false;

  get known(): KnownUnit | undefined {
    const { identity, configuration, dsp } = this;
    if (!identity.believed || !configuration.believed) return undefined;
    if (!identity.isSettled || !configuration.isSettled) return undefined;
    const receiver = {
      ...this.latest,
      identity: identity.believed,
      configuration: configuration.believed,
    };
    return { ...receiver, dsp, reportedDsp: this.reportedDsp.believed };
  }

  /** As last heard, believed or not. */
  get latest(): Receiver {
    return {
      identity: this.identity.latest,
      configuration: this.configuration.latest,
      inputStage: this.inputStage.latest,
      isCalibrated: this.isCalibrated.latest,
    };
  }

  get wasEverKnown(): boolean {
    return this.configuration.believed !== undefined;
  }

  /** These lines follow the configuration in a report. Commands can do without them; levels cannot. */
  get areLevelsKnown(): boolean {
    return this.inputStage.isSettled && this.isCalibrated.isSettled;
  }

  /** What it has proved to be, if not a spectrum analyzer. */
  get otherRole(): 'generator' | 'sniffer' | undefined {
    return this.role.isSettled ? this.role.believed : undefined;
  }

  hear(message: Message, isForeseen: boolean): void {
    switch (message.kind) {
      case 'sweep':
        this.isInReport = false;
        return;
      case 'identity':
        this.isInReport = true;
        this.identity.hear(message.identity);
        for (const fact of [this.inputStage, this.isCalibrated]) fact.countReport();
        // It may have just restarted, on its own settings.
        return this.configuration.doubt();
      case 'restart':
        return this.suspectRestart();
      case 'configuration':
        return this.configure(message.configuration, isForeseen);
      case 'calculator': {
        const { believed } = this.configuration;
        if (!isForeseen || !believed) return this.configuration.doubt();
        this.configuration.believed = { ...believed, calculator: message.value };
        return;
      }
      case 'calibration':
        return this.isCalibrated.hear(message.isCalibrated, this.isInReport);
      case 'inputStage':
        return this.inputStage.hear(message.value, this.isInReport);
      case 'dsp':
        if (!isForeseen) return this.reportedDsp.hear(message.value, this.isInReport);
        this.dsp = message.value;
        return;
      case 'generator':
      case 'sniffer':
        this.role.hear(message.kind);
        return this.configuration.doubt();
    }
  }

  /** The stream was broken, and a line may have been lost in it. */
  doubt(): void {
    this.role.doubt();
    this.configuration.doubt();
    if (this.inputStage.believed !== undefined) this.inputStage.doubt();
  }

  /** A restart also resets the DSP mode, which no report shows. */
  suspectRestart(): void {
    this.dsp = undefined;
    this.doubt();
  }

  private configure(configuration: Configuration, isForeseen: boolean): void {
    const before = this.configuration.believed;
    if (isForeseen) this.configuration.settle(configuration);
    else this.configuration.hear(configuration);
    this.role.settle(undefined);
    const now = this.configuration.believed;
    if (!now || isForeseen) return;
    // Only a restart takes back the point count unasked.
    if (before && now.points !== before.points) this.dsp = undefined;
    if (now.module === before?.module) return;
    if (before) this.inputStage.settle(undefined);
    const { latest } = this.identity;
    if (latest && modelOf(latest, now.module).reportsInputStage) this.inputStage.doubt();
  }
}
