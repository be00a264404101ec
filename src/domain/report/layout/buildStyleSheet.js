import { colors, planColors, tones } from '../../../constants/theme';
import { CELL_PADDING_PX, ROW_PADDING_PX } from './blocks';
import { TEXT_STYLES } from './textStyles';

const TEXT_RULES = Object.entries(TEXT_STYLES)
  .map(
    ([name, { sizePx, lineHeightPx, weight }]) =>
      `.${name} { font-size: ${sizePx}px; line-height: ${lineHeightPx}px; font-weight: ${weight}; }`,
  )
  .join('\n');

/**
 * The margins belong to the page box: iOS ignores those of `@page`, and Android
 * ignores the library's padding. WebKit scales the fixed page width to the paper.
 */
export function buildStyleSheet({ widthPx, heightPx, marginPx }) {
  return `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${widthPx}px; color: ${colors.text}; font-family: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; font-variant-numeric: tabular-nums; }
p { white-space: pre-line; overflow-wrap: anywhere; }
svg, img { display: block; }
${TEXT_RULES}
.detail, .label { color: ${colors.textSecondary}; }
.label { letter-spacing: 0.4px; text-transform: uppercase; }
.numeric { text-align: right; }
.columns { display: flex; justify-content: space-between; }

.page { position: relative; height: ${heightPx}px; padding: ${marginPx}px; }
.page + .page { page-break-before: always; }
.page > footer { position: absolute; right: ${marginPx}px; bottom: 28px; left: ${marginPx}px; gap: 24px; }
.page > footer p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.page > footer .numeric { flex: none; }

.masthead { align-items: flex-start; border-bottom: 2px solid ${colors.headerEnd}; }
.masthead .display { color: ${colors.headerEnd}; letter-spacing: -0.5px; }
.identity { display: flex; align-items: flex-start; }
.logo { flex: none; object-fit: contain; object-position: left top; }
.summary { border-radius: 10px; background: ${colors.tint}; }
.summary .title { color: ${colors.headerEnd}; }

.row { display: flex; padding: ${ROW_PADDING_PX}px 0; border-bottom: 1px solid ${colors.border}; }
.row > div { flex: none; padding: 0 ${CELL_PADDING_PX}px; }
.row.header { border-color: ${colors.transparent}; border-radius: 5px; background: ${colors.background}; }
.row.plain { border-color: ${colors.transparent}; }
.row.product { background: ${colors.tint}; }
.row.highlighted { background: ${tones.amber.background}; }
.row.total { align-items: center; border-color: ${colors.headerEnd}; border-radius: 8px; background: ${colors.headerEnd}; color: ${colors.onAction}; }
.totals .row { width: max-content; margin-left: auto; }

.signature { border-top: 1px solid ${colors.text}; }
.figure { overflow: hidden; border-radius: 10px; background: ${planColors.canvas}; }
.figure svg, .roll svg { width: 100%; height: 100%; }
.picture { display: flex; align-items: flex-end; }
.picture img { max-width: 100%; max-height: 100%; border-radius: 10px; }
.legends { display: flex; justify-content: center; gap: 20px; }
.legend { display: flex; align-items: center; gap: 6px; }
.swatch { flex: none; width: 12px; height: 12px; border: 1px solid; border-radius: 3px; }
.swatch.seam { width: 18px; height: 0; border: 0; border-top: 2px dashed ${planColors.seam}; border-radius: 0; }
`;
}
