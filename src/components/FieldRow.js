import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Lays fields side by side, and wraps those that get under `minFieldWidth`. */
export default function FieldRow({ minFieldWidth = 100, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(field => (
        <View
          key={field.key}
          style={[styles.cell, { flexBasis: minFieldWidth * fontScale }]}
        >
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
