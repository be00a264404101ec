// The entry that debug builds request from Metro: real device adapters, the
// Firebase emulators and the fake store.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { emulators } from '../firebase.dev.json';
import App from '../src/App';
import { createAuthPersistence } from '../src/services/authPersistence';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createEmulatorServices } from './createEmulatorServices';
import { EMULATOR_PORTS } from './emulatorPorts';

const services = {
  ...createDeviceServices(),
  ...createEmulatorServices({
    host: emulators.auth.host,
    ports: EMULATOR_PORTS,
    persistence: createAuthPersistence(),
  }),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
