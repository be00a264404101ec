import { METER_MODELS } from './meterModels';

const DEFAULT_DEVICE_IDS = ['leicaD2', 'boschGlm50', 'speaker'];

/**
 * Stands in for the Bluetooth transport. A device id is a key of METER_MODELS.
 * Meters send real frames, and none before their enable command.
 */
export function createFakeBluetooth() {
  let adapterState = 'on';
  let nearbyDeviceIds = DEFAULT_DEVICE_IDS;
  let link = null;
  let counter = 0;
  let connectGate = null;
  let openConnectGate = null;
  let openSettingsCount = 0;
  const behavior = { isConnectFailing: false, ignoredWriteCount: 0 };
  const stateListeners = new Set();
  const scans = new Set();
  const disconnectListeners = new Set();
  const monitors = new Set();

  function addListener(listeners, listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function advertise({ onDevice }) {
    for (const deviceId of nearbyDeviceIds) {
      if (deviceId !== link?.deviceId) {
        const { name, rssiDbm, serviceUuids } = METER_MODELS[deviceId];
        onDevice({ deviceId, name, rssiDbm, serviceUuids });
      }
    }
  }

  function sendFrame(uuid, bytes) {
    [...monitors]
      .filter(monitor => monitor.uuid === uuid)
      .forEach(monitor => monitor.onValue(bytes));
  }

  function dropConnection() {
    if (link) {
      link = null;
      [...disconnectListeners].forEach(listener => listener());
    }
  }

  function sendShot(shot) {
    if (link?.areEventsEnabled) {
      counter += 1;
      METER_MODELS[link.deviceId]
        .encodeShot({ ...shot, counter })
        .forEach(frame => sendFrame(...frame));
    }
  }

  return {
    subscribeToState(listener) {
      Promise.resolve().then(() => {
        if (stateListeners.has(listener)) {
          listener(adapterState);
        }
      });
      return addListener(stateListeners, listener);
    },

    async openSettings() {
      openSettingsCount += 1;
    },

    startScan(scan) {
      Promise.resolve().then(() => scans.has(scan) && advertise(scan));
      return addListener(scans, scan);
    },

    async connect(deviceId) {
      if (connectGate) {
        await connectGate;
      }
      if (
        adapterState !== 'on' ||
        behavior.isConnectFailing ||
        !nearbyDeviceIds.includes(deviceId)
      ) {
        throw new Error(`Connection to deviceId=${deviceId} timed out`);
      }
      const { characteristicUuids, enableCommand } = METER_MODELS[deviceId];
      link = { deviceId, areEventsEnabled: !enableCommand };
      return characteristicUuids.map(uuid => ({ deviceId, uuid }));
    },

    async disconnect(deviceId) {
      if (link?.deviceId === deviceId) {
        dropConnection();
      }
    },

    subscribeToDisconnect: (deviceId, listener) =>
      addListener(disconnectListeners, listener),

    monitor: ({ uuid }, { onValue }) =>
      addListener(monitors, { uuid, onValue }),

    async write({ deviceId, uuid }, bytes) {
      if (link?.deviceId !== deviceId) {
        throw new Error(`deviceId=${deviceId} is not connected`);
      }
      const { enableCommand, enableResponse } = METER_MODELS[deviceId];
      if (behavior.ignoredWriteCount > 0) {
        behavior.ignoredWriteCount -= 1;
      } else if (
        uuid === enableCommand?.uuid &&
        bytes.join() === enableCommand.bytes.join()
      ) {
        link.areEventsEnabled = true;
        if (enableResponse) {
          sendFrame(...enableResponse);
        }
      }
    },

    controls: {
      fireDistance: (lengthM, { isBatteryLow = false } = {}) =>
        sendShot({ mode: 'distance', value: lengthM, isBatteryLow }),
      fireArea: areaM2 => sendShot({ mode: 'area', value: areaM2 }),
      fireError: () => sendShot({ mode: 'failed', value: 1 }),
      sendFrame,
      dropConnection,
      setBehavior: changes => Object.assign(behavior, changes),
      /** Keeps `connect` pending until `resumeConnecting` is called. */
      pauseConnecting() {
        connectGate = new Promise(resolve => {
          openConnectGate = resolve;
        });
      },
      resumeConnecting: () => openConnectGate(),
      setAdapterState(state) {
        adapterState = state;
        [...stateListeners].forEach(listener => listener(state));
        if (state !== 'on') {
          dropConnection();
        }
      },
      setNearbyDeviceIds(deviceIds) {
        nearbyDeviceIds = deviceIds;
        if (!deviceIds.includes(link?.deviceId)) {
          dropConnection();
        }
        scans.forEach(advertise);
      },
      failScan: reason => [...scans].forEach(scan => scan.onError(reason)),
      getOpenSettingsCount: () => openSettingsCount,
      getAdapterState: () => adapterState,
      getConnectedDeviceId: () => link?.deviceId ?? null,
      getListenerCounts: () => ({
        state: stateListeners.size,
        scan: scans.size,
        disconnect: disconnectListeners.size,
        monitor: monitors.size,
      }),
    },
  };
}
