import type { Random } from '../src/services/serial/standIn/random';
import type { Rig } from './rig';

type Fault = (rig: Rig, random: Random) => void | Promise<void>;

/** Damages the next piece from the analyzer that `isTarget` picks. */
function damageOnce(
  { standIn }: Rig,
  damage: (bytes: number[]) => number[],
  isTarget: (bytes: number[]) => boolean = (bytes) => bytes.length > 8,
): void {
  standIn.tamper = (bytes) => {
    if (!isTarget(bytes)) return bytes;
    standIn.tamper = (whole) => whole;
    return damage(bytes);
  };
}

const isEcho = (bytes: number[]): boolean => String.fromCharCode(...bytes.slice(0, 5)) === '#C2-F';
const below = (limit: number, random: Random): number => Math.floor(limit * random());

/** What can go wrong in mid-scan, and must pass with no help from the user. */
export const FAULTS: Record<string, Fault> = {
  'lost bytes': (rig, random) =>
    damageOnce(rig, (bytes) => {
      const at = below(bytes.length, random);
      return [...bytes.slice(0, at), ...bytes.slice(at + 1 + below(60, random))];
    }),
  'noise on the line': ({ standIn }, random) =>
    standIn.inject(Array.from({ length: 1 + below(80, random) }, () => below(256, random))),
  'a sweep of the wrong length': ({ standIn }) =>
    standIn.inject([0x24, 0x53, 96, ...new Array<number>(96).fill(20), 0x0d, 0x0a]),
  'a lost echo': (rig) => damageOnce(rig, () => [], isEcho),
  'a corrupt echo': (rig, random) =>
    damageOnce(
      rig,
      (bytes) => {
        const at = below(bytes.length, random);
        return bytes.map((byte, index) => (index === at ? byte | 0x80 : byte));
      },
      isEcho,
    ),
  'a failed write': ({ standIn }) => void (standIn.failingWrites = 1),
  'a reboot': ({ standIn }) => standIn.analyzer?.reboot(),
  'a range set on the keypad': ({ standIn }, random) => {
    const startHz = (300 + below(600, random)) * 1e6;
    standIn.analyzer?.useKeypad(startHz, startHz + 10e6);
  },
  'a spell of silence': async ({ standIn, clock }, random) => {
    standIn.isSilent = true;
    await clock.run(500 + below(3000, random));
    standIn.isSilent = false;
  },
  'quick replugs': async ({ standIn, clock }, random) => {
    for (let plug = 0; plug < 3; plug++) {
      standIn.replug();
      await clock.run(below(300, random));
    }
  },
  'a pause': async ({ link, clock }, random) => {
    link.pause();
    await clock.run(below(500, random));
    link.play();
  },
  'a trip to the background': async ({ link, clock }, random) => {
    link.setForeground(false);
    await clock.run(below(1500, random));
    link.setForeground(true);
  },
};
