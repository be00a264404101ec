import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { showError } from '../../components/messages';
import PhotoImage from '../../components/PhotoImage';
import Sheet from '../../components/Sheet';
import { colors, radii, sceneColors, spacing } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { formatRecentDate } from '../../utils/formatRecentDate';

const IMAGE_HEIGHT_RATIO = 0.42;

function SnapshotCard({ snapshot, number, onDelete }) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.card}>
      <PhotoImage
        path={snapshot.path}
        resizeMode="contain"
        style={[styles.image, { height: height * IMAGE_HEIGHT_RATIO }]}
      />
      <ListRow
        title={`View ${number}`}
        subtitle={formatRecentDate(snapshot.createdAt)}
        trailing={
          <IconButton
            icon={Trash2}
            label={`Delete view ${number}`}
            color={colors.danger}
            onPress={onDelete}
          />
        }
        style={styles.row}
      />
    </View>
  );
}

/** Reviews and deletes the 3D views that the project's report includes. */
export default function SnapshotsSheet({ project, isVisible, onClose }) {
  const { snapshots: snapshotsStore } = useStores();
  const [snapshotToDelete, setSnapshotToDelete] = useState(null);
  const [deleteSnapshot, isDeleting] = useAsyncAction(async () => {
    await snapshotsStore
      .getState()
      .deleteSnapshot(project.id, snapshotToDelete)
      .catch(() => showError('The view could not be deleted. Try again.'));
    setSnapshotToDelete(null);
  });

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title="3D views in the report"
        isScrollable={false}
        onClose={onClose}
      >
        <FlatList
          data={project.snapshots}
          initialNumToRender={3}
          renderItem={({ item, index }) => (
            <SnapshotCard
              snapshot={item}
              number={index + 1}
              onDelete={() => setSnapshotToDelete(item)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={Images}
              title="No views yet"
              message="Turn the model to a good angle, then tap Add to report."
            />
          }
          contentContainerStyle={styles.list}
        />
      </Sheet>
      <ConfirmSheet
        isVisible={snapshotToDelete !== null}
        title="Delete this view?"
        message="The picture is removed from the project and from its report."
        confirmLabel="Delete view"
        isBusy={isDeleting}
        onConfirm={deleteSnapshot}
        onClose={() => setSnapshotToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  image: { width: '100%', backgroundColor: sceneColors.backdropEdge },
  row: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
