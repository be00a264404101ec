import { createStore } from 'zustand/vanilla';
import { SCHEMA_VERSION } from '../constants/storage';
import { describeBillingError } from '../domain/entitlement/billingErrors';
import {
  advanceEntitlementClock,
  canUseFeature,
  createEntitlement,
  createFreeEntitlement,
  hasProAccess,
} from '../domain/entitlement/entitlement';
import { readRecord } from '../storage/records';
import { entitlementSchema } from '../storage/schemas/entitlementSchema';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

const ENTITLEMENT_KEY = 'entitlement';

export function createEntitlementStore({ services, storage, projects }) {
  const { backend, billing, network } = services;
  let unsubscribe = null;
  let isDisposed = false;
  // A refresh that overlaps a purchase or a restore may carry the older status.
  let transactionCount = 0;

  return createStore((set, get) => {
    function setEntitlement(entitlement) {
      const hasOrHadPlan =
        entitlement.proExpiresAt ?? get().entitlement.proExpiresAt;
      set({ entitlement });
      if (hasOrHadPlan) {
        const record = { schemaVersion: SCHEMA_VERSION, ...entitlement };
        // Only a cache: the next refresh replaces a write that failed.
        storage.commit({ [ENTITLEMENT_KEY]: record }).catch(() => {});
      }
    }

    function advanceClock() {
      setEntitlement(advanceEntitlementClock(get().entitlement, Date.now()));
    }

    function applyStatus(status, trustedTimeMs) {
      setEntitlement(
        createEntitlement(status, { trustedTimeMs, deviceTimeMs: Date.now() }),
      );
    }

    async function applyTransaction(requestStatus, inactiveErrorCode) {
      if (!network.isOnline()) {
        return describeBillingError('offline');
      }
      try {
        const status = await requestStatus();
        const serverTimeMs = await rejectAfterTimeout(
          backend.readServerTimeMs(),
        ).catch(() => get().entitlement.trustedTimeMs);
        transactionCount += 1;
        applyStatus(status, serverTimeMs);
      } catch (error) {
        return describeBillingError(error.code);
      }
      return hasProAccess(get().entitlement)
        ? {}
        : describeBillingError(inactiveErrorCode);
    }

    /**
     * Resolves to `{}` if the account is now Pro, or `{ errorCode, message }`.
     * After a sign-out it has no message, which the next account would see.
     */
    async function runTransaction(requestStatus, inactiveErrorCode) {
      const result = await applyTransaction(requestStatus, inactiveErrorCode);
      return isDisposed ? describeBillingError('billing/canceled') : result;
    }

    return {
      entitlement: createFreeEntitlement(Date.now()),
      /** The locked action that opened the Paywall, or null. */
      pendingAction: null,

      async load() {
        const { record } = await readRecord(
          storage,
          ENTITLEMENT_KEY,
          entitlementSchema,
        );
        if (record) {
          set({ entitlement: record });
        }
        unsubscribe = network.subscribe(() => get().refresh());
        get().refresh();
      },

      dispose() {
        isDisposed = true;
        unsubscribe?.();
      },

      /** Never rejects: without a reply, the cached status stays in force. */
      async refresh() {
        advanceClock();
        if (!network.isOnline()) {
          return;
        }
        const initialTransactionCount = transactionCount;
        const reply = await rejectAfterTimeout(
          Promise.all([billing.getStatus(), backend.readServerTimeMs()]),
        ).catch(() => null);
        if (reply && transactionCount === initialTransactionCount) {
          const [status, serverTimeMs] = reply;
          applyStatus(status, serverTimeMs);
        }
      },

      checkAccess(feature, { newProjectCount = 1 } = {}) {
        advanceClock();
        return canUseFeature(get().entitlement, feature, {
          projectCount: projects.getState().summaries.length + newProjectCount,
        });
      },

      setPendingAction: pendingAction => set({ pendingAction }),

      fetchPlans: () => rejectAfterTimeout(billing.getPlans()),

      // No timeout: the user may take minutes in the store's payment sheet.
      purchase: planId =>
        runTransaction(() => billing.purchase(planId), 'billing/inactive'),

      restore: () =>
        runTransaction(
          () => rejectAfterTimeout(billing.restore()),
          'billing/nothing-to-restore',
        ),
    };
  });
}
