import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones } from '../constants/theme';
import AppText from './AppText';

function Chip({
  label,
  tone = 'blue',
  icon: Icon,
  trailingIcon: TrailingIcon,
  style,
}) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }, style]}>
      {Icon && <Icon size={13} color={foreground} />}
      <AppText
        variant="chip"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={13} color={foreground} />}
    </View>
  );
}

export default memo(Chip);

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
