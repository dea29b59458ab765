import { framesToSurvey, NoiseSurvey } from './noiseSurvey';
import type { Detection } from '../detect/detector';

/** The bias constant for each window in turn, or why there is none. */
export type BiasMeasurement = ReturnType<NoiseSurvey['constants']>;

/** Gathers the frames that follow a tap on Measure. */
export class BiasMeter {
  private readonly frames: Detection[] = [];

  /** From 0 to 1, which it reaches with its result. */
  get progress(): number {
    const { frames } = this;
    return frames.length && frames.length / framesToSurvey(frames[0].rawDbm.length);
  }

  add(detection: Detection): BiasMeasurement | undefined {
    this.frames.push(detection);
    return this.progress < 1 ? undefined : new NoiseSurvey(this.frames).constants();
  }
}
