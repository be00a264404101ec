import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { colors, shadows, sizes, spacing } from '../../../constants/theme';
import ActionRow from './ActionRow';
import { describeSelection } from './describeSelection';
import { ACTIONS_BY_SELECTION_KIND } from './selectionActions';
import SelectionChips from './SelectionChips';

/** The card for a selected room, flight, door, cut-out or corner. */
export default function SelectionPanel({ editor }) {
  const { plan, selection, units } = editor;
  const { title, subtitle } = describeSelection(plan, selection, units);
  const isRoom = selection.kind === 'room';
  const hasFlooring = isRoom || selection.kind === 'stairs';
  const Titles = isRoom ? Touchable : View;
  const renameProps = isRoom && {
    'aria-label': `${title}, ${subtitle}. Edit name and details`,
    onPress: () => editor.openSheet('roomDetails'),
  };
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <Titles {...renameProps} style={styles.titles}>
          <View style={styles.titleRow}>
            <AppText variant="heading" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            {isRoom && (
              <Icon
                icon={Pencil}
                size={sizes.iconSmall}
                color={colors.action}
              />
            )}
          </View>
          <AppText
            variant="caption"
            color={colors.textOnCard}
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        </Titles>
        <IconButton
          icon={X}
          label="Deselect"
          onPress={() => editor.select(null)}
        />
      </View>
      {hasFlooring && <SelectionChips editor={editor} />}
      <View style={styles.actions}>
        <ActionRow
          actions={ACTIONS_BY_SELECTION_KIND[selection.kind]}
          onPress={action => action.run(editor)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, ...shadows.floating },
  header: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  actions: {
    marginTop: spacing.xs,
    padding: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
