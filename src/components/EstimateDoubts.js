import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../constants/routes';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import { findNextGuessedWallId } from '../domain/plan/measurementStatus';
import AppText from './AppText';
import Touchable from './Touchable';

const { background, foreground } = tones.amber;

function openFix(navigation, projectId, { kind, rooms, stairs }) {
  const [room] = rooms;
  if (kind === 'noProduct') {
    navigation.navigate(ROUTES.assignProduct, {
      projectId,
      roomIds: rooms.map(({ id }) => id),
      stairsIds: stairs.map(({ id }) => id),
    });
  } else if (kind === 'tightFit') {
    navigation.navigate(
      ROUTES.cutSheet,
      { projectId, productId: room.productId, roomId: room.id },
      { pop: true },
    );
  } else {
    const selection =
      kind === 'guessedWalls'
        ? { kind: 'wall', wallId: findNextGuessedWallId(room) }
        : { kind: 'room', roomId: room.id };
    navigation.navigate(ROUTES.editor, { projectId, selection }, { pop: true });
  }
}

/** Shows the result of `listEstimateDoubts`. Each row leads to its fix. */
export default function EstimateDoubts({ projectId, doubts }) {
  const navigation = useNavigation();
  if (doubts.length === 0) {
    return null;
  }
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <TriangleAlert size={18} color={foreground} />
        <AppText role="heading" variant="control" color={foreground}>
          Check before you order
        </AppText>
      </View>
      {doubts.map(doubt => (
        <Touchable
          key={doubt.kind}
          onPress={() => openFix(navigation, projectId, doubt)}
          style={styles.row}
        >
          <View style={styles.texts}>
            <AppText variant="control">{doubt.title}</AppText>
            <AppText
              variant="caption"
              color={colors.textSecondary}
              numberOfLines={3}
            >
              {doubt.names}. {doubt.consequence}
            </AppText>
          </View>
          <AppText variant="control" color={colors.actionText}>
            {doubt.actionLabel}
          </AppText>
          <ChevronRight size={sizes.iconSmall} color={colors.actionText} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, gap: 1, paddingRight: spacing.sm },
});
