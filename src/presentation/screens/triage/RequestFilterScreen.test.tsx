import { fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../../test/pressByRole';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import {
  setFilterCriteria,
  useRequestFilterStore,
} from '../../store/requestFilterStore';
import { RequestFilterScreen } from './RequestFilterScreen';

const app = setUpTestApp();

async function submitFields(textByLabel: Record<string, string>) {
  app.renderScreen('RequestFilter', RequestFilterScreen);
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressByRole('button', 'Show requests');
}

it('reads sizes and budgets as people type them', async () => {
  await submitFields({
    Placement: ' arm ',
    'Size from': '7,5',
    'Size up to': '20 cm',
    'Budget from': '€1,200',
  });

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(useRequestFilterStore.getState()).toEqual({
    placement: 'arm',
    minSizeCm: 7.5,
    maxSizeCm: 20,
    minBudgetMinor: 120000,
  });
});

it.each<[Record<string, string>, string]>([
  [{ 'Size from': 'big' }, 'Enter a size, such as 12.'],
  [
    { 'Budget from': '500', 'Budget up to': '100' },
    'This is below where the range starts.',
  ],
])('refuses %j', async (textByLabel, expected) => {
  await submitFields(textByLabel);

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('resets every criterion', async () => {
  setFilterCriteria({ sort: 'oldest', isShortlisted: true, maxSizeCm: 9 });
  app.renderScreen('RequestFilter', RequestFilterScreen);

  await pressByRole('button', 'Reset');
  await pressByRole('button', 'Show requests');

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(useRequestFilterStore.getState()).toEqual({});
});
