// The first screen is the initial route. Each module is evaluated on first use.
// No screen uses a native modal presentation, which would cover the SheetHost.
import { ROUTES } from './routes';

export const SCREENS = [
  {
    name: ROUTES.settings,
    getComponent: () => require('../screens/Settings/SettingsScreen').default,
  },
  {
    name: ROUTES.meterPairing,
    getComponent: () =>
      require('../screens/MeterPairing/MeterPairingScreen').default,
  },
  {
    name: ROUTES.account,
    getComponent: () => require('../screens/Account/AccountScreen').default,
  },
  {
    name: ROUTES.paywall,
    getComponent: () => require('../screens/Paywall/PaywallScreen').default,
    options: { animation: 'slide_from_bottom' },
  },
];
