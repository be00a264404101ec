const getGapPx = (block, index) => (index > 0 ? (block.gapPx ?? 0) : 0);

const sumHeightsPx = blocks =>
  blocks.reduce(
    (sum, block, index) => sum + getGapPx(block, index) + block.heightPx,
    0,
  );

function addRepeatedHeader(group) {
  const header = group[0].createRepeatedHeader?.();
  return header ? [header, ...group] : group;
}

/** Groups the blocks that are kept together, as far as one page holds them. */
function groupKeptBlocks(blocks, pageHeightPx) {
  const groups = [];
  blocks.forEach((block, index) => {
    const group = groups[groups.length - 1];
    if (
      blocks[index - 1]?.isKeptWithNext &&
      sumHeightsPx(addRepeatedHeader([...group, block])) <= pageHeightPx
    ) {
      group.push(block);
    } else {
      groups.push([block]);
    }
  });
  return groups;
}

/** Shares the page's spare height among the blocks that can grow. */
function fillPage(blocks, pageHeightPx) {
  const growableCount = blocks.filter(block => block.render).length;
  const sparePx = (pageHeightPx - sumHeightsPx(blocks)) / growableCount;
  return blocks.map((block, index) => ({
    content: block.render?.(block.heightPx + sparePx) ?? block.content,
    gapPx: getGapPx(block, index),
  }));
}

/**
 * Distributes blocks over pages of `pageHeightPx`, never splitting one. The
 * report paginates itself because WebKit repeats no table header and neither
 * platform's printer numbers pages.
 *
 * A block is `{ content, heightPx }` with these optional fields:
 * - `gapPx`: space above it, dropped at the top of a page
 * - `isKeptWithNext`: it shares a page with the following block
 * - `createRepeatedHeader()`: returns the block that precedes it when it starts a page
 * - `render(maxHeightPx)`: replaces `content` in a block that can grow
 */
export function paginateBlocks(blocks, pageHeightPx) {
  const pages = [];
  for (const group of groupKeptBlocks(blocks, pageHeightPx)) {
    const page = pages[pages.length - 1];
    if (page && sumHeightsPx([...page, ...group]) <= pageHeightPx) {
      page.push(...group);
    } else {
      pages.push(addRepeatedHeader(group));
    }
  }
  return pages.map(page => fillPage(page, pageHeightPx));
}
