import ImageDown from 'lucide-react-native/icons/image-down';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useServices } from '../hooks/useServices';
import { useSettingsStore, useStores } from '../hooks/useStores';
import { showPhotoError } from './photoMessages';
import SwitchRow from './SwitchRow';

/** The autosave switch of Photos and Settings. Switching it on asks for the permission. */
export default function PhotoAutosaveRow(rowProps) {
  const { permissions } = useServices();
  const { setAutosave } = useStores().photos.getState();
  const isOn = useSettingsStore(settings => settings.photoAutosave);

  const [changeAutosave] = useAsyncAction(async isNextOn => {
    const { errorCode } = await setAutosave(isNextOn);
    if (errorCode) {
      showPhotoError(errorCode, permissions);
    }
  });

  return (
    <SwitchRow
      icon={ImageDown}
      title="Autosave photos"
      subtitle="Also save each shot to your library"
      isOn={isOn}
      onChange={changeAutosave}
      {...rowProps}
    />
  );
}
