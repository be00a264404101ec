import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

export async function createAccountId() {
  return (await getAuth().createUser({})).uid;
}

export async function readEntitlement(accountId) {
  return (await getFirestore().doc(`entitlements/${accountId}`).get()).data();
}

/** Runs the handler of `callable` in this process, as `accountId`. */
export function callAs(callable, accountId, receipt) {
  return callable.run({ auth: { uid: accountId }, data: { receipt } });
}
