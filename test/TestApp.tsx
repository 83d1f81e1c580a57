import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type NavigationAction,
  NavigationContainer,
} from '@react-navigation/native';
import { cleanup, render } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';
import { Text } from 'react-native';
import { createBackend } from '../src/data/api/Backend';
import {
  type RouteProps,
  type Routes,
  Stack,
} from '../src/presentation/navigation/routes';
import { AppProviders } from '../src/presentation/providers/AppProviders';
import { ProfileContext } from '../src/presentation/providers/profile';
import { useProfileQuery } from '../src/presentation/queries/profile';
import { resolveConfirmation } from '../src/presentation/store/confirmationStore';
import { useConnectivityStore } from '../src/presentation/store/connectivityStore';
import { useSessionStore } from '../src/presentation/store/sessionStore';
import { hideToast } from '../src/presentation/store/toastStore';
import { buildAccount, buildProfile } from './factories/account';
import { createFakeServices } from './fakes/createFakeServices';
import { FakeTokenStorage } from './fakes/FakeTokenStorage';
import { StubServer } from './StubServer';

/** Shows once the screen under test has gone back. */
export const PREVIOUS_SCREEN_TEXT = 'Previous screen';

function PreviousScreen() {
  return <Text>{PREVIOUS_SCREEN_TEXT}</Text>;
}

function ProfileProvider({ children }: PropsWithChildren) {
  const profile = useProfileQuery(true).data;
  return profile && <ProfileContext value={profile}>{children}</ProfileContext>;
}

/** The surroundings of a test: a stub server, fake device services and a signed-in artist. */
class TestApp {
  server = new StubServer();
  services = createFakeServices();
  tokenStorage = new FakeTokenStorage('refresh-token');
  /** The payloads, `{ name, params }`, of the navigations away from the screen under test. */
  navigations: NavigationAction['payload'][] = [];

  /** Returns the props of `App`, as an entry point would hand them in at a launch. */
  createDependencies() {
    return {
      backend: createBackend(this.server.url, this.tokenStorage),
      services: this.services,
    };
  }

  /** Renders one screen above a previous one. A tab screen takes the name "Tabs". */
  renderScreen<Name extends keyof Routes>(
    name: Name,
    component: ComponentType<RouteProps<Name>>,
    params?: Routes[Name],
  ) {
    const previousName = name === 'Tabs' ? 'Settings' : 'Tabs';
    return render(
      <AppProviders {...this.createDependencies()}>
        <ProfileProvider>
          <NavigationContainer
            initialState={{
              routes: [{ name: previousName }, { name, params }],
            }}
            onUnhandledAction={action => this.navigations.push(action.payload)}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={previousName} component={PreviousScreen} />
              <Stack.Screen name={name} component={component} />
            </Stack.Navigator>
          </NavigationContainer>
        </ProfileProvider>
      </AppProviders>,
    );
  }
}

function resetStores(): void {
  useSessionStore.setState({ status: 'signedOut' });
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  resolveConfirmation(false);
  hideToast();
}

/** Returns surroundings that are renewed before each test of the calling file. */
export function setUpTestApp(): TestApp {
  const app = new TestApp();

  beforeEach(async () => {
    Object.assign(app, new TestApp());
    resetStores();
    await AsyncStorage.clear();
    await app.server.start();
    app.server.stub('post', '/auth/refresh', {
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
    });
    app.server.stub('get', '/account', buildAccount());
    app.server.stub('get', '/profile', buildProfile());
  });

  afterEach(() => {
    cleanup();
    app.server.stop();
  });

  return app;
}
