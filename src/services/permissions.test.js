import { Platform } from 'react-native';
import {
  PERMISSIONS,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function setAndroidApiLevel(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  requestMultiple.mockReset().mockResolvedValue({ any: 'granted' });
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('a check that returns %s is reported as %s', async (result, expected) => {
  checkMultiple.mockResolvedValue({ any: result });

  expect(await permissions.checkPermission('camera')).toBe(expected);
});

test('a refused prompt is reported as denied', async () => {
  requestMultiple.mockResolvedValue({ any: 'denied' });

  expect(await permissions.requestPermission('camera')).toBe('denied');
});

test('Bluetooth stays granted on iOS while the adapter is off', async () => {
  requestMultiple.mockResolvedValue({ any: 'unavailable' });
  checkMultiple.mockResolvedValue({ any: 'granted' });

  expect(await permissions.requestPermission('bluetooth')).toBe('granted');
});

test('Android 10 saves photos without a prompt', async () => {
  setAndroidApiLevel(29);

  expect(await permissions.requestPermission('photoLibrary')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('Bluetooth on API level %d requests %j', async (apiLevel, names) => {
  setAndroidApiLevel(apiLevel);

  await permissions.requestPermission('bluetooth');

  expect(requestMultiple).toHaveBeenCalledWith(
    names.map(name => PERMISSIONS.ANDROID[name]),
  );
});
