import {
  fillVisibleField,
  launchWithDeepLink,
  requestMagicLink,
  signIn,
  signUp,
  submitOnboarding,
} from '../support/accountActions';
import { findText, pressButton } from '../support/appActions';
import { Artist, ARTIST_CREDENTIALS } from '../support/Artist';
import { test } from '../support/fixtures';
import { captureLoadStates, captureScreen } from './capture';

const LONG_EMAIL =
  'maximiliane.von.hohenberg-castellanos@schwarzwald-tattoo.example.com';

test('sign-in and magic link', async ({ page, context, server, openApp }) => {
  const { email } = ARTIST_CREDENTIALS;
  await Artist.create(server.url);
  await openApp();
  await findText(page, 'Create an account').waitFor();
  await captureScreen(page, 'sign-in');

  await context.setOffline(true);
  await findText(page, 'Offline').waitFor();
  await captureScreen(page, 'sign-in-offline');
  await context.setOffline(false);

  await signIn(page, { email, password: 'incorrect' });
  await findText(page, 'email or password').waitFor();
  await captureScreen(page, 'sign-in-refused');

  await requestMagicLink(page, email);
  await findText(page, 'Check your email').waitFor();
  await captureScreen(page, 'magic-link-code');

  await fillVisibleField(page, 'Six-digit code', '4821');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'magic-link-code-validation');

  await server.waitForLink(email, '/sign-in/');
  const code = await server.waitForCode(email);
  await captureLoadStates(page, 'account', /\/v1\/account$/, async () => {
    await fillVisibleField(page, 'Six-digit code', code);
    await page.getByLabel('Loading').waitFor();
  });
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'revoked-password');

  await pressButton(page, 'Set a password');
  await captureScreen(page, 'password-set');
});

test('magic link that opens the app', async ({
  page,
  openApp,
  openSignedInApp,
}) => {
  test.slow();
  const verifyUrlPattern = /\/magic-link\/verify$/;
  const launchWithToken = (token: string) =>
    launchWithDeepLink(page, page.url(), `needlebook://sign-in?token=${token}`);
  await openApp();

  await launchWithToken('expired');
  await findText(page, 'Link expired').waitFor();
  await captureScreen(page, 'magic-link-expired');

  await page.route(verifyUrlPattern, async route => {
    await captureScreen(page, 'magic-link-loading');
    await route.abort();
  });
  await launchWithToken('unanswered');
  await page.getByRole('button', { name: 'Retry', disabled: false }).waitFor();
  await captureScreen(page, 'magic-link-error');

  await page.route(verifyUrlPattern, route =>
    route.fulfill({
      status: 410,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'code_used' },
    }),
  );
  await launchWithToken('used');
  await findText(page, 'Link already used').waitFor();
  await captureScreen(page, 'magic-link-used');

  await openSignedInApp();
  await launchWithToken('unconfirmed');
  await findText(page, 'Sign in with this link?').waitFor();
  await captureScreen(page, 'magic-link-confirmation');
});

test('sign-up, onboarding and verification', async ({
  page,
  server,
  openApp,
}) => {
  await Artist.create(server.url);
  await openApp();
  await pressButton(page, 'Create an account');
  await captureScreen(page, 'sign-up');

  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-validation');

  await pressButton(page, 'Sign in');
  await signUp(page, { email: LONG_EMAIL, password: 'correct horse' });
  await findText(page, 'Set up your page').waitFor();
  await captureScreen(page, 'onboarding');

  await submitOnboarding(page, 'Ink Lab');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'onboarding-handle-in-use');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'onboarding-menu');

  await pressButton(page, 'Request account deletion');
  await findText(page, 'This can’t be undone').waitFor();
  await captureScreen(page, 'onboarding-deletion');

  await pressButton(page, 'Back');
  await fillVisibleField(
    page,
    'Display name',
    'Maximiliane von Hohenberg-Castellanos, Schwarzwald Tattoo Co',
  );
  await captureScreen(page, 'onboarding-long-name');

  await pressButton(page, 'Create my page');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'verification-prompt');

  await pressButton(page, /^Verify your email/);
  await captureScreen(page, 'verification');

  await pressButton(page, 'Wrong address? Change it');
  await captureScreen(page, 'email-correction');
});

test('crash', async ({ page, artist, openApp }) => {
  const request = await artist.submitRequest();
  await page.route(/\/v1\/requests\?/, route =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        items: [{ ...request, budgetMinor: 100, currency: 'malformed' }],
        nextCursor: null,
      },
    }),
  );
  await openApp();
  await signIn(page, ARTIST_CREDENTIALS);
  await findText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});
