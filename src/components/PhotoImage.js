import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import AppText from './AppText';

/** The stored image at `path`, or a notice when its file is missing or damaged. */
export default function PhotoImage({
  path,
  resizeMode = 'cover',
  isOnDark = false,
  style,
}) {
  const { files } = useServices();
  const uri = useMemo(
    () => (files.hasFile(path) ? files.getUri(path) : null),
    [files, path],
  );
  const [failedUri, setFailedUri] = useState(null);

  if (uri === null || uri === failedUri) {
    const color = isOnDark ? colors.border : colors.textSecondary;
    return (
      <View style={[styles.missing, style]}>
        <ImageOff size={isOnDark ? 44 : 24} color={color} />
        <AppText
          variant={isOnDark ? 'body' : 'caption'}
          color={color}
          style={styles.label}
        >
          {isOnDark
            ? "This photo's file is no longer on this device. Restore a backup or delete the photo."
            : 'File missing'}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      resizeMode={resizeMode}
      // Android then decodes a thumbnail at its displayed size, and a zoomable photo whole.
      resizeMethod={resizeMode === 'cover' ? 'resize' : 'scale'}
      onError={() => setFailedUri(uri)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { maxWidth: 260, textAlign: 'center' },
});
