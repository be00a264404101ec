import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import DarkScreen from '../../components/DarkScreen';
import IconButton from '../../components/IconButton';
import { showError } from '../../components/messages';
import {
  findPhotoRoom,
  listPhotosNewestFirst,
} from '../../domain/photos/photoEdits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProject } from '../../hooks/useProject';
import { usePhotosStore } from '../../hooks/useStores';
import { formatRecentDate } from '../../utils/formatRecentDate';
import PhotoDetailsCard from './PhotoDetailsCard';
import PhotoDetailsSheet from './PhotoDetailsSheet';
import PhotoPager from './PhotoPager';

export default function PhotoViewerScreen({ navigation, route }) {
  const { projectId, photoId } = route.params;
  const project = useProject(projectId);
  const { updatePhoto, deletePhoto } = usePhotosStore(state => state);
  const photos = listPhotosNewestFirst(project);
  const [requestedIndex, setRequestedIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(({ id }) => id === photoId),
    ),
  );
  const [openSheet, setOpenSheet] = useState(null);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  const closeSheet = () => setOpenSheet(null);

  useEffect(() => {
    if (photos.length === 0) {
      navigation.goBack();
    }
  }, [navigation, photos.length]);

  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    try {
      await deletePhoto(projectId, photo);
      closeSheet();
    } catch {
      showError('The photo could not be deleted. Nothing was changed.');
    }
  });

  function saveDetails(details) {
    updatePhoto(projectId, photo.id, details);
    closeSheet();
  }

  if (!photo) {
    return <DarkScreen />;
  }
  return (
    <DarkScreen
      title={`${index + 1} of ${photos.length}`}
      subtitle={
        formatRecentDate(photo.takenAt) +
        (photo.savedToLibrary ? ' · Saved to library' : '')
      }
      action={
        <IconButton
          icon={Trash2}
          label="Delete photo"
          variant="header"
          onPress={() => setOpenSheet('delete')}
        />
      }
      footer={
        <PhotoDetailsCard
          photo={photo}
          room={findPhotoRoom(project, photo)}
          onEdit={() => setOpenSheet('details')}
          onChangeIsInReport={isInReport =>
            updatePhoto(projectId, photo.id, { isInReport })
          }
        />
      }
    >
      <PhotoPager
        photos={photos}
        index={index}
        onChangeIndex={setRequestedIndex}
      />
      {openSheet === 'details' && (
        <PhotoDetailsSheet
          caption={photo.caption}
          room={findPhotoRoom(project, photo)}
          rooms={project.plan.rooms}
          onSubmit={saveDetails}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title="Delete this photo?"
        message={
          photo.savedToLibrary
            ? 'It is removed from the project. The copy in your device library stays.'
            : "It is removed from the project. This can't be undone."
        }
        confirmLabel="Delete"
        isBusy={isDeleting}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </DarkScreen>
  );
}
