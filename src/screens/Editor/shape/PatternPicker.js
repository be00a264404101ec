import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { USUAL_WASTE_PCT } from '../../../domain/plan/roomLayout';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';

const SWATCH_SIZE_PX = 32;
const PATTERNS = [
  {
    pattern: 'straight',
    label: 'Straight',
    path: 'M0 8H32M0 16H32M0 24H32M16 0V32',
  },
  {
    pattern: 'offset',
    label: 'Offset',
    path: 'M0 8H32M0 16H32M0 24H32M10 0V8M22 8V16M10 16V24M22 24V32',
  },
  {
    pattern: 'diagonal',
    label: 'Diagonal',
    path: 'M0 16L16 0L32 16L16 32ZM0 0L32 32M32 0L0 32',
  },
  {
    pattern: 'herringbone',
    label: 'Herringbone',
    path: 'M0 12L12 0M12 0L32 20M0 22L17 5M12 10L32 30M0 32L17 15M12 20L24 32M10 32L17 25M22 0L32 10',
  },
];

/** The four lay patterns, each with its usual waste. */
export default function PatternPicker({ value, onChange }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="radiogroup" aria-label="Lay pattern" style={styles.grid}>
      {PATTERNS.map(({ pattern, label, path }) => {
        const isSelected = pattern === value;
        const color = isSelected ? colors.actionText : colors.textSecondary;
        return (
          <Touchable
            key={pattern}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(pattern)}
            style={[
              styles.option,
              isNarrow && styles.fullWidth,
              isSelected && styles.selected,
            ]}
          >
            <View style={[styles.swatch, { borderColor: color }]}>
              <Svg width={SWATCH_SIZE_PX} height={SWATCH_SIZE_PX}>
                <Path d={path} stroke={color} strokeWidth={1.25} fill="none" />
              </Svg>
            </View>
            <View style={styles.texts}>
              <AppText variant="control" color={color} numberOfLines={1}>
                {label}
              </AppText>
              <AppText variant="caption" color={colors.textSecondary}>
                {USUAL_WASTE_PCT[pattern]}% waste
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  fullWidth: { flexBasis: '100%' },
  selected: { borderColor: colors.action, backgroundColor: colors.tint },
  swatch: { overflow: 'hidden', borderWidth: 1.25, borderRadius: spacing.xs },
  texts: { flex: 1 },
});
