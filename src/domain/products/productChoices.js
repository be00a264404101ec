import { PRODUCT_TYPE_LABELS, PRODUCT_TYPES } from './productTypes';

/** A list shows its search field from this many products. */
export const MIN_SEARCHABLE_PRODUCT_COUNT = 12;

function filterProducts(products, query) {
  const words = query.toLowerCase().split(/\s+/);
  return products.filter(({ name, type }) =>
    words.every(word => `${name} ${type}`.toLowerCase().includes(word)),
  );
}

function toSections(entries, query) {
  return entries
    .map(([title, products]) => ({
      title,
      data: filterProducts(products, query),
    }))
    .filter(section => section.data.length > 0);
}

/** Groups the products that match `query` by type, as `{ title, data }`. */
export function listCatalogSections(catalogProducts, query) {
  return toSections(
    PRODUCT_TYPES.map(type => [
      PRODUCT_TYPE_LABELS[type],
      catalogProducts.filter(product => product.type === type),
    ]),
    query,
  );
}

/** Lists a project's own copies, then the catalog products that it lacks. */
export function listProductChoiceSections(
  planProducts,
  catalogProducts,
  query,
) {
  const copiedIds = new Set(planProducts.map(product => product.id));
  return [
    ...toSections([['In this project', planProducts]], query),
    ...listCatalogSections(
      catalogProducts.filter(product => !copiedIds.has(product.id)),
      query,
    ),
  ];
}
