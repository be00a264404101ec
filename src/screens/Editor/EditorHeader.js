import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import MeterStatusButton from '../../components/MeterStatusButton';
import { computeRoomArea, sumRoomAreas } from '../../domain/plan/roomGeometry';
import { describeProjectSize } from '../../domain/project/describeProjectSize';
import { formatArea } from '../../domain/units/formatArea';
import { getTool, getToolState } from '../../tools/registry';

// A narrower header has no space for a third button; More has the project menu.
const MIN_WIDTH_FOR_MENU_PX = 375;

function describeScreen(project, selection, units) {
  const { plan } = project;
  if (selection?.kind === 'wall') {
    const { room, index } = selection.segment;
    const area = formatArea(computeRoomArea(plan, room), units);
    return {
      title: room.name,
      subtitle: `Wall ${index + 1} of ${room.walls.length} · ${area}`,
    };
  }
  const areaMm2 = sumRoomAreas(plan, plan.rooms);
  const roomCount = plan.rooms.length;
  return {
    title: project.name,
    subtitle: describeProjectSize({ roomCount, areaMm2 }, units),
  };
}

const HeaderBar = memoIgnoringHandlers(function HeaderBar({
  isGridVisible,
  onToggleGrid,
  onOpenMenu,
  ...headerProps
}) {
  return (
    <Header
      {...headerProps}
      actions={
        <>
          {onOpenMenu && (
            <IconButton
              icon={getTool('projectMenu').icon}
              label="Project menu"
              variant="header"
              onPress={onOpenMenu}
            />
          )}
          <MeterStatusButton />
          <IconButton
            icon={getTool('grid').icon}
            label={isGridVisible ? 'Hide grid' : 'Show grid'}
            variant={isGridVisible ? 'headerActive' : 'header'}
            onPress={onToggleGrid}
          />
        </>
      }
    />
  );
});

export default function EditorHeader({ editor }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  // The title renders in the background; the actions use the current editor.
  const project = useDeferredValue(editor.project);
  const selection = useDeferredValue(editor.selection);
  const grid = getToolState(getTool('grid'), editor);
  const hasMenu = width >= MIN_WIDTH_FOR_MENU_PX && selection?.kind !== 'wall';
  const openMenu = () => getTool('projectMenu').run(editor);

  function goBack() {
    if (editor.mode !== 'select' || editor.selection?.kind === 'wall') {
      editor.stepBack();
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <HeaderBar
      {...describeScreen(project, selection, editor.units)}
      isGridVisible={grid.isActive}
      onToggleGrid={() => grid.run(editor)}
      onOpenMenu={hasMenu ? openMenu : undefined}
      onBack={goBack}
    />
  );
}
