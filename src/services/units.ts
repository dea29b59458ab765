export const KHZ = 1e3;
export const MHZ = 1e6;

export interface Span {
  startHz: number;
  stopHz: number;
}

export function isSameSpan(a?: Span, b?: Span): boolean {
  return a?.startHz === b?.startHz && a?.stopHz === b?.stopHz;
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

/** A frequency's decimals in MHz: down to its accuracy if that is given, or else to the kHz. */
function decimalsFor(accuracyHz = 0): number {
  return accuracyHz > 0 ? clamp(Math.ceil(Math.log10(MHZ / accuracyHz)), 1, 4) : 3;
}

export function formatDigits(hz: number, accuracyHz?: number): string {
  return (hz / MHZ).toFixed(decimalsFor(accuracyHz));
}

export function formatFrequency(hz: number, accuracyHz?: number): string {
  return `${formatDigits(hz, accuracyHz)} MHz`;
}

/** The frequency as it is shown. */
export function roundFrequency(hz: number, accuracyHz?: number): number {
  return accuracyHz ? Math.round(Number(formatDigits(hz, accuracyHz)) * MHZ) : hz;
}

/** To three digits: 97.8 kHz, 2.05 MHz. */
export function formatWidth(hz: number): string {
  const [unit, name] = hz < 999.5 * KHZ ? [KHZ, 'kHz'] : [MHZ, 'MHz'];
  return `${Number((hz / unit).toPrecision(3))} ${name}`;
}
