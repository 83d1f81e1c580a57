import { formatMoney, parseMoneyInput } from './money';

it.each([
  [42000, 'EUR', '€420'],
  [9950, 'USD', '$99.50'],
  [30000, 'JPY', '¥30,000'],
])('formats %d minor units of %s as %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});

it.each([
  ['420', 'EUR', 42000],
  ['99,5', 'EUR', 9950],
  ['€ 99.50', 'EUR', 9950],
  ['1.200,50', 'EUR', 120050],
  ['1,200', 'EUR', 120000],
  ['30,000', 'JPY', 30000],
])('parses "%s" in %s as %d minor units', (text, currency, expected) => {
  expect(parseMoneyInput(text, currency)).toBe(expected);
});

it.each(['', 'abc', '-5', '1.2.3', '0.505', '12,3456'])(
  'rejects the amount "%s"',
  text => {
    expect(parseMoneyInput(text, 'EUR')).toBeUndefined();
  },
);
