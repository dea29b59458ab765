export type Parsed = { value: number; error?: undefined } | { value?: undefined; error: string };

export interface Quantity {
  /** Lower-case unit to its factor. The empty unit is what a bare number means. */
  units: Record<string, number>;
  example: string;
  /** The largest value that makes sense, which settles what a comma means. */
  largest: number;
}

const NUMBER_AND_UNIT = /^([-+]?) ?([\d.,' ]*\d[.,]?) ?([a-z]*)$/;
const DECIMAL = /^\d*[.,]?\d*$/;
/** Digits in threes, then perhaps decimals behind another mark. */
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in runs of ten, from zero up. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let below = 0;
  while (DIGIT.test(String.fromCodePoint(code - below - 1))) below++;
  return String(below % 10);
}

/** In ASCII, without the direction marks and the like that come along when text is pasted. */
function plain(typed: string): string {
  return typed
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, digitValue)
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[’٬]/g, "'")
    .replace(/٫/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads a number as people type it: with a decimal comma, spaces, or a unit in any case. */
export function parseQuantity(typed: string, { units, example, largest }: Quantity): Parsed {
  const notANumber = { error: `Enter a number, such as ${example}` };
  // Normalising would turn a superscript or a fraction into more digits.
  if (/\p{No}/u.test(typed)) return notANumber;
  const [, sign, digits, unit] = NUMBER_AND_UNIT.exec(plain(typed).toLowerCase()) ?? [];
  if (!digits) return notANumber;
  if (!Object.keys(units).includes(unit)) return { error: `"${unit}" is not a unit for this` };
  const scaled = (bare: string): number => Number(sign + bare) * units[unit];

  const grouped = GROUPED.exec(digits);
  const whole = grouped?.[1].replace(/\D/g, '');
  if (!DECIMAL.test(digits)) {
    return grouped ? { value: scaled(`${whole}.${grouped[3] ?? ''}`) } : notANumber;
  }
  const decimal = digits.replace(',', '.');
  if (whole && digits !== decimal && Math.abs(scaled(whole)) <= largest) {
    return { error: `"${digits}" is ambiguous: type ${whole} or ${Number(decimal)}` };
  }
  return { value: scaled(decimal) };
}
