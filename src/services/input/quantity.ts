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

/** Reads a number as people type it: with a decimal comma, spaces, or a unit in any case. */
export function parseQuantity(typed: string, { units, example, largest }: Quantity): Parsed {
  const text = typed.normalize('NFKC').replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim();
  const notANumber = { error: `Enter a number, such as ${example}` };
  const [, sign, digits, unit] = NUMBER_AND_UNIT.exec(text.toLowerCase()) ?? [];
  if (!digits) return notANumber;
  if (!Object.keys(units).includes(unit)) return { error: `"${unit}" is not a unit for this` };
  const scaled = (plain: string): number => Number(sign + plain) * units[unit];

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
