import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { getTool } from '../../tools/registry';

const CHOICES = [
  { toolId: 'rectangle', hint: 'Two lengths' },
  { toolId: 'lShape', hint: 'Four lengths' },
  { toolId: 'draw', hint: 'Tap the corners' },
  { toolId: 'wallByWall', hint: 'Measure as you go' },
];
// Leaves the controls at the top of the canvas uncovered.
const TOP_INSET_PX = 56;
// On a shorter phone, icon tiles would push the second row out of view.
const MIN_HEIGHT_FOR_TILES_PX = 640;

/** Offers the ways to add a room on a level that has none. */
export default function EmptyLevel({ editor }) {
  const isFirstRoom = editor.plan.rooms.length === 0;
  const { height } = useWindowDimensions();
  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.content}>
      <AppText role="heading" variant="heading" style={styles.centered}>
        {isFirstRoom ? 'Add your first room' : 'Add a room to this level'}
      </AppText>
      <AppText
        variant="caption"
        color={colors.textSecondary}
        style={styles.centered}
      >
        Pick the closest shape, then type or shoot its lengths.
      </AppText>
      <View style={styles.choices}>
        {CHOICES.map(({ toolId, hint }) => {
          const tool = getTool(toolId);
          return (
            <Touchable
              key={toolId}
              aria-label={`${tool.label}: ${hint}`}
              onPress={() => tool.run(editor)}
              style={styles.choice}
            >
              {height >= MIN_HEIGHT_FOR_TILES_PX ? (
                <IconTile icon={tool.icon} size={48} />
              ) : (
                <tool.icon size={sizes.icon} color={colors.actionText} />
              )}
              <View>
                <AppText variant="strong" style={styles.centered}>
                  {tool.label}
                </AppText>
                <AppText
                  variant="caption"
                  color={colors.textOnCard}
                  style={styles.centered}
                >
                  {hint}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { marginTop: TOP_INSET_PX },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  centered: { textAlign: 'center' },
  choices: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginTop: spacing.md,
  },
  choice: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
});
