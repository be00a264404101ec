import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { name as packageName, version } from './package.json';
import releaseConfig from './release.config.json';
import App from './src/App';
import { startCrashReporter } from './src/services/crashReporter';
import { createAccountServices } from './src/services/createAccountServices';
import { createDeviceServices } from './src/services/createDeviceServices';
import { assertReleaseConfig } from './src/utils/assertReleaseConfig';

assertReleaseConfig(releaseConfig);

const crashReporter = startCrashReporter({
  dsn: releaseConfig.sentry.dsn,
  release: `${packageName}@${version}`,
});
const services = {
  ...createDeviceServices(),
  ...createAccountServices(releaseConfig.firebase),
  crashReporter,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
