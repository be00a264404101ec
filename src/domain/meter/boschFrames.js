import { classifyDistanceField, readUint16 } from './frameValues';

const CRC_POLYNOMIAL = 0xa6;
const CRC_INITIAL_VALUE = 0xaa;

const COMMAND_HEADER = 0xc0;
const EVENT_COMMAND = 0x55;
const HEARTBEAT_COMMAND = 0x11;
const SUCCESS_STATUS = 0x00;
const EVENT_PAYLOAD_BYTES = 16;
const EVENT_OFFSETS = { mode: 3, flags: 4, counter: 5, result: 7 };
const LOW_BATTERY_FLAG = 0b100;
const MODES = { laser: 0, singleDistance: 1, modeChanged: 60, failed: 63 };

/** CRC-8, most significant bit first, without reflection or a final XOR. */
export function computeBoschCrc(bytes) {
  let crc = CRC_INITIAL_VALUE;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x80 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1) & 0xff;
    }
  }
  return crc;
}

// A command is [c0, command, length, ...payload, CRC] and a response is
// [status, length, ...payload, CRC].
function isIntactFrame(bytes) {
  const expectedLength =
    bytes[0] === COMMAND_HEADER ? bytes[2] + 4 : bytes[1] + 3;
  return (
    bytes.length === expectedLength &&
    computeBoschCrc(bytes.subarray(0, -1)) === bytes[bytes.length - 1]
  );
}

function classifyEvent(bytes) {
  // The two low bits hold the reference edge, which the result already includes.
  switch (bytes[EVENT_OFFSETS.mode] >> 2) {
    case MODES.singleDistance:
      return classifyDistanceField(bytes, EVENT_OFFSETS.result, {
        counter: readUint16(bytes, EVENT_OFFSETS.counter),
        isBatteryLow: (bytes[EVENT_OFFSETS.flags] & LOW_BATTERY_FLAG) !== 0,
      });
    case MODES.failed:
      return { kind: 'error' };
    case MODES.laser:
    case MODES.modeChanged:
      return { kind: 'status' };
    default:
      return { kind: 'wrongMode' };
  }
}

export function classifyBoschFrame(bytes) {
  if (!isIntactFrame(bytes)) {
    return { kind: 'corrupt' };
  }
  if (bytes[0] !== COMMAND_HEADER) {
    const isEnableResponse =
      bytes[0] === SUCCESS_STATUS && bytes[1] === EVENT_PAYLOAD_BYTES;
    return { kind: isEnableResponse ? 'eventsEnabled' : 'status' };
  }
  if (bytes[1] === EVENT_COMMAND && bytes[2] === EVENT_PAYLOAD_BYTES) {
    return classifyEvent(bytes);
  }
  return { kind: bytes[1] === HEARTBEAT_COMMAND ? 'heartbeat' : 'status' };
}
