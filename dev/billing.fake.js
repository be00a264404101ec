import { createCodedError } from '../src/utils/createCodedError';

const DAY_MS = 24 * 60 * 60 * 1000;
const SLOW_DELAY_MS = 4000;
const PLANS = [
  { id: 'monthly', price: 29.99, priceText: '$29.99' },
  { id: 'yearly', price: 299.99, priceText: '$299.99' },
];
const PLAN_DURATIONS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** Returns a receipt in the format that `dev/functions` accepts. */
export function createSandboxReceipt({ subscriptionId, expiresAtMs }) {
  return {
    store: 'sandbox',
    token: `${subscriptionId}:${Date.now()}:${expiresAtMs}`,
  };
}

/** A store that sells fixed plans and gives each account one subscription. */
export function createFakeBilling({ auth, backend }) {
  let accountId = null;
  let behavior = 'succeed';
  auth.subscribe(account => {
    accountId = account?.id ?? null;
  });

  function sendReceipt(expiresAtMs) {
    return backend.verifyProStatus(
      createSandboxReceipt({ subscriptionId: accountId, expiresAtMs }),
    );
  }

  async function simulateStoreRequest() {
    if (behavior === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
    if (behavior === 'fail') {
      throw createCodedError('billing/failed', 'The fake store failed.');
    }
  }

  return {
    async getPlans() {
      await simulateStoreRequest();
      return behavior === 'noPlans' ? [] : PLANS;
    },
    async purchase(planId) {
      const buyerId = accountId;
      await simulateStoreRequest();
      if (accountId !== buyerId) {
        throw createCodedError('billing/failed', `${buyerId} has signed out.`);
      }
      if (behavior === 'cancel') {
        throw createCodedError('billing/canceled', 'The user canceled.');
      }
      return sendReceipt(Date.now() + PLAN_DURATIONS_MS[planId]);
    },
    async restore() {
      await simulateStoreRequest();
      return backend.readProStatus();
    },
    getStatus: () => backend.readProStatus(),
    controls: {
      /** One of 'succeed', 'cancel', 'fail', 'slow' and 'noPlans'. */
      setBehavior(nextBehavior) {
        behavior = nextBehavior;
      },
      grantPro: () => sendReceipt(Date.now() + PLAN_DURATIONS_MS.yearly),
      lapsePlan: () => sendReceipt(Date.now() - DAY_MS),
    },
  };
}
