import { SCHEMA_VERSION } from '../constants/storage';
import { readAccountRecord } from './records';
import { catalogSchema } from './schemas/catalogSchema';

const CATALOG_KEY = 'catalog';

/** Resolves to the stored products, or to null if no catalog is stored. */
export async function readCatalogProducts(storage) {
  const record = await readAccountRecord(storage, CATALOG_KEY, catalogSchema);
  return record.products ?? null;
}

export const toCatalogRecord = products => ({
  schemaVersion: SCHEMA_VERSION,
  products,
});

/** Returns the values by key that store `products`. */
export const toCatalogValues = products => ({
  [CATALOG_KEY]: toCatalogRecord(products),
});
