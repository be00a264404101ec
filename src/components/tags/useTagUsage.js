import { useMemo } from 'react';
import { countProjectsByTagId } from '../../domain/tags/tags';
import { useProjectsStore } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';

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
