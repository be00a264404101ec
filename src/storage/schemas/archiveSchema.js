import * as v from 'valibot';
import { allowNull, dateField, idField } from './fields';

export const manifestSchema = v.object({
  kind: v.picklist(['project', 'backup']),
  createdAt: dateField,
  accountId: allowNull(v.string()),
  projectIds: v.pipe(
    v.array(idField),
    v.check(ids => new Set(ids).size === ids.length),
  ),
});

/** `project` and each cut plan are validated by their own stored schemas. */
export const projectEntrySchema = v.object({
  project: v.looseObject({}),
  cutPlansByProductId: v.record(idField, v.unknown()),
});
