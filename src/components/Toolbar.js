import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';
import Touchable from './Touchable';

const MIN_TOOL_WIDTH_PX = 51;
const MAX_TOOL_WIDTH_PX = 88;
const MORE_WIDTH_PX = 48;

/**
 * Returns the width of each tool. When the tools cannot all fit, the row ends in
 * the middle of one, which shows that it scrolls.
 */
export function computeToolWidth(rowWidth, toolCount) {
  const fittingCount = rowWidth / MIN_TOOL_WIDTH_PX;
  return toolCount <= fittingCount
    ? Math.min(MAX_TOOL_WIDTH_PX, rowWidth / toolCount)
    : rowWidth / (Math.round(fittingCount) - 0.5);
}

const ToolButton = memoIgnoringHandlers(function ToolButton({
  label,
  shortLabel = label,
  icon,
  isActive = false,
  isAvailable = true,
  width,
  onPress,
}) {
  const restingColor = isAvailable ? colors.text : colors.textOnCard;
  const color = isActive ? colors.actionText : restingColor;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tool, { width }]}
    >
      <View style={[styles.icon, isActive && styles.activeIcon]}>
        <Icon
          icon={icon}
          size={sizes.icon}
          color={isAvailable ? color : colors.borderStrong}
        />
      </View>
      <AppText
        variant="tool"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {shortLabel}
      </AppText>
    </Touchable>
  );
});

/**
 * The row of favorite tools, then More. Each of `tools` is a registry entry.
 */
function Toolbar({
  tools,
  activeIds = [],
  unavailableIds = [],
  onPressTool,
  onPressMore,
}) {
  // The window's width is right in the editor, so the first frame needs no layout.
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth);
  const rowWidth = Math.max(MIN_TOOL_WIDTH_PX, width - MORE_WIDTH_PX);
  const toolWidth = computeToolWidth(rowWidth, tools.length);
  const doesScroll = toolWidth * tools.length > rowWidth + 1;
  const spareWidth = width - toolWidth * tools.length;
  return (
    <View
      role="toolbar"
      aria-label="Tools"
      // A screen that another one covers can have an empty layout.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
      style={styles.toolbar}
    >
      <ScrollView
        horizontal
        scrollEnabled={doesScroll}
        persistentScrollbar
        style={[styles.row, doesScroll && styles.scrollingRow]}
      >
        {tools.map(tool => (
          <ToolButton
            key={tool.id}
            label={tool.label}
            shortLabel={tool.shortLabel}
            icon={tool.icon}
            isActive={activeIds.includes(tool.id)}
            isAvailable={!unavailableIds.includes(tool.id)}
            width={toolWidth}
            onPress={() => onPressTool?.(tool)}
          />
        ))}
      </ScrollView>
      <ToolButton
        label="More"
        icon={Ellipsis}
        width={Math.max(MORE_WIDTH_PX, Math.min(MAX_TOOL_WIDTH_PX, spareWidth))}
        onPress={() => onPressMore?.()}
      />
    </View>
  );
}

export default memoIgnoringHandlers(Toolbar);

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'center' },
  row: { flexGrow: 0, flexShrink: 1 },
  scrollingRow: { borderRightWidth: 1, borderRightColor: colors.border },
  tool: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm - 2 },
  icon: {
    width: sizes.touchTarget,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  activeIcon: { backgroundColor: colors.tint },
});
