import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useStores } from '../../hooks/useStores';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';

const LOAD_TIMEOUT_MS = 150;

/** Returns `openProject(projectId)`, which skips the loading screen after a quick read. */
export function useOpenProject() {
  const navigation = useNavigation();
  const { rollPlans } = useStores();

  return async function openProject(projectId) {
    const loading = rollPlans.getState().loadProjectWithCuts(projectId);
    // ProjectLoader shows a slow or failed read.
    await Promise.allSettled([rejectAfterTimeout(loading, LOAD_TIMEOUT_MS)]);
    if (navigation.isFocused()) {
      navigation.navigate(ROUTES.editor, { projectId });
    }
  };
}
