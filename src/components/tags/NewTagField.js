import Plus from 'lucide-react-native/icons/plus';
import IconButton from '../IconButton';
import TextField from '../TextField';

/** `form` is the result of `useTagForm`. */
export default function NewTagField({ form, style }) {
  return (
    <TextField
      label="New tag"
      placeholder="Type a name"
      submitBehavior="submit"
      {...form.labelFieldProps}
      trailing={
        <IconButton
          icon={Plus}
          label="Add tag"
          variant="tinted"
          onPress={form.formik.submitForm}
        />
      }
      style={style}
    />
  );
}
