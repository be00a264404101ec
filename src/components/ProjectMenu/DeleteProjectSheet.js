import { useNavigation, useRoute } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { describeProjectContents } from '../../domain/project/describeProjectContents';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import ConfirmSheet from '../ConfirmSheet';
import { showError, showNotice } from '../messages';

function describeLoss(project) {
  const contents = project ? describeProjectContents(project) : null;
  return [
    contents
      ? `This removes the project from this device with its ${contents}.`
      : 'This removes the project from this device.',
    project?.photos.length > 0 && 'Photos in your device library stay there.',
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}

/** `project` is undefined when its record is unreadable. */
export default function DeleteProjectSheet({
  summary,
  project,
  onDeleted,
  onClose,
}) {
  const navigation = useNavigation();
  const route = useRoute();
  const { deleteProject } = useStores().projects.getState();

  const [confirm, isDeleting] = useAsyncAction(async () => {
    try {
      await deleteProject(summary.id);
    } catch {
      showError('The project could not be deleted. Nothing was changed.');
      return;
    }
    onDeleted();
    if (route.name !== ROUTES.home) {
      navigation.popToTop();
    }
    showNotice(`Deleted “${summary.name}”`);
  });

  return (
    <ConfirmSheet
      isVisible
      title={`Delete “${summary.name}”?`}
      message={describeLoss(project)}
      confirmLabel="Delete project"
      isBusy={isDeleting}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
