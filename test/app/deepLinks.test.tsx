import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createDraftStore } from '../../src/presentation/store/createDraftStore';
import { buildAccount } from '../factories/account';
import { pressButton } from '../formActions';
import { Refusal } from '../StubServer';
import { setUpTestApp } from '../TestApp';
import {
  launchApp,
  launchSignedOutApp,
  readStoredText,
  stubNewRequest,
  waitForSignInScreen,
  waitForStoredText,
  waitForTabs,
} from './appLifecycle';

const LINK_URL = 'needlebook://sign-in?token=link-token';
const VERIFY_PATH = '/auth/magic-link/verify';
const LINK_SESSION = {
  accessToken: 'link-access-token',
  refreshToken: 'link-refresh-token',
  wasPasswordRevoked: false,
};

const app = setUpTestApp();
const useDraftStore = createDraftStore<string>('testDrafts');

function launchFromLink(): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(LINK_URL);
  launchApp(app);
}

function openLinkInRunningApp(): void {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  calls.forEach(([, listener]) => listener({ url: LINK_URL }));
}

beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockClear();
  stubNewRequest(app, 'Maya Okafor');
  app.server.stub('post', VERIFY_PATH, LINK_SESSION);
});

describe('signed out', () => {
  beforeEach(() => {
    app.tokenStorage.refreshToken = null;
  });

  it('signs in with the link that launches the app', async () => {
    launchFromLink();

    await waitForTabs();
    expect(app.server.listCalls('post', VERIFY_PATH)).toMatchObject([
      { body: { token: 'link-token' } },
    ]);
  });

  it('signs in with a link that reaches the running app', async () => {
    await launchSignedOutApp(app);

    openLinkInRunningApp();

    await waitForTabs();
    expect(app.tokenStorage.refreshToken).toBe('link-refresh-token');
  });

  it('ignores a handled link that Android repeats at the next launch', async () => {
    launchFromLink();
    await waitForTabs();
    screen.unmount();

    launchFromLink();

    await screen.findByText('Maya Okafor');
    expect(screen.queryByText('Sign in with this link?')).toBeNull();
  });

  it.each([
    ['code_expired', 'Link expired'],
    ['code_used', 'Link already used'],
  ])('explains %s and leads back to sign-in', async (code, expectedTitle) => {
    const refusal = new Refusal({ status: 410, code, detail: 'Gone' });
    app.server.stub('post', VERIFY_PATH, refusal);
    launchFromLink();
    await screen.findByText(expectedTitle);

    await pressButton('Back to sign in');

    expect(await waitForSignInScreen()).toBeOnTheScreen();
  });

  it('retries a link that was opened without a connection', async () => {
    app.server.isDown = true;
    launchFromLink();
    await screen.findByText(/We can’t reach Needlebook/);
    app.server.isDown = false;

    await pressButton('Retry');

    expect(await waitForTabs()).toBeOnTheScreen();
  });

  it('says that the password was revoked and leads to setting another', async () => {
    app.server.stub('post', VERIFY_PATH, {
      ...LINK_SESSION,
      wasPasswordRevoked: true,
    });
    launchFromLink();
    await screen.findByText('Your old password was removed');

    await pressButton('Set a password');

    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    launchApp(app);
    await waitForStoredText('Maya Okafor');
    useDraftStore.getState().setDraft('chat', 'Hello');
    openLinkInRunningApp();
  });

  it('leaves the link unused when the artist declines', async () => {
    await pressButton('Not now');

    await waitForTabs();
    expect(app.server.listCalls('post', VERIFY_PATH)).toEqual([]);
  });

  it('keeps the drafts when the link is for the same account', async () => {
    await pressButton('Continue');

    await waitForTabs();
    expect(app.tokenStorage.refreshToken).toBe('link-refresh-token');
    expect(useDraftStore.getState().draftsByKey).toEqual({ chat: 'Hello' });
  });

  it('replaces all data when the link is for another account', async () => {
    app.server.stub('get', '/account', buildAccount({ id: 'user-2' }));
    stubNewRequest(app, 'Tom Lindqvist');

    await pressButton('Continue');

    await screen.findByText('Tom Lindqvist');
    expect(await readStoredText()).not.toMatch(/Maya Okafor|Hello/);
  });
});

it('asks first when a link launches an app that is signed in', async () => {
  launchFromLink();

  await screen.findByText('Sign in with this link?');
  expect(app.server.listCalls('post', VERIFY_PATH)).toEqual([]);
});
