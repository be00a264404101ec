export const PROJECT_SCOPE = { kind: 'project', id: null, name: 'Everything' };

/**
 * Returns what the view can show, as `{ kind, id, name }`: everything, then each
 * level that has contents followed by its rooms. A sole level is left out.
 */
export function listScopes(plan) {
  const levels = plan.levels.filter(({ id }) =>
    [...plan.rooms, ...plan.stairs].some(item => item.levelId === id),
  );
  const toScope = (kind, { id, name }) => ({ kind, id, name });
  return [
    PROJECT_SCOPE,
    ...levels.flatMap(level => [
      ...(levels.length > 1 ? [toScope('level', level)] : []),
      ...plan.rooms
        .filter(room => room.levelId === level.id)
        .map(room => toScope('room', room)),
    ]),
  ];
}
