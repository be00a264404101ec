import { createCodedError } from '../utils/createCodedError';

/**
 * @typedef {{ proActive: boolean, proExpiresAt: string | null }} ProStatus
 *
 * @typedef {object} Plan
 * @property {'monthly' | 'yearly'} id
 * @property {number} price In the currency's major unit.
 * @property {string} priceText The price as the store formats it.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<Plan[]>} getPlans Empty when nothing is on sale.
 * @property {(planId: string) => Promise<ProStatus>} purchase Rejects with the
 *   code `billing/canceled` when the user backs out. It must not send the receipt
 *   once another account has signed in, which would bind it to that account.
 * @property {() => Promise<ProStatus>} restore
 * @property {() => Promise<ProStatus>} getStatus
 */

/**
 * The release build has no store connection: it sells nothing and reports the
 * status that the server holds.
 *
 * @returns {BillingService}
 */
export function createBilling({ backend }) {
  return {
    getPlans: async () => [],
    purchase: async planId => {
      throw createCodedError(
        'billing/unavailable',
        `Plan ${planId} cannot be purchased without a store connection.`,
      );
    },
    restore: () => backend.readProStatus(),
    getStatus: () => backend.readProStatus(),
  };
}
