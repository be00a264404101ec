import FieldGroup from '../../components/FieldGroup';
import FieldRow from '../../components/FieldRow';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import {
  MIN_WINDER_LENGTH_MM,
  OPEN_SIDE_WIDTH_MM,
} from '../../domain/stairs/listStairsPieces';
import { formatDetailLength } from '../../domain/units/formatLength';
import { useUnits } from '../../hooks/useUnits';
import { getChoiceProps } from '../../utils/getChoiceProps';
import { getFieldProps } from '../../utils/getFieldProps';

const OPEN_SIDE_OPTIONS = [
  { value: 0, label: 'Closed sides' },
  { value: 1, label: 'One open' },
  { value: 2, label: 'Both open' },
];

export default function StairsDetailFields({ formik }) {
  const units = useUnits();
  const winderLength = formatDetailLength(MIN_WINDER_LENGTH_MM, units);
  const openSideWidth = formatDetailLength(OPEN_SIDE_WIDTH_MM, units);
  return (
    <FieldGroup
      title="Details"
      footnote={`From a roll, a winder is cut at least ${winderLength} long, and each open side adds ${openSideWidth} of width.`}
    >
      <FieldRow>
        <TextField label="Name" {...getFieldProps(formik, 'name')} />
        <TextField
          label="Winder steps"
          isNumeric
          inputMode="numeric"
          {...getFieldProps(formik, 'winderCount')}
        />
      </FieldRow>
      <SegmentedControl
        label="Open sides"
        options={OPEN_SIDE_OPTIONS}
        {...getChoiceProps(formik, 'openSideCount')}
      />
    </FieldGroup>
  );
}
