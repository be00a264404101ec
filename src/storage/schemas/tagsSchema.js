import * as v from 'valibot';
import { MAX_TAG_LABEL_LENGTH } from '../../constants/limits';
import { TAG_TONES } from '../../domain/tags/tags';
import { idField, schemaVersionField } from './fields';

export const tagsSchema = v.object({
  schemaVersion: schemaVersionField,
  tags: v.array(
    v.object({
      id: idField,
      label: v.pipe(
        v.string(),
        v.trim(),
        v.minLength(1),
        v.maxLength(MAX_TAG_LABEL_LENGTH),
      ),
      tone: v.picklist(TAG_TONES),
    }),
  ),
});
