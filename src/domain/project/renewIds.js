import { createId } from '../../utils/createId';
import { mapValues } from '../../utils/mapValues';

// A field holds references when its name says so: id, wallId, roomIds, firstCutKey.
const REFERENCE_FIELD_NAME = /^id$|Ids?$|Key$/;
const KEY_SEPARATOR = '/';

const isContainer = value => typeof value === 'object' && value !== null;

function collectIds(value, ids = []) {
  if (isContainer(value)) {
    if (typeof value.id === 'string') {
      ids.push(value.id);
    }
    Object.values(value).forEach(child => collectIds(child, ids));
  }
  return ids;
}

function replaceIds(value, fieldName, getNewId) {
  if (Array.isArray(value)) {
    return value.map(item => replaceIds(item, fieldName, getNewId));
  }
  if (isContainer(value)) {
    return mapValues(value, (child, key) => replaceIds(child, key, getNewId));
  }
  return typeof value === 'string' && REFERENCE_FIELD_NAME.test(fieldName)
    ? value.split(KEY_SEPARATOR).map(getNewId).join(KEY_SEPARATOR)
    : value;
}

/**
 * Returns a deep copy of `project` in which every entity has a new id and every
 * reference follows. Tag and product ids stay: they name the account's records.
 */
export function renewIds(project) {
  const newIdByOldId = new Map(collectIds(project).map(id => [id, createId()]));
  project.plan.products.forEach(product => newIdByOldId.delete(product.id));
  return replaceIds(project, '', id => newIdByOldId.get(id) ?? id);
}
