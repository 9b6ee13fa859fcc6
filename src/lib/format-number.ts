/** A number, or a decimal string as the API sends money. */
export type Numeric = number | string;

const MINUS_SIGN = '\u2212';

const formatterByFractionDigits = new Map<number, Intl.NumberFormat>();

function formatMagnitude(value: number, fractionDigits: number): string {
  // Constructing Intl.NumberFormat is slow on Hermes, and prices are formatted on every tick.
  let formatter = formatterByFractionDigits.get(fractionDigits);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en-US', {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatterByFractionDigits.set(fractionDigits, formatter);
  }
  return formatter.format(Math.abs(value));
}

/** Returns the sign of `value` as displayed: 0 when it rounds to zero at `fractionDigits`. */
export function getRoundedSign(value: Numeric, fractionDigits = 2): number {
  const isZero = Math.round(Math.abs(Number(value)) * 10 ** fractionDigits) === 0;
  return isZero ? 0 : Math.sign(Number(value));
}

function formatSign(value: number, fractionDigits: number, positiveSign = ''): string {
  const sign = getRoundedSign(value, fractionDigits);
  if (sign === 0) return '';
  return sign < 0 ? MINUS_SIGN : positiveSign;
}

/** 1485 → "1,485". */
export function formatNumber(value: Numeric, fractionDigits = 0): string {
  const number = Number(value);
  return formatSign(number, fractionDigits) + formatMagnitude(number, fractionDigits);
}

/** 0.12 → "+0.12". */
function formatSignedNumber(value: Numeric, fractionDigits = 2): string {
  const number = Number(value);
  return formatSign(number, fractionDigits, '+') + formatMagnitude(number, fractionDigits);
}

/** "2436.46" → "$2,436.46". */
export function formatMoney(amount: Numeric, fractionDigits = 2): string {
  const number = Number(amount);
  return `${formatSign(number, fractionDigits)}$${formatMagnitude(number, fractionDigits)}`;
}

/** "42.2" → "+$42.20"; "-10.44" → "−$10.44". */
export function formatSignedMoney(amount: Numeric): string {
  const number = Number(amount);
  return `${formatSign(number, 2, '+')}$${formatMagnitude(number, 2)}`;
}

/** 0.54 → "54%". */
export function formatPercent(fraction: Numeric, fractionDigits = 0): string {
  return `${formatNumber(Number(fraction) * 100, fractionDigits)}%`;
}

/** 0.0175 → "+1.75%". */
export function formatSignedPercent(fraction: Numeric, fractionDigits = 2): string {
  return `${formatSignedNumber(Number(fraction) * 100, fractionDigits)}%`;
}
