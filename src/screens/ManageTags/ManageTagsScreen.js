import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CardListItem from '../../components/CardListItem';
import ConfirmSheet from '../../components/ConfirmSheet';
import DiscardGuard from '../../components/DiscardGuard';
import EmptyState from '../../components/EmptyState';
import { showError, showNotice } from '../../components/messages';
import Screen from '../../components/Screen';
import NewTagField from '../../components/tags/NewTagField';
import { useTagForm } from '../../components/tags/useTagForm';
import { useTagUsage } from '../../components/tags/useTagUsage';
import { contentColumn, spacing } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTagsStore } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';
import EditTagSheet from './EditTagSheet';
import TagRow from './TagRow';

export default function ManageTagsScreen() {
  const insets = useSafeAreaInsets();
  const { tags, addTag, deleteTag } = useTagsStore(state => state);
  const { isUsed, describeUsage } = useTagUsage();
  const [editedTag, setEditedTag] = useState(null);
  const [tagToDelete, setTagToDelete] = useState(null);
  const form = useTagForm({ onSubmit: ({ label }) => addTag(label) });
  const { guardProps } = useDiscardGuard(
    form.formik.values.label.trim() !== '',
  );

  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    try {
      await deleteTag(tagToDelete.id);
      showNotice(`Deleted “${tagToDelete.label}”`);
      setTagToDelete(null);
    } catch {
      showError('The tag could not be deleted. Nothing was changed.');
    }
  });

  return (
    <Screen
      title="Manage tags"
      subtitle={tags.length > 0 ? formatCount(tags.length, 'tag') : undefined}
      isScrollable={false}
    >
      <View style={[styles.column, styles.form]}>
        <NewTagField form={form} />
      </View>
      <FlatList
        data={tags}
        renderItem={({ item, index }) => (
          <CardListItem index={index} rowCount={tags.length}>
            <TagRow
              tag={item}
              usage={describeUsage(item)}
              onEdit={() => setEditedTag(item)}
              onDelete={() => setTagToDelete(item)}
            />
          </CardListItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Tags}
            title="No tags yet"
            message="Tags group projects by status, store or crew. Type your first one above."
          />
        }
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          styles.list,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      />
      {editedTag && (
        <EditTagSheet tag={editedTag} onClose={() => setEditedTag(null)} />
      )}
      {tagToDelete && (
        <ConfirmSheet
          isVisible
          title={`Delete “${tagToDelete.label}”?`}
          message={
            isUsed(tagToDelete)
              ? `The tag will be removed from ${describeUsage(tagToDelete)}. No project is deleted.`
              : 'No project uses this tag.'
          }
          confirmLabel="Delete tag"
          isBusy={isDeleting}
          onConfirm={confirmDeletion}
          onClose={() => !isDeleting && setTagToDelete(null)}
        />
      )}
      <DiscardGuard {...guardProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
  },
  form: { paddingVertical: spacing.lg },
  list: { flexGrow: 1 },
});
