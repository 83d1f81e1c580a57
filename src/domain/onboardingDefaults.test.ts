import { suggestCurrency } from './onboardingDefaults';

it.each([
  ['Europe/Berlin', 'EUR'],
  ['Europe/Amsterdam', 'EUR'],
  ['Europe/London', 'GBP'],
  ['Europe/Zurich', 'CHF'],
  ['Europe/Stockholm', 'SEK'],
  ['America/Los_Angeles', 'USD'],
  ['America/Toronto', 'CAD'],
  ['America/Sao_Paulo', 'BRL'],
  ['Asia/Calcutta', 'INR'],
  ['Asia/Tokyo', 'JPY'],
  ['Australia/Sydney', 'AUD'],
  ['Africa/Dakar', 'XOF'],
  ['Indian/Reunion', 'EUR'],
  ['UTC', 'USD'],
])('suggests for %s the currency %s', (timezone, expected) => {
  expect(suggestCurrency(timezone)).toBe(expected);
});
