import OptimisticSegmentedControl from '../../components/OptimisticSegmentedControl';
import {
  PLANNING_METHOD_LABELS,
  getProductRollOptions,
  setProductRollOptions,
} from '../../domain/rollPlan/rollOptions';
import { usePlanEditor } from '../../hooks/usePlanEditor';

const METHOD_OPTIONS = Object.entries(PLANNING_METHOD_LABELS).map(
  ([value, label]) => ({ value, label }),
);

export default function MethodSwitch({ sheet: { projectId, product } }) {
  const { applyEdit } = usePlanEditor(projectId);

  function changeMethod(planningMethod) {
    applyEdit(plan =>
      setProductRollOptions(plan, {
        productId: product.id,
        changes: { planningMethod },
      }),
    );
  }

  return (
    <OptimisticSegmentedControl
      label="Planning method"
      options={METHOD_OPTIONS}
      value={getProductRollOptions(product).planningMethod}
      onChange={changeMethod}
    />
  );
}
