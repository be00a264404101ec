import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { deleteLevel } from '../../../domain/plan/levelEdits';
import { sumRoomAreas } from '../../../domain/plan/roomGeometry';
import { describeProjectSize } from '../../../domain/project/describeProjectSize';
import { usePlanEditor } from '../../../hooks/usePlanEditor';
import { useProject } from '../../../hooks/useProject';
import { useUnits } from '../../../hooks/useUnits';
import LevelNameSheet from './LevelNameSheet';

function describeLevel(plan, level, units) {
  const rooms = plan.rooms.filter(room => room.levelId === level.id);
  const areaMm2 = sumRoomAreas(plan, rooms);
  return describeProjectSize({ roomCount: rooms.length, areaMm2 }, units);
}

export default function LevelsSheet({
  projectId,
  levelId,
  onLevelChange,
  onClose,
}) {
  const units = useUnits();
  const { plan } = useProject(projectId);
  const { applyEdit, offerUndo } = usePlanEditor(projectId);
  // `{ level }` while a level is being named; `level` is null for a new one.
  const [naming, setNaming] = useState(null);

  function showLevel(id) {
    onLevelChange(id);
    onClose();
  }

  function removeLevel(level) {
    const result = applyEdit(current =>
      deleteLevel(current, { levelId: level.id }),
    );
    if (result.plan) {
      showLevel(level.id === levelId ? result.plan.levels[0].id : levelId);
      offerUndo(`Deleted ${level.name}`);
    }
  }

  if (naming) {
    return (
      <LevelNameSheet
        projectId={projectId}
        level={naming.level}
        onSaved={result =>
          naming.level ? setNaming(null) : showLevel(result.levelId)
        }
        onClose={() => setNaming(null)}
      />
    );
  }
  return (
    <Sheet
      isVisible
      title="Levels"
      subtitle="All levels add up in one estimate"
      onClose={onClose}
      footer={
        <Button
          label="Add level"
          icon={Plus}
          variant="secondary"
          onPress={() => setNaming({ level: null })}
        />
      }
    >
      <RowGroup>
        {plan.levels.map(level => (
          <View key={level.id} style={styles.row}>
            <ListRow
              role="radio"
              aria-checked={level.id === levelId}
              title={level.name}
              subtitle={describeLevel(plan, level, units)}
              icon={level.id === levelId ? Check : Layers}
              tone={level.id === levelId ? 'blue' : 'grey'}
              onPress={() => showLevel(level.id)}
              style={styles.level}
            />
            <IconButton
              icon={Pencil}
              label={`Rename ${level.name}`}
              onPress={() => setNaming({ level })}
            />
            {plan.levels.length > 1 && (
              <IconButton
                icon={Trash2}
                label={`Delete ${level.name}`}
                onPress={() => removeLevel(level)}
              />
            )}
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  level: { flex: 1 },
});
