import { sumBy } from '../../../utils/sumBy';
import { markup } from './markup';
import { estimateTextHeightPx } from './textStyles';

/** Creates a line of `styleName`, a key of TEXT_STYLES. Null for empty text. */
export const createLine = (text, styleName = 'body') =>
  text ? { text: String(text), styleName } : null;

/** Stacks `lines` in a column of `widthPx`. Empty lines are left out. */
export function stackLines(lines, widthPx) {
  const presentLines = lines.filter(Boolean);
  return {
    content: presentLines.map(
      ({ text, styleName }) => markup`<p class="${styleName}">${text}</p>`,
    ),
    heightPx: sumBy(presentLines, ({ text, styleName }) =>
      estimateTextHeightPx(text, styleName, widthPx),
    ),
  };
}

export const joinDetails = details => details.filter(Boolean).join(' · ');
