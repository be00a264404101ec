import { useEffect, useState } from 'react';
import { useProject } from '../../hooks/useProject';
import { useProjectsStore, useStores } from '../../hooks/useStores';
import { showError } from '../messages';
import ProjectDetailsSheet from '../ProjectDetailsSheet';
import { PROJECT_ERROR_MESSAGES } from '../projectErrorMessages';
import DeleteProjectSheet from './DeleteProjectSheet';
import ProjectActionsSheet from './ProjectActionsSheet';
import ProjectTagsSheet from './ProjectTagsSheet';
import ShareProjectSheet from './ShareProjectSheet';

function OpenProjectMenu({ summary, onClose, onDuplicated }) {
  const { projects, rollPlans } = useStores();
  const { updateProject } = projects.getState();
  const { loadProjectWithCuts } = rollPlans.getState();
  const project = useProject(summary.id);
  const errorCode = useProjectsStore(state => state.errorCodesById[summary.id]);
  const [page, setPage] = useState('actions');
  const showActions = () => setPage('actions');

  useEffect(() => {
    loadProjectWithCuts(summary.id).catch(() =>
      showError(PROJECT_ERROR_MESSAGES.readFailed),
    );
  }, [loadProjectWithCuts, summary.id]);

  function saveDetails(details) {
    updateProject(project.id, current => ({ ...current, ...details }));
    onClose();
  }

  if (page === 'rename' && project) {
    return (
      <ProjectDetailsSheet
        project={project}
        onSubmit={saveDetails}
        onClose={showActions}
      />
    );
  }
  if (page === 'tags' && project) {
    return <ProjectTagsSheet project={project} onClose={showActions} />;
  }
  if (page === 'share' && project) {
    return (
      <ShareProjectSheet
        project={project}
        onShared={onClose}
        onClose={showActions}
      />
    );
  }
  if (page === 'delete') {
    return (
      <DeleteProjectSheet
        summary={summary}
        project={project}
        onDeleted={onClose}
        onClose={showActions}
      />
    );
  }
  return (
    <ProjectActionsSheet
      summary={summary}
      project={project}
      errorCode={errorCode}
      onOpenPage={setPage}
      onDuplicated={onDuplicated}
      onClose={onClose}
    />
  );
}

/** The diagram menu and the sheets behind its rows. `onDuplicated` is optional. */
export default function ProjectMenu({ projectId, isVisible, ...menuProps }) {
  const summary = useProjectsStore(state =>
    isVisible ? state.summaries.find(({ id }) => id === projectId) : undefined,
  );
  return summary ? (
    <OpenProjectMenu key={projectId} summary={summary} {...menuProps} />
  ) : null;
}
