import {
  recordingPersonality,
  recordingScene,
  type Recording,
} from '../src/services/serial/standIn/recording';
import { BiasMeter, type BiasMeasurement } from '../src/services/spectrum/biasMeter';
import type { Frame } from '../src/services/spectrum/scanProcessor';
import type { Smoothing } from '../src/services/spectrum/traceSmoother';
import { Rig } from './rig';

export interface Playback extends Partial<Smoothing> {
  /** Presses Measure at the start, and Apply when it is done. */
  measures?: boolean;
}

export interface Played {
  frames: Frame[];
  smoothing: Smoothing;
  measurement?: BiasMeasurement;
  malformedLines: number;
}

/** Plays a recording as bytes through the stand-in and the app's live scan. */
export async function playRecording(
  recording: Recording,
  { measures, ...smoothing }: Playback = {},
): Promise<Played> {
  const rig = new Rig({ fineResolution: false, ...smoothing });
  rig.standIn.plugIn(recordingPersonality(recording), recordingScene(recording));

  let meter = measures ? new BiasMeter(rig.settings.smoothWindow) : undefined;
  let measurement: BiasMeasurement | undefined;
  const frames: Frame[] = [];
  while (frames.length < recording.sweepsDbm.length) {
    frames.push(await rig.nextFrame());
    meter?.add(rig.snapshot.readings[rig.snapshot.readings.length - 1]);
    if (meter && (meter.progress === 1 || frames.length === recording.sweepsDbm.length)) {
      measurement = meter.result();
      meter = undefined;
      if ('constant' in measurement) rig.restart({ biasConstant: measurement.constant });
    }
  }
  return { frames, smoothing: rig.settings, measurement, malformedLines: rig.link.malformed.total };
}
