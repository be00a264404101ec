import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Sheet from '../../../components/Sheet';
import { colors, radii, sizes, spacing, tones } from '../../../constants/theme';
import RoomPreview from './RoomPreview';

/**
 * The sheet around a `useEditForm` form: the room as the edit would leave it,
 * the fields, and the buttons. `marks` are drawn while the edit is possible.
 */
export default function EditSheet({
  form,
  plan,
  roomId,
  marks = [],
  minPreviewScale,
  submitLabel = 'Save',
  deleteLabel,
  onDelete,
  children,
  ...sheetProps
}) {
  const { formik, previewPlan, refusalMessage } = form;
  return (
    <Sheet
      {...sheetProps}
      isVisible
      hasUnsavedChanges={formik.dirty}
      banner={
        refusalMessage !== null && (
          <Banner
            tone="red"
            icon={TriangleAlert}
            title={refusalMessage}
            style={styles.refusal}
          />
        )
      }
      footer={
        <View style={styles.footer}>
          {onDelete && (
            <IconButton
              icon={Trash2}
              label={deleteLabel}
              color={colors.danger}
              onPress={onDelete}
              style={styles.deleteButton}
            />
          )}
          <Button
            label={submitLabel}
            onPress={formik.submitForm}
            style={styles.submitButton}
          />
        </View>
      }
    >
      <RoomPreview
        plan={previewPlan ?? plan}
        roomId={roomId}
        marks={previewPlan ? marks : []}
        minScale={minPreviewScale}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  deleteButton: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.button,
    backgroundColor: tones.red.background,
  },
  submitButton: { flex: 1 },
  refusal: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
  },
});
