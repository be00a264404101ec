import { createStore } from 'zustand/vanilla';
import {
  describeAuthError,
  describeReauthenticationError,
} from '../domain/account/authErrors';
import {
  finishAccountPurges,
  purgeAccount,
  readLastAccount,
  writeLastAccount,
} from '../storage/sessionRepository';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

/** Resolves to `{}`, or to `{ errorCode, message, field }` on a refusal. */
function toResult(request, describeError = describeAuthError) {
  return rejectAfterTimeout(request).then(() => ({}), describeError);
}

/** Who is signed in. It outlives the per-account stores. */
export function createSessionStore({ services }) {
  const { auth, backend, crashReporter, keyValueStore } = services;
  let unsubscribe = null;

  return createStore((set, get) => {
    function setAccount(account) {
      set({ account, status: account ? 'signedIn' : 'signedOut' });
    }

    async function handleAuthChange(account) {
      const current = get().account;
      if (account?.id === current?.id && account?.email === current?.email) {
        return;
      }
      setAccount(account);
      // After a failed write, the next launch corrects itself on its first
      // auth event.
      await writeLastAccount(keyValueStore, account).catch(() => {});
    }

    async function deleteAccount(accountId, password) {
      await auth.reauthenticate(password);
      // The rules need the signed-in owner, so the settings are deleted first.
      await backend.deleteSettings(accountId);
      await auth.deleteAccount();
      await purgeAccount(services, accountId).catch(crashReporter.reportError);
    }

    return {
      status: 'loading',
      account: null,

      /** Opens the last account at once; Firebase confirms or ends it later. */
      async load() {
        setAccount(await readLastAccount(keyValueStore).catch(() => null));
        unsubscribe?.();
        unsubscribe = auth.subscribe(handleAuthChange);
        finishAccountPurges(services).catch(crashReporter.reportError);
      },

      dispose() {
        unsubscribe?.();
      },

      signIn: ({ email, password }) =>
        toResult(auth.signIn(email.trim(), password)),

      signUp: ({ email, password }) =>
        toResult(auth.signUp(email.trim(), password)),

      sendPasswordReset: ({ email }) =>
        toResult(auth.sendPasswordReset(email.trim())),

      signOut: () => toResult(auth.signOut()),

      deleteAccount: ({ password }) =>
        toResult(
          deleteAccount(get().account.id, password),
          describeReauthenticationError,
        ),
    };
  });
}
