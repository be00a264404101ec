import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Image, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import { showError } from '../../components/messages';
import { colors, radii, spacing } from '../../constants/theme';
import { LOGO_IMAGE_OPTIONS } from '../../domain/report/reportForms';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

/** `path` is the saved logo, or the temporary file of one that was just chosen. */
export default function LogoPicker({ path, onChange }) {
  const { files, imagePicker, images } = useServices();

  const [chooseLogo, isChoosing] = useAsyncAction(async () => {
    try {
      const [uri] = await imagePicker.pickImages({ maxCount: 1 });
      if (uri) {
        onChange(await images.resizeImage(uri, LOGO_IMAGE_OPTIONS));
      }
    } catch {
      showError("Couldn't read that picture. Choose a PNG or JPEG.");
    }
  });

  return (
    <Card style={styles.card}>
      <View style={[styles.frame, !path && styles.emptyFrame]}>
        {path ? (
          <Image
            accessible
            aria-label="Your logo"
            source={{ uri: files.getUri(path) }}
            resizeMode="contain"
            style={styles.logo}
          />
        ) : (
          <ImagePlus size={26} color={colors.textOnCard} />
        )}
      </View>
      <Button
        label={path ? 'Change' : 'Add logo'}
        aria-label={path ? 'Change logo' : 'Add logo'}
        variant="secondary"
        isCompact
        isBusy={isChoosing}
        onPress={chooseLogo}
        style={styles.button}
      />
      {Boolean(path) && (
        <IconButton
          icon={Trash2}
          label="Remove logo"
          onPress={() => onChange(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  frame: {
    width: 96,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyFrame: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
  },
  logo: { width: '100%', height: '100%' },
  button: { flex: 1, maxWidth: 220, marginLeft: 'auto' },
});
