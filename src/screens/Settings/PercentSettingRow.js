import { useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { createNumberSchema } from '../../domain/units/numberSchema';
import { parseNumber } from '../../domain/units/parseNumber';
import { useSettingsStore } from '../../hooks/useStores';
import { getFieldProps } from '../../utils/getFieldProps';

function PercentSheet({
  title,
  description,
  initialPct,
  maxPct,
  onSave,
  onClose,
}) {
  const formik = useFormik({
    initialValues: { percent: String(initialPct) },
    validationSchema: object({ percent: createNumberSchema({ max: maxPct }) }),
    onSubmit({ percent }) {
      onSave(parseNumber(percent).value);
      onClose();
    },
  });

  return (
    <Sheet
      isVisible
      title={title}
      hasUnsavedChanges={formik.dirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={formik.submitForm} />}
    >
      <TextField
        label={title}
        hint={description}
        suffix="%"
        isNumeric
        autoFocus
        onSubmitEditing={formik.submitForm}
        {...getFieldProps(formik, 'percent')}
      />
    </Sheet>
  );
}

/** Shows the percentage in the settings field `field` and edits it in a sheet. */
export default function PercentSettingRow({
  field,
  title,
  description,
  maxPct,
  ...rowProps
}) {
  const valuePct = useSettingsStore(settings => settings[field]);
  const updateSettings = useSettingsStore(settings => settings.updateSettings);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        {...rowProps}
        title={title}
        value={`${valuePct}%`}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PercentSheet
          title={title}
          description={description}
          initialPct={valuePct}
          maxPct={maxPct}
          onSave={value => updateSettings({ [field]: value })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
