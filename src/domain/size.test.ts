import { parseSizeInput } from './size';

it.each([
  ['12', 12],
  ['12,5', 12.5],
  [' 12.5 CM ', 12.5],
  ['10 x 12', undefined],
  ['', undefined],
])('parses %j as %s', (text, expected) => {
  expect(parseSizeInput(text)).toBe(expected);
});
