import Button from './Button';
import Sheet from './Sheet';

/** A Sheet, shown while mounted, that submits `formik` and guards its changes. */
export default function FormSheet({
  formik,
  submitLabel = 'Save',
  ...sheetProps
}) {
  return (
    <Sheet
      {...sheetProps}
      isVisible
      hasUnsavedChanges={formik.dirty}
      footer={<Button label={submitLabel} onPress={formik.submitForm} />}
    />
  );
}
