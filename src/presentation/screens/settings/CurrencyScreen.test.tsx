import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/factories/account';
import { pickSearchedOption, pressButton } from '../../../../test/formActions';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { CurrencyScreen } from './CurrencyScreen';

const app = setUpTestApp();

it('saves a currency that was found by its code', async () => {
  app.server.stub('patch', '/profile', buildProfile({ currency: 'CHF' }));
  app.renderScreen('Currency', CurrencyScreen);
  await pressButton('Currency, Euro (EUR)');
  await pickSearchedOption('chf', /^Swiss Franc/);

  await pressButton('Save');

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('patch', '/profile')).toMatchObject([
    { body: { currency: 'CHF' } },
  ]);
});
