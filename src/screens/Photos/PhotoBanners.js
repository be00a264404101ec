import CameraOff from 'lucide-react-native/icons/camera-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Banner from '../../components/Banner';
import { formatCount } from '../../utils/formatCount';

const CAMERA_TITLES = {
  denied: 'Camera access is off',
  unavailable: 'No camera is available',
};

export default function PhotoBanners({
  cameraStatus,
  isDiskFull,
  pendingCount,
  onOpenSettings,
}) {
  return (
    <>
      {cameraStatus in CAMERA_TITLES && (
        <Banner
          tone="amber"
          icon={CameraOff}
          title={CAMERA_TITLES[cameraStatus]}
          message="You can still import photos from your library."
          actionLabel="Open Settings"
          onAction={onOpenSettings}
        />
      )}
      {isDiskFull && (
        <Banner
          tone="red"
          icon={HardDrive}
          title="This device is out of space"
          message="Not every photo was added. Free some space and import them again."
        />
      )}
      {pendingCount > 0 && (
        <Banner
          icon={ImagePlus}
          title={`Adding ${formatCount(pendingCount, 'photo')}…`}
        />
      )}
    </>
  );
}
