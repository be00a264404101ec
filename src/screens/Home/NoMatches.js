import SearchX from 'lucide-react-native/icons/search-x';
import EmptyState from '../../components/EmptyState';

function describeFilter(query, tagCount) {
  const conditions = [
    query.trim() !== '' && `“${query.trim()}” in its name or customer`,
    tagCount > 0 &&
      (tagCount === 1 ? 'the selected tag' : `all ${tagCount} selected tags`),
  ];
  return `No project has ${conditions.filter(Boolean).join(' and ')}.`;
}

export default function NoMatches({ query, tagCount, onClear }) {
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message={describeFilter(query, tagCount)}
      actionLabel="Clear"
      onAction={onClear}
    />
  );
}
