import { Linking, Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
} from 'react-native-ble-plx';

const NO_SERVICE_FILTER = [];
const CONNECT_TIMEOUT_MS = 10000;

const ADAPTER_STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const decodeBase64 = text =>
  Uint8Array.from(global.atob(text), character => character.charCodeAt(0));
const encodeBase64 = bytes => global.btoa(String.fromCharCode(...bytes));
const ignoreError = () => {};

/** The Bluetooth LE transport. UUIDs are lowercase and values are Uint8Arrays. */
export function createBluetooth() {
  let manager = null;

  // Created on first use, because creating it shows the iOS permission prompt.
  function getManager() {
    manager ??= new BleManager();
    return manager;
  }

  return {
    /** Reports the current adapter state and then each change. */
    subscribeToState(listener) {
      const subscription = getManager().onStateChange(
        state => listener(ADAPTER_STATES[state] ?? 'unknown'),
        true,
      );
      return () => subscription.remove();
    },

    /** iOS has no public link to its Bluetooth page, so it opens the app's. */
    openSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
        : Linking.openSettings(),

    /** Returns a function that stops the scan. */
    startScan({ onDevice, onError }) {
      const handleError = error =>
        onError(
          error.errorCode === BleErrorCode.LocationServicesDisabled
            ? 'locationOff'
            : 'failed',
        );
      const handleResult = (error, device) =>
        error
          ? handleError(error)
          : onDevice({
              deviceId: device.id,
              name: device.localName ?? device.name,
              rssiDbm: device.rssi,
              serviceUuids: (device.serviceUUIDs ?? []).map(uuid =>
                uuid.toLowerCase(),
              ),
            });
      getManager()
        .startDeviceScan(
          NO_SERVICE_FILTER,
          { scanMode: ScanMode.LowLatency },
          handleResult,
        )
        .catch(handleError);
      return () => getManager().stopDeviceScan().catch(ignoreError);
    },

    /** Resolves to the characteristics of all the device's services. */
    async connect(deviceId) {
      const device = await getManager().connectToDevice(deviceId, {
        timeout: CONNECT_TIMEOUT_MS,
      });
      await device.discoverAllServicesAndCharacteristics();
      const services = await device.services();
      const characteristicLists = await Promise.all(
        services.map(service => service.characteristics()),
      );
      return characteristicLists.flat().map(characteristic => ({
        deviceId,
        serviceUuid: characteristic.serviceUUID,
        uuid: characteristic.uuid.toLowerCase(),
        isWritableWithResponse: characteristic.isWritableWithResponse,
      }));
    },

    /** Also cancels a pending connect. Resolves if there is no connection. */
    disconnect: deviceId =>
      getManager().cancelDeviceConnection(deviceId).catch(ignoreError),

    subscribeToDisconnect(deviceId, listener) {
      const subscription = getManager().onDeviceDisconnected(deviceId, () =>
        listener(),
      );
      return () => subscription.remove();
    },

    monitor({ deviceId, serviceUuid, uuid }, { onValue, onError }) {
      const subscription = getManager().monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        uuid,
        (error, characteristic) => {
          if (characteristic?.value) {
            onValue(decodeBase64(characteristic.value));
          } else if (
            error &&
            error.errorCode !== BleErrorCode.OperationCancelled
          ) {
            onError(error);
          }
        },
      );
      return () => subscription.remove();
    },

    async write(
      { deviceId, serviceUuid, uuid, isWritableWithResponse },
      bytes,
    ) {
      const args = [deviceId, serviceUuid, uuid, encodeBase64(bytes)];
      await (isWritableWithResponse
        ? getManager().writeCharacteristicWithResponseForDevice(...args)
        : getManager().writeCharacteristicWithoutResponseForDevice(...args));
    },
  };
}
