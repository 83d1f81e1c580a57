import { mergeStyleTags, parseStyleTags } from './styleTags';

it.each([
  [' Fine   line, dotwork,', ['Fine line', 'dotwork']],
  ['#fineline #dotwork', ['fineline', 'dotwork']],
  [' ', []],
])('parses %j', (text, expected) => {
  expect(parseStyleTags(text)).toEqual(expected);
});

it('keeps the first spelling of a repeated tag', () => {
  expect(mergeStyleTags(['Dotwork'], ['dotwork', 'Botanical'])).toEqual([
    'Dotwork',
    'Botanical',
  ]);
});
