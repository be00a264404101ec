import { useState } from 'react';
import SegmentedControl from '../../components/SegmentedControl';
import { findProduct } from '../../domain/products/productEdits';
import {
  PLANNING_METHOD_LABELS,
  getProductRollOptions,
  setProductRollOptions,
} from '../../domain/rollPlan/rollOptions';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useProject } from '../../hooks/useProject';
import { waitForPaint } from '../../utils/waitForPaint';

const METHOD_OPTIONS = Object.entries(PLANNING_METHOD_LABELS).map(
  ([value, label]) => ({ value, label }),
);

export default function MethodSwitch({ sheet: { projectId, product } }) {
  const { applyEdit } = usePlanEditor(projectId);
  // `sheet` follows an edit late.
  const currentProduct = findProduct(useProject(projectId).plan, product.id);
  const [requestedMethod, setRequestedMethod] = useState(null);

  /** The control answers first, because the edit renders every cut again. */
  async function changeMethod(planningMethod) {
    setRequestedMethod(planningMethod);
    await waitForPaint();
    applyEdit(plan =>
      setProductRollOptions(plan, {
        productId: product.id,
        changes: { planningMethod },
      }),
    );
    setRequestedMethod(null);
  }

  return (
    <SegmentedControl
      label="Planning method"
      options={METHOD_OPTIONS}
      value={
        requestedMethod ??
        getProductRollOptions(currentProduct ?? product).planningMethod
      }
      onChange={changeMethod}
    />
  );
}
