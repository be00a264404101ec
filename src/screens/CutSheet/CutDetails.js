import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import PlanDrawing from '../../components/PlanDrawing';
import PlanView from '../../components/PlanView';
import { colors, radii, spacing } from '../../constants/theme';
import { buildRollDrawing } from '../../domain/rollPlan/buildRollDrawing';
import { describeCut, formatCutSize } from '../../domain/rollPlan/cutTexts';
import { getPieceOwnerId } from '../../domain/rollPlan/cuts';
import { useUnits } from '../../hooks/useUnits';
import { getFirstCutActionLabel } from './useFirstCut';

const MAX_DIAGRAM_HEIGHT_PX = 240;

/** Shows how the pieces lie in a shared cut, as large as the row allows. */
function CutDiagram({ plan, rollPlan, cut }) {
  const units = useUnits();
  const [width, setWidth] = useState(0);
  const scale = Math.min(
    width / cut.lengthMm,
    MAX_DIAGRAM_HEIGHT_PX / rollPlan.rollWidthMm,
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.diagram}
    >
      {scale > 0 && (
        <PlanDrawing
          {...buildRollDrawing(rollPlan, { plan, units, scale, cuts: [cut] })}
        />
      )}
    </View>
  );
}

function listLevels(plan, cut) {
  const ownerIds = cut.pieces.map(getPieceOwnerId);
  const owners = [...plan.rooms, ...plan.stairs].filter(({ id }) =>
    ownerIds.includes(id),
  );
  return plan.levels.filter(level =>
    owners.some(owner => owner.levelId === level.id),
  );
}

/** Shows where a cut goes, on a small plan of each level that it serves. */
export default function CutDetails({ sheet, cut, hasTitle, onToggleFirstCut }) {
  const { plan, rollPlan } = sheet;
  const { productId } = rollPlan;
  const units = useUnits();
  const planProps = useMemo(
    () => ({
      rollPlansByProductId: { [productId]: { rollPlan } },
      highlight: { productId, cutNumber: cut.number },
    }),
    [productId, rollPlan, cut.number],
  );

  return (
    <View style={styles.details}>
      {hasTitle && (
        <View>
          <AppText variant="measurement">
            Cut {cut.number} · {formatCutSize(cut, units)}
          </AppText>
          <AppText color={colors.textSecondary} numberOfLines={2}>
            {describeCut(cut, plan, rollPlan)}
          </AppText>
        </View>
      )}
      {cut.pieces.length > 1 && (
        <CutDiagram plan={plan} rollPlan={rollPlan} cut={cut} />
      )}
      {listLevels(plan, cut).map(level => (
        <View key={level.id} style={styles.level}>
          {plan.levels.length > 1 && (
            <AppText variant="control" numberOfLines={1}>
              {level.name}
            </AppText>
          )}
          <PlanView
            plan={plan}
            levelId={level.id}
            label={`Cut ${cut.number} on the plan`}
            style={styles.plan}
            {...planProps}
          />
        </View>
      ))}
      <Button
        label={getFirstCutActionLabel(cut)}
        icon={cut.isFirstCut ? StarOff : Star}
        variant="plain"
        isCompact
        onPress={() => onToggleFirstCut(cut)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  diagram: { alignItems: 'center' },
  level: { gap: spacing.xs },
  plan: {
    width: '100%',
    aspectRatio: 1,
    maxWidth: 440,
    alignSelf: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
