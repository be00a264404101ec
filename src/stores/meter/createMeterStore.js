import { createStore } from 'zustand/vanilla';
import { createBluetoothMonitor } from './createBluetoothMonitor';
import { createMeterConnection } from './createMeterConnection';
import { createMeterScanner } from './createMeterScanner';

/** Scanning, pairing and the connection to the meter in `settings.meter`. */
export function createMeterStore({ services, settings }) {
  const { bluetooth, permissions } = services;
  const getPairedMeter = () => settings.getState().meter;
  const savePairedMeter = meter =>
    settings.getState().updateSettings({ meter });

  return createStore((set, get) => {
    let isForeground = true;
    let isScanRequested = false;

    const scanner = createMeterScanner({ bluetooth, onChange: set });
    const connection = createMeterConnection({
      bluetooth,
      onStatusChange: handleStatusChange,
      onEvent: event =>
        set({
          lastEvent: event,
          isBatteryLow: event.isBatteryLow ?? get().isBatteryLow,
        }),
    });
    const bluetoothMonitor = createBluetoothMonitor({
      bluetooth,
      permissions,
      onChange: handleBluetoothState,
    });

    function recordConnection({ deviceId, name }) {
      const lastConnectedAt = new Date().toISOString();
      savePairedMeter({ deviceId, name, lastConnectedAt });
    }

    function connectPairedMeter() {
      const meter = getPairedMeter();
      const { bluetoothState, status } = get();
      if (meter && bluetoothState === 'on' && status === 'none') {
        connection.start({
          deviceId: meter.deviceId,
          onConnected: () => recordConnection(meter),
        });
      }
    }

    function disconnect() {
      connection.stop();
      set({ pairingMeter: null });
    }

    /** A meter is searched for only in the foreground. */
    function stopBackgroundSearch() {
      if (!isForeground && get().status === 'searching') {
        disconnect();
      }
    }

    function handleStatusChange(status) {
      set({ status });
      stopBackgroundSearch();
    }

    function handleBluetoothState(bluetoothState) {
      set({ bluetoothState });
      if (bluetoothState !== 'on') {
        scanner.stop('idle');
        disconnect();
      } else if (isForeground) {
        connectPairedMeter();
        if (isScanRequested && get().scanStatus === 'idle') {
          scanner.start();
        }
      }
    }

    function refreshBluetoothIfNeeded() {
      if (getPairedMeter() || isScanRequested) {
        bluetoothMonitor.refresh({ shouldPrompt: false });
      }
    }

    function stopScan() {
      isScanRequested = false;
      scanner.stop('idle');
    }

    return {
      bluetoothState: 'unknown',
      status: 'none',
      scanStatus: 'idle',
      foundMeters: [],
      pairingMeter: null,
      pairingFailure: null,
      lastEvent: null,
      isBatteryLow: false,

      /** Reconnects when the app returns, and idles the radio when it leaves. */
      setIsForeground(value) {
        isForeground = value;
        if (isForeground) {
          refreshBluetoothIfNeeded();
          return;
        }
        scanner.stop('idle');
        stopBackgroundSearch();
      },

      requestBluetooth: () => bluetoothMonitor.refresh({ shouldPrompt: true }),

      /** Scans as soon as Bluetooth is permitted and on. */
      startScan() {
        isScanRequested = true;
        scanner.stop('idle');
        set({ foundMeters: [], pairingFailure: null });
        return get().requestBluetooth();
      },

      stopScan,

      /** The previous meter stays paired until `meter` has connected. */
      pairMeter(meter) {
        if (get().pairingMeter) {
          return;
        }
        stopScan();
        set({ pairingMeter: meter, pairingFailure: null, isBatteryLow: false });
        connection.start({
          deviceId: meter.deviceId,
          onConnected() {
            recordConnection(meter);
            if (get().pairingMeter) {
              set({ pairingMeter: null, foundMeters: [] });
            }
          },
          onFailure(reason) {
            set({ pairingMeter: null, pairingFailure: { meter, reason } });
            connectPairedMeter();
          },
        });
      },

      /** Stops the scan and drops its results. */
      closePairing() {
        stopScan();
        set({ foundMeters: [], pairingFailure: null });
      },

      forgetMeter() {
        disconnect();
        savePairedMeter(null);
        set({ isBatteryLow: false });
      },

      dispose() {
        stopScan();
        connection.stop();
        bluetoothMonitor.dispose();
      },
    };
  });
}
