import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import CardListItem from '../../components/CardListItem';
import EstimateDoubts from '../../components/EstimateDoubts';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import SectionTitle from '../../components/SectionTitle';
import { colors, contentColumn, spacing } from '../../constants/theme';
import { getProductRollOptions } from '../../domain/rollPlan/rollOptions';
import CutDetails from './CutDetails';
import CutRow from './CutRow';
import LayoutNotices from './LayoutNotices';
import MethodSwitch from './MethodSwitch';
import RollDiagram from './RollDiagram';
import RollSummaryCard from './RollSummaryCard';
import RoomLayoutRow from './RoomLayoutRow';
import { useCutSelection } from './useCutSelection';

const INITIAL_ROW_COUNT = 3;

/** Returns list items for `records`, which together look like one card. */
const listCardItems = (kind, records, getId) =>
  records.map((record, index) => ({
    key: `${kind}/${getId(record)}`,
    kind,
    record,
    index,
    rowCount: records.length,
  }));

/**
 * The scrolling body of one product's sheet. A selected cut's details open
 * where it was tapped: under the roll, or in its row.
 */
function CutList({
  sheet,
  onOpenCutMenu,
  onToggleFirstCut,
  onOpenOptions,
  onOpenRoom,
}) {
  const { projectId, rollPlan, doubts } = sheet;
  const insets = useSafeAreaInsets();
  const { rollCut, highlightedCutId, isRowOpen, toggleRollCut, toggleRow } =
    useCutSelection(rollPlan.cuts);

  const items = [
    ...listCardItems('cut', rollPlan.cuts, cut => cut.id),
    { key: 'divider', kind: 'divider' },
    ...listCardItems('room', rollPlan.rooms, room => room.roomId),
  ];
  // Another method replaces every row, so only the initial rows render at once.
  const { planningMethod } = getProductRollOptions(sheet.product);
  const isNewMethod = useDeferredValue(planningMethod) !== planningMethod;

  const renderDetails = (cut, { hasTitle = false } = {}) => (
    <CutDetails
      sheet={sheet}
      cut={cut}
      hasTitle={hasTitle}
      onToggleFirstCut={onToggleFirstCut}
    />
  );

  function renderItem({ item: { kind, record, index, rowCount } }) {
    if (kind === 'divider') {
      return (
        <View style={styles.divider}>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            style={styles.hint}
          >
            Hold a cut to make it the first cut.
          </AppText>
          {rollPlan.rooms.length > 0 && (
            <SectionTitle>Seams and pile</SectionTitle>
          )}
        </View>
      );
    }
    return (
      <CardListItem index={index} rowCount={rowCount}>
        {kind === 'cut' ? (
          <CutRow
            sheet={sheet}
            cut={record}
            isSelected={record === rollCut || isRowOpen(record)}
            onPress={() => toggleRow(record)}
            onLongPress={() => onOpenCutMenu(record)}
            onToggleFirstCut={() => onToggleFirstCut(record)}
          >
            {isRowOpen(record) && renderDetails(record)}
          </CutRow>
        ) : (
          <RoomLayoutRow
            plan={sheet.plan}
            layout={record}
            onPress={() => onOpenRoom(record.roomId)}
          />
        )}
      </CardListItem>
    );
  }

  return (
    <Animated.FlatList
      itemLayoutAnimation={LinearTransition}
      data={isNewMethod ? items.slice(0, INITIAL_ROW_COUNT) : items}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={2}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.lg + insets.bottom },
      ]}
      ListHeaderComponent={
        <View style={styles.header}>
          <MethodSwitch sheet={sheet} />
          <RollSummaryCard sheet={sheet}>
            <RollDiagram
              sheet={sheet}
              selectedCutId={highlightedCutId}
              onPressCut={toggleRollCut}
              onLongPressCut={onOpenCutMenu}
            />
            {rollCut && renderDetails(rollCut, { hasTitle: true })}
          </RollSummaryCard>
          <EstimateDoubts projectId={projectId} doubts={doubts} />
          <LayoutNotices
            sheet={sheet}
            onOpenOptions={onOpenOptions}
            onOpenRoom={onOpenRoom}
          />
          <SectionTitle>Cutting order</SectionTitle>
        </View>
      }
    />
  );
}

export default memoIgnoringHandlers(CutList);

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    padding: spacing.lg,
  },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  divider: {
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  hint: { textAlign: 'center' },
});
