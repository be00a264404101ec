import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { colors, spacing } from '../../constants/theme';
import { useAnsweredChoice } from '../../hooks/useAnsweredChoice';
import Checkbox from '../Checkbox';
import ListRow from '../ListRow';
import { memoIgnoringHandlers } from '../memoIgnoringHandlers';

const Divider = () => <View style={styles.divider} />;

const TagRow = memoIgnoringHandlers(function TagRow({
  tag,
  subtitle,
  isChecked,
  onToggle,
}) {
  const [isShownChecked, choose] = useAnsweredChoice(isChecked, onToggle);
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
      onPress={() => choose(!isShownChecked)}
    />
  );
});

/** Every tag with a checkbox, for a Sheet without `isScrollable`. */
export default function TagChecklist({
  tags,
  checkedTagIds,
  onToggle,
  getSubtitle,
  emptyState,
}) {
  const renderTag = ({ item: tag }) => (
    <TagRow
      tag={tag}
      subtitle={getSubtitle?.(tag)}
      isChecked={checkedTagIds.includes(tag.id)}
      onToggle={() => onToggle(tag.id)}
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
