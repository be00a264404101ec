import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import { contentColumn, sizes, spacing } from '../../constants/theme';
import { NEW_PROJECT_BUTTON_SIZE_PX } from './NewProjectButton';
import NoMatches from './NoMatches';
import NoProjects from './NoProjects';
import ProjectCard from './ProjectCard';

/** `summaries` are the projects that match `query` and the `tagCount` tags. */
function ProjectList({
  ref,
  summaries,
  hasProjects,
  query,
  tagCount,
  onImport,
  onClearFilter,
  onOpenProject,
  onOpenMenu,
}) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const cardWidthPx = Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg;
  return (
    <FlatList
      ref={ref}
      data={summaries}
      renderItem={({ item }) => (
        <ProjectCard
          summary={item}
          widthPx={cardWidthPx}
          onOpen={onOpenProject}
          onOpenMenu={onOpenMenu}
        />
      )}
      ListEmptyComponent={
        hasProjects ? (
          <NoMatches
            query={query}
            tagCount={tagCount}
            onClear={onClearFilter}
          />
        ) : (
          <NoProjects onImport={onImport} />
        )
      }
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {
          paddingBottom:
            insets.bottom + NEW_PROJECT_BUTTON_SIZE_PX + spacing.xxl,
        },
      ]}
    />
  );
}

export default memoIgnoringHandlers(ProjectList);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...contentColumn,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
