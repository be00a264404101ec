import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/AppText';
import { colors, radii, shadows, spacing } from '../../constants/theme';

const MAX_LEGEND_ENTRY_COUNT = 8;

/** The legend of `underlayers`, or a gesture hint until the model is first moved. */
export default function SceneCaption({
  underlayers,
  orbitStore,
  initialOrbit,
}) {
  const isUnmoved = useStore(orbitStore, orbit => orbit === initialOrbit);
  return (
    <View style={styles.caption}>
      {underlayers.slice(0, MAX_LEGEND_ENTRY_COUNT).map(({ name, color }) => (
        <View key={color + name} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="chip" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
        </View>
      ))}
      {underlayers.length === 0 && isUnmoved && (
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={styles.hint}
        >
          Drag to turn · Two fingers to zoom and move
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  entry: {
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 5,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  name: { flexShrink: 1 },
  hint: { flexShrink: 1, textAlign: 'center' },
});
