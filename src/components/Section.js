import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';
import RowGroup from './RowGroup';
import SectionTitle from './SectionTitle';

/** A grouped list: a title, a card of rows and a footnote. */
export default function Section({ title, footnote, children }) {
  return (
    <View style={styles.section}>
      {Boolean(title) && <SectionTitle>{title}</SectionTitle>}
      <Card isPadded={false}>
        <RowGroup style={styles.rows}>{children}</RowGroup>
      </Card>
      {Boolean(footnote) && (
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={styles.footnote}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  rows: { paddingHorizontal: spacing.lg },
  footnote: { paddingHorizontal: spacing.xs },
});
