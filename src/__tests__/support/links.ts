import { Rig } from '../../../scripts/rig';
import { COMBO, OLD_STANDARD, PLUS } from '../../services/serial/standIn/personalities';

export const PERSONALITIES = [
  ['an old standard unit', OLD_STANDARD],
  ['a 3G Combo', COMBO],
  ['a WSUB1G+', PLUS],
];

export const mhz = (start, stop) => ({
  startHz: Math.round(start * 1e6),
  stopHz: Math.round(stop * 1e6),
});

/** A level that gives its frequency away: one bin off is several dB off. */
const signature = (hz) => -55 + 20 * Math.sin(hz / 130e3) + 15 * Math.sin(hz / 7.7e6);

export const signatureScene = ({ startHz, stepHz, points }) =>
  Array.from({ length: points }, (_, bin) => signature(startHz + bin * stepHz));

/** The bins whose level is not the signature's, beyond the wire's half-dB steps. */
export function misplacedBins({ freqsHz, rawDbm }) {
  return [...freqsHz].filter((hz, bin) => Math.abs(rawDbm[bin] - signature(hz)) > 0.4);
}

/** A link that records every level that ever lands at a wrong frequency. */
export function plugged(personality, request = { span: mhz(470, 500) }, scene = signatureScene) {
  const rig = new Rig({ fineResolution: true, ...request });
  const misplaced = [];
  rig.onFrame = (frame) => misplaced.push(...misplacedBins(frame));
  return { rig, misplaced, standIn: rig.standIn, unit: rig.standIn.plugIn(personality, scene) };
}

export const text = (bytes) => String.fromCharCode(...bytes);

/** Damages the next `times` pieces from the analyzer that start with `prefix`. */
export function damageNext(standIn, prefix, damage, times = 1) {
  standIn.tamper = (bytes) =>
    text(bytes).startsWith(prefix) && times-- > 0 ? damage(bytes) : bytes;
}
