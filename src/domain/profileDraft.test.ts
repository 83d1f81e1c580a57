import { buildProfile } from '../../test/factories/account';
import { computeProfileDraft } from './profileDraft';

const saved = buildProfile({ styleTags: ['Dotwork'] });
const values = { ...saved, styleTagInput: '' };

it('has no draft without changes', () => {
  expect(computeProfileDraft(saved, values)).toBeUndefined();
});

it('holds only the changed fields', () => {
  expect(computeProfileDraft(saved, { ...values, city: '' })).toEqual({
    city: '',
  });
});

it('includes a style tag that was typed but not added', () => {
  expect(
    computeProfileDraft(saved, { ...values, styleTagInput: 'Botanical' }),
  ).toEqual({
    styleTags: ['Dotwork', 'Botanical'],
  });
});
