import { formatLevel, MHZ } from '../units';

/** Wireless Workbench's scan format: MHz and dBm, one bin a line, no header. */
export function toWorkbenchCsv(freqsHz: Float64Array, levelsDbm: Float32Array): string {
  return Array.from(
    freqsHz,
    (hz, bin) => `${(hz / MHZ).toFixed(6)},${formatLevel(levelsDbm[bin])}\n`,
  ).join('');
}
