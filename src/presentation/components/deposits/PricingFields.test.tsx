import { fireEvent, screen } from '@testing-library/react-native';
import { setUpTestApp } from '../../../../test/TestApp';
import { createPricingSchema } from '../../validation/pricingForm';
import { EditorScreen } from '../common/EditorScreen';
import { PricingFields } from './PricingFields';

const app = setUpTestApp();

function renderFields(price: string, deposit: string) {
  app.renderScreen('Tabs', () => (
    <EditorScreen
      title="Offer"
      initialValues={{ price, deposit, depositDueAt: '' }}
      validationSchema={createPricingSchema('EUR')}
      onSave={async () => 'Saved'}
    >
      {() => <PricingFields currency="EUR" />}
    </EditorScreen>
  ));
  return screen.findByRole('button', { name: /Price and deposit/ });
}

it.each([
  ['', '', 'Not set'],
  ['420', '', '€420'],
  ['', '100', '€100 deposit'],
  ['420', '100', '€420 · €100'],
])(
  'summarises price "%s" and deposit "%s" as "%s"',
  async (price, deposit, expected) => {
    await renderFields(price, deposit);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('expands when pressed', async () => {
  fireEvent.press(await renderFields('420', ''));

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('420');
});

it('expands when a submit finds an error', async () => {
  await renderFields('50', '100');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is more than the price.',
  );
});
