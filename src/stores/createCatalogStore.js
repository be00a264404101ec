import { createStore } from 'zustand/vanilla';

import { MAX_CATALOG_PRODUCT_COUNT } from '../constants/limits';
import { createStarterProducts } from '../domain/products/createStarterProducts';
import {
  readCatalogProducts,
  toCatalogValues,
} from '../storage/catalogRepository';
import { replaceById } from '../utils/replaceById';

/**
 * The account's products. Until the first edit nothing is stored, and the
 * starter products follow the units and default waste in Settings.
 */
export function createCatalogStore({ storage, settings }) {
  let unsubscribeFromSettings = null;

  return createStore((set, get) => {
    function showStarterProducts() {
      if (!get().isCustomized) {
        set({ products: createStarterProducts(settings.getState()) });
      }
    }

    return {
      products: [],
      isCustomized: false,

      async load() {
        const products = await readCatalogProducts(storage);
        set({
          products: products ?? [],
          isCustomized: products !== null,
        });
        showStarterProducts();
        unsubscribeFromSettings ??= settings.subscribe((current, previous) => {
          if (
            current.units !== previous.units ||
            current.defaultWastePct !== previous.defaultWastePct
          ) {
            showStarterProducts();
          }
        });
      },

      dispose: () => unsubscribeFromSettings?.(),

      replaceProducts(products) {
        set({ products, isCustomized: true });
        storage.save(toCatalogValues(products));
      },

      /** Adds or replaces a product. Returns `{}` or `{ errorCode, message }`. */
      saveProduct(product) {
        const { products, replaceProducts } = get();
        const saved = { ...product, rollOptions: null };
        if (products.some(({ id }) => id === saved.id)) {
          replaceProducts(replaceById(products, saved));
          return {};
        }
        if (products.length >= MAX_CATALOG_PRODUCT_COUNT) {
          return {
            errorCode: 'catalogFull',
            message: `The catalog holds up to ${MAX_CATALOG_PRODUCT_COUNT} products.`,
          };
        }
        replaceProducts([...products, saved]);
        return {};
      },

      deleteProduct(productId) {
        get().replaceProducts(
          get().products.filter(({ id }) => id !== productId),
        );
      },

      restoreStarterProducts() {
        createStarterProducts(settings.getState())
          .filter(
            starter => !get().products.some(({ id }) => id === starter.id),
          )
          .forEach(get().saveProduct);
      },
    };
  });
}
