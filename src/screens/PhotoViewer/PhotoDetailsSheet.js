import { useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';
import * as yup from 'yup';
import AppText from '../../components/AppText';
import FormSheet from '../../components/FormSheet';
import SectionTitle from '../../components/SectionTitle';
import TextField from '../../components/TextField';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { createTextSchema } from '../../utils/createTextSchema';
import { getFieldProps } from '../../utils/getFieldProps';

const MAX_CAPTION_LENGTH = 200;
const NO_ROOM = { id: null, name: 'No room' };
const detailsSchema = yup.object({
  caption: createTextSchema(MAX_CAPTION_LENGTH),
});

function RoomOption({ name, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <AppText
        variant="control"
        color={isSelected ? colors.onAction : colors.text}
        numberOfLines={1}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

export default function PhotoDetailsSheet({
  caption,
  room,
  rooms,
  onSubmit,
  onClose,
}) {
  const formik = useFormik({
    initialValues: { caption: caption ?? '', roomId: room?.id ?? null },
    validationSchema: detailsSchema,
    onSubmit: values =>
      onSubmit({ ...values, caption: values.caption.trim() || null }),
  });

  return (
    <FormSheet title="Photo details" formik={formik} onClose={onClose}>
      <TextField
        label="Caption (optional)"
        placeholder="What should the installer notice?"
        multiline
        {...getFieldProps(formik, 'caption')}
      />
      {rooms.length > 0 && (
        <>
          <SectionTitle>Room</SectionTitle>
          <View role="radiogroup" aria-label="Room" style={styles.options}>
            {[NO_ROOM, ...rooms].map(({ id, name }) => (
              <RoomOption
                key={String(id)}
                name={name}
                isSelected={id === formik.values.roomId}
                onPress={() => formik.setFieldValue('roomId', id)}
              />
            ))}
          </View>
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.action },
});
