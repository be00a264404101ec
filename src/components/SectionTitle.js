import { StyleSheet } from 'react-native';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';

export default function SectionTitle({ children, style }) {
  return (
    <AppText
      role="heading"
      variant="section"
      color={colors.textSecondary}
      style={[styles.title, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { textTransform: 'uppercase', paddingHorizontal: spacing.xs },
});
