import { computeBoschCrc } from '../src/domain/meter/boschFrames';

export const BOSCH_MODES = {
  laser: 0,
  distance: 1,
  continuous: 2,
  area: 4,
  modeChanged: 60,
  failed: 63,
};
export const LEICA_UNIT_CODES = { length: 0, area: 100 };

function buildBytes(byteCount, writeFields) {
  const bytes = new Uint8Array(byteCount);
  writeFields(new DataView(bytes.buffer));
  return bytes;
}

export const appendBoschCrc = bytes =>
  Uint8Array.from([...bytes, computeBoschCrc(bytes)]);

export const encodeBoschHeartbeat = () => appendBoschCrc([0xc0, 0x11, 0x00]);

export const encodeBoschEnableResponse = () =>
  appendBoschCrc([0x00, 0x10, ...new Uint8Array(16)]);

export function encodeBoschEvent({
  value,
  mode = BOSCH_MODES.distance,
  referenceEdge = 2,
  counter = 1,
  isBatteryLow = false,
}) {
  const payload = buildBytes(16, view => {
    view.setUint8(0, (mode << 2) | referenceEdge);
    view.setUint8(1, isBatteryLow ? 0b100 : 0);
    view.setUint16(2, counter, true);
    view.setFloat32(4, value, true);
  });
  return appendBoschCrc([0xc0, 0x55, 0x10, ...payload]);
}

export const encodeLeicaDistance = value =>
  buildBytes(4, view => view.setFloat32(0, value, true));

export const encodeLeicaUnit = unitCode =>
  buildBytes(2, view => view.setUint16(0, unitCode, true));

export const encodeLeicaCombined = ({ value, unitCode = 0, counter = 1 }) =>
  buildBytes(20, view => {
    view.setFloat32(0, value, true);
    view.setUint16(12, unitCode, true);
    view.setUint8(18, counter);
  });
