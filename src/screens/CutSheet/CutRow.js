import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import {
  describeCut,
  describeCutPattern,
  formatCutSize,
  listPieceLines,
} from '../../domain/rollPlan/cutTexts';
import { useUnits } from '../../hooks/useUnits';
import { keepPhrasesTogether } from '../../utils/keepPhrasesTogether';
import { getFirstCutActionLabel } from './useFirstCut';

const SELECTED_TONE = {
  background: colors.action,
  foreground: colors.onAction,
};

function NumberTile({ number, isFirstCut, isSelected }) {
  const restingTone = isFirstCut ? tones.amber : tones.blue;
  const { background, foreground } = isSelected ? SELECTED_TONE : restingTone;
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <AppText variant="measurement" color={foreground}>
        {number}
      </AppText>
    </View>
  );
}

// Every edit makes new cuts, so these parts take texts and skip the unchanged ones.
const CutHeading = memo(function CutHeading({
  number,
  isFirstCut,
  isSelected,
  size,
  description,
  pattern,
  roll,
}) {
  return (
    <View style={styles.heading}>
      <NumberTile
        number={number}
        isFirstCut={isFirstCut}
        isSelected={isSelected}
      />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="measurement" style={styles.size}>
            {size}
          </AppText>
          {isFirstCut && <Chip label="First cut" tone="amber" icon={Star} />}
          {roll && <Chip label={roll} tone="grey" />}
        </View>
        <AppText color={colors.textSecondary} numberOfLines={2}>
          {description}
        </AppText>
        {pattern && (
          <AppText variant="caption" color={colors.textSecondary}>
            {keepPhrasesTogether(pattern)}
          </AppText>
        )}
      </View>
    </View>
  );
});

const PieceLine = memo(function PieceLine({ label, description, size }) {
  return (
    <View style={styles.piece}>
      <AppText variant="control" color={colors.actionText} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.pieceTexts}>
        <AppText variant="strong">{size}</AppText>
        <AppText
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
          style={styles.pieceDescription}
        >
          {description}
        </AppText>
      </View>
    </View>
  );
});

/** One cut with the pieces that it holds. `children` are its open details. */
function CutRow({
  sheet: { plan, rollPlan },
  cut,
  isSelected,
  onPress,
  onLongPress,
  onToggleFirstCut,
  children,
}) {
  const units = useUnits();
  const size = formatCutSize(cut, units);
  const description = describeCut(cut, plan, rollPlan);
  const pattern = describeCutPattern(cut, units);
  const roll = rollPlan.rolls.length > 1 && `Roll ${cut.rollNumber}`;
  const pieceLines =
    cut.pieces.length > 1 ? listPieceLines(cut, plan, rollPlan, units) : [];
  const spokenParts = [
    `Cut ${cut.number}`,
    cut.isFirstCut && 'first cut',
    size,
    description,
    pattern,
    roll,
    ...pieceLines.map(line => `${line.label} ${line.size} ${line.description}`),
  ];

  return (
    <View>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        aria-expanded={Boolean(children)}
        accessibilityActions={[
          { name: 'toggleFirstCut', label: getFirstCutActionLabel(cut) },
        ]}
        onAccessibilityAction={onToggleFirstCut}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.row}
      >
        <CutHeading
          number={cut.number}
          isFirstCut={cut.isFirstCut}
          {...{ isSelected, size, description, pattern, roll }}
        />
        {pieceLines.map(line => (
          <PieceLine key={line.label} {...line} />
        ))}
      </Touchable>
      {children && <View style={styles.details}>{children}</View>}
    </View>
  );
}

export default memoIgnoringHandlers(CutRow);

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  heading: { flexDirection: 'row', gap: spacing.md },
  tile: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    // A chip then does not change the row's height.
    minHeight: sizes.chip,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  size: { flexGrow: 1, fontSize: 20 },
  piece: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { minWidth: sizes.touchTarget, textAlign: 'center' },
  pieceTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  pieceDescription: { maxWidth: '100%' },
  details: { paddingBottom: spacing.sm },
});
