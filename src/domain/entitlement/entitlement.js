import { MAX_FREE_PROJECT_COUNT } from '../../constants/limits';

export const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * The cached Pro status with its own clock. `trustedTimeMs` is the server's
 * time plus the time that has since passed on the device, and `deviceTimeMs`
 * is the device's clock at that instant.
 */
export function createEntitlement(status, { trustedTimeMs, deviceTimeMs }) {
  return {
    proActive:
      status.proActive && Date.parse(status.proExpiresAt) > trustedTimeMs,
    proExpiresAt: status.proExpiresAt,
    trustedTimeMs,
    deviceTimeMs,
  };
}

export function createFreeEntitlement(deviceTimeMs) {
  return createEntitlement(
    { proActive: false, proExpiresAt: null },
    { trustedTimeMs: deviceTimeMs, deviceTimeMs },
  );
}

/** Counts only forward steps of the device clock, so a rollback gains nothing. */
export function advanceEntitlementClock(entitlement, deviceTimeMs) {
  const elapsedMs = Math.max(0, deviceTimeMs - entitlement.deviceTimeMs);
  return {
    ...entitlement,
    trustedTimeMs: entitlement.trustedTimeMs + elapsedMs,
    deviceTimeMs,
  };
}

/**
 * Returns 'free', 'active', 'grace' or 'expired'. 'grace' means that the plan
 * has run out since the server was last reached, and may have been renewed.
 */
export function getPlanState({ proActive, proExpiresAt, trustedTimeMs }) {
  if (proExpiresAt === null) {
    return 'free';
  }
  const overdueMs = trustedTimeMs - Date.parse(proExpiresAt);
  if (!proActive || overdueMs > OFFLINE_GRACE_MS) {
    return 'expired';
  }
  return overdueMs < 0 ? 'active' : 'grace';
}

export function hasProAccess(entitlement) {
  return ['active', 'grace'].includes(getPlanState(entitlement));
}

/**
 * Decides every lock. `feature` is 'newProject', 'report' or 'snapshot'; for
 * 'newProject', `projectCount` includes the projects about to be added.
 */
export function canUseFeature(entitlement, feature, { projectCount } = {}) {
  return (
    hasProAccess(entitlement) ||
    (feature === 'newProject' && projectCount <= MAX_FREE_PROJECT_COUNT)
  );
}
