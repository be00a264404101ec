import { upsertById } from '../../utils/replaceById';
import { stripPrices } from './projectPrices';

/** Returns `project` with `changes` merged into its pricing. */
export function updatePricing(project, changes) {
  return { ...project, pricing: { ...project.pricing, ...changes } };
}

export function updateAccessory(project, kind, changes) {
  const { accessories } = project.pricing;
  return updatePricing(project, {
    accessories: {
      ...accessories,
      [kind]: { ...accessories[kind], ...changes },
    },
  });
}

/** Replaces the free line that has the id of `line`, or appends `line`. */
export function saveFreeLine(project, line) {
  const { lines } = project.pricing;
  return updatePricing(project, {
    lines: upsertById(lines, line),
  });
}

export function deleteFreeLine(project, lineId) {
  return updatePricing(project, {
    lines: project.pricing.lines.filter(line => line.id !== lineId),
  });
}

/**
 * Switches the currency. The project's own amounts are cleared, not converted;
 * product prices stay, since each records its currency.
 */
export function changeCurrency(project, currency) {
  return { ...project, pricing: { ...stripPrices(project).pricing, currency } };
}
