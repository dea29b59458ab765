import { Rig } from '../../../testkit/rig';
import { mhz, misplacedBins, signatureScene } from '../../../testkit/scenes';
import { COMBO, OLD_STANDARD, PLUS } from '../../services/standIn/personalities';

export const PERSONALITIES = [
  ['an old standard unit', OLD_STANDARD],
  ['a 3G Combo', COMBO],
  ['a WSUB1G+', PLUS],
];

/** A link that records every level that ever lands at a wrong frequency. */
export function plugged(personality, request = { span: mhz(470, 500) }, scene = signatureScene) {
  const rig = new Rig(request);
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

/** The unit is back on the configuration line that it was found on, and on hold, and the port closed. */
export function expectHandedBack({ analyzer, isOpen }, found) {
  expect([analyzer.settings.configurationLine(), analyzer.isOnHold, isOpen]).toEqual([
    found,
    true,
    false,
  ]);
}
