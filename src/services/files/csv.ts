import { binWidthOf } from '../spectrum/maths/bins';
import { formatLevel, KHZ, MHZ, type Span } from '../units';

interface Lines {
  freqsHz: ArrayLike<number>;
  levelsDbm: ArrayLike<number>;
}

/** The least that Wireless Workbench documents. */
const WORKBENCH_STEP_HZ = 25 * KHZ;

export function areFinerThanWorkbench(freqsHz: Float64Array): boolean {
  return binWidthOf(freqsHz) < WORKBENCH_STEP_HZ;
}

/** A line at each multiple of 25 kHz, with the maximum of the bins that are nearest to it. */
export function inWorkbenchSteps({ freqsHz, levelsDbm }: Lines): Lines {
  const steps = new Map<number, number>();
  for (let bin = 0; bin < freqsHz.length; bin++) {
    const hz = Math.round(freqsHz[bin] / WORKBENCH_STEP_HZ) * WORKBENCH_STEP_HZ;
    steps.set(hz, Math.max(levelsDbm[bin], steps.get(hz) ?? -Infinity));
  }
  return { freqsHz: [...steps.keys()], levelsDbm: [...steps.values()] };
}

/** Wireless Workbench's scan format: MHz and dBm, one bin a line, no header. */
export function toWorkbenchCsv({ freqsHz, levelsDbm }: Lines): string {
  return Array.from(
    freqsHz,
    (hz, bin) => `${(hz / MHZ).toFixed(6)},${formatLevel(levelsDbm[bin])}\n`,
  ).join('');
}

/** What a file's own lines say of it. */
export function describeCsv(csv: string): Span & { points: number } {
  const lines = csv.match(/^\d{1,6}\.\d+(?=,)/gm) ?? [];
  const hz = (mhz = '0'): number => Math.round(Number(mhz) * MHZ);
  return { startHz: hz(lines[0]), stopHz: hz(lines.at(-1)), points: lines.length };
}
