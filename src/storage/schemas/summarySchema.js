import * as v from 'valibot';
import { floorColors } from '../../constants/theme';
import { schemaVersionField } from './fields';

// Home validates every summary at start, so the fields are checked by type only.
export const summarySchema = v.object({
  schemaVersion: schemaVersionField,
  id: v.string(),
  name: v.string(),
  customerName: v.nullable(v.string()),
  tagIds: v.array(v.string()),
  updatedAt: v.string(),
  roomCount: v.number(),
  areaMm2: v.number(),
  photoCount: v.number(),
  thumbnail: v.array(
    v.object({
      productType: v.picklist(Object.keys(floorColors)),
      path: v.string(),
    }),
  ),
});
