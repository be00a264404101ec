import { BleErrorCode, BleManager } from 'react-native-ble-plx';
import { createBluetooth } from './bluetooth';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(),
  BleErrorCode: { OperationCancelled: 2, LocationServicesDisabled: 601 },
  ScanMode: { LowLatency: 2 },
  State: { PoweredOn: 'PoweredOn', PoweredOff: 'PoweredOff' },
}));

const CHARACTERISTIC = { deviceId: 'id', serviceUuid: 'service', uuid: 'uuid' };
let manager;

beforeEach(() => {
  manager = {
    onStateChange: jest.fn(),
    startDeviceScan: jest.fn().mockResolvedValue(),
    monitorCharacteristicForDevice: jest.fn(),
    writeCharacteristicWithResponseForDevice: jest.fn(),
    writeCharacteristicWithoutResponseForDevice: jest.fn(),
  };
  BleManager.mockReset().mockImplementation(() => manager);
});

function startMonitor() {
  const handlers = { onValue: jest.fn(), onError: jest.fn() };
  createBluetooth().monitor(CHARACTERISTIC, handlers);
  const emit = manager.monitorCharacteristicForDevice.mock.calls[0][3];
  return { ...handlers, emit };
}

test('the manager is not created before the first call', () => {
  createBluetooth();
  expect(BleManager).not.toHaveBeenCalled();
});

test('a scan reports disabled location services', () => {
  const onError = jest.fn();
  createBluetooth().startScan({ onError });
  const emit = manager.startDeviceScan.mock.calls[0][2];
  emit({ errorCode: BleErrorCode.LocationServicesDisabled }, null);
  expect(onError).toHaveBeenCalledWith('locationOff');
});

test('a monitored value is decoded from base64', () => {
  const { emit, onValue } = startMonitor();
  emit(null, { value: 'wBEAOg==' });
  expect(onValue).toHaveBeenCalledWith(Uint8Array.of(0xc0, 0x11, 0x00, 0x3a));
});

test('cancelling a monitor is not an error', () => {
  const { emit, onError } = startMonitor();
  emit({ errorCode: BleErrorCode.OperationCancelled }, null);
  expect(onError).not.toHaveBeenCalled();
});

test.each([
  [true, 'writeCharacteristicWithResponseForDevice'],
  [false, 'writeCharacteristicWithoutResponseForDevice'],
])(
  'isWritableWithResponse=%s uses %s',
  async (isWritableWithResponse, name) => {
    await createBluetooth().write(
      { ...CHARACTERISTIC, isWritableWithResponse },
      Uint8Array.of(0xc0, 0x55, 0x02, 0x01, 0x00, 0x1a),
    );
    expect(manager[name]).toHaveBeenCalledWith(
      'id',
      'service',
      'uuid',
      'wFUCAQAa',
    );
  },
);
