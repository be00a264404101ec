import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { colors, spacing } from '../../constants/theme';
import Checkbox from '../Checkbox';
import ListRow from '../ListRow';

const Divider = () => <View style={styles.divider} />;

/** Every tag with a checkbox, for a Sheet without `isScrollable`. */
export default function TagChecklist({
  tags,
  checkedTagIds,
  onToggle,
  getSubtitle,
  emptyState,
}) {
  function renderTag({ item: tag }) {
    const isChecked = checkedTagIds.includes(tag.id);
    return (
      <ListRow
        role="checkbox"
        aria-label={tag.label}
        aria-checked={isChecked}
        icon={Tag}
        tone={tag.tone}
        title={tag.label}
        subtitle={getSubtitle?.(tag)}
        trailing={<Checkbox isChecked={isChecked} />}
        onPress={() => onToggle(tag.id)}
      />
    );
  }

  return (
    <FlatList
      data={tags}
      renderItem={renderTag}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={emptyState}
      initialNumToRender={14}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  divider: { height: 1, backgroundColor: colors.divider },
});
