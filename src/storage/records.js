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

/** Returns the fields of `value` that `schema` accepts, and of each list its valid items. */
function salvageFields(value, schema) {
  const fields = {};
  for (const [name, fieldSchema] of Object.entries(schema.entries)) {
    const field =
      fieldSchema.item && Array.isArray(value[name])
        ? value[name].filter(item => v.is(fieldSchema.item, item))
        : value[name];
    const result = v.safeParse(fieldSchema, field);
    if (result.success) {
      fields[name] = result.output;
    }
  }
  return fields;
}

/** Copies `value` to `unreadable/<key>`, and flags it the first time it is found. */
async function keepDamagedValue(storage, key, value) {
  const copyKey = `unreadable/${key}`;
  if (JSON.stringify(await storage.read(copyKey)) !== JSON.stringify(value)) {
    storage.status.setState({ hasDamagedRecord: true });
    await storage.save({ [copyKey]: value });
  }
}

/**
 * Resolves to the valid fields of a record that exists once per account, or to
 * `{}`. A damaged value is copied first, because the next save replaces it.
 */
export async function readAccountRecord(storage, key, schema) {
  const value = await storage.read(key);
  if (value === null) {
    return {};
  }
  const { record } = parseRecord(value, schema);
  if (record) {
    return record;
  }
  await keepDamagedValue(storage, key, value);
  return salvageFields(value, schema);
}
