import { useState } from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FieldRow from '../../../components/FieldRow';
import { showNotice } from '../../../components/messages';
import Sheet from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { setWallLength } from '../../../domain/plan/setWallLength';
import { findWall } from '../../../domain/plan/walls';
import { formatLength } from '../../../domain/units/formatLength';
import { usePlanEditor } from '../../../hooks/usePlanEditor';
import { useUnits } from '../../../hooks/useUnits';
import ChoiceCard from './ChoiceCard';
import RoomPreview from './RoomPreview';
import { useInitialPlan } from './useInitialPlan';

function describeResolution(plan, result, units) {
  if (!result.oppositeWallId) {
    return {
      title: 'The room is out of square',
      description: 'Every length stays and the corners change',
      outcome: 'Kept every length and changed the corners',
    };
  }
  const [before, after] = [plan, result.plan].map(version =>
    formatLength(findWall(version, result.oppositeWallId).wall.lengthMm, units),
  );
  return {
    title: 'Change the opposite wall to match',
    description: `It was ${before}`,
    outcome: `Changed the opposite wall from ${before} to ${after}`,
  };
}

/** Asks how to take a length that `setWallLength` refused as disagreeing. */
export default function DisagreementSheet({
  projectId,
  disagreement,
  onClose,
}) {
  const units = useUnits();
  const plan = useInitialPlan(projectId);
  const { applyEdit } = usePlanEditor(projectId);
  const { wallId, lengthMm, source, gapMm, resolutions } = disagreement;
  const [selected, setSelected] = useState(resolutions[0]);
  const { room } = findWall(plan, wallId);
  const resolve = (current, resolution) =>
    setWallLength(current, { wallId, lengthMm, source, units, resolution });

  // Dismissing the sheet applies the choice too, so the length is never lost.
  function applySelected() {
    const result = applyEdit(current => resolve(current, selected));
    if (result.plan) {
      showNotice(describeResolution(plan, result, units).outcome);
    }
    onClose();
  }

  return (
    <Sheet
      isVisible
      title="These measurements disagree"
      onClose={applySelected}
      footer={
        <>
          <Button
            label={`Use ${formatLength(lengthMm, units)}`}
            onPress={applySelected}
          />
          <Button
            label="Measure it again"
            variant="neutral"
            onPress={onClose}
          />
        </>
      }
    >
      <AppText color={colors.textSecondary}>
        The walls would miss by {formatLength(gapMm, units)}.
      </AppText>
      <FieldRow>
        {resolutions.map(resolution => {
          const result = resolve(plan, resolution);
          const { title, description } = describeResolution(
            plan,
            result,
            units,
          );
          return (
            <ChoiceCard
              key={resolution}
              title={title}
              description={description}
              isSelected={resolution === selected}
              onPress={() => setSelected(resolution)}
            >
              <RoomPreview
                plan={result.plan}
                roomId={room.id}
                marks={[{ ...findWall(result.plan, wallId), text: '' }]}
              />
            </ChoiceCard>
          );
        })}
      </FieldRow>
    </Sheet>
  );
}
