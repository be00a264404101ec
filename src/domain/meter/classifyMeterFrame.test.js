import fc from 'fast-check';
import {
  appendBoschCrc,
  BOSCH_MODES,
  encodeBoschEnableResponse,
  encodeBoschEvent,
  encodeBoschHeartbeat,
  encodeLeicaCombined,
  encodeLeicaDistance,
  encodeLeicaUnit,
} from '../../../dev/meterFrames';
import { computeBoschCrc } from './boschFrames';
import {
  classifyMeterFrame,
  decodeMeterFrame,
  isDuplicateDistance,
} from './classifyMeterFrame';
import { CHARACTERISTIC_UUIDS as UUIDS } from './meterUuids';

const SEED = 7;

describe('Bosch frames', () => {
  const classify = bytes => classifyMeterFrame(UUIDS.boschA, bytes);

  test('the CRC has the check value F4', () => {
    expect(computeBoschCrc(Buffer.from('123456789'))).toBe(0xf4);
  });

  test.each(['boschA', 'boschB', 'boschC'])('%s carries distances', name => {
    const bytes = encodeBoschEvent({ value: 3.215 });
    expect(decodeMeterFrame(UUIDS[name], bytes)).toBe(3215);
  });

  test.each([0, 1, 2, 3])('reference edge %i is accepted', referenceEdge => {
    const bytes = encodeBoschEvent({ value: 1.72, referenceEdge });
    expect(classify(bytes).lengthMm).toBe(1720);
  });

  test('a distance reports a low battery', () => {
    const bytes = encodeBoschEvent({ value: 2, isBatteryLow: true });
    expect(classify(bytes).isBatteryLow).toBe(true);
  });

  test.each([
    ['area', 'wrongMode'],
    ['continuous', 'wrongMode'],
    ['failed', 'error'],
    ['modeChanged', 'status'],
    ['laser', 'status'],
  ])('mode %s is classified as %s', (modeName, kind) => {
    const bytes = encodeBoschEvent({ mode: BOSCH_MODES[modeName], value: 1 });
    expect(classify(bytes)).toEqual({ kind });
  });

  test.each([
    ['heartbeat', encodeBoschHeartbeat()],
    ['eventsEnabled', encodeBoschEnableResponse()],
    ['status', appendBoschCrc([0x03, 0x00])],
  ])('a %s frame is not a measurement', (kind, bytes) => {
    expect(classify(bytes)).toEqual({ kind });
  });

  test('a wrong checksum is corrupt', () => {
    const bytes = encodeBoschEvent({ value: 3.215 });
    bytes[8] ^= 0x10;
    expect(classify(bytes)).toEqual({ kind: 'corrupt' });
  });

  test('a truncated frame is corrupt', () => {
    const bytes = encodeBoschEvent({ value: 3.215 }).subarray(0, 11);
    expect(classify(bytes)).toEqual({ kind: 'corrupt' });
  });
});

describe('Leica frames', () => {
  test('every whole millimeter up to 100 m survives float32', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100000 }), lengthMm => {
        const bytes = encodeLeicaDistance(lengthMm / 1000);
        return decodeMeterFrame(UUIDS.leicaDistance, bytes) === lengthMm;
      }),
      { seed: SEED, numRuns: 2000 },
    );
  });

  test.each([0, -1, NaN, Infinity, 1e9])('the value %d is an error', value => {
    expect(
      classifyMeterFrame(UUIDS.leicaDistance, encodeLeicaDistance(value)),
    ).toEqual({ kind: 'error' });
  });

  test('a combined frame carries its unit code and counter', () => {
    const bytes = encodeLeicaCombined({ value: 3.2, unitCode: 9, counter: 5 });
    expect(classifyMeterFrame(UUIDS.leicaCombined, bytes)).toEqual({
      kind: 'distance',
      lengthMm: 3200,
      unitCode: 9,
      counter: 5,
    });
  });

  test('a unit code is not a distance', () => {
    expect(decodeMeterFrame(UUIDS.leicaUnit, encodeLeicaUnit(2))).toBeNull();
  });

  test('a view into a larger buffer is read from its own offset', () => {
    const buffer = Uint8Array.from([0xff, ...encodeLeicaDistance(2.345)]);
    expect(decodeMeterFrame(UUIDS.leicaDistance, buffer.subarray(1))).toBe(
      2345,
    );
  });
});

test('random bytes decode to null or a positive integer without throwing', () => {
  const randomBytes = fc.uint8Array({ maxLength: 24, size: 'max' });
  const randomEvent = fc
    .uint8Array({ minLength: 16, maxLength: 16 })
    .map(payload => appendBoschCrc([0xc0, 0x55, 0x10, ...payload]));
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(UUIDS)),
      fc.oneof(randomBytes, randomEvent),
      (uuid, bytes) => {
        const lengthMm = decodeMeterFrame(uuid, bytes);
        return (
          lengthMm === null || (Number.isInteger(lengthMm) && lengthMm > 0)
        );
      },
    ),
    { seed: SEED, numRuns: 10000 },
  );
});

describe('isDuplicateDistance', () => {
  const frame = { lengthMm: 3000, counter: 4 };

  test('the same counter and length is a duplicate', () => {
    expect(isDuplicateDistance(frame, { ...frame })).toBe(true);
  });

  test('the same length with a new counter is a second reading', () => {
    expect(isDuplicateDistance(frame, { ...frame, counter: 5 })).toBe(false);
  });

  test('the same counter with a new length is a second reading', () => {
    expect(isDuplicateDistance(frame, { ...frame, lengthMm: 1 })).toBe(false);
  });

  test('frames without a counter are never duplicates', () => {
    expect(isDuplicateDistance({ lengthMm: 1 }, { lengthMm: 1 })).toBe(false);
  });
});
