import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { colors, spacing } from '../../constants/theme';
import { setTagIncluded } from '../../domain/tags/tags';
import { useStores, useTagsStore } from '../../hooks/useStores';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../Sheet';
import NewTagField from '../tags/NewTagField';
import TagChecklist from '../tags/TagChecklist';
import { useTagForm } from '../tags/useTagForm';

export default function ProjectTagsSheet({ project, onClose }) {
  const navigation = useNavigation();
  const stores = useStores();
  const tags = useTagsStore(state => state.tags);

  function changeTag(tagId, isChecked) {
    const { projectsById, setProjectTagIds } = stores.projects.getState();
    setProjectTagIds(
      project.id,
      setTagIncluded(projectsById[project.id].tagIds, tagId, isChecked),
    );
  }

  const form = useTagForm({
    onSubmit: ({ label }) =>
      changeTag(stores.tags.getState().addTag(label).id, true),
  });
  const hasTypedLabel = form.formik.values.label.trim() !== '';

  return (
    <Sheet
      isVisible
      title="Tags"
      subtitle={project.name}
      isScrollable={false}
      hasUnsavedChanges={hasTypedLabel}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            label="Manage"
            variant="secondary"
            onPress={() => navigation.navigate(ROUTES.manageTags)}
            style={styles.button}
          />
          <Button
            label={hasTypedLabel ? 'Add' : 'Done'}
            onPress={hasTypedLabel ? form.formik.submitForm : onClose}
            style={styles.button}
          />
        </View>
      }
    >
      <NewTagField form={form} style={styles.field} />
      <TagChecklist
        tags={tags}
        checkedTagIds={project.tagIds}
        onChange={changeTag}
        emptyState={
          <AppText color={colors.textSecondary} style={styles.empty}>
            No tags yet. Add one above, then use it to filter your projects.
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  empty: { paddingVertical: spacing.lg, textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
