import { isLone3gBoard } from './device';
import type { Configuration, Identity, Message, ModuleSlot } from './messages';

/** Direct, 30 dB attenuator, LNA, 60 dB attenuator. */
const INPUT_STAGE_DB = [0, 30, -25, 60];
const SELF_COMPENSATING_MODEL = 12;
const INPUT_STAGE_MODELS = [10, 13, 14];

/** What the analyzer has said about itself so far. */
export class UnitState {
  identity?: Identity;
  configuration?: Configuration;
  /** False while a configuration line may have been lost or damaged. Sweeps then have no bins. */
  isCurrent = false;
  dsp?: number;
  private inputStage?: number;
  private isCalibrated?: Record<ModuleSlot, boolean>;

  hear(message: Message): void {
    switch (message.kind) {
      case 'identity':
        this.identity = message.identity;
        // A unit that introduces itself may have just restarted, on its own settings.
        this.isCurrent = false;
        return;
      case 'restart':
        this.isCurrent = false;
        return;
      case 'configuration':
        return this.configure(message.configuration);
      case 'calculator':
        this.configuration &&= { ...this.configuration, calculator: message.value };
        return;
      case 'calibration':
        this.isCalibrated = message.isCalibrated;
        return;
      case 'inputStage':
        this.inputStage = message.value;
        return;
      case 'dsp':
        this.dsp = message.value;
    }
  }

  /** True when the model has an attenuator whose position has not been heard. */
  get owesInputStage(): boolean {
    return this.inputStage === undefined && INPUT_STAGE_MODELS.includes(this.activeModel);
  }

  toLevels(samples: Uint8Array): Float32Array {
    const offsetDb = (this.configuration?.offsetDb ?? 0) + this.inputStageDb;
    const levelsDbm = new Float32Array(samples.length);
    for (let i = 0; i < samples.length; i++) levelsDbm[i] = offsetDb - samples[i] / 2;
    return levelsDbm;
  }

  private get module(): ModuleSlot {
    return this.configuration?.module ?? 'main';
  }

  private get activeModel(): number {
    return this.identity?.models[this.module] ?? NaN;
  }

  private get inputStageDb(): number {
    const compensatesItself =
      this.activeModel === SELF_COMPENSATING_MODEL ||
      this.isCalibrated?.[this.module] === false ||
      (this.identity !== undefined && isLone3gBoard(this.identity));
    return compensatesItself ? 0 : INPUT_STAGE_DB[this.inputStage ?? 0];
  }

  private configure(configuration: Configuration): void {
    const before = this.configuration ?? configuration;
    this.configuration = configuration;
    // The line has no checksum, so a new offset counts once it has been heard twice.
    this.isCurrent = this.identity !== undefined && before.offsetDb === configuration.offsetDb;
    if (before.module !== configuration.module) {
      this.inputStage = undefined;
      this.isCurrent = false;
    }
  }
}
