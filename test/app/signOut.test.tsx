import { EventEmitter, once } from 'node:events';
import { QueryClient } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schema } from '../../src/domain/schema';
import { buildProfile } from '../factories/account';
import { fillField, pressButton } from '../formActions';
import { Refusal } from '../StubServer';
import { setUpTestApp } from '../TestApp';
import {
  launchApp,
  readStoredText,
  stubNewRequest,
  waitForSignInScreen,
  waitForStoredText,
  waitForTabs,
} from './appLifecycle';

const UNAUTHENTICATED = new Refusal({
  status: 401,
  code: 'unauthenticated',
  detail: 'Please sign in again.',
});

const app = setUpTestApp();

async function openSettings(): Promise<void> {
  fireEvent.press(await waitForTabs());
  await pressButton('Settings');
}

async function signOutFromSettings(): Promise<void> {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await waitForSignInScreen();
}

async function signInAsNextAccount(): Promise<void> {
  app.server.stub('post', '/auth/sign-in', {
    accessToken: 'next-access-token',
    refreshToken: 'next-refresh-token',
  });
  await fillField('Email', 'next@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

/** Saves a setting, and delays `reply` until the next account has opened Settings. */
async function replyAfterAccountSwitch(
  reply: Schema<'Profile'> | Refusal,
): Promise<void> {
  const events = new EventEmitter();
  const released = once(events, 'release');
  app.server.stub('patch', '/profile', () => released.then(() => reply));
  await openSettings();
  await pressButton(/^Clock/);
  fireEvent.press(await screen.findByRole('radio', { name: /12-hour/ }));
  await signOutFromSettings();
  await signInAsNextAccount();
  await openSettings();
  events.emit('release');
}

beforeEach(async () => {
  stubNewRequest(app, 'Maya Okafor');
  launchApp(app);
  await waitForStoredText('Maya Okafor');
});

it('removes the token, stored data, images and notifications at sign-out', async () => {
  await openSettings();

  await signOutFromSettings();

  expect(app.tokenStorage.refreshToken).toBeNull();
  expect(await readStoredText()).not.toMatch(/Maya Okafor|artist@example/);
  expect(app.services.imageCache.clearImages).toHaveBeenCalledTimes(1);
  expect(app.services.pushGateway.unregisterToken).toHaveBeenCalledTimes(1);
});

it('signs out while the server is unreachable', async () => {
  await openSettings();
  app.server.isDown = true;

  await signOutFromSettings();

  expect(app.tokenStorage.refreshToken).toBeNull();
});

it('signs out and says so when the server refuses the refresh token', async () => {
  app.server.stub('get', '/studio-summary', UNAUTHENTICATED);
  app.server.stub('post', '/auth/refresh', UNAUTHENTICATED);

  fireEvent.press(await waitForTabs());

  await waitForSignInScreen();
  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(await readStoredText()).not.toContain('Maya Okafor');
});

it('keeps a late response of one account out of the cache of the next', async () => {
  const setQueryData = jest.spyOn(QueryClient.prototype, 'setQueryData');
  const lateProfile = buildProfile({ clockFormat: 'h12' });

  await replyAfterAccountSwitch(lateProfile);

  await waitFor(() =>
    expect(setQueryData).toHaveBeenCalledWith(['profile'], lateProfile),
  );
  await pressButton(/^Clock/);
  expect(await screen.findByRole('radio', { name: /24-hour/ })).toBeChecked();
});

it('does not repeat a refused request of one account with the token of the next', async () => {
  await replyAfterAccountSwitch(UNAUTHENTICATED);

  await screen.findByText('Please sign in again.');
  expect(app.server.listCalls('patch', '/profile')).toMatchObject([
    { authorization: 'Bearer access-token' },
  ]);
});
