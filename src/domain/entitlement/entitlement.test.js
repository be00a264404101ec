import {
  advanceEntitlementClock,
  canUseFeature,
  createEntitlement,
  createFreeEntitlement,
  getPlanState,
} from './entitlement';

const DAY_MS = 86400000;
const EXPIRES_AT = '2027-03-01T00:00:00.000Z';
const EXPIRY_MS = Date.parse(EXPIRES_AT);
const PRO_STATUS = { proActive: true, proExpiresAt: EXPIRES_AT };

const confirmAt = timeMs =>
  createEntitlement(PRO_STATUS, {
    trustedTimeMs: timeMs,
    deviceTimeMs: timeMs,
  });
const stayOfflineUntil = (...deviceTimesMs) =>
  deviceTimesMs.reduce(advanceEntitlementClock, confirmAt(EXPIRY_MS - DAY_MS));

describe('a cached plan, offline', () => {
  test.each([
    ['just before expiry', -1, 'active'],
    ['at expiry', 0, 'grace'],
    ['just before 7 days', 7 * DAY_MS - 1, 'grace'],
    ['just after 7 days', 7 * DAY_MS + 1, 'expired'],
  ])('%s', (_, overdueMs, expectedState) => {
    const entitlement = stayOfflineUntil(EXPIRY_MS + overdueMs);
    expect(getPlanState(entitlement)).toBe(expectedState);
  });

  test('stays expired after the clock is set back', () => {
    const entitlement = stayOfflineUntil(
      EXPIRY_MS + 8 * DAY_MS,
      EXPIRY_MS - 30 * DAY_MS,
    );
    expect(getPlanState(entitlement)).toBe('expired');
  });

  test('keeps counting days on a clock that was set back', () => {
    const rollbackMs = EXPIRY_MS - 365 * DAY_MS;
    const entitlement = stayOfflineUntil(rollbackMs, rollbackMs + 9 * DAY_MS);
    expect(getPlanState(entitlement)).toBe('expired');
  });
});

describe('a plan checked against the server', () => {
  test('gets no grace once the server time is past its expiry', () => {
    expect(getPlanState(confirmAt(EXPIRY_MS))).toBe('expired');
  });

  test('ignores a device clock that is behind', () => {
    const entitlement = createEntitlement(PRO_STATUS, {
      trustedTimeMs: EXPIRY_MS + DAY_MS,
      deviceTimeMs: EXPIRY_MS - DAY_MS,
    });
    expect(getPlanState(entitlement)).toBe('expired');
  });
});

describe.each([
  ['a free account', createFreeEntitlement(EXPIRY_MS)],
  ['an expired plan', confirmAt(EXPIRY_MS)],
])('%s', (_, entitlement) => {
  test('may have a second project', () => {
    expect(canUseFeature(entitlement, 'newProject', { projectCount: 2 })).toBe(
      true,
    );
  });

  test.each(['newProject', 'report', 'snapshot'])('has %s locked', feature => {
    expect(canUseFeature(entitlement, feature, { projectCount: 3 })).toBe(
      false,
    );
  });
});

test.each(['newProject', 'report', 'snapshot'])('Pro unlocks %s', feature => {
  const entitlement = stayOfflineUntil(EXPIRY_MS + DAY_MS);
  expect(canUseFeature(entitlement, feature, { projectCount: 900 })).toBe(true);
});
