import * as v from 'valibot';
import { SCHEMA_VERSION } from '../constants/storage';

/**
 * Validates a stored or imported value. Returns `{ record }`, or `{ errorCode }`
 * with 'missing', 'newerVersion' or 'unreadable'.
 */
export function parseRecord(value, schema) {
  if (value === null) {
    return { errorCode: 'missing' };
  }
  if (value.schemaVersion > SCHEMA_VERSION) {
    return { errorCode: 'newerVersion' };
  }
  const result = v.safeParse(schema, value, { abortEarly: true });
  return result.success
    ? { record: result.output }
    : { errorCode: 'unreadable' };
}

export async function readRecord(storage, key, schema) {
  return parseRecord(await storage.read(key), schema);
}

/**
 * Reads a record that exists once per account, or null. An invalid value is
 * copied to `unreadable/<key>`, because the next save replaces it at `key`.
 */
export async function readAccountRecord(storage, key, schema) {
  const value = await storage.read(key);
  const { record = null } = parseRecord(value, schema);
  if (value !== null && record === null) {
    await storage.save({ [`unreadable/${key}`]: value });
  }
  return record;
}
