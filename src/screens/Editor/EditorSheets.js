import { useStore } from 'zustand';
import ProjectMenu from '../../components/ProjectMenu/ProjectMenu';
import AlcoveSheet from './shape/AlcoveSheet';
import CornerSheet from './shape/CornerSheet';
import CurveSheet from './shape/CurveSheet';
import CutoutSheet from './shape/CutoutSheet';
import DisagreementSheet from './shape/DisagreementSheet';
import DoorSheet from './shape/DoorSheet';
import LayoutSheet from './shape/LayoutSheet';
import LevelsSheet from './shape/LevelsSheet';
import RoomDetailsSheet from './shape/RoomDetailsSheet';
import SplitSheet from './shape/SplitSheet';
import ClosingGapSheet from './sheets/ClosingGapSheet';
import MoreSheet from './sheets/MoreSheet';
import RoomsSheet from './sheets/RoomsSheet';
import WallsSheet from './sheets/WallsSheet';

/** The sheets that edit the selection, by the name that `openSheet` takes. */
const SELECTION_SHEETS = {
  alcove: AlcoveSheet,
  corner: CornerSheet,
  curve: CurveSheet,
  cutout: CutoutSheet,
  door: DoorSheet,
  layout: LayoutSheet,
  roomDetails: RoomDetailsSheet,
  split: SplitSheet,
};

export default function EditorSheets({ editor }) {
  const { projectId, levelId, selection, wallEntry } = editor;
  const sheetName = useStore(editor.sheetStore, sheet => sheet.name);
  const SelectionSheet = SELECTION_SHEETS[sheetName];
  const shapeProps = {
    projectId,
    levelId,
    selection,
    onSelect: editor.select,
    onClose: editor.closeSheet,
  };
  return (
    <>
      {SelectionSheet && selection && <SelectionSheet {...shapeProps} />}
      {sheetName === 'levels' && (
        <LevelsSheet {...shapeProps} onLevelChange={editor.showLevel} />
      )}
      {wallEntry.disagreement && (
        <DisagreementSheet
          {...shapeProps}
          disagreement={wallEntry.disagreement}
          onClose={wallEntry.closeDisagreement}
        />
      )}
      {sheetName === 'more' && <MoreSheet editor={editor} />}
      {sheetName === 'rooms' && <RoomsSheet editor={editor} />}
      {sheetName === 'walls' && selection && <WallsSheet editor={editor} />}
      {sheetName === 'closingGap' && selection && (
        <ClosingGapSheet editor={editor} />
      )}
      <ProjectMenu
        projectId={projectId}
        isVisible={sheetName === 'project'}
        onClose={editor.closeSheet}
      />
    </>
  );
}
