import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { memoIgnoringHandlers } from '../../../components/memoIgnoringHandlers';
import Touchable from '../../../components/Touchable';
import { colors, sizes, spacing, tones } from '../../../constants/theme';
import {
  doDraftWallsCross,
  getOutlineDraftGap,
} from '../../../domain/plan/outlineDraft';
import { createRefusal } from '../../../domain/plan/refusals';
import { formatLength } from '../../../domain/units/formatLength';
import { useUnits } from '../../../hooks/useUnits';

function describeStatus(draft, isCorrecting, units) {
  const gap = getOutlineDraftGap(draft);
  if (isCorrecting) {
    return { text: 'Correcting', color: tones.amber.foreground };
  }
  if (doDraftWallsCross(draft)) {
    const text = createRefusal('wallsCross').message;
    return { text, color: tones.red.foreground };
  }
  return {
    text: gap
      ? `Gap ${formatLength(gap.gapMm, units)}`
      : 'Type a length, tap an arrow',
    color: gap?.canSpread ? tones.green.foreground : colors.textOnCard,
  };
}

/** The wall being entered, the outline's gap, and the ways back and out. */
function OutlineHeader({
  draft,
  correctedIndex,
  onStepBack,
  onListWalls,
  onCloseRoom,
  onLeave,
}) {
  const units = useUnits();
  const wallCount = draft.walls.length;
  const isCorrecting = correctedIndex !== null;
  const gap = getOutlineDraftGap(draft);
  const status = describeStatus(draft, isCorrecting, units);
  const title = `Wall ${(correctedIndex ?? wallCount) + 1}`;
  return (
    <View style={styles.row}>
      <IconButton
        icon={CornerUpLeft}
        label={isCorrecting ? 'Cancel correction' : 'Step back a wall'}
        isDisabled={wallCount === 0}
        onPress={onStepBack}
      />
      <Touchable
        aria-label={`${title}, ${status.text}. Correct a wall`}
        disabled={wallCount === 0}
        onPress={onListWalls}
        style={styles.status}
      >
        <View style={styles.title}>
          <AppText variant="strong" numberOfLines={1}>
            {title}
          </AppText>
          {wallCount > 0 && (
            <ChevronDown size={sizes.iconSmall} color={colors.textSecondary} />
          )}
        </View>
        <AppText variant="caption" color={status.color} numberOfLines={1}>
          {status.text}
        </AppText>
      </Touchable>
      {gap && !isCorrecting && (
        <Button
          label="Close room"
          variant={gap.canSpread ? 'primary' : 'secondary'}
          isCompact
          onPress={onCloseRoom}
        />
      )}
      <IconButton icon={X} label="Finish later" onPress={onLeave} />
    </View>
  );
}

export default memoIgnoringHandlers(OutlineHeader);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  status: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
