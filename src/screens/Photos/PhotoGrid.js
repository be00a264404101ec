import Images from 'lucide-react-native/icons/images';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import EmptyState from '../../components/EmptyState';
import { contentColumn, sizes, spacing } from '../../constants/theme';
import {
  findPhotoRoom,
  listPhotosNewestFirst,
} from '../../domain/photos/photoEdits';
import PhotoTile from './PhotoTile';

const MIN_WIDE_GRID_WIDTH_PX = 560;
const GAP_PX = spacing.sm;

export default function PhotoGrid({ project, header, onOpenPhoto }) {
  const { width } = useWindowDimensions();
  const gridWidthPx = Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg;
  const columnCount = gridWidthPx >= MIN_WIDE_GRID_WIDTH_PX ? 4 : 3;
  const tileSizePx = (gridWidthPx - (columnCount - 1) * GAP_PX) / columnCount;

  return (
    <FlatList
      // FlatList cannot change numColumns once mounted.
      key={columnCount}
      data={listPhotosNewestFirst(project)}
      numColumns={columnCount}
      renderItem={({ item, index }) => (
        <PhotoTile
          photo={item}
          number={index + 1}
          roomName={findPhotoRoom(project, item)?.name}
          sizePx={tileSizePx}
          onOpen={onOpenPhoto}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={Images}
          title="No photos yet"
          message="Record the subfloor, thresholds and anything the installer should see."
        />
      }
      initialNumToRender={6}
      windowSize={5}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...contentColumn,
    padding: spacing.lg,
  },
  row: { gap: GAP_PX, marginTop: GAP_PX },
});
