import { identifyMeter } from '../../domain/meter/meterProfiles';

const SCAN_TIMEOUT_MS = 15000;
const UNKNOWN_RSSI_DBM = -100;

/**
 * Reports `{ scanStatus, foundMeters }` changes. `scanStatus` is 'idle',
 * 'scanning', 'finished', 'failed' or 'locationOff', and `foundMeters` is
 * sorted strongest signal first.
 */
export function createMeterScanner({ bluetooth, onChange }) {
  let stopTransportScan = null;
  let timeoutTimer = null;
  let foundMeters = [];

  function stop(scanStatus) {
    clearTimeout(timeoutTimer);
    stopTransportScan?.();
    stopTransportScan = null;
    onChange({ scanStatus });
  }

  function addDevice(device) {
    const meter = identifyMeter(device);
    const { deviceId } = device;
    // The first signal strength is kept, so that rows do not swap under a finger.
    if (!meter || foundMeters.some(found => found.deviceId === deviceId)) {
      return;
    }
    const rssiDbm = device.rssiDbm ?? UNKNOWN_RSSI_DBM;
    foundMeters = [...foundMeters, { ...meter, deviceId, rssiDbm }].sort(
      (first, second) => second.rssiDbm - first.rssiDbm,
    );
    onChange({ foundMeters });
  }

  function start() {
    if (stopTransportScan) {
      return;
    }
    foundMeters = [];
    onChange({ scanStatus: 'scanning', foundMeters });
    timeoutTimer = setTimeout(() => stop('finished'), SCAN_TIMEOUT_MS);
    stopTransportScan = bluetooth.startScan({
      onDevice: addDevice,
      onError: stop,
    });
  }

  return { start, stop };
}
