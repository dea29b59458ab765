import type { Random } from '../src/services/standIn/random';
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

const startsWith =
  (text: string) =>
  (bytes: number[]): boolean =>
    String.fromCharCode(...bytes.slice(0, text.length)) === text;
const isEcho = startsWith('#C2-F');
const isText = (bytes: number[]): boolean => isEcho(bytes) || startsWith('RF Explorer')(bytes);
const below = (limit: number, random: Random): number => Math.floor(limit * random());

export const flipped = (bytes: number[], bit: number): number[] =>
  bytes.map((byte, index) => (index === bit >> 3 ? byte ^ (1 << (bit & 7)) : byte));

/** Until the function that it gives is called, the line loses this share of its bytes. */
export function loseBytes({ standIn }: Rig, share: number, random: Random): () => void {
  standIn.tamper = (bytes) => bytes.filter(() => random() >= share);
  return () => (standIn.tamper = (bytes): number[] => bytes);
}

/** Likewise, with one bit flipped in this share of its bytes. */
export function flipBits({ standIn }: Rig, share: number, random: Random): () => void {
  standIn.tamper = (bytes) =>
    bytes.map((it) => (random() < share ? it ^ (1 << below(8, random)) : it));
  return () => (standIn.tamper = (bytes): number[] => bytes);
}

/** Switches the attenuator on or off in the unit's menu, and loses the line that says so. */
export function switchAttenuatorUnheard(rig: Rig): void {
  damageOnce(rig, (bytes) => bytes.slice('#a0\r\n'.length), startsWith('#a'));
  rig.standIn.analyzer?.useMenu((settings) => {
    if (settings.inputStage !== undefined) settings.inputStage = settings.inputStage ? 0 : 1;
  }, 200);
}

export async function sendJunkEachSecond({ standIn, clock }: Rig, seconds: number): Promise<void> {
  for (let second = 0; second < seconds; second++) {
    standIn.injectLines('#junk\x81');
    await clock.run(1000);
  }
}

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
  'a trip to the background': async (rig, random) => {
    rig.setOnScreen(false);
    await rig.clock.run(below(1500, random));
    rig.setOnScreen(true);
  },
  'a flipped bit in a reply': (rig, random) =>
    damageOnce(rig, (bytes) => flipped(bytes, below(8 * bytes.length, random)), isText),
  'a stray line': ({ standIn }, random) => {
    const lines = [
      '#a2',
      '#C3-M:060,255,01.31',
      '#C2-M:010,255,03.40',
      '#C+\x04',
      'DSP:3',
      '#BAT:87',
    ];
    standIn.injectLines(lines[below(lines.length, random)]);
  },
  'a junk line each second': (rig) => sendJunkEachSecond(rig, 5),
  'a spell of lost bytes': async (rig, random) => {
    const mend = loseBytes(rig, 0.003, random);
    await rig.clock.run(6000);
    mend();
  },
  'a dead line': async ({ standIn, clock }, random) => {
    standIn.isSilent = true;
    await clock.run(8000 + below(4000, random));
    standIn.isSilent = false;
  },
  'being switched off and on': async ({ standIn, clock }) => {
    standIn.analyzer?.switchOff();
    await clock.run(11_000);
    standIn.analyzer?.reboot();
  },
  'a stall of the app': (rig, random) => rig.stall(500 + below(4500, random)),
  'a reader that dies': ({ standIn }) => standIn.failReading(),
  'an attenuator line that is lost': switchAttenuatorUnheard,
  'a first read that fails': ({ standIn }) => {
    standIn.failingOpens = 1;
    standIn.replug();
  },
  'screen dumps': ({ standIn: { analyzer } }) => void (analyzer && (analyzer.sendsDumps = true)),
};

/** What stops a scan for long enough to be reported, and must then pass too. */
export const OUTAGES: Record<string, Fault> = {
  'a long visit to the menu': async ({ standIn, clock }, random) => {
    const ms = 5000 + below(60_000, random);
    standIn.analyzer?.useMenu(() => undefined, ms);
    await clock.run(ms);
  },
  'writes that fail': async ({ standIn, clock }, random) => {
    standIn.failingWrites = Infinity;
    await clock.run(below(20_000, random));
    standIn.failingWrites = 0;
  },
  'heavy loss': async (rig, random) => {
    const mend = loseBytes(rig, 0.02 + 0.03 * random(), random);
    await rig.clock.run(below(20_000, random));
    mend();
  },
  'a mute bridge': async ({ standIn, clock }) => {
    standIn.muteOpens = 1;
    standIn.replug();
    await clock.run(10_000);
  },
};
