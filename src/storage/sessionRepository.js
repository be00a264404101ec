// Keys that belong to the device, not to one account.
import * as v from 'valibot';
import { idField } from './schemas/fields';

const LAST_ACCOUNT_KEY = 'session/lastAccount';
const DELETED_ACCOUNT_IDS_KEY = 'session/deletedAccountIds';
const PENDING_DELETIONS_KEY = 'session/pendingDeletions';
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

/** Resolves to the accounts whose deletion was requested and has no known outcome. */
export async function readPendingDeletions(keyValueStore) {
  const schema = v.array(accountSchema);
  return (await readValue(keyValueStore, PENDING_DELETIONS_KEY, schema)) ?? [];
}

export async function addPendingDeletion(keyValueStore, account) {
  const accounts = await readPendingDeletions(keyValueStore);
  await writeValue(keyValueStore, PENDING_DELETIONS_KEY, [
    ...accounts.filter(({ id }) => id !== account.id),
    account,
  ]);
}

export async function removePendingDeletion(keyValueStore, accountId) {
  const accounts = await readPendingDeletions(keyValueStore);
  const others = accounts.filter(({ id }) => id !== accountId);
  if (others.length < accounts.length) {
    const value = others.length > 0 ? others : null;
    await writeValue(keyValueStore, PENDING_DELETIONS_KEY, value);
  }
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
  await removePendingDeletion(keyValueStore, accountId);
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
