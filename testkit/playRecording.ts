import {
  recordingPersonality,
  recordingScene,
  type Recording,
} from '../src/services/standIn/recording';
import { constantFor } from '../src/services/spectrum/trace/bias';
import { BiasMeter, type BiasMeasurement } from '../src/services/spectrum/survey/biasMeter';
import type { Frame } from '../src/services/spectrum/scanProcessor';
import type { Detection } from '../src/services/spectrum/detect/detector';
import type { Smoothing } from '../src/services/spectrum/trace/smoothing';
import { Rig } from './rig';

export interface Playback extends Partial<Smoothing> {
  /** Presses Measure at the start, and Apply when it is done. */
  measures?: boolean;
}

export interface Played {
  frames: Frame[];
  /** Of the last frames. */
  detections: readonly Detection[];
  smoothing: Smoothing;
  measurement?: BiasMeasurement;
}

export const TOO_SHORT = 'The recording ends before the measurement does.';

/** Plays a recording as bytes through the stand-in and the app's live scan. */
export async function playRecording(
  recording: Recording,
  { measures, ...smoothing }: Playback = {},
): Promise<Played> {
  const rig = new Rig({ fineResolution: false, ...smoothing });
  rig.standIn.plugIn(recordingPersonality(recording), recordingScene(recording));

  const meter = measures ? new BiasMeter() : undefined;
  let measurement: BiasMeasurement | undefined;
  const frames: Frame[] = [];
  rig.onFrame = (frame): void => {
    frames.push(frame);
    const detection = rig.snapshot.detections.at(-1);
    if (!meter || !detection || measurement) return;
    measurement = meter.add(detection);
    if (measurement && 'constants' in measurement) {
      rig.restart({ biasConstant: constantFor(measurement.constants, rig.settings.smoothWindow) });
    }
  };
  while (frames.length < recording.sweepsDbm.length) await rig.nextFrame();
  if (meter) measurement ??= { refusal: TOO_SHORT };
  return {
    frames,
    detections: rig.snapshot.detections,
    smoothing: rig.settings,
    measurement,
  };
}
