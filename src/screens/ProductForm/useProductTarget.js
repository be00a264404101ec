import { useState } from 'react';
import { showError, showNotice } from '../../components/messages';
import { createProduct } from '../../domain/products/createProduct';
import {
  addProductToPlan,
  findProduct,
  isProductInUse,
  removeProductFromPlan,
  updatePlanProduct,
} from '../../domain/products/productEdits';
import { canBeRollType } from '../../domain/products/productTypes';
import { DEFAULT_ROLL_WIDTHS_MM } from '../../domain/products/createStarterProducts';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useProject } from '../../hooks/useProject';
import { useSettingsStore, useStores } from '../../hooks/useStores';
import { createId } from '../../utils/createId';

function createBlankProduct(
  { newProductId, requiredType },
  { units, defaultWastePct },
) {
  const type = requiredType ?? 'carpet';
  return createProduct({
    id: newProductId ?? createId(),
    name: '',
    type,
    ...(canBeRollType(type)
      ? { rollWidthMm: DEFAULT_ROLL_WIDTHS_MM[units] }
      : { wastePct: defaultWastePct }),
  });
}

/**
 * Resolves the route params to the product being edited and where it is saved.
 * A new product goes to the catalog. With `projectId`, an existing product is
 * saved as that project's copy.
 */
export function useProductTarget(params) {
  const { projectId, productId } = params;
  const { catalog, settings } = useStores();
  const project = useProject(projectId);
  const { applyEdit } = usePlanEditor(projectId);
  const defaultCurrency = useSettingsStore(state => state.currency);
  const [product] = useState(
    () =>
      (project && findProduct(project.plan, productId)) ??
      catalog.getState().products.find(({ id }) => id === productId) ??
      createBlankProduct(params, settings.getState()),
  );
  const isNew = product.id !== productId;
  const isProjectCopy = Boolean(project) && !isNew;

  function saveToCatalog(edited) {
    const { errorCode, message } = catalog.getState().saveProduct(edited);
    if (errorCode) {
      showError(message);
    }
    return !errorCode;
  }

  function saveToProject(edited) {
    return !applyEdit(plan =>
      updatePlanProduct(addProductToPlan(plan, edited).plan, edited),
    ).errorCode;
  }

  /** Returns whether the product was saved. */
  function saveProduct(edited, { shouldUpdateCatalog }) {
    if (!isProjectCopy) {
      return saveToCatalog(edited);
    }
    return (
      saveToProject(edited) && (!shouldUpdateCatalog || saveToCatalog(edited))
    );
  }

  function deleteProduct() {
    if (isProjectCopy) {
      applyEdit(plan => removeProductFromPlan(plan, product.id));
    } else {
      catalog.getState().deleteProduct(product.id);
    }
    showNotice(isProjectCopy ? 'Removed from this project' : 'Product deleted');
  }

  return {
    product,
    isNew,
    isProjectCopy,
    currency: project?.pricing.currency ?? defaultCurrency,
    canDelete: isProjectCopy
      ? findProduct(project.plan, product.id) !== null &&
        !isProductInUse(project.plan, product.id)
      : !isNew,
    saveProduct,
    deleteProduct,
  };
}
