import { LEVEL_BUCKETS } from '../src/services/spectrum/history/density';
import { LOWEST_DBM } from '../src/services/spectrum/history/levelRange';
import { COMBO } from '../src/services/standIn/personalities';
import { seededRandom } from '../src/services/standIn/random';
import { DEMO_SCENE, noisyScene } from '../src/services/standIn/scenes';
import { FAULTS } from './faults';
import { Rig } from './rig';

export interface Soak {
  frames: number;
  faults: number;
  /** Faults after which no frame came in time, and errors that showed with no fault to explain them. */
  unhealed: number;
  errors: number;
  overflows: number;
  /** Against a tally kept apart from the scan's own. */
  wrongMaxHoldBins: number;
  wrongDensityCounts: number;
  /** The most that were seen at once. */
  listeners: number;
  timers: number;
  /** Heap and array buffers, at the end of each hour. */
  memoryBytes: number[];
}

const HOUR_MS = 3_600_000;
const REPLUGS_PER_FAULT = 2;
const HEALING_MS = 10_000;

/** Scans for hours of virtual time, with evenly spaced replugs and each fault in turn after every second one. */
export async function soak(hours: number, replugs: number, seed: number): Promise<Soak> {
  const random = seededRandom(seed);
  const rig = new Rig({ span: { startHz: 95e6, stopHz: 105e6 }, fineResolution: true });
  const { standIn, clock } = rig;
  const unit = standIn.plugIn(COMBO, noisyScene({ ...DEMO_SCENE, seed }));
  const { freqsHz } = await rig.nextFrame();
  rig.scan.reset('maxHold');
  rig.scan.reset('density');
  const highest = Array.from(freqsHz, () => -Infinity);
  const tally = new Float64Array(freqsHz.length * LEVEL_BUCKETS);
  const result = { frames: 0, faults: 0, unhealed: 0, errors: 0, listeners: 0, timers: 0 };
  const memoryBytes: number[] = [];

  rig.onFrame = ({ smoothDbm }): void => {
    result.frames++;
    const listeners = Object.values(standIn['listeners']).reduce((sum, it) => sum + it.size, 0);
    result.listeners = Math.max(result.listeners, listeners);
    result.timers = Math.max(result.timers, clock.pendingTimers);
    smoothDbm.forEach((level, bin) => {
      highest[bin] = Math.max(highest[bin], level);
      tally[bin * LEVEL_BUCKETS + Math.floor(level - LOWEST_DBM)]++;
    });
  };

  const faults = Object.values(FAULTS);
  const periodMs = (hours * HOUR_MS) / replugs;
  for (let replug = 1; replug <= replugs; replug++) {
    standIn.replug();
    await clock.run((random() * periodMs) / 2);
    result.errors += rig.states.filter((it) => it === 'error').length;
    if (replug % REPLUGS_PER_FAULT === 0) {
      await faults[result.faults++ % faults.length](rig, random);
      if (!(await rig.heals(HEALING_MS))) result.unhealed++;
    }
    // The rig's own records must not pass for a leak.
    rig.states.length = 0;
    await clock.run(Math.max(0, replug * periodMs - clock.now()));
    unit.commands.length = 0;
    if (clock.now() + 1 >= (memoryBytes.length + 1) * HOUR_MS) memoryBytes.push(memoryInUse());
  }

  const { maxHoldDbm: held = [], density } = rig.snapshot;
  return {
    ...result,
    memoryBytes,
    overflows: unit.overflows,
    wrongMaxHoldBins: highest.filter((level, bin) => level !== held[bin]).length,
    wrongDensityCounts: tally.filter((count, index) => count !== density?.counts[index]).length,
  };
}

function memoryInUse(): number {
  // The second collection frees the array buffers that the first let go of.
  globalThis.gc?.();
  globalThis.gc?.();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}
