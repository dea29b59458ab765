import type { LinkError } from '../linkErrors';
import type { Command, Setting } from '../wire/commands';
import type { Configuration, Facts, Identity } from '../wire/messages';

/** An analyzer of which all that was heard is confirmed and current. */
export interface KnownUnit extends Facts {
  identity: Identity;
  configuration: Configuration;
  /** The DSP mode in its report, where `dsp` may also be one that the app set. Most report none. */
  reportedDsp?: number;
}

/** A command to send, why there can be no scan, or nothing when the unit is as wanted. */
export type Step = Command | LinkError | undefined;

/** Says what the analyzer should be doing, and takes what it sends. */
export interface Agenda {
  /** `isRetuned` says that the unit has done what it will about the last retune. */
  nextStep(unit: KnownUnit, isRetuned: boolean): Step;
  /** A sweep that was made while the unit was as wanted, and when it arrived. */
  onSweep(levelsDbm: Float32Array, unit: KnownUnit, at: number): void;
  /** Whatever was due has been sent, so there is time for other work. */
  onIdle(): void;
  /** A sweep is overdue. */
  onStall(): void;
  /** The unit keeps ignoring a setting. True when the agenda can do without it. */
  onIgnored(setting: Setting, unit: KnownUnit): boolean;
  /** The conversation goes on after it. */
  onFailure(error: LinkError): void;
}
