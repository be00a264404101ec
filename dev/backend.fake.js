import { createCodedError } from '../src/utils/createCodedError';

const FREE_STATUS = { proActive: false, proExpiresAt: null };

/** In-memory `backend` service for Jest, above the fake `auth` service. */
export function createFakeBackend({ auth }) {
  const settingsByAccountId = new Map();
  const statusesByAccountId = new Map();
  let isReachable = true;

  const getAccountId = () => auth.controls.getCurrentAccount()?.id;

  function setProExpiry(expiresAtMs) {
    const status = {
      proActive: expiresAtMs > Date.now(),
      proExpiresAt: new Date(expiresAtMs).toISOString(),
    };
    statusesByAccountId.set(getAccountId(), status);
    return status;
  }

  const createEndpoint =
    handleRequest =>
    async (...args) => {
      if (!isReachable) {
        throw createCodedError('unavailable', 'The backend is unreachable.');
      }
      return handleRequest(...args);
    };

  return {
    readSettings: createEndpoint(
      accountId => settingsByAccountId.get(accountId) ?? {},
    ),
    writeSettings: createEndpoint((accountId, changes) => {
      const settings = settingsByAccountId.get(accountId);
      settingsByAccountId.set(accountId, { ...settings, ...changes });
    }),
    deleteSettings: createEndpoint(accountId => {
      settingsByAccountId.delete(accountId);
    }),
    readProStatus: createEndpoint(
      () => statusesByAccountId.get(getAccountId()) ?? FREE_STATUS,
    ),
    readServerTimeMs: createEndpoint(() => Date.now()),
    verifyProStatus: createEndpoint(({ token }) =>
      setProExpiry(Number(token.split(':').pop())),
    ),
    controls: {
      setProExpiry,
      setReachable(value) {
        isReachable = value;
      },
    },
  };
}
