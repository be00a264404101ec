// Helpers for tests of Share, Import, Back up and Restore.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const getLastSharedBytes = stores =>
  stores.services.share.controls.listSharedFiles().at(-1).bytes;

export async function shareProject(stores, projectId, options) {
  await stores.transfer
    .getState()
    .shareProject(projectId, { hasPhotos: true, hasPrices: false, ...options });
  return getLastSharedBytes(stores);
}

export async function backUp(stores) {
  await stores.transfer.getState().backUp({ hasPhotos: true });
  return getLastSharedBytes(stores);
}

export function openArchive(stores, bytes) {
  stores.services.documentPicker.controls.setNextDocument(bytes);
  return stores.transfer.getState().openArchive();
}

/** Opens and imports `bytes`. Resolves to `{ projects }` or `{ errorCode }`. */
export async function importArchive(stores, bytes, options = {}) {
  const { archive, errorCode } = await openArchive(stores, bytes);
  return errorCode
    ? { errorCode }
    : stores.transfer.getState().importArchive(archive, options);
}

/** Zips `bytes` again after `edit` has changed its object of byte arrays by entry name. */
export function editEntries(bytes, edit) {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

/** Zips `bytes` again after `edit` has changed the first JSON entry named `fileName`. */
export function editJsonEntry(bytes, fileName, edit) {
  return editEntries(bytes, entries => {
    const name = Object.keys(entries).find(key => key.endsWith(fileName));
    const value = JSON.parse(strFromU8(entries[name]));
    edit(value);
    entries[name] = strToU8(JSON.stringify(value));
  });
}

export function readArchiveText(bytes) {
  return Object.values(unzipSync(bytes))
    .map(entry => strFromU8(entry))
    .join('\n');
}
