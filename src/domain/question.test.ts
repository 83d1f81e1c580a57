import { buildQuestion } from '../../test/factories/form';
import { createDraftQuestion } from './formDraft';
import {
  findDuplicateOption,
  normalizeOptions,
  normalizeQuestion,
} from './question';

it('removes blank options and surplus whitespace', () => {
  expect(normalizeOptions([' Fine  line ', ' ', undefined, 'Bold'])).toEqual([
    'Fine line',
    'Bold',
  ]);
});

it('finds a duplicate option in another letter case', () => {
  expect(findDuplicateOption(['Bold', 'Fine line', 'BOLD'])).toBe('BOLD');
});

it('drops the options of a question that is no longer a choice', () => {
  const question = buildQuestion({ type: 'number', options: ['Bold', 'Fine'] });

  expect(
    normalizeQuestion(createDraftQuestion(question, 'key')).options,
  ).toEqual([]);
});
