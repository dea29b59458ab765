import {
  recordingPersonality,
  recordingScene,
  type Recording,
} from '../src/services/serial/standIn/recording';
import { BiasMeter, type BiasMeasurement } from '../src/services/spectrum/biasMeter';
import { ScanProcessor, type Frame } from '../src/services/spectrum/scanProcessor';
import type { Smoothing } from '../src/services/spectrum/traceSmoother';
import { DEFAULT_SAVED_STATE } from '../src/store/savedState';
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

/** Plays a recording as bytes through the stand-in, the link and the processing. */
export async function playRecording(
  recording: Recording,
  playback: Playback = {},
): Promise<Played> {
  const rig = new Rig({ fineResolution: false });
  rig.standIn.plugIn(recordingPersonality(recording), recordingScene(recording));

  let settings = { ...DEFAULT_SAVED_STATE.lastConfig, ...playback };
  let meter = playback.measures ? new BiasMeter(settings.smoothWindow) : undefined;
  let measurement: BiasMeasurement | undefined;
  let processor: ScanProcessor | undefined;
  const frames: Frame[] = [];
  while (frames.length < recording.sweepsDbm.length) {
    const raw = await rig.nextFrame();
    processor ??= new ScanProcessor(raw.freqsHz, settings);
    frames.push(processor.process(raw));
    meter?.add(processor.readings[processor.readings.length - 1]);
    if (meter && (meter.progress === 1 || frames.length === recording.sweepsDbm.length)) {
      measurement = meter.result();
      meter = undefined;
      if ('constant' in measurement) {
        settings = { ...settings, biasConstant: measurement.constant };
        processor = undefined;
      }
    }
  }
  return { frames, smoothing: settings, measurement, malformedLines: rig.link.malformed.total };
}
