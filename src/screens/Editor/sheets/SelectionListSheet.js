import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import Chip from '../../../components/Chip';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { spacing } from '../../../constants/theme';

/**
 * Lists things on the plan, for screen readers and for targets too small to tap.
 * An item is `{ key, selection, flag?, ...props of ListRow }`.
 */
export default function SelectionListSheet({ editor, items, ...sheetProps }) {
  function renderItem({ item: { key, selection, flag, ...rowProps } }) {
    return (
      <ListRow
        {...rowProps}
        trailing={flag && <Chip label={flag.label} tone={flag.tone} />}
        onPress={() => {
          editor.closeSheet();
          editor.select(selection);
        }}
      />
    );
  }

  return (
    <Sheet
      isVisible
      isScrollable={false}
      onClose={editor.closeSheet}
      {...sheetProps}
    >
      <FlatList
        data={items}
        renderItem={renderItem}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
