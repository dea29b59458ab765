import type { Detection } from '../src/services/spectrum/detect/detector';
import type { Frame } from '../src/services/spectrum/scanProcessor';
import { measureBias, type BiasMeasurement } from '../src/services/spectrum/survey/noiseSurvey';
import { constantFor } from '../src/services/spectrum/trace/bias';
import type { Smoothing } from '../src/services/spectrum/trace/smoothing';
import { recordingPersonality, recordingScene, type Recording } from './recordedUnit';
import { Rig } from './rig';

export interface Playback extends Partial<Smoothing> {
  /** Presses Measure at the start, and Apply when it is done. */
  measures?: boolean;
}

export interface Played {
  /** Of the last frames. */
  detections: readonly Detection[];
  smoothing: Smoothing;
  measurement?: BiasMeasurement;
}

export const TOO_SHORT = 'The recording ends before the measurement does.';

/** Plays a recording as bytes through the stand-in and the app's live scan, and keeps no frames. */
export async function streamRecording(
  recording: Recording,
  { measures, ...smoothing }: Playback,
  onFrame: (frame: Frame) => void,
): Promise<Played> {
  const rig = new Rig({ fineResolution: false, ...smoothing });
  rig.standIn.plugIn(recordingPersonality(recording), recordingScene(recording));

  let measurement: BiasMeasurement | undefined;
  let played = 0;
  rig.onFrame = (frame): void => {
    played++;
    onFrame(frame);
    if (!measures || measurement) return;
    const result = measureBias(rig.snapshot.detections);
    measurement = 'progress' in result ? undefined : result;
    if (measurement && 'constants' in measurement) {
      rig.restart({ biasConstant: constantFor(measurement.constants, rig.settings.smoothWindow) });
    }
  };
  while (played < recording.sweepsDbm.length) await rig.nextFrame();
  if (measures) measurement ??= { refusal: TOO_SHORT };
  return {
    detections: rig.snapshot.detections,
    smoothing: rig.settings,
    measurement,
  };
}

export async function playRecording(
  recording: Recording,
  playback: Playback = {},
): Promise<Played & { frames: Frame[] }> {
  const frames: Frame[] = [];
  return { ...(await streamRecording(recording, playback, (frame) => frames.push(frame))), frames };
}
