import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { colors, spacing } from '../../constants/theme';
import MeterIllustration from './MeterIllustration';

export default function MeterHero({ isActive, title, message, children }) {
  return (
    <Card style={styles.card}>
      <MeterIllustration isActive={isActive} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
      <AppText
        variant="caption"
        color={colors.textSecondary}
        style={styles.message}
      >
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  message: { maxWidth: 280, lineHeight: 18, textAlign: 'center' },
});
