import FieldGroup from '../../components/FieldGroup';
import FieldRow from '../../components/FieldRow';
import LengthField from '../../components/LengthField';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import { getChoiceProps } from '../../utils/getChoiceProps';
import { getFieldProps } from '../../utils/getFieldProps';

const KIND_OPTIONS = [
  { value: 'straight', label: 'Straight' },
  { value: 'landing', label: 'With landing' },
];

export default function StairsSizeFields({ formik }) {
  const renderLengthField = (label, name) => (
    <LengthField
      label={label}
      lengthKind="detail"
      {...getFieldProps(formik, name)}
    />
  );
  return (
    <FieldGroup footnote="Count one step for each riser, the top one included.">
      <SegmentedControl
        label="Type"
        options={KIND_OPTIONS}
        {...getChoiceProps(formik, 'kind')}
      />
      <FieldRow>
        <TextField
          label="Steps"
          isNumeric
          inputMode="numeric"
          {...getFieldProps(formik, 'steps')}
        />
        {renderLengthField('Stair width', 'widthMm')}
      </FieldRow>
      <FieldRow>
        {renderLengthField('Tread', 'treadMm')}
        {renderLengthField('Riser', 'riserMm')}
        {renderLengthField('Nosing', 'nosingMm')}
      </FieldRow>
      {formik.values.kind === 'landing' && (
        <FieldRow>
          {renderLengthField('Landing length', 'landingLengthMm')}
          {renderLengthField('Landing width', 'landingWidthMm')}
        </FieldRow>
      )}
    </FieldGroup>
  );
}
