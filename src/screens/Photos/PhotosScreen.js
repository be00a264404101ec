import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { showError } from '../../components/messages';
import PhotoAutosaveRow from '../../components/PhotoAutosaveRow';
import { PHOTO_ERROR_MESSAGES } from '../../components/photoMessages';
import Screen from '../../components/Screen';
import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProject } from '../../hooks/useProject';
import { useServices } from '../../hooks/useServices';
import { usePhotosStore } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';
import PhotoBanners from './PhotoBanners';
import PhotoGrid from './PhotoGrid';
import { useCameraAccess } from './useCameraAccess';

function describeImportFailure({ pickedCount, addedCount, errorCode }) {
  const cause = PHOTO_ERROR_MESSAGES[errorCode];
  return pickedCount > 1
    ? `Added ${addedCount} of ${pickedCount} photos. ${cause}`
    : cause;
}

export default function PhotosScreen({ navigation, route }) {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const { permissions } = useServices();
  const { importPhotos, pendingImport } = usePhotosStore(state => state);
  const cameraAccess = useCameraAccess();
  const [isDiskFull, setIsDiskFull] = useState(false);
  const photoCount = project.photos.length;

  const [openCamera] = useAsyncAction(async () => {
    if (await cameraAccess.requestAccess()) {
      navigation.navigate(ROUTES.camera, { projectId });
    }
  });

  const [pickPhotos, isImporting] = useAsyncAction(async () => {
    try {
      const result = await importPhotos(projectId);
      setIsDiskFull(result.errorCode === 'diskFull');
      if (result.errorCode && result.errorCode !== 'diskFull') {
        showError(describeImportFailure(result));
      }
    } catch {
      showError('Your photo library could not be opened.');
    }
  });

  const openPhoto = useCallback(
    photoId => navigation.navigate(ROUTES.photoViewer, { projectId, photoId }),
    [navigation, projectId],
  );

  return (
    <Screen
      title="Photos"
      subtitle={
        photoCount > 0
          ? `${formatCount(photoCount, 'photo')} · ${project.name}`
          : project.name
      }
      isScrollable={false}
      footer={
        <View style={styles.buttons}>
          <Button
            label="Import"
            icon={ImagePlus}
            variant="secondary"
            isBusy={isImporting}
            onPress={pickPhotos}
            style={styles.button}
          />
          <Button
            label="Capture"
            icon={Camera}
            isDisabled={['denied', 'unavailable'].includes(cameraAccess.status)}
            onPress={openCamera}
            style={styles.button}
          />
        </View>
      }
    >
      <PhotoGrid
        project={project}
        onOpenPhoto={openPhoto}
        header={
          <View style={styles.header}>
            <Card isPadded={false} style={styles.autosave}>
              <PhotoAutosaveRow />
            </Card>
            <PhotoBanners
              cameraStatus={cameraAccess.status}
              isDiskFull={isDiskFull}
              pendingCount={
                pendingImport?.projectId === projectId
                  ? pendingImport.remainingCount
                  : 0
              }
              onOpenSettings={permissions.openSettings}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  autosave: { paddingHorizontal: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
