import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import ImageIcon from 'lucide-react-native/icons/image';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, useState } from 'react';
import { colors } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';
import { formatFileSize } from '../../utils/formatFileSize';
import { sumBy } from '../../utils/sumBy';
import AppText from '../AppText';
import Button from '../Button';
import { showError } from '../messages';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';
import ProgressSheet from '../transfer/ProgressSheet';
import { TRANSFER_ERROR_MESSAGES } from '../transfer/transferMessages';

export default function ShareProjectSheet({ project, onShared, onClose }) {
  const { files } = useServices();
  const { shareProject } = useStores().transfer.getState();
  const photoCount = project.photos.length;
  const [hasPhotos, setHasPhotos] = useState(photoCount > 0);
  const [hasPrices, setHasPrices] = useState(false);
  const photoBytes = useMemo(
    () => sumBy(project.photos, photo => files.getSizeBytes(photo.path)),
    [files, project.photos],
  );

  const [share, isSharing] = useAsyncAction(async () => {
    const { errorCode } = await shareProject(project.id, {
      hasPhotos,
      hasPrices,
    });
    if (!errorCode) {
      onShared();
    } else if (errorCode !== 'cancelled') {
      showError(TRANSFER_ERROR_MESSAGES[errorCode]);
    }
  });

  if (isSharing) {
    return <ProgressSheet title="Preparing the file" />;
  }
  return (
    <Sheet
      isVisible
      title="Share project"
      subtitle={project.name}
      onClose={onClose}
      footer={<Button label="Share file" icon={Share2} onPress={share} />}
    >
      <AppText color={colors.textSecondary}>
        One file with the plan, products, cut sheet and job notes. Your
        installer opens it with Import in Seamline.
      </AppText>
      <RowGroup>
        <SwitchRow
          icon={ImageIcon}
          title="Include photos"
          subtitle={
            photoCount > 0
              ? `${formatCount(photoCount, 'photo')} · ${formatFileSize(photoBytes)} · no location data`
              : 'This project has no photos'
          }
          isDisabled={photoCount === 0}
          isOn={hasPhotos}
          onChange={setHasPhotos}
        />
        <SwitchRow
          icon={CircleDollarSign}
          tone="green"
          title="Include prices"
          subtitle={
            hasPrices
              ? 'They will see your prices and labor rates'
              : 'Your prices and labor rates stay private'
          }
          isOn={hasPrices}
          onChange={setHasPrices}
        />
      </RowGroup>
    </Sheet>
  );
}
