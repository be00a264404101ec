/** Maps each room's id to its seams, pieces and pile direction. */
export function indexRollLayouts(rollPlansByProductId) {
  return new Map(
    Object.values(rollPlansByProductId).flatMap(({ rollPlan }) =>
      rollPlan.rooms.map(layout => [layout.roomId, layout]),
    ),
  );
}
