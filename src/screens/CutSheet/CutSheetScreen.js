import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import Deferred from '../../components/Deferred';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { ROUTES } from '../../constants/routes';
import { findProduct } from '../../domain/products/productEdits';
import { listRollPlanInputs } from '../../domain/rollPlan/getRollPlans';
import { useProGate } from '../../hooks/useProGate';
import { useProject } from '../../hooks/useProject';
import CutOptionsSheet from './CutOptionsSheet';
import CutSheetBody from './CutSheetBody';
import CutSheetEmptyState from './CutSheetEmptyState';
import ProductTabs from './ProductTabs';
import RoomLayoutSheet from './RoomLayoutSheet';
import { useCutSheet } from './useCutSheet';

/** These edit the plan, so unlike the list behind them they never lag behind it. */
function EditingSheets({
  project,
  productId,
  roomId,
  areOptionsVisible,
  onCloseOptions,
  onCloseRoom,
}) {
  const sheet = useCutSheet(project, productId);
  const layout = sheet.rollPlan.rooms.find(room => room.roomId === roomId);
  return (
    <>
      {areOptionsVisible && (
        <CutOptionsSheet sheet={sheet} onClose={onCloseOptions} />
      )}
      {layout && (
        <RoomLayoutSheet
          key={roomId}
          sheet={sheet}
          layout={layout}
          onClose={onCloseRoom}
        />
      )}
    </>
  );
}

/** The params `productId` and `roomId` choose the product and the open room. */
export default function CutSheetScreen({ navigation, route }) {
  const { projectId, productId, roomId } = route.params;
  const project = useProject(projectId);
  const { name, plan } = project;
  const runWithAccess = useProGate();
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);

  const products = listRollPlanInputs(plan).map(input =>
    findProduct(plan, input.productId),
  );
  const product = products.find(({ id }) => id === productId) ?? products[0];
  if (!product) {
    return (
      <Screen title="Cut sheet" subtitle={name}>
        <CutSheetEmptyState projectId={projectId} plan={plan} />
      </Screen>
    );
  }

  const isEditing = areOptionsVisible || Boolean(roomId);
  const openOptions = () => setAreOptionsVisible(true);
  const openReport = () =>
    runWithAccess('report', () =>
      navigation.navigate(ROUTES.report, { projectId, kind: 'installer' }),
    );

  return (
    <Screen
      title="Cut sheet"
      subtitle={product.name}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={SlidersHorizontal}
            label="Cutting options"
            variant="header"
            onPress={openOptions}
          />
          <IconButton
            icon={Share}
            label="Open report"
            variant="header"
            onPress={openReport}
          />
        </>
      }
    >
      {products.length > 1 && (
        <ProductTabs
          products={products}
          selectedId={product.id}
          onSelect={id => navigation.setParams({ productId: id })}
        />
      )}
      <Deferred key={product.id} isEnabled={isEditing}>
        <CutSheetBody
          project={project}
          productId={product.id}
          onOpenOptions={openOptions}
          onOpenRoom={id => navigation.setParams({ roomId: id })}
        />
      </Deferred>
      {isEditing && (
        <EditingSheets
          project={project}
          productId={product.id}
          roomId={roomId}
          areOptionsVisible={areOptionsVisible}
          onCloseOptions={() => setAreOptionsVisible(false)}
          onCloseRoom={() => navigation.setParams({ roomId: null })}
        />
      )}
    </Screen>
  );
}
