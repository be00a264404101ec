import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import Card from './Card';
import FieldGroup from './FieldGroup';
import RowGroup from './RowGroup';

/** A grouped list: a title, a card of rows and a footnote. */
export default function Section({ title, footnote, children }) {
  return (
    <FieldGroup title={title} footnote={footnote}>
      <Card isPadded={false}>
        <RowGroup style={styles.rows}>{children}</RowGroup>
      </Card>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.lg },
});
