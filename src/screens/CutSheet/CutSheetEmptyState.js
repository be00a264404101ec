import { useNavigation } from '@react-navigation/native';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import EmptyState from '../../components/EmptyState';
import { ROUTES } from '../../constants/routes';

export default function CutSheetEmptyState({ projectId, plan }) {
  const navigation = useNavigation();
  if (plan.rooms.length + plan.stairs.length === 0) {
    return (
      <EmptyState
        icon={PencilRuler}
        title="No rooms yet"
        message="Draw a room and give it carpet or sheet vinyl. Its cuts appear here."
        actionLabel="Draw a room"
        onAction={() =>
          navigation.navigate(ROUTES.editor, { projectId }, { pop: true })
        }
      />
    );
  }
  return (
    <EmptyState
      icon={Scissors}
      title="Nothing to cut yet"
      message="Cut sheets are for carpet and sheet vinyl. Give a room or stairs a product that comes on a roll."
      actionLabel="Assign product"
      onAction={() =>
        navigation.navigate(ROUTES.assignProduct, {
          projectId,
        })
      }
    />
  );
}
