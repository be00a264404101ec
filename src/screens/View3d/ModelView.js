import ImagePlus from 'lucide-react-native/icons/image-plus';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import Button from '../../components/Button';
import Deferred from '../../components/Deferred';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import { showNotice } from '../../components/messages';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { arrangeLevels } from '../../domain/scene/arrangeLevels';
import { listVisibleUnderlayers } from '../../domain/scene/buildFinishes';
import { listTiledSegments } from '../../domain/scene/buildWallTileMesh';
import { getInitialOrbit } from '../../domain/scene/orbit';
import { PROJECT_SCOPE, listScopes } from '../../domain/scene/scopes';
import { useRollPlans } from '../../hooks/useRollPlans';
import { useUnits } from '../../hooks/useUnits';
import SceneCaption from './SceneCaption';
import SceneViewport from './SceneViewport';
import ScopePicker from './ScopePicker';
import SwitchBar from './SwitchBar';
import { useAddToReport } from './useAddToReport';
import { useCanvasStatus } from './useCanvasStatus';

const FAILURES = {
  unavailable: {
    title: '3D could not start',
    message:
      "This device's graphics did not respond. Your plan and estimate are not affected.",
  },
  lost: {
    title: '3D was interrupted',
    message:
      'The device needed its graphics memory for something else. Your plan is not affected.',
  },
};

function showWallTileHint() {
  showNotice(
    'No wall tile here yet. Select a wall on the plan and tap Wall tile.',
  );
}

function AddToReportButton({ isDisabled, ...options }) {
  const [addToReport, isAdding] = useAddToReport(options);
  return (
    <Button
      label="Add to report"
      icon={ImagePlus}
      isDisabled={isDisabled}
      isBusy={isAdding}
      onPress={addToReport}
    />
  );
}

/** The 3D screen of a project that has rooms. `initialScopeId` is a level's or a room's id. */
export default function ModelView({
  project,
  initialScopeId,
  areDimensionsInitiallyVisible,
  onReviewSnapshots,
  ...headerProps
}) {
  const { id: projectId, plan } = project;
  const units = useUnits();
  const rollPlans = useRollPlans(project);
  const canvas = useCanvasStatus();
  const sceneRef = useRef(null);
  const [scopeId, setScopeId] = useState(initialScopeId);
  const [switches, setSwitches] = useState({
    areWallsTransparent: false,
    areTilesVisible: true,
    areDimensionsVisible: areDimensionsInitiallyVisible,
    isUnderlayerVisible: false,
  });

  const scopes = useMemo(() => listScopes(plan), [plan]);
  const scope = scopes.find(({ id }) => id === scopeId) ?? PROJECT_SCOPE;
  const { levels, size } = useMemo(
    () => arrangeLevels(plan, scope),
    [plan, scope],
  );
  const rooms = levels.flatMap(level => level.rooms);
  const initialOrbit = getInitialOrbit(scope);
  const [orbitStore] = useState(() => createStore(() => initialOrbit));
  const resetOrbit = nextScope =>
    orbitStore.setState(getInitialOrbit(nextScope), true);

  if (FAILURES[canvas.status]) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          {...FAILURES[canvas.status]}
          icon={MonitorX}
          tone="amber"
          actionLabel="Try again"
          onAction={canvas.restart}
        />
      </Screen>
    );
  }

  const isReady = canvas.status === 'ready';
  return (
    <Screen
      {...headerProps}
      isScrollable={false}
      footer={
        <>
          <SwitchBar
            switches={switches}
            hasWallTile={listTiledSegments(rooms).length > 0}
            onChange={setSwitches}
            onMissingWallTile={showWallTileHint}
          />
          <AddToReportButton
            projectId={projectId}
            sceneRef={sceneRef}
            isDisabled={!isReady}
            onReview={onReviewSnapshots}
          />
        </>
      }
    >
      <View style={styles.stage}>
        <SceneViewport
          ref={sceneRef}
          canvas={canvas}
          plan={plan}
          levels={levels}
          size={size}
          initialOrbit={initialOrbit}
          rollPlans={rollPlans}
          switches={switches}
          units={units}
          orbitStore={orbitStore}
        />
        <View style={styles.controls}>
          <ScopePicker
            scopes={scopes}
            selectedScope={scope}
            onSelect={nextScope => {
              setScopeId(nextScope.id);
              resetOrbit(nextScope);
            }}
          />
          <IconButton
            icon={RotateCcw}
            label="Reset view"
            variant="floating"
            onPress={() => resetOrbit(scope)}
          />
        </View>
        {isReady && (
          <Deferred>
            <SceneCaption
              initialOrbit={initialOrbit}
              underlayers={
                switches.isUnderlayerVisible
                  ? listVisibleUnderlayers(plan, rooms)
                  : []
              }
              orbitStore={orbitStore}
            />
          </Deferred>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  controls: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
