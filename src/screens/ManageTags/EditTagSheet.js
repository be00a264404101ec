import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import FormSheet from '../../components/FormSheet';
import IconTile from '../../components/IconTile';
import { useTagForm } from '../../components/tags/useTagForm';
import TextField from '../../components/TextField';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, tones } from '../../constants/theme';
import { TAG_TONES } from '../../domain/tags/tags';
import { useTagsStore } from '../../hooks/useStores';

export default function EditTagSheet({ tag, onClose }) {
  const updateTag = useTagsStore(state => state.updateTag);
  const { formik, labelFieldProps } = useTagForm({
    tag,
    onSubmit(values) {
      updateTag(tag.id, values);
      onClose();
    },
  });

  return (
    <FormSheet title="Edit tag" formik={formik} onClose={onClose}>
      <TextField label="Tag name" {...labelFieldProps} />
      <View role="radiogroup" aria-label="Tag color" style={styles.tones}>
        {TAG_TONES.map(tone => (
          <Touchable
            key={tone}
            role="radio"
            aria-label={tone}
            aria-checked={tone === formik.values.tone}
            onPress={() => formik.setFieldValue('tone', tone)}
            style={[
              styles.target,
              tone === formik.values.tone && {
                borderColor: tones[tone].foreground,
              },
            ]}
          >
            <IconTile
              icon={tone === formik.values.tone ? Check : Tag}
              tone={tone}
              size={34}
            />
          </Touchable>
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  tones: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -10,
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.button,
  },
});
