export const KHZ = 1e3;
export const MHZ = 1e6;

export interface Span {
  startHz: number;
  stopHz: number;
}

export function isSameSpan(a: Span, b: Span): boolean {
  return a.startHz === b.startHz && a.stopHz === b.stopHz;
}

/** With no trailing zeros: 87.5, 108. */
export function formatMhz(hz: number): string {
  return String(Number((hz / MHZ).toFixed(6)));
}

export function formatRange(fromHz: number, toHz: number): string {
  return `${formatMhz(fromHz)}–${formatMhz(toHz)} MHz`;
}

export function clamp(value: number, lowest: number, highest: number): number {
  return value < lowest ? lowest : value > highest ? highest : value;
}

/** To one decimal, and never "-0.0". */
export function formatLevel(db: number): string {
  const text = db.toFixed(1);
  return text === '-0.0' ? '0.0' : text;
}

/** To the kHz, as frequencies are read out. */
export function formatFrequency(hz: number): string {
  return `${(hz / MHZ).toFixed(3)} MHz`;
}
