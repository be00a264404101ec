/**
 * Distributes blocks over pages of `pageHeightPx`, never splitting one. The
 * report paginates itself because iOS repeats no table header and neither
 * platform's printer can number pages.
 *
 * A block is `{ content, heightPx }` with these optional fields:
 * - `gapPx`: space above it, dropped at the top of a page
 * - `isKeptWithNext`: it shares a page with the following block
 * - `repeatedHeader`: a block that precedes it when it starts a page
 * - `fit(availableHeightPx)`: returns a taller version of a block that can grow
 */
export function paginateBlocks(blocks, pageHeightPx) {
  const pages = [[]];
  let usedPx = 0;

  function appendBlock(block) {
    const page = pages[pages.length - 1];
    const gapPx = page.length > 0 ? (block.gapPx ?? 0) : 0;
    const fitted = block.fit?.(pageHeightPx - usedPx - gapPx) ?? block;
    page.push({ content: fitted.content, gapPx });
    usedPx += gapPx + fitted.heightPx;
  }

  for (const group of groupKeptBlocks(blocks)) {
    const heightPx = group.reduce(
      (sum, block) => sum + (block.gapPx ?? 0) + block.heightPx,
      0,
    );
    if (usedPx > 0 && usedPx + heightPx > pageHeightPx) {
      pages.push([]);
      usedPx = 0;
      if (group[0].repeatedHeader) {
        appendBlock(group[0].repeatedHeader);
      }
    }
    group.forEach(appendBlock);
  }
  return pages;
}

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
