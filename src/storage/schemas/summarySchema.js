import * as v from 'valibot';
import { schemaVersionField } from './fields';

// Home validates every summary at start, so the fields are checked by type only.
export const summarySchema = v.looseObject({
  schemaVersion: schemaVersionField,
  id: v.string(),
  name: v.string(),
  customerName: v.nullable(v.string()),
  tagIds: v.array(v.string()),
  updatedAt: v.string(),
  roomCount: v.number(),
});
