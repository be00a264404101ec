import { createCodedError } from '../src/utils/createCodedError';

export const FAKE_ACCOUNT = { id: 'account-1', email: 'owner@seamline.test' };
export const FAKE_PASSWORD = 'seamline-dev';

/** In-memory `auth` service for Jest. Pass `account: null` to start signed out. */
export function createFakeAuth({ account = FAKE_ACCOUNT } = {}) {
  const registeredAccount = account ?? FAKE_ACCOUNT;
  const loginsByEmail = new Map([
    [
      registeredAccount.email,
      { account: registeredAccount, password: FAKE_PASSWORD },
    ],
  ]);
  const listeners = new Set();
  const resetEmails = [];
  let currentAccount = account;
  let createdAccountCount = 0;
  let connection = 'online';

  function setCurrentAccount(nextAccount) {
    currentAccount = nextAccount;
    listeners.forEach(listener => listener(nextAccount));
    return nextAccount;
  }

  async function simulateRequest() {
    if (connection === 'offline') {
      throw createCodedError('auth/network-request-failed', 'Offline.');
    }
    if (connection === 'unresponsive') {
      await new Promise(() => {});
    }
  }

  function findAccount(email, password) {
    const login = loginsByEmail.get(email);
    if (login?.password !== password) {
      throw createCodedError('auth/invalid-credential', 'Wrong credential.');
    }
    return login.account;
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (connection !== 'unresponsive') {
        Promise.resolve().then(() => listener(currentAccount));
      }
      return () => listeners.delete(listener);
    },
    async signIn(email, password) {
      await simulateRequest();
      return setCurrentAccount(findAccount(email, password));
    },
    async signUp(email, password) {
      await simulateRequest();
      if (loginsByEmail.has(email)) {
        throw createCodedError('auth/email-already-in-use', 'E-mail in use.');
      }
      createdAccountCount += 1;
      const newAccount = { id: `new-account-${createdAccountCount}`, email };
      loginsByEmail.set(email, { account: newAccount, password });
      return setCurrentAccount(newAccount);
    },
    async signOut() {
      setCurrentAccount(null);
    },
    async sendPasswordReset(email) {
      await simulateRequest();
      resetEmails.push(email);
    },
    async reauthenticate(password) {
      await simulateRequest();
      findAccount(currentAccount.email, password);
    },
    async deleteAccount() {
      await simulateRequest();
      loginsByEmail.delete(currentAccount.email);
      setCurrentAccount(null);
    },
    controls: {
      resetEmails,
      setCurrentAccount,
      getCurrentAccount: () => currentAccount,
      /** `nextConnection` is 'online', 'offline' or 'unresponsive'. */
      setConnection(nextConnection) {
        connection = nextConnection;
      },
    },
  };
}
