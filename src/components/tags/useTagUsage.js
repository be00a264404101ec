import { useMemo } from 'react';
import { formatCount } from '../../domain/estimate/formatEstimate';
import { countProjectsByTagId } from '../../domain/tags/tags';
import { useProjectsStore } from '../../hooks/useStores';

export function useTagUsage() {
  const summaries = useProjectsStore(state => state.summaries);
  const counts = useMemo(() => countProjectsByTagId(summaries), [summaries]);
  return {
    isUsed: tag => counts.has(tag.id),
    describeUsage: tag =>
      counts.has(tag.id)
        ? formatCount(counts.get(tag.id), 'project')
        : 'Not used yet',
  };
}
