import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';

/** Lays its children out side by side at equal widths. */
export default function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
