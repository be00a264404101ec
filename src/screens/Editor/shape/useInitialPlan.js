import { useState } from 'react';
import { useProject } from '../../../hooks/useProject';

/**
 * Returns the plan as it was when the sheet opened, so that the sheet does not
 * preview its edit a second time, or lose its subject, once the edit is saved.
 */
export function useInitialPlan(projectId) {
  const [plan] = useState(useProject(projectId).plan);
  return plan;
}
