import {
  formatMoney,
  formatPercent,
  formatSignedMoney,
  formatSignedPercent,
} from '../format-number';

test.each([
  ['2436.46', '$2,436.46'],
  ['180.9', '$180.90'],
  ['-10.44', '−$10.44'],
])('formatMoney formats %s as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test('formatMoney rounds to whole dollars when asked for no fraction digits', () => {
  expect(formatMoney('2436.56', 0)).toBe('$2,437');
});

test.each([
  ['42.2', '+$42.20'],
  ['-10.44', '−$10.44'],
])('formatSignedMoney formats %s as %s', (amount, expected) => {
  expect(formatSignedMoney(amount)).toBe(expected);
});

test('an amount that rounds to zero has no sign', () => {
  expect(formatSignedMoney('-0.004')).toBe('$0.00');
});

test('formatPercent takes a fraction', () => {
  expect(formatPercent(0.0348, 1)).toBe('3.5%');
});

test('formatSignedPercent marks a loss with a minus sign', () => {
  expect(formatSignedPercent(-0.0175)).toBe('−1.75%');
});
