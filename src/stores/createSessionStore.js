import { createStore } from 'zustand/vanilla';
import {
  describeAuthError,
  describeReauthenticationError,
} from '../domain/account/authErrors';
import {
  addPendingDeletion,
  finishAccountPurges,
  purgeAccount,
  readLastAccount,
  readPendingDeletions,
  removePendingDeletion,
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

    async function loadUnconfirmedDeletion() {
      const [account = null] = await readPendingDeletions(keyValueStore);
      set({ unconfirmedDeletion: account });
    }

    async function signIn(email, password) {
      const { id } = await auth.signIn(email, password);
      // The sign-in proves that a deletion of this account did not take effect.
      await removePendingDeletion(keyValueStore, id)
        .then(loadUnconfirmedDeletion)
        .catch(crashReporter.reportError);
    }

    async function deleteAccount(account, password) {
      await auth.reauthenticate(password);
      // The rules need the signed-in owner, so the settings are deleted first.
      await backend.deleteSettings(account.id);
      // A full disk must not prevent the deletion.
      await addPendingDeletion(keyValueStore, account).catch(() => {});
      try {
        await auth.deleteAccount();
      } catch (error) {
        set({ unconfirmedDeletion: account });
        throw error;
      }
      set({ unconfirmedDeletion: null });
      await purgeAccount(services, account.id).catch(crashReporter.reportError);
    }

    return {
      status: 'loading',
      account: null,
      /**
       * An account whose deletion got no reply, or null. Firebase reports a
       * deleted account and a changed password alike, so its local data is
       * removed only when the user confirms it.
       */
      unconfirmedDeletion: null,

      /** Opens the last account at once; Firebase confirms or ends it later. */
      async load() {
        setAccount(await readLastAccount(keyValueStore).catch(() => null));
        unsubscribe?.();
        unsubscribe = auth.subscribe(handleAuthChange);
        finishAccountPurges(services)
          .then(loadUnconfirmedDeletion)
          .catch(crashReporter.reportError);
      },

      dispose() {
        unsubscribe?.();
      },

      signIn: ({ email, password }) => toResult(signIn(email.trim(), password)),

      signUp: ({ email, password }) =>
        toResult(auth.signUp(email.trim(), password)),

      sendPasswordReset: ({ email }) =>
        toResult(auth.sendPasswordReset(email.trim())),

      signOut: () => toResult(auth.signOut()),

      deleteAccount: ({ password }) =>
        toResult(
          deleteAccount(get().account, password),
          describeReauthenticationError,
        ),

      /** Removes the local data of `unconfirmedDeletion`, or rejects. */
      async finishDeletion() {
        await purgeAccount(services, get().unconfirmedDeletion.id);
        await loadUnconfirmedDeletion();
      },

      /** Keeps the local data, and asks again at the next launch. */
      postponeDeletion: () => set({ unconfirmedDeletion: null }),
    };
  });
}
