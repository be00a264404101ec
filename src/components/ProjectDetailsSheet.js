import { useFormik } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import {
  projectDetailsSchema,
  toDetailsFormValues,
  toProjectDetails,
} from '../domain/project/projectDetails';
import { getFieldProps } from '../utils/getFieldProps';
import Button from './Button';
import FormSheet from './FormSheet';
import TextField from './TextField';

/** The form for a new project, or for renaming `project`. Mount it to show it. */
export default function ProjectDetailsSheet({
  project = null,
  onSubmit,
  onClose,
}) {
  const isNew = project === null;
  const [hasAllFields, setHasAllFields] = useState(!isNew);
  const customerInputRef = useRef(null);
  const isSubmittedRef = useRef(false);
  const formik = useFormik({
    initialValues: toDetailsFormValues(project),
    validationSchema: projectDetailsSchema,
    onSubmit(values) {
      if (!isSubmittedRef.current) {
        isSubmittedRef.current = true;
        onSubmit(toProjectDetails(values));
      }
    },
  });

  return (
    <FormSheet
      title={isNew ? 'New project' : 'Rename project'}
      formik={formik}
      submitLabel={isNew ? 'Create project' : 'Save'}
      onClose={onClose}
    >
      <TextField
        label="Project name"
        placeholder="Street, building or job"
        autoFocus={isNew}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => customerInputRef.current.focus()}
        {...getFieldProps(formik, 'name')}
      />
      <TextField
        ref={customerInputRef}
        label="Customer (optional)"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={hasAllFields ? undefined : formik.submitForm}
        {...getFieldProps(formik, 'customerName')}
      />
      {hasAllFields ? (
        <>
          <TextField
            label="Site address (optional)"
            autoCapitalize="words"
            {...getFieldProps(formik, 'siteAddress')}
          />
          <TextField
            label="Phone (optional)"
            inputMode="tel"
            {...getFieldProps(formik, 'phone')}
          />
          <TextField
            label="Notes (optional)"
            multiline
            {...getFieldProps(formik, 'notes')}
          />
        </>
      ) : (
        <Button
          label="Add address, phone and notes"
          icon={Plus}
          variant="plain"
          isCompact
          onPress={() => setHasAllFields(true)}
        />
      )}
    </FormSheet>
  );
}
