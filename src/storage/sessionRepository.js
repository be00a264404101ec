import * as v from 'valibot';

const LAST_ACCOUNT_KEY = 'session/lastAccount';
const AccountSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ id: v.string(), email: v.string() }),
);

/** Resolves to the account that was signed in when the app last ran, or null. */
export async function readLastAccount(keyValueStore) {
  const values = await keyValueStore.getMany([LAST_ACCOUNT_KEY]);
  const result = v.safeParse(AccountSchema, values[LAST_ACCOUNT_KEY]);
  return result.success ? result.output : null;
}

export function writeLastAccount(keyValueStore, account) {
  return account
    ? keyValueStore.setMany({ [LAST_ACCOUNT_KEY]: JSON.stringify(account) })
    : keyValueStore.removeMany([LAST_ACCOUNT_KEY]);
}
