import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { ROUTES } from '../../constants/routes';
import { useEstimate } from '../../hooks/useEstimate';
import { useProGate } from '../../hooks/useProGate';
import { useProject } from '../../hooks/useProject';
import { useRollPlans } from '../../hooks/useRollPlans';
import CutList from './CutList';
import CutOptionsSheet from './CutOptionsSheet';
import CutSheetEmptyState from './CutSheetEmptyState';
import ProductTabs from './ProductTabs';
import RoomLayoutSheet from './RoomLayoutSheet';

/** The params `productId` and `roomId` choose the product and the open room. */
export default function CutSheetScreen({ navigation, route }) {
  const { projectId, productId, roomId } = route.params;
  const project = useProject(projectId);
  const { name, plan } = project;
  const runWithAccess = useProGate();
  const rollPlans = useRollPlans(project, { shouldCompareMethods: true });
  const { orders, doubts } = useEstimate(project);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);

  const products = plan.products.filter(({ id }) => id in rollPlans);
  const product = products.find(({ id }) => id === productId) ?? products[0];
  if (!product) {
    return (
      <Screen title="Cut sheet" subtitle={name}>
        <CutSheetEmptyState projectId={projectId} plan={plan} />
      </Screen>
    );
  }

  const { wastePct } = orders.find(order => order.product.id === product.id);
  const sheet = {
    projectId,
    plan,
    product,
    wastePct,
    ...rollPlans[product.id],
  };
  const openLayout = sheet.rollPlan.rooms.find(room => room.roomId === roomId);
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
      <CutList
        key={product.id}
        sheet={sheet}
        doubts={doubts}
        onOpenOptions={openOptions}
        onOpenRoom={id => navigation.setParams({ roomId: id })}
      />
      {areOptionsVisible && (
        <CutOptionsSheet
          sheet={sheet}
          onClose={() => setAreOptionsVisible(false)}
        />
      )}
      {openLayout && (
        <RoomLayoutSheet
          key={roomId}
          sheet={sheet}
          layout={openLayout}
          onClose={() => navigation.setParams({ roomId: null })}
        />
      )}
    </Screen>
  );
}
