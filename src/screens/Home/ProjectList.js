import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, sizes, spacing } from '../../constants/theme';
import { NEW_PROJECT_BUTTON_SIZE_PX } from './NewProjectButton';
import ProjectCard from './ProjectCard';

export default function ProjectList({
  ref,
  summaries,
  emptyState,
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
      ListEmptyComponent={emptyState}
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

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...contentColumn,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
