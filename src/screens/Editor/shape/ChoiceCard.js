import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';

/** A picture (`children`) above a title; a radio button if `isSelected` is given. */
export default function ChoiceCard({
  title,
  description,
  isSelected,
  onPress,
  children,
}) {
  const radioProps =
    isSelected === undefined
      ? {}
      : { role: 'radio', 'aria-checked': isSelected };
  return (
    <Touchable
      aria-label={`${title}, ${description}`}
      {...radioProps}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {children}
      <AppText
        variant="control"
        color={isSelected ? colors.actionText : colors.text}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText
        variant="caption"
        color={colors.textSecondary}
        style={styles.text}
      >
        {description}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.tint },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  text: { marginTop: 2, textAlign: 'center' },
});
