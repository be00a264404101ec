import CameraOff from 'lucide-react-native/icons/camera-off';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import DarkScreen from '../../components/DarkScreen';
import IconButton from '../../components/IconButton';
import { showError } from '../../components/messages';
import { showPhotoError } from '../../components/photoMessages';
import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useProject } from '../../hooks/useProject';
import { useServices } from '../../hooks/useServices';
import { usePhotosStore, useSettingsStore } from '../../hooks/useStores';
import CameraControls from './CameraControls';

export default function CameraScreen({ navigation, route }) {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const { camera, haptics, permissions } = useServices();
  const addCapturedPhoto = usePhotosStore(state => state.addCapturedPhoto);
  const isAutosaveOn = useSettingsStore(settings => settings.photoAutosave);
  const isForeground = useIsForeground();
  const cameraRef = useRef(null);
  const [status, setStatus] = useState('starting');
  const [attemptCount, setAttemptCount] = useState(0);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [initialPhotoCount] = useState(project.photos.length);
  const markReady = useCallback(() => setStatus('ready'), []);
  const markFailed = useCallback(() => setStatus('failed'), []);

  const [capture, isCapturing] = useAsyncAction(async () => {
    haptics.playImpact();
    const uri = await cameraRef.current.capturePhoto().catch(() => null);
    if (!uri) {
      showError(
        'The camera could not take the photo. Check that the device has free space, and try again.',
      );
      return;
    }
    const { errorCode } = await addCapturedPhoto(projectId, uri);
    if (errorCode) {
      showPhotoError(errorCode, permissions);
    }
  });

  function restartCamera() {
    setStatus('starting');
    setAttemptCount(attemptCount + 1);
  }

  return (
    <DarkScreen
      title={project.name}
      subtitle={
        isAutosaveOn ? 'Saves to project and library' : 'Saves to project'
      }
      action={
        <IconButton
          role="switch"
          aria-checked={isFlashOn}
          icon={isFlashOn ? Zap : ZapOff}
          label="Flash"
          variant={isFlashOn ? 'headerActive' : 'header'}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      }
      footer={
        <CameraControls
          newPhotos={project.photos.slice(initialPhotoCount)}
          isReady={status === 'ready'}
          isCapturing={isCapturing}
          onCapture={capture}
          onOpenPhoto={photoId =>
            navigation.navigate(ROUTES.photoViewer, { projectId, photoId })
          }
          onDone={() => navigation.isFocused() && navigation.goBack()}
        />
      }
    >
      <camera.CameraView
        key={attemptCount}
        ref={cameraRef}
        isActive={isForeground}
        isFlashOn={isFlashOn}
        onReady={markReady}
        onError={markFailed}
        style={styles.preview}
      />
      {status === 'failed' && (
        <Banner
          tone="amber"
          icon={CameraOff}
          title="The camera stopped"
          message="Another app may be using it."
          actionLabel="Try again"
          onAction={restartCamera}
          style={styles.banner}
        />
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  banner: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
    right: spacing.lg,
  },
});
