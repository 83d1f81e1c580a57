import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../test/factories/account';
import { fillField, pressButton } from '../../../../test/formActions';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { EmailVerificationScreen } from './EmailVerificationScreen';

const app = setUpTestApp();

beforeEach(() => {
  app.server.stub('get', '/account', buildAccount({ isEmailVerified: false }));
  app.renderScreen('EmailVerification', EmailVerificationScreen);
});

it('closes once the code is accepted', async () => {
  app.server.stub('post', '/account/verification', buildAccount());

  await fillField('Six-digit code', '123456');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('leads to the correction of the address', async () => {
  await pressButton('Wrong address? Change it');

  expect(app.navigations).toMatchObject([
    { name: 'EmailCorrection', params: { email: 'artist@example.com' } },
  ]);
});
