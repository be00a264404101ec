import Footprints from 'lucide-react-native/icons/footprints';
import Banner from '../../../components/Banner';
import { formatCount } from '../../../utils/formatCount';

export default function UnfinishedRoomBanner({ editor }) {
  const { walls } = editor.project.outlineDraft;
  return (
    <Banner
      tone="amber"
      icon={Footprints}
      title={`Unfinished room, ${formatCount(walls.length, 'wall')}`}
      message="Not in the estimate yet"
      actionLabel="Continue"
      onAction={() => editor.setMode('wallByWall')}
    />
  );
}
