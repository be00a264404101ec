import FileDown from 'lucide-react-native/icons/file-down';
import { useWindowDimensions } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PlanIllustration from './PlanIllustration';

export default function NoProjects({ onImport }) {
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      illustration={<PlanIllustration width={Math.min(260, height * 0.3)} />}
      title="No projects yet — tap + to start."
      message="Draw the rooms, pick the flooring and see exactly how much to order."
    >
      <Button
        label="Import a project or backup"
        icon={FileDown}
        variant="plain"
        isCompact
        onPress={onImport}
      />
    </EmptyState>
  );
}
