import { StyleSheet, View } from 'react-native';
import Breakdown from '../../components/Breakdown';
import FieldGroup from '../../components/FieldGroup';
import { colors, radii, spacing } from '../../constants/theme';

/** A titled, outlined Breakdown for use in a sheet. */
export default function BreakdownPanel({ title, rows }) {
  return (
    <FieldGroup title={title}>
      <View style={styles.panel}>
        <Breakdown rows={rows} />
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
});
