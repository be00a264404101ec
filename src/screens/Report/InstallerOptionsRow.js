import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { ROUTES } from '../../constants/routes';
import { formatCount } from '../../utils/formatCount';

export default function InstallerOptionsRow({ project }) {
  const navigation = useNavigation();
  const photoCount = project.photos.filter(photo => photo.isInReport).length;
  return (
    <Section>
      <ListRow
        icon={Camera}
        title={
          photoCount > 0
            ? `${formatCount(photoCount, 'photo')} included`
            : 'Add site photos'
        }
        subtitle="This copy shows no prices"
        hasChevron
        onPress={() =>
          navigation.navigate(ROUTES.photos, { projectId: project.id })
        }
      />
    </Section>
  );
}
