import { formatCount } from '../../utils/formatCount';
import { joinWithAnd } from '../../utils/joinWithAnd';

const MAX_LISTED_NAME_COUNT = 3;

function listNames(names) {
  const items = names.slice(0, MAX_LISTED_NAME_COUNT).map(name => `“${name}”`);
  if (names.length > items.length) {
    items.push(`${names.length - items.length} more`);
  }
  return joinWithAnd(items);
}

/** Returns the confirmation text, which names the local projects that are lost. */
export function describeAccountDeletion(projectNames) {
  if (projectNames.length === 0) {
    return "This deletes your account, products and settings. It can't be undone.";
  }
  const projectCountText = formatCount(projectNames.length, 'project');
  return `This deletes your account, products and settings, and ${projectCountText} on this device, photos included: ${listNames(projectNames)}. It can't be undone.`;
}
