import { useNavigation } from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Sheet from '../../components/Sheet';
import TagChecklist from '../../components/tags/TagChecklist';
import { useTagUsage } from '../../components/tags/useTagUsage';
import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { useTagsStore } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';
import { waitForPaint } from '../../utils/waitForPaint';

export default function TagFilterSheet({
  filterTags,
  resultCount,
  onChange,
  onClear,
  onClose,
}) {
  const navigation = useNavigation();
  const tags = useTagsStore(state => state.tags);
  const { describeUsage } = useTagUsage();
  const hasTags = tags.length > 0;

  async function clearTags() {
    // The checklist reports a tap after a paint, and an earlier tap must come first.
    await waitForPaint();
    onClear();
  }

  return (
    <Sheet
      isVisible
      title="Filter by tag"
      subtitle={
        hasTags ? 'A project must have every tag you select.' : undefined
      }
      isScrollable={false}
      onClose={onClose}
      footer={
        hasTags && (
          <View style={styles.buttons}>
            <Button
              label="Clear"
              variant="neutral"
              isDisabled={filterTags.length === 0}
              onPress={clearTags}
            />
            <Button
              label={
                resultCount === 0
                  ? 'No matching projects'
                  : `Show ${formatCount(resultCount, 'project')}`
              }
              onPress={onClose}
              style={styles.showButton}
            />
          </View>
        )
      }
    >
      <TagChecklist
        tags={tags}
        checkedTagIds={filterTags.map(tag => tag.id)}
        onChange={onChange}
        getSubtitle={describeUsage}
        emptyState={
          <EmptyState
            icon={Tags}
            title="No tags yet"
            message="Tag projects from their info icon, then filter by tag here."
            actionLabel="Create tags"
            onAction={() => navigation.navigate(ROUTES.manageTags)}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  showButton: { flex: 1 },
});
