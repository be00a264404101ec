import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import SegmentedControl from '../../components/SegmentedControl';
import { colors, spacing } from '../../constants/theme';

/** A SegmentedControl with its label above and an optional hint below. */
export default function ChoiceField({ hint, ...controlProps }) {
  return (
    <View style={styles.field}>
      <AppText variant="control" color={colors.textSecondary}>
        {controlProps.label}
      </AppText>
      <SegmentedControl {...controlProps} />
      {hint && (
        <AppText variant="caption" color={colors.textOnCard}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
