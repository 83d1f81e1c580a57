import { parseMagicLinkToken } from './magicLink';

it.each([
  ['needlebook://sign-in?token=aB3_x-9', 'aB3_x-9'],
  ['needlebook://sign-in/?source=mail&token=abc#top', 'abc'],
  ['needlebook://sign-in?token=', undefined],
  ['needlebook://sign-in?othertoken=abc', undefined],
  ['needlebook://requests?token=abc', undefined],
  ['https://needlebook.example/sign-in?token=abc', undefined],
])('parses %s as %s', (url, expected) => {
  expect(parseMagicLinkToken(url)).toBe(expected);
});
