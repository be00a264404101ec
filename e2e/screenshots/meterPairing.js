const ALL_DEVICE_IDS = ['leicaD2', 'boschGlm50', 'boschGlm5027', 'boschGlm100'];

export default async function captureMeterPairing({ openApp, capture }) {
  const app = await openApp({ units: 'imperial' });
  const callBluetooth = (...args) => app.callControl('bluetooth', ...args);
  async function captureText(text, name) {
    await app.page.getByText(text).last().waitFor();
    await capture(app, name);
  }

  await callBluetooth('setNearbyDeviceIds', []);
  await app.tapButton('Settings');
  await app.tapText('Meter pairing');
  await captureText('Searching…', 'scanning');
  await captureText('No meter found', 'nothing-found');
  await app.tapButton('Search again');
  await app.getText('Searching…').waitFor();
  await callBluetooth('failScan', 'locationOff');
  await captureText('Location is off', 'location-off');
  await app.tapButton('Search again');
  await app.getText('Searching…').waitFor();
  await callBluetooth('failScan', 'failed');
  await captureText('The search stopped', 'scan-failed');

  await callBluetooth('setNearbyDeviceIds', ALL_DEVICE_IDS);
  await app.tapButton('Search again');
  await captureText('Nearby meters', 'found');
  await app.tapText('BOSCH GLM100C x0815');
  await captureText("isn't supported", 'unsupported');
  await callBluetooth('setBehavior', { isConnectFailing: true });
  await app.tapText('DISTO D2 4071');
  await captureText("Couldn't connect", 'failed');

  await callBluetooth('setBehavior', { isConnectFailing: false });
  await callBluetooth('pauseConnecting');
  await app.tapText('Bosch GLM50C x1234');
  await captureText('Connecting…', 'connecting');
  await callBluetooth('resumeConnecting');
  await captureText('for a test reading', 'connected');
  await callBluetooth('fireDistance', 3.823, { isBatteryLow: true });
  await captureText('Test reading.', 'test-reading');
  await callBluetooth('setNearbyDeviceIds', []);
  await captureText('reconnects by itself', 'reconnecting');

  await callBluetooth('setAdapterState', 'off');
  await captureText('Bluetooth is off', 'bluetooth-off');
  await callBluetooth('setAdapterState', 'unauthorized');
  await captureText("can't use Bluetooth", 'permission-denied');
  await callBluetooth('setAdapterState', 'unsupported');
  await captureText("Bluetooth isn't available", 'no-bluetooth');
}
