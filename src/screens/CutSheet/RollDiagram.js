import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import PlanDrawing from '../../components/PlanDrawing';
import Touchable from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';
import {
  buildRollDrawing,
  getRollDrawingHeight,
} from '../../domain/rollPlan/buildRollDrawing';
import { formatRollLength } from '../../domain/units/formatLength';
import { useUnits } from '../../hooks/useUnits';
import { useRollZoom } from './useRollZoom';

const ROLL_GAP_PX = 20;
// The padding of the screen and of the card, on both sides.
const MARGINS_PX = 4 * spacing.lg;

const RollCut = memoIgnoringHandlers(function RollCut({
  rollPlan,
  cut,
  isSelected,
  isRollStart,
  onPress,
  onLongPress,
  ...drawingOptions
}) {
  const picture = buildRollDrawing(rollPlan, {
    ...drawingOptions,
    cuts: [cut],
    selectedCutId: isSelected ? cut.id : null,
  });
  return (
    <Touchable
      aria-label={`Show cut ${cut.number} of the roll`}
      onPress={onPress}
      onLongPress={onLongPress}
      style={isRollStart && styles.rollStart}
    >
      <PlanDrawing {...picture} />
    </Touchable>
  );
});

/** Returns the cuts roll by roll, each with its horizontal extent in points. */
function layOutCuts(cuts, scale) {
  let offset = 0;
  return [...cuts]
    .sort((a, b) => a.rollNumber - b.rollNumber)
    .map((cut, index, sortedCuts) => {
      const isRollStart = cut.rollNumber > sortedCuts[index - 1]?.rollNumber;
      const length = cut.lengthMm * scale + (isRollStart ? ROLL_GAP_PX : 0);
      offset += length;
      return { cut, isRollStart, index, length, offset: offset - length };
    });
}

function describeRolls({ rolls, repeatMm }, units) {
  if (rolls.length === 1) {
    return repeatMm
      ? 'Hatched: offcuts\nDotted: pattern lines'
      : 'Hatched: offcuts';
  }
  return rolls
    .map(
      roll => `Roll ${roll.number}: ${formatRollLength(roll.lengthMm, units)}`,
    )
    .join(rolls.length === 2 ? '\n' : ' · ');
}

/** The roll to scale, in cutting order. It scrolls, pinches and zooms. */
export default function RollDiagram({
  sheet: { plan, rollPlan },
  selectedCutId,
  onPressCut,
  onLongPressCut,
}) {
  const units = useUnits();
  const width =
    Math.min(useWindowDimensions().width, sizes.maxContentWidth) - MARGINS_PX;
  const { scale, pinch, ...zoom } = useRollZoom(rollPlan, width);
  const listRef = useRef(null);
  const startMmRef = useRef(0);
  const items = useMemo(
    () => layOutCuts(rollPlan.cuts, scale),
    [rollPlan.cuts, scale],
  );
  const selected = items.find(({ cut }) => cut.id === selectedCutId);
  const selectedOffset =
    selected && selected.offset - Math.max(0, (width - selected.length) / 2);
  const leadingCutId = rollPlan.cuts[0].id;

  useEffect(() => {
    startMmRef.current = 0;
  }, [leadingCutId]);

  // The selected cut stays in view; otherwise zooming keeps the left edge.
  useEffect(() => {
    const offset = Math.max(0, selectedOffset ?? startMmRef.current * scale);
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [selectedOffset, scale, leadingCutId]);

  const renderItem = ({ item: { cut, isRollStart } }) => (
    <RollCut
      {...{ plan, rollPlan, cut, units, scale, isRollStart }}
      isSelected={cut.id === selectedCutId}
      onPress={() => onPressCut(cut)}
      onLongPress={() => onLongPressCut(cut)}
    />
  );

  return (
    <View>
      <GestureDetector gesture={pinch} touchAction="pan-x pan-y">
        <View collapsable={false} testID="roll-diagram">
          <FlatList
            ref={listRef}
            horizontal
            data={items}
            keyExtractor={({ cut }) => cut.id}
            renderItem={renderItem}
            getItemLayout={(_, index) => items[index]}
            initialNumToRender={6}
            windowSize={3}
            onScroll={({ nativeEvent }) => {
              startMmRef.current = nativeEvent.contentOffset.x / scale;
            }}
            style={{ height: getRollDrawingHeight(rollPlan, scale) }}
          />
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <AppText
          variant="caption"
          color={colors.textOnCard}
          style={styles.legend}
        >
          {describeRolls(rollPlan, units)}
        </AppText>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          isDisabled={!zoom.canZoomOut}
          onPress={zoom.zoomOut}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          isDisabled={!zoom.canZoomIn}
          onPress={zoom.zoomIn}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rollStart: { marginLeft: ROLL_GAP_PX },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  legend: { flex: 1 },
});
