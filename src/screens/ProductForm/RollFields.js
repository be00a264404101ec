import FieldGroup from '../../components/FieldGroup';
import FieldRow from '../../components/FieldRow';
import LengthField from '../../components/LengthField';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import { getFieldProps } from '../../utils/getFieldProps';

const MATCH_OPTIONS = [
  { value: 'straight', label: 'Straight match' },
  { value: 'halfDrop', label: 'Half drop' },
];

export default function RollFields({ formik }) {
  const { repeatMm, patternMatch } = formik.values;
  return (
    <>
      <FieldGroup
        title="Roll"
        footnote="Enter the usable width, after the selvage. The cut plan already counts waste; an allowance is ordered on top of it."
      >
        <FieldRow minFieldWidth={130}>
          <LengthField
            label="Roll width"
            {...getFieldProps(formik, 'rollWidthMm')}
          />
          <TextField
            label="Extra allowance"
            suffix="%"
            isNumeric
            {...getFieldProps(formik, 'wastePct')}
          />
        </FieldRow>
      </FieldGroup>
      <FieldGroup title="Pattern">
        <FieldRow minFieldWidth={130}>
          <LengthField
            label="Length repeat"
            lengthKind="detail"
            placeholder="None"
            {...getFieldProps(formik, 'repeatMm')}
          />
          <LengthField
            label="Width repeat"
            lengthKind="detail"
            placeholder="None"
            {...getFieldProps(formik, 'repeatWidthMm')}
          />
        </FieldRow>
        {repeatMm !== '' && (
          <SegmentedControl
            label="Pattern match"
            options={MATCH_OPTIONS}
            value={patternMatch}
            onChange={value => formik.setFieldValue('patternMatch', value)}
          />
        )}
      </FieldGroup>
    </>
  );
}
