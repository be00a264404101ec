import { identifyMeter, selectMeterProfile } from './meterProfiles';
import { CHARACTERISTIC_UUIDS as UUIDS, SERVICE_UUIDS } from './meterUuids';

describe('identifyMeter', () => {
  test.each([
    ['DISTO 81234567', 'leica'],
    ['Bosch GLM50C x1234', 'bosch'],
    ['Bosch PLR40C', 'bosch'],
    ['GLM100-25C', 'bosch'],
    ['UD 50C x6225', 'bosch'],
    ['AD 50C x9115', 'bosch'],
  ])('recognizes %s by name', (name, brand) => {
    expect(identifyMeter({ name, serviceUuids: [] })).toEqual({ brand, name });
  });

  test('recognizes an unnamed meter by its service', () => {
    expect(
      identifyMeter({ name: null, serviceUuids: [SERVICE_UUIDS.boschB] }),
    ).toEqual({ brand: 'bosch', name: 'Bosch meter' });
  });

  test.each(['Bosch eBike', 'Headphones', null])('ignores %s', name => {
    expect(identifyMeter({ name, serviceUuids: [] })).toBeNull();
  });
});

describe('selectMeterProfile', () => {
  test('prefers the combined characteristic of a DISTO that has both', () => {
    const uuids = [UUIDS.leicaDistance, UUIDS.leicaCombined];
    expect(selectMeterProfile(uuids).measurementUuid).toBe(UUIDS.leicaCombined);
  });

  test('rejects the fragmented protocol of the GLM 100 C', () => {
    expect(
      selectMeterProfile([UUIDS.boschA, UUIDS.boschFragmented]),
    ).toBeNull();
  });

  test('rejects a device without a known characteristic', () => {
    expect(selectMeterProfile([])).toBeNull();
  });
});
