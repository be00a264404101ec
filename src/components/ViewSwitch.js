import { useAnsweredChoice } from '../hooks/useAnsweredChoice';
import SegmentedControl from './SegmentedControl';

/** A SegmentedControl whose choice replaces a list. It is not for a form's field. */
export default function ViewSwitch({ value, onChange, ...controlProps }) {
  const [shownValue, choose] = useAnsweredChoice(value, onChange);
  return (
    <SegmentedControl {...controlProps} value={shownValue} onChange={choose} />
  );
}
