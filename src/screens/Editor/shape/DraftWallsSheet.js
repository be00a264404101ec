import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { formatLength } from '../../../domain/units/formatLength';
import { useUnits } from '../../../hooks/useUnits';
import DirectionArrow from './DirectionArrow';

/** Lists the outline's walls, to correct one or to discard them all. */
export default function DraftWallsSheet({
  draft,
  onCorrect,
  onDiscard,
  onClose,
}) {
  const units = useUnits();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const wallCount = draft.walls.length;

  function renderWall({ item: wall, index }) {
    const lengthText = formatLength(wall.lengthMm, units);
    return (
      <ListRow
        aria-label={`Wall ${index + 1}, ${lengthText}`}
        title={`Wall ${index + 1}`}
        value={lengthText}
        leading={
          <View style={styles.arrow}>
            <DirectionArrow
              angleRad={wall.angleRad}
              color={colors.actionText}
            />
          </View>
        }
        hasChevron
        onPress={() => onCorrect(index)}
      />
    );
  }

  return (
    <>
      <Sheet
        isVisible
        title="Correct a wall"
        subtitle="Tap a wall to change its length or direction"
        isScrollable={false}
        onClose={onClose}
        footer={
          <Button
            label="Discard outline"
            variant="neutral"
            onPress={() => setIsDiscarding(true)}
          />
        }
      >
        <FlatList
          data={draft.walls}
          keyExtractor={(_, index) => String(index)}
          renderItem={renderWall}
          contentContainerStyle={styles.list}
        />
      </Sheet>
      <ConfirmSheet
        isVisible={isDiscarding}
        title="Discard this outline?"
        message={`Its ${wallCount === 1 ? 'wall' : `${wallCount} walls`} will be lost. This can't be undone.`}
        confirmLabel="Discard"
        onConfirm={onDiscard}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  arrow: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.tint,
  },
});
