import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { colors } from '../../constants/theme';
import { getCyclicItem } from '../../domain/geometry/polygon';

/** Steps around the room from the wall of `segment`. */
export default function WallStepper({
  segment: { room, index },
  summary,
  onSelectWall,
}) {
  const selectNeighbor = offset =>
    onSelectWall(getCyclicItem(room.walls, index + offset).id);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label="Previous wall"
        variant="tinted"
        onPress={() => selectNeighbor(-1)}
      />
      <View style={styles.titles}>
        <AppText variant="strong">{`Wall ${index + 1} of ${room.walls.length}`}</AppText>
        <AppText
          variant="caption"
          color={colors.textOnCard}
          style={styles.summary}
        >
          {summary}
        </AppText>
      </View>
      <IconButton
        icon={ChevronRight}
        label="Next wall"
        variant="tinted"
        onPress={() => selectNeighbor(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, alignItems: 'center' },
  summary: { textAlign: 'center' },
});
