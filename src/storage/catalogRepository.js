import { SCHEMA_VERSION } from '../constants/storage';

export const toCatalogRecord = products => ({
  schemaVersion: SCHEMA_VERSION,
  products,
});
