function groupKeptBlocks(blocks) {
  const groups = [];
  blocks.forEach((block, index) => {
    if (blocks[index - 1]?.isKeptWithNext) {
      groups[groups.length - 1].push(block);
    } else {
      groups.push([block]);
    }
  });
  return groups;
}

const getGapPx = (block, index) => (index > 0 ? (block.gapPx ?? 0) : 0);

const sumHeightsPx = blocks =>
  blocks.reduce(
    (sum, block, index) => sum + getGapPx(block, index) + block.heightPx,
    0,
  );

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
  for (const group of groupKeptBlocks(blocks)) {
    const page = pages[pages.length - 1];
    if (page && sumHeightsPx([...page, ...group]) <= pageHeightPx) {
      page.push(...group);
    } else {
      const header = group[0].createRepeatedHeader?.();
      pages.push(header ? [header, ...group] : group);
    }
  }
  return pages.map(page => fillPage(page, pageHeightPx));
}
