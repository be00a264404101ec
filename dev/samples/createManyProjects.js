import { createLargeProject } from './createLargeProject';
import { SAMPLE_TAGS } from './createSampleHome';

const STREET_NAMES = [
  'Maple Street',
  'Harbor View',
  'Oak Avenue',
  'Mill Lane',
  'Cedar Court',
];
const CUSTOMER_NAMES = ['Sample customer', 'Property manager', null];
const UPDATE_INTERVAL_MS = 9 * 60 * 60 * 1000;

/** Returns projects of one to six rooms, newest first, tagged from `SAMPLE_TAGS`. */
export function createManyProjects(projectCount) {
  return Array.from({ length: projectCount }, (_, index) => {
    const updatedAt = new Date(
      Date.now() - index * UPDATE_INTERVAL_MS,
    ).toISOString();
    return createLargeProject(1 + (index % 6), {
      name: `${index + 1} ${STREET_NAMES[index % STREET_NAMES.length]}`,
      customerName: CUSTOMER_NAMES[index % CUSTOMER_NAMES.length],
      tagIds: SAMPLE_TAGS.filter(
        (tag, tagIndex) => index % (tagIndex + 2) === 0,
      ).map(tag => tag.id),
      createdAt: updatedAt,
      updatedAt,
    });
  });
}
