import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { colors, spacing } from '../../constants/theme';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import Checkbox from '../Checkbox';
import ListRow from '../ListRow';
import { memoIgnoringHandlers } from '../memoIgnoringHandlers';

const Divider = () => <View style={styles.divider} />;

const TagRow = memoIgnoringHandlers(function TagRow({
  tag,
  subtitle,
  isChecked,
  onChange,
}) {
  const [isShownChecked, setIsChecked] = useOptimisticValue(
    isChecked,
    onChange,
  );
  return (
    <ListRow
      role="checkbox"
      aria-label={tag.label}
      aria-checked={isShownChecked}
      icon={Tag}
      tone={tag.tone}
      title={tag.label}
      subtitle={subtitle}
      trailing={<Checkbox isChecked={isShownChecked} />}
      onPress={() => setIsChecked(!isShownChecked)}
    />
  );
});

/**
 * Every tag with a checkbox, for a Sheet without `isScrollable`. Several calls of
 * `onChange(tagId, isChecked)` can arrive between two renders.
 */
export default function TagChecklist({
  tags,
  checkedTagIds,
  onChange,
  getSubtitle,
  emptyState,
}) {
  const renderTag = ({ item: tag }) => (
    <TagRow
      tag={tag}
      subtitle={getSubtitle?.(tag)}
      isChecked={checkedTagIds.includes(tag.id)}
      onChange={isChecked => onChange(tag.id, isChecked)}
    />
  );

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
