import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';

export default function Card({ isPadded = true, style, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    ...shadows.card,
  },
  padded: { padding: spacing.lg },
});
