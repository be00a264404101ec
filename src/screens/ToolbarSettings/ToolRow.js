import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import ListRow from '../../components/ListRow';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import SwipeToRemove from './SwipeToRemove';

export const DRAG_HOLD_MS = 300;

export default function ToolRow({ tool, index, toolCount, onMove, onRemove }) {
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const isFirst = index === 0;
  const isLast = index === toolCount - 1;
  const actions = [
    { name: 'remove', label: 'Remove', run: onRemove },
    !isFirst && {
      name: 'moveUp',
      label: 'Move up',
      run: () => onMove(index - 1),
    },
    !isLast && {
      name: 'moveDown',
      label: 'Move down',
      run: () => onMove(index + 1),
    },
  ].filter(Boolean);

  function pickUpRow() {
    haptics.playImpact();
    startDrag();
  }

  return (
    <View
      style={[
        styles.cell,
        (isFirst || isDragged) && styles.top,
        (isLast || isDragged) && styles.bottom,
        isDragged && shadows.floating,
      ]}
    >
      <SwipeToRemove label={tool.label} onRemove={onRemove}>
        <Pressable
          role="listitem"
          aria-label={`${tool.label}, ${index + 1} of ${toolCount}`}
          accessibilityActions={actions.map(({ name, label }) => ({
            name,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName).run()
          }
          delayLongPress={DRAG_HOLD_MS}
          onLongPress={pickUpRow}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <ListRow
            icon={tool.icon}
            tone={tool.tone}
            title={tool.label}
            trailing={<GripVertical size={20} color={colors.borderStrong} />}
            style={!isLast && styles.divided}
          />
        </Pressable>
      </SwipeToRemove>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    marginHorizontal: spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { paddingHorizontal: spacing.lg },
  pressed: { backgroundColor: colors.divider },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
});
