/** Returns the ids that start selected: those given, else those without product. */
export function listInitialTargetIds(plan, { roomIds = [], stairsIds = [] }) {
  const requestedIds = [...roomIds, ...stairsIds];
  const targets = [...plan.rooms, ...plan.stairs];
  return targets
    .filter(({ id, productId }) =>
      requestedIds.length > 0
        ? requestedIds.includes(id)
        : productId === null || targets.length === 1,
    )
    .map(({ id }) => id);
}

/** Returns the value of `key` that all `targets` share, else null. */
export function getSharedValue(targets, key) {
  const values = new Set(targets.map(target => target[key]));
  return values.size === 1 ? targets[0][key] : null;
}
