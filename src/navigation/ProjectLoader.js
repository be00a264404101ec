import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useEffect, useState } from 'react';
import EmptyState from '../components/EmptyState';
import { PROJECT_ERROR_MESSAGES } from '../components/projectErrorMessages';
import Screen from '../components/Screen';
import { useProject } from '../hooks/useProject';
import { useRollPlansStore } from '../hooks/useStores';

/** Renders `children` once the project is in memory. */
export default function ProjectLoader({ projectId, children }) {
  const project = useProject(projectId);
  const loadProject = useRollPlansStore(state => state.loadProjectWithCuts);
  const [errorCode, setErrorCode] = useState(undefined);

  const load = useCallback(() => {
    loadProject(projectId).then(
      result => setErrorCode(result.errorCode),
      () => setErrorCode('readFailed'),
    );
  }, [loadProject, projectId]);

  useEffect(load, [load]);

  if (project) {
    return children;
  }
  return (
    <Screen title="Project">
      {errorCode ? (
        <EmptyState
          icon={FileX}
          tone="red"
          title="Can't open this project"
          message={PROJECT_ERROR_MESSAGES[errorCode]}
          actionLabel={errorCode === 'readFailed' ? 'Try again' : undefined}
          onAction={load}
        />
      ) : (
        <EmptyState isBusy title="Opening project" />
      )}
    </Screen>
  );
}
