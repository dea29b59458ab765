import { existsSync, readFileSync } from 'node:fs';
import { Framer } from '../src/services/analyzer/framer';
import { parseMessage } from '../src/services/analyzer/messages';
import { UnitState } from '../src/services/analyzer/unitState';
import { parseRecording, type Recording } from '../src/services/serial/standIn/recording';

/**
 * Reads an analyzer's own bytes. Sweeps carry no frequencies, so these come from a configuration
 * line in the capture, or else from a JSON recording of the same name.
 */
export function recordingFromCapture(path: string): Recording {
  const unit = new UnitState();
  const sweepsDbm: number[][] = [];
  const twinPath = path.replace(/\.bin$/i, '.json');
  let bins: Omit<Recording, 'sweepsDbm'> | undefined;

  new Framer((line) => {
    const message = parseMessage(line);
    unit.hear(message);
    if (message.kind !== 'sweep') return;
    const now = unit.configuration;
    if (now && bins && (now.startHz !== bins.startHz || now.stepHz !== bins.stepHz)) {
      throw new Error('its range changes part of the way through');
    }
    bins ??=
      now ?? (existsSync(twinPath) ? parseRecording(readFileSync(twinPath, 'utf8')) : undefined);
    if (message.samples.length === bins?.points)
      sweepsDbm.push([...unit.toLevels(message.samples)]);
  }).push(readFileSync(path));

  if (!bins || sweepsDbm.length === 0) {
    throw new Error(
      'it needs sweeps, and a configuration line or a JSON recording of the same name',
    );
  }
  return { startHz: bins.startHz, stepHz: bins.stepHz, points: bins.points, sweepsDbm };
}
