// Above the range of every supported meter.
const MAX_DECODABLE_LENGTH_MM = 500000;

const createView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function readUint16(bytes, offset) {
  return createView(bytes).getUint16(offset, true);
}

/**
 * Classifies the little-endian float32 at `offset`, which is in meters. It is
 * rounded once: rounding in two steps turns 2.0004999 m into 2001 mm.
 */
export function classifyDistanceField(bytes, offset, details) {
  const lengthM = createView(bytes).getFloat32(offset, true);
  const lengthMm = Math.round(lengthM * 1000);
  return lengthMm > 0 && lengthMm <= MAX_DECODABLE_LENGTH_MM
    ? { kind: 'distance', lengthMm, ...details }
    : { kind: 'error' };
}
