import * as v from 'valibot';

import { schemaVersionField } from './fields';
import { productSchema } from './productSchema';

export const catalogSchema = v.object({
  schemaVersion: schemaVersionField,
  products: v.array(productSchema),
});
