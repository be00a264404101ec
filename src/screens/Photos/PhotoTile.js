import FileText from 'lucide-react-native/icons/file-text';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import PhotoImage from '../../components/PhotoImage';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';

function PhotoTile({ photo, number, roomName, sizePx, onOpen }) {
  const label = roomName ?? photo.caption;
  const description = [
    `Photo ${number}`,
    roomName,
    photo.caption,
    photo.isInReport && 'in installer copy',
  ];
  return (
    <Touchable
      aria-label={description.filter(Boolean).join(', ')}
      onPress={() => onOpen(photo.id)}
      style={[styles.tile, { width: sizePx, height: sizePx }]}
    >
      <PhotoImage path={photo.path} style={styles.image} />
      {photo.isInReport && (
        <View style={styles.badge}>
          <FileText size={13} color={colors.onAction} />
        </View>
      )}
      {Boolean(label) && (
        <View style={styles.label}>
          <AppText variant="tool" color={colors.onAction} numberOfLines={1}>
            {label}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export default memo(PhotoTile);

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.border,
  },
  image: { flex: 1 },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
  label: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '88%',
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.photoOverlay,
  },
});
