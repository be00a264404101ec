import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { GRID_SPACING_MM } from '../../domain/drawing/buildGridShape';
import { getLevelBounds } from '../../domain/drawing/levelBounds';
import { addTemplateRoom } from '../../domain/plan/addRoom';
import { getOutlineDraftPoints } from '../../domain/plan/outlineDraft';
import { findRemeasuredWallId } from '../../domain/editing/findRemeasuredWallId';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useProGate } from '../../hooks/useProGate';
import { useProject } from '../../hooks/useProject';
import { useSettingsStore, useStores } from '../../hooks/useStores';
import { useUnits } from '../../hooks/useUnits';
import { useWallByWall } from './shape/useWallByWall';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useEditorState } from './useEditorState';
import { useSketch } from './useSketch';
import { useWallEntry } from './useWallEntry';

function getOutline({ mode, sketchPoints, draft, nextAngleRad }) {
  if (mode === 'wallByWall') {
    const points = getOutlineDraftPoints(draft);
    return { points, isGapLabeled: true, nextAngleRad };
  }
  return mode === 'draw' ? { points: sketchPoints, isGapLabeled: false } : null;
}

/** Returns the room that tools act on: the selected one, or the level's only one. */
function findTargetRoom(plan, levelId, selection) {
  if (selection) {
    return selection.room ?? null;
  }
  const rooms = plan.rooms.filter(room => room.levelId === levelId);
  return rooms.length === 1 ? rooms[0] : null;
}

/** The editor's state and actions, as its canvas, panels and tools use them. */
export function useEditor({ projectId, selection: routeSelection }) {
  const navigation = useNavigation();
  const stores = useStores();
  const project = useProject(projectId);
  const { plan, outlineDraft } = project;
  const units = useUnits();
  const isGridVisible = useSettingsStore(settings => settings.isGridVisible);
  const areSeamsVisible = useSettingsStore(
    settings => settings.areSeamsVisible,
  );
  const runWithAccess = useProGate();
  const runOnce = useDoubleTapGuard();
  const [fitRequestCount, setFitRequestCount] = useState(0);
  const history = usePlanEditor(projectId);
  const { applyEdit } = history;
  const state = useEditorState(project, routeSelection);
  const { levelId, selection, mode, setSelection } = state;
  // A store, so that opening a sheet renders only `EditorSheets`.
  const [sheetStore] = useState(() => createStore(() => ({ name: null })));
  const gridMm = isGridVisible ? GRID_SPACING_MM[units] : null;

  const selectFirstWall = ({ wallId }) =>
    wallId && setSelection({ kind: 'wall', wallId });
  const wallEntry = useWallEntry({
    segment: selection?.segment,
    units,
    applyEdit,
    setSelection,
  });
  const sketch = useSketch({
    plan,
    levelId,
    units,
    gridMm,
    applyEdit,
    onAdded: selectFirstWall,
  });
  const levelBounds = useMemo(
    () => getLevelBounds(plan, levelId),
    [levelId, plan],
  );
  const wallByWall = useWallByWall({
    projectId,
    levelId,
    isActive: mode === 'wallByWall',
    onRoomAdded: roomId => setSelection({ kind: 'room', roomId }),
  });
  const draft = wallByWall?.draft;
  const nextAngleRad = wallByWall?.nextAngleRad;
  const outline = useMemo(
    () =>
      getOutline({ mode, sketchPoints: sketch.points, draft, nextAngleRad }),
    [draft, mode, nextAngleRad, sketch.points],
  );

  /** Undoing a length selects its wall again, ready for the next attempt. */
  function undo() {
    wallEntry.clear();
    history.undo();
    const earlierPlan = stores.projects.getState().projectsById[projectId].plan;
    const wallId = selection && findRemeasuredWallId(earlierPlan, plan);
    if (wallId) {
      setSelection({ kind: 'wall', wallId });
    }
  }

  function addTemplate(template) {
    selectFirstWall(
      applyEdit(current =>
        addTemplateRoom(current, { levelId, template, units }),
      ),
    );
  }

  function setMode(nextMode) {
    sketch.clear();
    wallByWall?.leave();
    const isResumingDraft = nextMode === 'wallByWall' && outlineDraft;
    state.showLevel(isResumingDraft ? outlineDraft.levelId : levelId, nextMode);
  }

  /** Steps out of the current wall, selection or mode. */
  function stepBack() {
    if (mode !== 'select') {
      setMode('select');
    } else if (wallEntry.leave()) {
      const isPartOfRoom = selection.room && selection.kind !== 'room';
      setSelection(
        isPartOfRoom ? { kind: 'room', roomId: selection.roomId } : null,
      );
    }
  }

  return {
    ...history,
    projectId,
    project,
    plan,
    units,
    gridMm,
    areSeamsVisible,
    levelId,
    levelBounds,
    isLevelEmpty: levelBounds === null && mode === 'select',
    fitRequestCount,
    selection,
    targetRoom: findTargetRoom(plan, levelId, selection),
    mode,
    outline,
    sheetStore,
    canStepBack: mode !== 'select' || selection !== null,
    wallEntry,
    sketch,
    wallByWall,
    canUndo: wallByWall ? draft.walls.length > 0 : history.canUndo,
    undo: wallByWall?.stepBack ?? undo,
    setMode,
    stepBack,
    runWithAccess,
    showLevel: state.showLevel,
    updateSettings: stores.settings.getState().updateSettings,
    select: nextSelection => wallEntry.leave() && setSelection(nextSelection),
    openSheet: name => wallEntry.leave() && sheetStore.setState({ name }),
    fitLevel: () => setFitRequestCount(count => count + 1),
    closeSheet: () => sheetStore.setState({ name: null }),
    openScreen: (routeName, params) =>
      wallEntry.leave() &&
      navigation.navigate(routeName, { projectId, ...params }),
    addTemplate: template => runOnce(() => addTemplate(template)),
    runOnce,
    startContinuousMeasuring: () =>
      stores.measuring.getState().setIsContinuous(true),
  };
}
