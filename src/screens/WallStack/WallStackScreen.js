import Box from 'lucide-react-native/icons/box';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { findWall } from '../../domain/plan/walls';
import { findProduct } from '../../domain/products/productEdits';
import { formatArea } from '../../domain/units/formatArea';
import { listWallTileAreas } from '../../domain/wallStack/listWallTileAreas';
import { getWallElevation } from '../../domain/wallStack/wallElevation';
import {
  computeAvailableHeight,
  isStackOnAllWalls,
  isStackTooTall,
} from '../../domain/wallStack/wallStackEdits';
import { useProject } from '../../hooks/useProject';
import { useUnits } from '../../hooks/useUnits';
import { sumBy } from '../../utils/sumBy';
import BandRow from './BandRow';
import BandSheet from './BandSheet';
import ElevationDrawing from './ElevationDrawing';
import { useWallStackActions } from './useWallStackActions';
import WallStepper from './WallStepper';

const DRAWING_HEIGHT_RATIO = 0.3;

function RoomSection({ plan, segment, units, onApply }) {
  const { room } = segment;
  const areaMm2 = sumBy(
    listWallTileAreas(plan, room),
    ({ areaMm2: productAreaMm2 }) => productAreaMm2,
  );
  return (
    <Section
      title="Whole room"
      footnote={`${formatArea(areaMm2, units)} of wall tile in this room is in the estimate. Doors are left out.`}
    >
      {isStackOnAllWalls(segment) ? (
        <ListRow
          icon={CircleCheck}
          tone="green"
          title={`Same on all ${room.walls.length} walls`}
        />
      ) : (
        <ListRow
          aria-label="Apply to the whole room"
          icon={Copy}
          title="Apply to the whole room"
          subtitle={`Makes the other ${room.walls.length - 1} walls match this one`}
          onPress={onApply}
        />
      )}
    </Section>
  );
}

function WallStackEditor({ navigation, projectId, plan, segment, setWallId }) {
  const units = useUnits();
  const windowHeight = useWindowDimensions().height;
  const { editedBand, ...actions } = useWallStackActions(
    projectId,
    plan,
    segment,
  );

  const { room } = segment;
  const elevation = getWallElevation(plan, segment);
  const { bands } = elevation;
  const isRoomTiled = room.walls.some(wall => wall.wallStack.length > 0);
  const summary =
    bands.length > 0
      ? `${formatArea(
          sumBy(bands, band => band.areaMm2),
          units,
        )} of tile`
      : 'No tile yet';

  return (
    <Screen
      title="Wall tile"
      subtitle={room.name}
      actions={
        <IconButton
          icon={Box}
          label="View in 3D"
          variant="header"
          onPress={() =>
            navigation.navigate(ROUTES.view3d, {
              projectId,
              tiledRoomId: room.id,
            })
          }
        />
      }
      footer={
        <Button label="Add band" icon={Plus} onPress={actions.startNewBand} />
      }
    >
      <Card style={styles.card}>
        <WallStepper
          segment={segment}
          summary={summary}
          onSelectWall={setWallId}
        />
        <ElevationDrawing
          elevation={elevation}
          products={plan.products}
          units={units}
          maxHeight={Math.max(200, windowHeight * DRAWING_HEIGHT_RATIO)}
          onPressBand={actions.startEditingBand}
        />
      </Card>
      {isStackTooTall(segment) && (
        <Banner
          tone="amber"
          icon={TriangleAlert}
          title="The bands are taller than the wall"
          message="Only the part below the ceiling is counted."
        />
      )}
      {bands.length === 0 ? (
        <Banner
          title="Tile this wall in bands"
          message="Start at the floor: a base, then the field tile, then an accent. Each band has its own tile and height."
        />
      ) : (
        <Section title="Bands, top to bottom">
          {bands
            .map((band, index) => (
              <BandRow
                key={band.id}
                band={band}
                product={findProduct(plan, band.productId)}
                number={index + 1}
                bandCount={bands.length}
                units={units}
                onEdit={() => actions.startEditingBand(band.id)}
                onMove={offset => actions.moveBand(band.id, offset)}
              />
            ))
            .reverse()}
        </Section>
      )}
      {isRoomTiled && (
        <RoomSection
          plan={plan}
          segment={segment}
          units={units}
          onApply={actions.applyToRoom}
        />
      )}
      {editedBand && (
        <BandSheet
          projectId={projectId}
          band={editedBand}
          availableMm={computeAvailableHeight(segment, editedBand.id)}
          onSave={actions.saveBand}
          onRemove={actions.removeBand}
          onClose={actions.stopEditing}
        />
      )}
    </Screen>
  );
}

export default function WallStackScreen({ navigation, route }) {
  const { projectId } = route.params;
  const { plan } = useProject(projectId);
  const [wallId, setWallId] = useState(route.params.wallId);
  const segment = findWall(plan, wallId);

  return segment ? (
    <WallStackEditor
      navigation={navigation}
      projectId={projectId}
      plan={plan}
      segment={segment}
      setWallId={setWallId}
    />
  ) : (
    <Screen title="Wall tile">
      <EmptyState
        icon={SquareDashed}
        title="This wall is no longer on the plan"
        message="Go back and choose another wall."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
});
