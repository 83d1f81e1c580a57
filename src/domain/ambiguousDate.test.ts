import { formatAmbiguousDate } from './ambiguousDate';

it.each([
  '07/08/2027',
  '7.8.27',
  '7. 8. 2027',
  '07-08-2027 14:00',
  '10.00-12.00 07/08/2027',
])('gives both readings of %s', cell => {
  expect([
    formatAmbiguousDate(cell, 'dayFirst'),
    formatAmbiguousDate(cell, 'monthFirst'),
  ]).toEqual(['7 August', '8 July']);
});

it('returns undefined for a cell without a numeric date', () => {
  expect(formatAmbiguousDate('next Monday', 'dayFirst')).toBeUndefined();
});
