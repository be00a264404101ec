import { AppRegistry } from 'react-native';
import './mockNativeModules';

/** Runs `requireEntry` and returns the `{ name, Root }` that it registers. */
export function loadEntry(requireEntry) {
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
  requireEntry();
  const [name, getComponent] = registerSpy.mock.lastCall;
  return { name, Root: getComponent() };
}
