import { insertPlaceholder } from './messageText';

it.each([
  ['', undefined, '{date}', 6],
  ['See you', undefined, 'See you {date}', 14],
  ['See you ', undefined, 'See you {date}', 14],
  ['Soon ()', { start: 6, end: 6 }, 'Soon ({date})', 12],
  ['On Monday!', { start: 3, end: 9 }, 'On {date}!', 9],
])(
  'inserts a placeholder into %j at %j',
  (text, selection, template, cursorIndex) => {
    expect(insertPlaceholder(text, 'date', selection)).toEqual({
      template,
      cursorIndex,
    });
  },
);
