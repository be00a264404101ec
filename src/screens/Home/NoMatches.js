import SearchX from 'lucide-react-native/icons/search-x';
import { useWindowDimensions } from 'react-native';
import EmptyState from '../../components/EmptyState';

// On a shorter phone the keyboard leaves room for the text only.
const MIN_HEIGHT_FOR_ICON_PX = 700;

function describeFilter(query, tagCount) {
  const conditions = [
    tagCount > 0 &&
      (tagCount === 1 ? 'the selected tag' : `all ${tagCount} selected tags`),
    query.trim() !== '' && `“${query.trim()}” in its name or customer`,
  ];
  return `No project has ${conditions.filter(Boolean).join(' and ')}.`;
}

export default function NoMatches({ query, tagCount, onClear }) {
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      icon={height >= MIN_HEIGHT_FOR_ICON_PX ? SearchX : undefined}
      title="No matches"
      message={describeFilter(query, tagCount)}
      actionLabel="Clear"
      onAction={onClear}
    />
  );
}
