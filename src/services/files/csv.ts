import { formatLevel, MHZ, type Span } from '../units';

/** Wireless Workbench's scan format: MHz and dBm, one bin a line, no header. */
export function toWorkbenchCsv(freqsHz: Float64Array, levelsDbm: Float32Array): string {
  return Array.from(
    freqsHz,
    (hz, bin) => `${(hz / MHZ).toFixed(6)},${formatLevel(levelsDbm[bin])}\n`,
  ).join('');
}

/** What a file's own lines say of it. */
export function describeCsv(csv: string): Span & { points: number } {
  const lines = csv.match(/^\d+\.\d+(?=,)/gm) ?? [];
  const hz = (mhz = '0'): number => Math.round(Number(mhz) * MHZ);
  return { startHz: hz(lines[0]), stopHz: hz(lines.at(-1)), points: lines.length };
}
