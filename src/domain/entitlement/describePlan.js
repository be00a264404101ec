import { MAX_FREE_PROJECT_COUNT } from '../../constants/limits';
import { OFFLINE_GRACE_MS } from './entitlement';

const DATE_OPTIONS = { year: 'numeric', month: 'long', day: 'numeric' };

function formatDate(timeMs) {
  return new Date(timeMs).toLocaleDateString('en-US', DATE_OPTIONS);
}

/** Returns the `name` and `detail` texts for a state of `getPlanState`. */
export function describePlan({ planState, proExpiresAt }) {
  const expiresAtMs = Date.parse(proExpiresAt);
  switch (planState) {
    case 'active':
      return {
        name: 'Seamline Pro',
        detail: `Paid through ${formatDate(expiresAtMs)}. Change or cancel the plan in your store account.`,
      };
    case 'grace':
      return {
        name: 'Seamline Pro',
        detail: `Paid through ${formatDate(expiresAtMs)}. Go online by ${formatDate(expiresAtMs + OFFLINE_GRACE_MS)} so that Seamline can check your renewal.`,
      };
    case 'expired':
      return {
        name: 'Free plan',
        detail: `Pro ended on ${formatDate(expiresAtMs)}. You can still open and edit every project.`,
      };
    default:
      return {
        name: 'Free plan',
        detail: `You can keep ${MAX_FREE_PROJECT_COUNT} projects. Pro adds unlimited projects and PDF reports with 3D views.`,
      };
  }
}
