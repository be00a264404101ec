import SegmentedControl from '../../components/SegmentedControl';
import {
  getProductRollOptions,
  setProductRollOptions,
} from '../../domain/rollPlan/rollOptions';
import { usePlanEditor } from '../../hooks/usePlanEditor';

const METHOD_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'leastWaste', label: 'Least waste' },
];

export default function MethodSwitch({ sheet: { projectId, product } }) {
  const { applyEdit } = usePlanEditor(projectId);
  return (
    <SegmentedControl
      label="Planning method"
      options={METHOD_OPTIONS}
      value={getProductRollOptions(product).planningMethod}
      onChange={planningMethod =>
        applyEdit(plan =>
          setProductRollOptions(plan, {
            productId: product.id,
            changes: { planningMethod },
          }),
        )
      }
    />
  );
}
