/** Returns the small record from which Home shows a project. */
export function summarizeProject(project) {
  const { schemaVersion, id, name, customerName, tagIds, updatedAt } = project;
  return {
    schemaVersion,
    id,
    name,
    customerName,
    tagIds,
    updatedAt,
    roomCount: project.plan.rooms.length,
  };
}
