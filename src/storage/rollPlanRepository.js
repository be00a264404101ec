// Least waste results are a cache: a failed read or write only means that the
// search runs again, so neither is reported.
import { SCHEMA_VERSION } from '../constants/storage';
import { getProjectKeyPrefix } from './projectRepository';
import { readRecord } from './records';
import { searchResultSchema } from './schemas/rollPlanSchema';

export const getResultKey = (projectId, productId) =>
  `${getProjectKeyPrefix(projectId)}rollPlan/${productId}`;

/** Resolves to the product's last stored result, or null. */
export function readSearchResult(storage, projectId, productId) {
  const key = getResultKey(projectId, productId);
  return readRecord(storage, key, searchResultSchema).then(
    ({ record = null }) => record,
    () => null,
  );
}

export function saveSearchResult(storage, projectId, productId, result) {
  const record = { schemaVersion: SCHEMA_VERSION, ...result };
  return storage
    .commit({ [getResultKey(projectId, productId)]: record })
    .catch(() => {});
}
