import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import Sheet from '../../components/Sheet';
import { MAX_TOOLBAR_TOOL_COUNT } from '../../constants/limits';
import { colors, sizes } from '../../constants/theme';
import { TOOLS } from '../../tools/registry';

export default function AddToolSheet({
  isVisible,
  favoriteTools,
  isFull,
  onAdd,
  onClose,
}) {
  const otherTools = TOOLS.filter(tool => !favoriteTools.includes(tool));
  const groups = [...new Set(otherTools.map(tool => tool.group))];

  return (
    <Sheet
      isVisible={isVisible}
      title="Add a tool"
      subtitle={`${favoriteTools.length} of ${MAX_TOOLBAR_TOOL_COUNT} on your toolbar`}
      onClose={onClose}
    >
      {isFull && (
        <Banner
          tone="amber"
          title="The toolbar is full"
          message="To make room, close this list and swipe left on a tool."
        />
      )}
      {groups.map(group => (
        <View key={group}>
          <SectionTitle>{group}</SectionTitle>
          <RowGroup>
            {otherTools
              .filter(tool => tool.group === group)
              .map(tool => (
                <ListRow
                  key={tool.id}
                  aria-label={`Add ${tool.label}`}
                  icon={tool.icon}
                  tone={tool.tone}
                  title={tool.label}
                  subtitle={tool.description}
                  trailing={
                    <CirclePlus size={sizes.icon} color={colors.action} />
                  }
                  isDisabled={isFull}
                  onPress={() => onAdd(tool)}
                />
              ))}
          </RowGroup>
        </View>
      ))}
    </Sheet>
  );
}
