import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { useSessionStore } from '../../src/presentation/store/sessionStore';
import { buildRequestCounts, buildRequestSummary } from '../factories/booking';
import type { setUpTestApp } from '../TestApp';

type TestApp = ReturnType<typeof setUpTestApp>;

/** Renders the whole app as at a cold start, with whatever an earlier launch stored. */
export function launchApp(app: TestApp): void {
  useSessionStore.setState(useSessionStore.getInitialState());
  render(<App {...app.createDependencies()} />);
}

export async function launchSignedOutApp(app: TestApp): Promise<void> {
  app.tokenStorage.refreshToken = null;
  launchApp(app);
  await waitForSignInScreen();
}

export function waitForSignInScreen() {
  return screen.findByRole('button', { name: 'Email me a sign-in link' });
}

export function waitForTabs() {
  return screen.findByRole('tab', { name: 'Studio' });
}

/** Stubs Requests with one new request from `clientName`. */
export function stubNewRequest(app: TestApp, clientName: string): void {
  app.server.stub('get', '/request-counts', buildRequestCounts({ new: 1 }));
  app.server.stub('get', '/requests', ({ query }) => ({
    items:
      query.get('status') === 'new'
        ? [buildRequestSummary({ clientName })]
        : [],
    nextCursor: null,
  }));
}

/** Returns everything in AsyncStorage as one string. */
export async function readStoredText(): Promise<string> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.join('\n');
}

export async function waitForStoredText(text: string): Promise<void> {
  await waitFor(async () => expect(await readStoredText()).toContain(text));
}
