import { classifyBoschFrame } from './boschFrames';
import {
  classifyLeicaCombinedFrame,
  classifyLeicaDistanceFrame,
  classifyLeicaUnitFrame,
} from './leicaFrames';
import { CHARACTERISTIC_UUIDS } from './meterUuids';

const CLASSIFIERS_BY_UUID = new Map([
  [CHARACTERISTIC_UUIDS.boschA, classifyBoschFrame],
  [CHARACTERISTIC_UUIDS.boschB, classifyBoschFrame],
  [CHARACTERISTIC_UUIDS.boschC, classifyBoschFrame],
  [CHARACTERISTIC_UUIDS.leicaDistance, classifyLeicaDistanceFrame],
  [CHARACTERISTIC_UUIDS.leicaUnit, classifyLeicaUnitFrame],
  [CHARACTERISTIC_UUIDS.leicaCombined, classifyLeicaCombinedFrame],
]);

/**
 * Classifies one GATT value, given as a Uint8Array. The result's `kind` is:
 * - 'distance', with `lengthMm`, and with `counter`, `unitCode` and
 *   `isBatteryLow` where the protocol has them
 * - 'unit', with `unitCode`
 * - 'error': the meter failed to measure
 * - 'wrongMode': an area, an angle or any other result that is not one distance
 * - 'corrupt': a wrong byte count or checksum
 * - 'eventsEnabled', 'heartbeat' or 'status': no measurement
 */
export function classifyMeterFrame(characteristicUuid, bytes) {
  const classify = CLASSIFIERS_BY_UUID.get(characteristicUuid.toLowerCase());
  return classify ? classify(bytes) : { kind: 'status' };
}

/** Returns whole millimeters, or null if the frame is not a single distance. */
export function decodeMeterFrame(characteristicUuid, bytes) {
  const frame = classifyMeterFrame(characteristicUuid, bytes);
  return frame.kind === 'distance' ? frame.lengthMm : null;
}

/**
 * Without a counter, a retransmission cannot be told from a second wall of the
 * same length, so such a frame is never a duplicate.
 */
export function isDuplicateDistance(previousFrame, frame) {
  return (
    frame.counter !== undefined &&
    frame.counter === previousFrame?.counter &&
    frame.lengthMm === previousFrame.lengthMm
  );
}
