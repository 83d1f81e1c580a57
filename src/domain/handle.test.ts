import { isValidHandle, normalizeHandle, suggestHandle } from './handle';

it.each([
  ['Ink Lab', 'ink-lab'],
  ['  Ink & Iron!  ', 'ink-iron'],
  ['Inés O’Neil', 'ines-oneil'],
  ['Søren Łukasz Weiß', 'soren-lukasz-weiss'],
  ['Studio 13', 'studio-13'],
  ['彫よし', ''],
  [`${'a'.repeat(29)} b`, 'a'.repeat(29)],
])('suggests for the name %j the handle %j', (name, expected) => {
  expect(suggestHandle(name)).toBe(expected);
});

it('normalises a handle typed as on a social profile', () => {
  expect(normalizeHandle(' @Ink-Lab ')).toBe('ink-lab');
});

it.each([
  ['ink', true],
  ['a'.repeat(30), true],
  ['ab', false],
  ['a'.repeat(31), false],
  ['ink lab', false],
  ['ink.lab', false],
])('validates the handle %j as %s', (handle, expected) => {
  expect(isValidHandle(handle)).toBe(expected);
});
