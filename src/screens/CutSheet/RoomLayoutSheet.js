import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import PlanView from '../../components/PlanView';
import Sheet from '../../components/Sheet';
import { colors, radii } from '../../constants/theme';
import { getRoomBounds } from '../../domain/plan/roomGeometry';
import { findRoom } from '../../domain/plan/walls';
import { listQuarterTurns } from '../../domain/rollPlan/pileDirections';
import {
  getRoomRollOptions,
  setRoomRollOptions,
} from '../../domain/rollPlan/rollOptions';
import { moveSeam, swapFillSide } from '../../domain/rollPlan/seamEdits';
import { formatRollLength } from '../../domain/units/formatLength';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useUnits } from '../../hooks/useUnits';
import ChoiceField from './ChoiceField';
import { getPileChoice, PILE_OPTIONS } from './pileOptions';
import SeamControls from './SeamControls';
import { useSeamForm } from './useSeamForm';

function FitBanner({ layout, onChangeFill }) {
  if (layout.isTightFit) {
    return (
      <Banner
        tone="amber"
        icon={TriangleAlert}
        title="Tight fit on the roll"
        message="There is little or nothing to trim across this room."
        actionLabel="Add fill"
        onAction={() => onChangeFill(true)}
      />
    );
  }
  return (
    layout.hasExtraFill && (
      <Banner
        message="A fill was added to leave enough to trim."
        actionLabel="Remove"
        onAction={() => onChangeFill(false)}
      />
    )
  );
}

/** Turns one room's pile and moves its seam. Each change applies at once. */
export default function RoomLayoutSheet({ sheet, layout, onClose }) {
  const { projectId, plan, rollPlan, isOptimizing } = sheet;
  const { roomId, pileAngleRad, seamPosition } = layout;
  const units = useUnits();
  const { applyEdit } = usePlanEditor(projectId);
  const room = findRoom(plan, roomId);
  const options = getRoomRollOptions(room);
  const rollPlansByProductId = useMemo(
    () => ({ [rollPlan.productId]: { rollPlan } }),
    [rollPlan],
  );

  const changeOptions = changes =>
    applyEdit(current => setRoomRollOptions(current, { roomId, changes }));
  const turnPile = choice =>
    changeOptions({
      pileAngleRad:
        choice === null ? null : listQuarterTurns(pileAngleRad)[choice],
      seam: null,
    });
  const formik = useSeamForm(seamPosition, offsetMm =>
    applyEdit(current => moveSeam(current, { layout, offsetMm })),
  );
  const total = formatRollLength(rollPlan.totalLengthMm, units);

  return (
    <Sheet
      isVisible
      title={room.name}
      subtitle={isOptimizing ? 'Optimizing…' : `Total roll length ${total}`}
      hasUnsavedChanges={formik.dirty}
      onClose={onClose}
      footer={
        formik.dirty ? (
          <Button
            label="Move seam"
            isBusy={isOptimizing}
            onPress={formik.submitForm}
          />
        ) : (
          <Button label="Done" variant="secondary" onPress={onClose} />
        )
      }
    >
      <FitBanner
        layout={layout}
        onChangeFill={hasExtraFill => changeOptions({ hasExtraFill })}
      />
      <PlanView
        plan={plan}
        levelId={room.levelId}
        bounds={getRoomBounds(room)}
        focusedRoomId={roomId}
        rollPlansByProductId={isOptimizing ? undefined : rollPlansByProductId}
        label={`Seams of ${room.name}`}
        style={styles.plan}
      />
      <ChoiceField
        label="Pile direction"
        options={PILE_OPTIONS}
        value={getPileChoice(options.pileAngleRad)}
        onChange={turnPile}
      />
      {seamPosition && (
        <SeamControls
          layout={layout}
          formik={formik}
          isDisabled={isOptimizing}
          isMoved={options.seam !== null}
          onSwapFillSide={() =>
            applyEdit(current => swapFillSide(current, { layout }))
          }
          onResetSeam={() => changeOptions({ seam: null })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  plan: {
    height: 220,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
