// Records use looseObject: a field that a schema does not list is kept, not dropped.
import * as v from 'valibot';
import { SCHEMA_VERSION } from '../../constants/storage';

export const schemaVersionField = v.literal(SCHEMA_VERSION);
/** Ids become parts of storage keys and file paths, so they hold no separators. */
export const idField = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
/** Reads as UTC with milliseconds, because dates are compared as strings. */
export const dateField = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(text => new Date(text)),
  v.date(),
  v.transform(date => date.toISOString()),
);
export const numberField = v.pipe(v.number(), v.finite());
export const sizeField = v.pipe(v.number(), v.finite(), v.minValue(0));
export const positiveField = v.pipe(v.number(), v.finite(), v.gtValue(0));
export const countField = v.pipe(v.number(), v.integer(), v.minValue(0));
export const pointField = v.object({ x: numberField, y: numberField });

/** A field that may be null or absent, and reads as null in both cases. */
export const allowNull = schema => v.nullish(schema, null);
