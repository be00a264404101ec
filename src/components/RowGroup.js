import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';

/** Stacks rows with a divider between each two. */
export default function RowGroup({ children, style }) {
  return (
    <View style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.divider },
});
