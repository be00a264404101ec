import { useWindowDimensions } from 'react-native';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import MeterStatusButton from '../../components/MeterStatusButton';
import { computeRoomArea, sumRoomAreas } from '../../domain/plan/roomGeometry';
import { describeProjectSize } from '../../domain/project/describeProjectSize';
import { formatArea } from '../../domain/units/formatArea';
import { getTool, getToolState } from '../../tools/registry';

// A narrower header has no space for a third button; More has the project menu.
const MIN_WIDTH_FOR_MENU_PX = 375;

function describeScreen({ project, plan, selection, units }) {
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

export default function EditorHeader({ editor }) {
  const { width } = useWindowDimensions();
  const grid = getToolState(getTool('grid'), editor);
  const projectMenu = getTool('projectMenu');
  const hasMenu =
    width >= MIN_WIDTH_FOR_MENU_PX && editor.selection?.kind !== 'wall';
  const isPanelOpen =
    editor.mode !== 'select' || editor.selection?.kind === 'wall';
  return (
    <Header
      {...describeScreen(editor)}
      onBack={isPanelOpen ? editor.stepBack : undefined}
      actions={
        <>
          {hasMenu && (
            <IconButton
              icon={projectMenu.icon}
              label="Project menu"
              variant="header"
              onPress={() => projectMenu.run(editor)}
            />
          )}
          <MeterStatusButton />
          <IconButton
            icon={grid.icon}
            label={grid.isActive ? 'Hide grid' : 'Show grid'}
            variant={grid.isActive ? 'headerActive' : 'header'}
            onPress={() => grid.run(editor)}
          />
        </>
      }
    />
  );
}
