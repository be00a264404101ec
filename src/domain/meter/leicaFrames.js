import { classifyDistanceField, readUint16 } from './frameValues';

const FRAME_LENGTHS = { distance: 4, unit: 2, combined: 20 };
const COMBINED_OFFSETS = { distance: 0, unitCode: 12, counter: 18 };
const LENGTH_UNIT_CODES = [0, 1, 2, 3, 9];

/** A DISTO can send an area or a volume in the same field as a length. */
export function isLengthUnitCode(unitCode) {
  return LENGTH_UNIT_CODES.includes(unitCode);
}

export function classifyLeicaDistanceFrame(bytes) {
  return bytes.length === FRAME_LENGTHS.distance
    ? classifyDistanceField(bytes, 0)
    : { kind: 'corrupt' };
}

export function classifyLeicaUnitFrame(bytes) {
  return bytes.length === FRAME_LENGTHS.unit
    ? { kind: 'unit', unitCode: readUint16(bytes, 0) }
    : { kind: 'corrupt' };
}

export function classifyLeicaCombinedFrame(bytes) {
  if (bytes.length !== FRAME_LENGTHS.combined) {
    return { kind: 'corrupt' };
  }
  return classifyDistanceField(bytes, COMBINED_OFFSETS.distance, {
    unitCode: readUint16(bytes, COMBINED_OFFSETS.unitCode),
    counter: bytes[COMBINED_OFFSETS.counter],
  });
}
