import Box from 'lucide-react-native/icons/box';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import ModelView from './ModelView';
import SnapshotsButton from './SnapshotsButton';
import SnapshotsSheet from './SnapshotsSheet';

/** Opens on the level `levelId`, or on the wall tile of the room `tiledRoomId`. */
export default function View3dScreen({ navigation, route }) {
  const { projectId, levelId, tiledRoomId } = route.params;
  const project = useProject(projectId);
  const [isReviewing, setIsReviewing] = useState(false);
  const startReview = () => setIsReviewing(true);
  const headerProps = {
    title: '3D view',
    subtitle: project.name,
    actions: (
      <SnapshotsButton count={project.snapshots.length} onPress={startReview} />
    ),
  };

  return (
    <>
      {project.plan.rooms.length > 0 ? (
        <ModelView
          {...headerProps}
          project={project}
          initialScopeId={tiledRoomId ?? levelId}
          areDimensionsInitiallyVisible={Boolean(tiledRoomId)}
          onReviewSnapshots={startReview}
        />
      ) : (
        <Screen {...headerProps}>
          <EmptyState
            icon={Box}
            title="No rooms yet"
            message="Draw a room, and it appears here with its walls and new floor."
            actionLabel="Back to the plan"
            onAction={() => navigation.goBack()}
          />
        </Screen>
      )}
      <SnapshotsSheet
        project={project}
        isVisible={isReviewing}
        onClose={() => setIsReviewing(false)}
      />
    </>
  );
}
