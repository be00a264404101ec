import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FAKE_ACCOUNT } from '../dev/auth.fake';
import { createFakeServices } from '../dev/createFakeServices';
import App from '../src/App';
import MessageHost from '../src/components/MessageHost';
import { ServicesContext } from '../src/hooks/useServices';
import { SessionContext } from '../src/hooks/useSession';
import { StoresContext } from '../src/hooks/useStores';
import AppNavigator from '../src/navigation/AppNavigator';
import NavigationRoot from '../src/navigation/NavigationRoot';
import { SCREENS } from '../src/navigation/screens';
import { createSessionStore } from '../src/stores/createSessionStore';
import { createTestStores } from './createTestStores';

const Stack = createNativeStackNavigator();

// The app evaluates a screen on first use. On a cold cache that includes
// transforming it, which must not count toward the timeout of a test.
SCREENS.forEach(({ getComponent }) => getComponent());

/** Runs pending promises and the timers of the next `durationMs`. */
export function advanceTime(durationMs = 300) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the whole app, as an entry point does. */
export async function renderApp({ services = createFakeServices() } = {}) {
  render(<App services={services} />);
  await advanceTime();
  return { services };
}

async function renderSignedIn(
  navigator,
  { services = createFakeServices(), settings, projects = [], initialState },
) {
  const session = createSessionStore({ services });
  await session.getState().load();
  const stores = await createTestStores({
    services,
    accountId: FAKE_ACCOUNT.id,
    settings,
  });
  await stores.projects.getState().addProjects(projects);
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <StoresContext value={stores}>
            <NavigationRoot initialState={initialState}>
              {navigator}
            </NavigationRoot>
          </StoresContext>
          <MessageHost />
        </SessionContext>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await advanceTime();
  return stores;
}

/**
 * Opens the route `name` above Home and resolves to the stores.
 * `options` holds `params`, `services`, `settings` and `projects`.
 */
export function renderScreen(name, { params, ...options } = {}) {
  const routes =
    name === 'home' ? [{ name }] : [{ name: 'home' }, { name, params }];
  return renderSignedIn(<AppNavigator />, {
    ...options,
    initialState: { routes },
  });
}

/** Shows `element` as the only screen and resolves to the stores. */
export function renderComponent(element, options = {}) {
  return renderSignedIn(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="component">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    options,
  );
}
