import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { createCodedError } from '../utils/createCodedError';

const toAccount = user => ({ id: user.uid, email: user.email });

/** Waits for Firebase to restore its session, which can take a request. */
export async function requireCurrentUser(auth) {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw createCodedError('auth/user-signed-out', 'No user is signed in.');
  }
  return auth.currentUser;
}

/** Firebase Authentication. Methods reject with Firebase's `auth/*` codes. */
export function createAuth({ auth }) {
  return {
    /** Calls `listener(account | null)`; returns the unsubscribe function. */
    subscribe: listener =>
      onAuthStateChanged(auth, user => listener(user && toAccount(user))),

    async signIn(email, password) {
      const { user } = await signInWithEmailAndPassword(auth, email, password);
      return toAccount(user);
    },

    async signUp(email, password) {
      const { user } = await createUserWithEmailAndPassword(
        auth,
        email,
        password,
      );
      return toAccount(user);
    },

    signOut: () => signOut(auth),

    /** Resolves for an unknown address too, so it reveals no account. */
    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        if (error.code !== 'auth/user-not-found') {
          throw error;
        }
      }
    },

    async reauthenticate(password) {
      const user = await requireCurrentUser(auth);
      const credential = EmailAuthProvider.credential(user.email, password);
      await reauthenticateWithCredential(user, credential);
    },

    async deleteAccount() {
      await deleteUser(await requireCurrentUser(auth));
    },
  };
}
