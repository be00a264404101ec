import { useCallback, useState } from 'react';
import { showNotice } from '../../components/messages';
import {
  getSharedValue,
  listInitialTargetIds,
} from '../../domain/products/assignmentTargets';
import {
  assignProduct,
  findProduct,
  setRoomWaste,
} from '../../domain/products/productEdits';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useProject } from '../../hooks/useProject';
import { useCatalogStore } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';

function describeTargets(rooms, stairs) {
  if (rooms.length + stairs.length === 1) {
    return [...rooms, ...stairs][0].name;
  }
  return [
    rooms.length > 0 && formatCount(rooms.length, 'room'),
    stairs.length > 0 && formatCount(stairs.length, 'flight'),
  ]
    .filter(Boolean)
    .join(' and ');
}

function getActionLabel(targetCount, product) {
  if (targetCount === 0) {
    return 'Choose a room';
  }
  if (product === undefined) {
    return 'Choose a product';
  }
  return product === null ? 'Remove product' : 'Assign product';
}

/**
 * The choices on the Assign product screen, which `apply` saves as one edit.
 * `product` is undefined until one is chosen, and null for "No product".
 */
export function useAssignment(params) {
  const { plan } = useProject(params.projectId);
  const { applyEdit } = usePlanEditor(params.projectId);
  const catalogProducts = useCatalogStore(catalog => catalog.products);
  const [targetIds, selectTargets] = useState(() =>
    listInitialTargetIds(plan, params),
  );
  // Each is undefined while it follows what the selected rooms have.
  const [chosenProductId, setChosenProductId] = useState(undefined);
  const [typedWastePct, setWastePct] = useState(undefined);
  const selectProduct = useCallback(
    selected => setChosenProductId(selected?.id ?? null),
    [],
  );

  const targetIdSet = new Set(targetIds);
  const isSelected = ({ id }) => targetIdSet.has(id);
  const rooms = plan.rooms.filter(isSelected);
  const stairs = plan.stairs.filter(isSelected);
  const targets = [...rooms, ...stairs];
  const productId = chosenProductId ?? getSharedValue(targets, 'productId');
  const product =
    chosenProductId === null
      ? null
      : (findProduct(plan, productId) ??
        catalogProducts.find(({ id }) => id === productId));
  const hasTypedWaste = typedWastePct !== undefined;

  function apply() {
    const roomIds = rooms.map(({ id }) => id);
    const stairsIds = stairs.map(({ id }) => id);
    applyEdit(currentPlan => {
      const result = assignProduct(currentPlan, {
        product,
        roomIds,
        stairsIds,
      });
      return hasTypedWaste
        ? setRoomWaste(result.plan, { roomIds, wastePct: typedWastePct })
        : result;
    });
    const action = product
      ? `${product.name} assigned to`
      : 'Product removed from';
    showNotice(`${action} ${describeTargets(rooms, stairs)}`);
  }

  return {
    targetIds,
    rooms,
    product,
    /** The waste override of each selected room, or null where it has none. */
    wastePcts: rooms.map(room =>
      hasTypedWaste ? typedWastePct : room.wastePct,
    ),
    hasTypedWaste,
    canRemove:
      product === null || targets.some(target => target.productId !== null),
    isReady: targets.length > 0 && product !== undefined,
    targetsLabel: describeTargets(rooms, stairs),
    actionLabel: getActionLabel(targets.length, product),
    selectTargets,
    selectProduct,
    setWastePct,
    apply,
  };
}
