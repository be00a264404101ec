import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { requireCurrentUser } from './auth';

/** The account's Firestore documents and the `verifyProStatus` function. */
export function createBackend({ auth, firestore, functions }) {
  const getSettingsRef = accountId => doc(firestore, 'users', accountId);

  return {
    /** Resolves to the settings uploaded so far; `{}` if there are none. */
    async readSettings(accountId) {
      const snapshot = await getDoc(getSettingsRef(accountId));
      return snapshot.data() ?? {};
    },

    writeSettings: (accountId, changes) =>
      setDoc(getSettingsRef(accountId), changes, { merge: true }),

    deleteSettings: accountId => deleteDoc(getSettingsRef(accountId)),

    async readProStatus() {
      const { uid } = await requireCurrentUser(auth);
      const snapshot = await getDoc(doc(firestore, 'entitlements', uid));
      const { proActive = false, proExpiresAt = null } = snapshot.data() ?? {};
      return { proActive, proExpiresAt };
    },

    /** The issue time of a fresh ID token, which the device cannot alter. */
    async readServerTimeMs() {
      const user = await requireCurrentUser(auth);
      const { claims } = await user.getIdTokenResult(true);
      return Number(claims.iat) * 1000;
    },

    /** `receipt` is `{ store, token }`; resolves to the new Pro status. */
    async verifyProStatus(receipt) {
      const callFunction = httpsCallable(functions, 'verifyProStatus');
      return (await callFunction({ receipt })).data;
    },
  };
}
