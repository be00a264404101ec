// The entry that debug builds request from Metro: real device adapters, the
// Firebase emulators and the fake store.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import App from '../src/App';
import { createAuthPersistence } from '../src/services/authPersistence';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createEmulatorServices } from './createEmulatorServices';

const services = {
  ...createDeviceServices(),
  ...createEmulatorServices({
    persistence: createAuthPersistence(),
  }),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
