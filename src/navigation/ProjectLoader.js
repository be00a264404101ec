import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useEffect, useState } from 'react';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import { useProject } from '../hooks/useProject';
import { useProjectsStore } from '../hooks/useStores';

const MESSAGES_BY_ERROR_CODE = {
  missing: 'It is no longer on this phone.',
  newerVersion:
    'It was saved by a newer version of Seamline. Update the app to open it.',
  unreadable:
    'Its saved data is damaged. It has been left as it is, and your other projects are not affected.',
  readFailed: 'This phone’s storage could not be read.',
};

/** Renders `children` once the project is in memory. */
export default function ProjectLoader({ projectId, children }) {
  const project = useProject(projectId);
  const loadProject = useProjectsStore(projects => projects.loadProject);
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
          title="Can’t open this project"
          message={MESSAGES_BY_ERROR_CODE[errorCode]}
          actionLabel={errorCode === 'readFailed' ? 'Try again' : undefined}
          onAction={load}
        />
      ) : (
        <EmptyState isBusy title="Opening project" />
      )}
    </Screen>
  );
}
