import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  colors,
  CONSTRAINED_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
} from '../constants/theme';
import AppText from './AppText';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';
import Touchable from './Touchable';

/** `options` is a list of `{ value, label }`; `label` names the whole group. */
function SegmentedControl({ label, options, value, onChange, style }) {
  const { fontScale } = useWindowDimensions();
  const widthStyle = fontScale > 1 ? styles.contentWidth : styles.equalWidth;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, widthStyle]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="control"
                maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
                color={isSelected ? colors.actionText : colors.textSecondary}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export default memoIgnoringHandlers(SegmentedControl);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.border,
  },
  target: { minHeight: sizes.touchTarget, padding: 3 },
  equalWidth: { flex: 1 },
  // Equal widths would break the longest label mid-word at a large font scale.
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - 2,
  },
  selected: { backgroundColor: colors.card, ...shadows.card },
  label: { textAlign: 'center' },
});
