import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import PhotoImage from '../../components/PhotoImage';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';

export default function CameraControls({
  newPhotos,
  isReady,
  isCapturing,
  onCapture,
  onOpenPhoto,
  onDone,
}) {
  const lastPhoto = newPhotos.at(-1);
  return (
    <View style={styles.controls}>
      <View style={styles.start}>
        {lastPhoto && (
          <Touchable
            aria-label={`${formatCount(newPhotos.length, 'photo')} taken`}
            onPress={() => onOpenPhoto(lastPhoto.id)}
          >
            <PhotoImage path={lastPhoto.path} style={styles.thumbnail} />
            <View style={styles.badge}>
              <AppText variant="chip" color={colors.onAction}>
                {newPhotos.length}
              </AppText>
            </View>
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label="Take photo"
        aria-busy={isCapturing}
        isDisabled={!isReady}
        onPress={onCapture}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter}>
          {isCapturing && <ActivityIndicator color={colors.action} />}
        </View>
      </Touchable>
      <View style={styles.end}>
        <Button label="Done" isCompact onPress={onDone} style={styles.done} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
  thumbnail: { width: 56, height: 56, borderRadius: radii.field },
  badge: {
    position: 'absolute',
    top: -8,
    right: -8,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radii.round,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  done: { minWidth: 76 },
});
