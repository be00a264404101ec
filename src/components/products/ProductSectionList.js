import { SectionList, StyleSheet } from 'react-native';
import { contentColumn, spacing } from '../../constants/theme';
import CardListItem from '../CardListItem';
import SectionTitle from '../SectionTitle';

// A section's header and footer each count as a cell.
const INITIAL_CELL_COUNT = 14;

/** The body of a screen that lists products in titled cards. */
export default function ProductSectionList({ renderProduct, ...listProps }) {
  return (
    <SectionList
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CELL_COUNT}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <SectionTitle style={styles.title}>{section.title}</SectionTitle>
      )}
      renderItem={({ item, index, section }) => (
        <CardListItem index={index} rowCount={section.data.length}>
          {renderProduct(item)}
        </CardListItem>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
