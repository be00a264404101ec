import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import SectionTitle from './SectionTitle';

/** A titled group of form controls with an optional footnote. */
export default function FieldGroup({ title, footnote, children }) {
  return (
    <View style={styles.group}>
      {Boolean(title) && <SectionTitle>{title}</SectionTitle>}
      {children}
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
  group: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
