import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';
import Touchable from './Touchable';

/**
 * A row of a Section or a Sheet, which supply its side margins. `leading`
 * replaces the icon tile, and `trailing` follows the `value` text.
 */
function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  value,
  icon,
  tone = 'blue',
  leading,
  trailing,
  isDestructive = false,
  hasChevron = false,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container {...containerProps} style={[styles.row, style]}>
      {leading ??
        (icon && <IconTile icon={icon} tone={isDestructive ? 'red' : tone} />)}
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={isDestructive ? colors.danger : colors.text}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color={colors.textOnCard}
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          color={colors.textSecondary}
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} size={20} color={colors.borderStrong} />
      )}
    </Container>
  );
}

export default memoIgnoringHandlers(ListRow);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingVertical: spacing.sm + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
});
