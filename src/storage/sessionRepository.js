// Keys that belong to the device, not to one account.
import * as v from 'valibot';
import { idField } from './schemas/fields';

const LAST_ACCOUNT_KEY = 'session/lastAccount';
const DELETED_ACCOUNT_IDS_KEY = 'session/deletedAccountIds';
const accountSchema = v.object({ id: idField, email: v.string() });

async function readValue(keyValueStore, key, schema) {
  const textsByKey = await keyValueStore.getMany([key]);
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    textsByKey[key],
  );
  return result.success ? result.output : null;
}

function writeValue(keyValueStore, key, value) {
  return value === null
    ? keyValueStore.removeMany([key])
    : keyValueStore.setMany({ [key]: JSON.stringify(value) });
}

/** Resolves to the account that was signed in when the app last ran, or null. */
export function readLastAccount(keyValueStore) {
  return readValue(keyValueStore, LAST_ACCOUNT_KEY, accountSchema);
}

export function writeLastAccount(keyValueStore, account) {
  return writeValue(keyValueStore, LAST_ACCOUNT_KEY, account);
}

function readDeletedAccountIds(keyValueStore) {
  return readValue(keyValueStore, DELETED_ACCOUNT_IDS_KEY, v.array(idField));
}

async function removeAccountData({ keyValueStore, files }, accountId) {
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.removeMany(
    keys.filter(key => key.startsWith(`${accountId}/`)),
  );
  await files.deleteDirectory(accountId);
  await files.deleteTemporaryFiles();
}

/**
 * Removes a deleted account's keys and files. The id is recorded first, so that
 * `finishAccountPurges` can remove what a failure or a late write leaves behind.
 */
export async function purgeAccount(services, accountId) {
  const { keyValueStore } = services;
  const accountIds = (await readDeletedAccountIds(keyValueStore)) ?? [];
  // A full disk refuses this write but may still allow the removal.
  await writeValue(keyValueStore, DELETED_ACCOUNT_IDS_KEY, [
    ...accountIds,
    accountId,
  ]).catch(() => {});
  await removeAccountData(services, accountId);
}

export async function finishAccountPurges(services) {
  const accountIds = await readDeletedAccountIds(services.keyValueStore);
  if (accountIds === null) {
    return;
  }
  for (const accountId of accountIds) {
    await removeAccountData(services, accountId);
  }
  await writeValue(services.keyValueStore, DELETED_ACCOUNT_IDS_KEY, null);
}
