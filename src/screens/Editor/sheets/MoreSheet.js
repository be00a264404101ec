import Pin from 'lucide-react-native/icons/pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import BelowTheFold from '../../../components/BelowTheFold';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ListRow from '../../../components/ListRow';
import { memoIgnoringHandlers } from '../../../components/memoIgnoringHandlers';
import { showNotice } from '../../../components/messages';
import SectionTitle from '../../../components/SectionTitle';
import Sheet from '../../../components/Sheet';
import Touchable from '../../../components/Touchable';
import { MAX_TOOLBAR_TOOL_COUNT } from '../../../constants/limits';
import { ROUTES } from '../../../constants/routes';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useFavoriteTools } from '../../../hooks/useFavoriteTools';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue';
import { TOOL_GROUPS, getToolState, runTool } from '../../../tools/registry';

// These groups fill the open sheet on a phone.
const VISIBLE_GROUP_COUNT = 2;

const ToolRow = memoIgnoringHandlers(function ToolRow({
  isPinned,
  onPress,
  onChangePin,
  ...tool
}) {
  const [isShownPinned, setIsPinned] = useOptimisticValue(
    isPinned,
    onChangePin,
  );
  return (
    <View style={styles.row}>
      <ListRow
        aria-label={tool.label}
        accessibilityHint={tool.unavailableReason ?? tool.description}
        title={tool.label}
        subtitle={tool.unavailableReason ?? tool.description}
        icon={tool.icon}
        tone={tool.isAvailable ? tool.tone : 'grey'}
        trailing={tool.isActive && <Chip label="On" />}
        onPress={onPress}
        style={styles.tool}
      />
      <Touchable
        aria-label={`${isShownPinned ? 'Unpin' : 'Pin'} ${tool.label}`}
        onPress={() => setIsPinned(!isShownPinned)}
        style={styles.pin}
      >
        <Pin
          size={20}
          color={isShownPinned ? colors.action : colors.textOnCard}
          fill={isShownPinned ? colors.action : colors.transparent}
        />
      </Touchable>
    </View>
  );
});

export default function MoreSheet({ editor }) {
  const navigation = useNavigation();
  const { favoriteTools, addTool, removeTool } = useFavoriteTools();
  const isPinned = tool => favoriteTools.some(({ id }) => id === tool.id);

  function pressTool(tool) {
    if (tool.isAvailable) {
      editor.closeSheet();
    }
    runTool(tool, editor);
  }

  function changePin(tool, shouldPin) {
    if (!shouldPin) {
      removeTool(tool.id);
    } else if (!addTool(tool.id)) {
      showNotice(
        `The toolbar holds ${MAX_TOOLBAR_TOOL_COUNT} tools. Unpin one to make room.`,
      );
    }
  }

  function openSettings() {
    editor.closeSheet();
    navigation.navigate(ROUTES.toolbarSettings);
  }

  const renderGroup = ({ title, tools }) => (
    <View key={title}>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      {tools
        .map(tool => getToolState(tool, editor))
        .map(tool => (
          <ToolRow
            key={tool.id}
            {...tool}
            isPinned={isPinned(tool)}
            onPress={() => pressTool(tool)}
            onChangePin={shouldPin => changePin(tool, shouldPin)}
          />
        ))}
    </View>
  );

  return (
    <Sheet
      isVisible
      title="All tools"
      subtitle={`${favoriteTools.length} of ${MAX_TOOLBAR_TOOL_COUNT} pinned to the toolbar`}
      onClose={editor.closeSheet}
      footer={
        <Button
          isCompact
          label="Arrange the toolbar"
          icon={SlidersHorizontal}
          variant="secondary"
          onPress={openSettings}
        />
      }
    >
      {TOOL_GROUPS.slice(0, VISIBLE_GROUP_COUNT).map(renderGroup)}
      <BelowTheFold>
        {TOOL_GROUPS.slice(VISIBLE_GROUP_COUNT).map(renderGroup)}
      </BelowTheFold>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', marginRight: -spacing.md },
  tool: { flex: 1, paddingVertical: spacing.xs },
  pin: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
