import { useOptimisticValue } from '../hooks/useOptimisticValue';
import SegmentedControl from './SegmentedControl';

/**
 * A SegmentedControl that draws a choice before it calls `onChange`, for a choice
 * that replaces a list. It is not for a form's field; see `useOptimisticValue`.
 */
export default function OptimisticSegmentedControl({
  value,
  onChange,
  ...controlProps
}) {
  const [optimisticValue, changeValue] = useOptimisticValue(value, onChange);
  return (
    <SegmentedControl
      {...controlProps}
      value={optimisticValue}
      onChange={changeValue}
    />
  );
}
