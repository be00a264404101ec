import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { pressButton, pressText } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';

let services, controls;
const openPairing = () =>
  renderScreen(ROUTES.meterPairing, {
    services,
    settings: { units: 'metric' },
  });

beforeEach(() => {
  services = createFakeServices();
  controls = services.bluetooth.controls;
});

test('a tapped meter connects and shows a test reading', async () => {
  await openPairing();
  await pressText('DISTO D2 4071');
  act(() => controls.fireDistance(2.5));
  expect(screen.getByText('2500 mm')).toBeTruthy();
});

test('forgetting a meter removes it from the settings', async () => {
  const { settings } = await openPairing();
  await pressText('DISTO D2 4071');
  await pressText('Forget this meter');
  expect(settings.getState().meter).toBeNull();
});

test('an empty scan ends with tips for each brand', async () => {
  controls.setNearbyDeviceIds([]);
  await openPairing();
  await advanceTime(15000);
  expect(screen.getByText('No meter found')).toBeTruthy();
  expect(screen.getByText('Leica DISTO')).toBeTruthy();
  expect(screen.getByText('Bosch GLM or PLR')).toBeTruthy();
});

test('Bluetooth switched off mid-scan is explained', async () => {
  await openPairing();
  act(() => controls.setAdapterState('off'));
  expect(screen.getByText('Bluetooth is off')).toBeTruthy();
});

test('Bluetooth off links to the Bluetooth settings', async () => {
  controls.setAdapterState('off');
  await openPairing();
  await pressText('Open Settings');
  expect(controls.getOpenSettingsCount()).toBe(1);
});

test('a denied permission links to the system settings', async () => {
  services.permissions.controls.setStatus('bluetooth', 'denied');
  await openPairing();
  await pressText('Open Settings');
  expect(services.permissions.controls.getOpenSettingsCount()).toBe(1);
});

test('a failed connection names the meter', async () => {
  controls.setBehavior({ isConnectFailing: true });
  await openPairing();
  await pressText('DISTO D2 4071');
  expect(screen.getByText("Couldn't connect to DISTO D2 4071")).toBeTruthy();
});

test('an unsupported model is named', async () => {
  controls.setNearbyDeviceIds(['boschGlm100']);
  await openPairing();
  await pressText('BOSCH GLM100C x0815');
  expect(screen.getByText(/GLM100C x0815 isn't supported/)).toBeTruthy();
});

test('leaving the screen stops the scan', async () => {
  await openPairing();
  await pressButton('Back');
  expect(controls.getListenerCounts().scan).toBe(0);
});
