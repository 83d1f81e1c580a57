import {
  createPricingSchema,
  getPricingValues,
  toPricing,
} from './pricingForm';

it('converts typed amounts to minor units', () => {
  expect(
    toPricing({ price: '1.200,50', deposit: '€100', depositDueAt: '' }, 'EUR'),
  ).toEqual({ priceMinor: 120_050, depositMinor: 10_000 });
});

it('converts empty values to empty pricing', () => {
  expect(toPricing(getPricingValues(), 'EUR')).toEqual({});
});

it.each([
  ['2027-06-03T07:00:00Z', '2027-06-03T07:00:00Z'],
  ['2027-05-30T07:00:00Z', undefined],
])('converts the due date %s to %s', (depositDueAt, expected) => {
  const actual = toPricing({ price: '', deposit: '100', depositDueAt }, 'EUR');

  expect(actual.depositDueAt).toBe(expected);
});

it.each([
  ['100', '100', true],
  ['', '100', true],
  ['100', '', true],
  ['100', '100.01', false],
])(
  'validates price "%s" with deposit "%s" as %s',
  (price, deposit, expected) => {
    expect(createPricingSchema('EUR').isValidSync({ price, deposit })).toBe(
      expected,
    );
  },
);
