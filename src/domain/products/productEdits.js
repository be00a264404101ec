export function findProduct(plan, productId) {
  return plan.products.find(product => product.id === productId) ?? null;
}

function isProductOnWall(plan, productId) {
  return plan.rooms.some(room =>
    room.walls.some(wall =>
      wall.wallStack.some(band => band.productId === productId),
    ),
  );
}

export function isProductInUse(plan, productId) {
  return (
    [...plan.rooms, ...plan.stairs].some(
      item => item.productId === productId,
    ) || isProductOnWall(plan, productId)
  );
}

/** Copies a catalog product into the plan. An existing copy is kept as it is. */
export function addProductToPlan(plan, product) {
  if (findProduct(plan, product.id)) {
    return { plan };
  }
  return { plan: { ...plan, products: [...plan.products, product] } };
}

/** Sets the product of rooms and stairs. A null `product` removes it. */
export function assignProduct(plan, { product, roomIds = [], stairsIds = [] }) {
  const productId = product?.id ?? null;
  const assignTo = (items, ids) =>
    items.map(item =>
      ids.includes(item.id) && item.productId !== productId
        ? { ...item, productId }
        : item,
    );
  return {
    plan: {
      ...(product ? addProductToPlan(plan, product).plan : plan),
      rooms: assignTo(plan.rooms, roomIds),
      stairs: assignTo(plan.stairs, stairsIds),
    },
  };
}

/** Replaces the plan's copy of `product`, keeping the copy's roll options. */
export function updatePlanProduct(plan, product) {
  if (product.type !== 'tile' && isProductOnWall(plan, product.id)) {
    return {
      errorCode: 'productOnWall',
      message: 'This product is on a wall, so it has to stay a tile.',
    };
  }
  const products = plan.products.map(copy =>
    copy.id === product.id
      ? { ...product, rollOptions: copy.rollOptions }
      : copy,
  );
  return { plan: { ...plan, products } };
}

export function removeProductFromPlan(plan, productId) {
  if (isProductInUse(plan, productId)) {
    return {
      errorCode: 'productInUse',
      message: 'This product is still in use in the project.',
    };
  }
  const products = plan.products.filter(product => product.id !== productId);
  return { plan: { ...plan, products } };
}

/** Overrides the product's waste in rooms. A null `wastePct` restores it. */
export function setRoomWaste(plan, { roomIds, wastePct }) {
  const rooms = plan.rooms.map(room =>
    roomIds.includes(room.id) && room.wastePct !== wastePct
      ? { ...room, wastePct }
      : room,
  );
  return { plan: { ...plan, rooms } };
}
