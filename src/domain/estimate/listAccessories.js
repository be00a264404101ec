import { sumBy } from '../../utils/sumBy';
import { computeCutoutPerimeter } from '../plan/cutoutGeometry';
import { listRoomDoors } from '../plan/doorGeometry';
import { computeRoomPerimeter } from '../plan/roomGeometry';
import { findWall } from '../plan/walls';
import { createCharge } from '../pricing/charges';
import { ACCESSORY_KINDS } from '../pricing/createProjectPricing';

const ACCESSORY_LABELS = {
  underlay: 'Pad or underlay',
  tackStrip: 'Tack strip',
  seamTape: 'Seam tape',
  baseboard: 'Baseboard',
  transitions: 'Transitions',
};

function isStretchedCarpet({ product, isRoll }) {
  return isRoll && product.type === 'carpet';
}

function measureUnderlay(orders) {
  const paddedOrders = orders.filter(
    order =>
      !order.product.underlayer &&
      (isStretchedCarpet(order) ||
        ['wood', 'laminate'].includes(order.product.type)),
  );
  const areaMm2 = sumBy(paddedOrders, order => order.netAreaMm2);
  return { measures: { areaMm2 }, basis: {} };
}

function measureEdges(plan, orders) {
  const basis = { perimeterMm: 0, doorsMm: 0, cutoutsMm: 0 };
  for (const { kind, source } of orders.flatMap(order => order.usages)) {
    if (kind === 'floor') {
      basis.perimeterMm += computeRoomPerimeter(source);
      basis.doorsMm += sumBy(listRoomDoors(plan, source), door => door.widthMm);
      basis.cutoutsMm += sumBy(source.cutouts, computeCutoutPerimeter);
    }
  }
  const lengthMm = basis.perimeterMm - basis.doorsMm + basis.cutoutsMm;
  return { measures: { lengthMm }, basis };
}

function listDoorways(plan) {
  return plan.doors.map(({ wallId, adjoiningWallId, widthMm }) => {
    const productId = findWall(plan, wallId).room.productId;
    const otherProductId =
      findWall(plan, adjoiningWallId)?.room.productId ?? null;
    return { widthMm, productId, isTransition: productId !== otherProductId };
  });
}

function measureSeams(orders, doorways) {
  const rollOrders = orders.filter(order => order.isRoll);
  const rollProductIds = rollOrders.map(order => order.product.id);
  const seamedDoorways = doorways.filter(
    doorway =>
      !doorway.isTransition && rollProductIds.includes(doorway.productId),
  );
  const roomSeamsMm = sumBy(rollOrders, order => order.rollPlan.seamLengthMm);
  const doorwaySeamsMm = sumBy(seamedDoorways, doorway => doorway.widthMm);
  return {
    measures: { lengthMm: roomSeamsMm + doorwaySeamsMm },
    basis: { roomSeamsMm, doorwaySeamsMm },
  };
}

function measureTransitions(doorways) {
  const transitions = doorways.filter(doorway => doorway.isTransition);
  return {
    measures: { count: transitions.length },
    countUnit: 'piece',
    basis: { widthMm: sumBy(transitions, doorway => doorway.widthMm) },
  };
}

/**
 * Lists the accessories that the plan calls for, switched on or not. `basis`
 * holds the terms that `measures` was computed from.
 */
export function listAccessories(plan, orders, settingsByKind) {
  const doorways = listDoorways(plan);
  const measurementsByKind = {
    underlay: measureUnderlay(orders),
    tackStrip: measureEdges(plan, orders.filter(isStretchedCarpet)),
    seamTape: measureSeams(orders, doorways),
    baseboard: measureEdges(plan, orders),
    transitions: measureTransitions(doorways),
  };
  return ACCESSORY_KINDS.map(kind => {
    const { isEnabled, price } = settingsByKind[kind];
    const measurement = measurementsByKind[kind];
    const label = ACCESSORY_LABELS[kind];
    return {
      id: kind,
      kind,
      label,
      isEnabled,
      ...measurement,
      charge: createCharge({
        id: kind,
        group: 'accessory',
        label,
        price,
        measures: measurement.measures,
      }),
    };
  }).filter(({ measures }) => Object.values(measures).some(value => value > 0));
}
