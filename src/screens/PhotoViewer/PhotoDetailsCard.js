import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';

export default function PhotoDetailsCard({
  photo,
  room,
  onEdit,
  onChangeIsInReport,
}) {
  return (
    <Section>
      <ListRow
        icon={Pencil}
        title={photo.caption ?? 'Add a caption'}
        subtitle={room?.name ?? 'No room'}
        hasChevron
        onPress={onEdit}
      />
      <SwitchRow
        icon={FileText}
        title="Include in installer copy"
        isOn={photo.isInReport}
        onChange={onChangeIsInReport}
      />
    </Section>
  );
}
