import FieldGroup from '../../components/FieldGroup';
import FieldRow from '../../components/FieldRow';
import LengthField from '../../components/LengthField';
import TextField from '../../components/TextField';
import { getAreaUnit } from '../../domain/units/formatArea';
import { useUnits } from '../../hooks/useUnits';
import { getFieldProps } from '../../utils/getFieldProps';

export default function BoxFields({ formik }) {
  const units = useUnits();
  const pieceName = ['tile', 'carpet'].includes(formik.values.type)
    ? 'Tile'
    : 'Plank';
  return (
    <FieldGroup
      title="Size and box"
      footnote="The coverage printed on the carton, if you enter it, is used instead of size × count."
    >
      <FieldRow>
        <LengthField
          label={`${pieceName} length`}
          lengthKind="detail"
          {...getFieldProps(formik, 'unitLenMm')}
        />
        <LengthField
          label={`${pieceName} width`}
          lengthKind="detail"
          {...getFieldProps(formik, 'unitWidMm')}
        />
      </FieldRow>
      <FieldRow minFieldWidth={130}>
        <TextField
          label={`${pieceName}s per box`}
          isNumeric
          inputMode="numeric"
          {...getFieldProps(formik, 'unitsPerBox')}
        />
        <TextField
          label="Box coverage"
          suffix={getAreaUnit(units).symbol}
          isNumeric
          {...getFieldProps(formik, 'boxCoverage')}
        />
        <TextField
          label="Waste"
          suffix="%"
          isNumeric
          {...getFieldProps(formik, 'wastePct')}
        />
      </FieldRow>
    </FieldGroup>
  );
}
