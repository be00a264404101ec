import { useRef } from 'react';
import { useProjectsStore } from './useStores';

/**
 * Returns a loaded project. After its deletion the last value is returned, so a
 * screen or sheet still renders while it slides away.
 */
export function useProject(projectId) {
  const project = useProjectsStore(state => state.projectsById[projectId]);
  const lastProjectRef = useRef(project);
  if (project || lastProjectRef.current?.id !== projectId) {
    lastProjectRef.current = project;
  }
  return lastProjectRef.current;
}
