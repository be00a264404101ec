// Design tokens. This module imports nothing, so the plan drawing, the 3D scene
// and the report HTML read the same values as the screens.

export const colors = {
  headerStart: '#2563EB',
  headerEnd: '#1E40AF',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#EFF6FF',

  action: '#2563EB',
  actionText: '#1D4ED8',
  onAction: '#FFFFFF',
  selection: '#1E90FF',
  tint: '#EFF6FF',

  background: '#F3F4F6',
  card: '#FFFFFF',
  border: '#E5E7EB',
  borderStrong: '#9CA3AF',
  divider: '#F1F2F4',
  disabled: '#C4C9D1',
  scrim: '#0F172A',
  photoOverlay: 'rgba(15, 23, 42, 0.72)',
  transparent: 'transparent',

  text: '#111827',
  textSecondary: '#4B5563',
  // Meets a contrast of 4.5 on white only.
  textOnCard: '#6B7280',

  success: '#10B981',
  warning: '#F59E0B',
  danger: '#DC2626',
};

/**
 * The colors of chips, icon tiles and banners. `outline` separates a tint from
 * the grey screen background.
 */
export const tones = {
  blue: { background: '#EFF6FF', foreground: '#1D4ED8', outline: '#BFDBFE' },
  green: { background: '#D1FAE5', foreground: '#047857', outline: '#A7F3D0' },
  amber: { background: '#FEF3C7', foreground: '#92400E', outline: '#FDE68A' },
  purple: { background: '#EDE9FE', foreground: '#6D28D9', outline: '#DDD6FE' },
  pink: { background: '#FCE7F3', foreground: '#BE185D', outline: '#FBCFE8' },
  teal: { background: '#CFFAFE', foreground: '#0E7490', outline: '#A5F3FC' },
  orange: { background: '#FFEDD5', foreground: '#9A3412', outline: '#FED7AA' },
  red: { background: '#FEF2F2', foreground: '#B91C1C', outline: '#FECACA' },
  grey: { background: '#F3F4F6', foreground: '#374151', outline: '#E5E7EB' },
};

export const planColors = {
  canvas: '#F8FAFC',
  grid: '#E2E8F0',
  wall: '#1E293B',
  seam: '#DC2626',
  dimension: '#64748B',
  label: '#111827',
  labelSecondary: '#334155',
};

/** Room fill and texture line for each product type. */
export const floorColors = {
  none: { fill: '#FFFFFF', line: '#E2E8F0' },
  carpet: { fill: '#DBEAFE', line: '#B4CFF8' },
  vinyl: { fill: '#EDE9FE', line: '#D4CBFA' },
  tile: { fill: '#D1FAE5', line: '#9BE6C4' },
  wood: { fill: '#FDECC8', line: '#EFD193' },
  laminate: { fill: '#FFE4D1', line: '#F5C6A5' },
};

/** The swatches that the product form offers, by name. */
export const productColors = {
  ivory: '#EFEAE0',
  sand: '#D9C8AC',
  honey: '#DDB57A',
  oak: '#C49A62',
  walnut: '#7A5337',
  terracotta: '#BC6A4B',
  taupe: '#A39484',
  ash: '#C5C7C9',
  charcoal: '#565B63',
  sage: '#9DB8A4',
  teal: '#4F8F96',
  denim: '#7891B5',
};

/** The 3D model and the wall elevation. */
export const sceneColors = {
  backdropCenter: '#F8FAFC',
  backdropEdge: '#D9E1EC',
  wall: '#FBF9F5',
  wallSection: '#334155',
  wallFootprint: '#CBD5E1',
  edge: '#64748B',
  shadow: '#1E293B',
  fixture: '#FFFFFF',
  bareFloor: '#E4E1DA',
  grout: '#F6F4EF',
  subfloor: '#E6D3AE',
  pad: '#E9A23B',
  board: '#8794A3',
  underlay: '#6FC2B0',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  chip: 8,
  field: 12,
  button: 14,
  card: 16,
  sheet: 20,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  button: 52,
  row: 56,
  icon: 22,
  iconSmall: 16,
  chip: 24,
  iconTile: 38,
  maxContentWidth: 720,
  maxSheetWidth: 560,
};

/** The style of content that fills a phone's width and is centered on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
};

const tabularFigures = { fontVariant: ['tabular-nums'] };

export const typography = {
  title: { fontSize: 26, fontWeight: '800', letterSpacing: -0.5 },
  figure: { fontSize: 26, fontWeight: '800', ...tabularFigures },
  key: { fontSize: 22, fontWeight: '500' },
  heading: { fontSize: 18, fontWeight: '700' },
  measurement: { fontSize: 18, fontWeight: '700', ...tabularFigures },
  strong: { fontSize: 16, fontWeight: '700', ...tabularFigures },
  label: { fontSize: 16, fontWeight: '500' },
  body: { fontSize: 16, fontWeight: '400' },
  control: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '400', ...tabularFigures },
  chip: { fontSize: 12, fontWeight: '700' },
  section: { fontSize: 12, fontWeight: '700', letterSpacing: 0.5 },
  tool: { fontSize: 11, fontWeight: '600' },
};

/** Limits the system font scale for headlines, and in bars and overlays that cannot grow. */
export const CONSTRAINED_FONT_SCALE = 1.15;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.08)' },
  floating: { boxShadow: '0 2px 10px rgba(17, 24, 39, 0.14)' },
  panel: { boxShadow: '0 -4px 16px rgba(17, 24, 39, 0.1)' },
  action: { boxShadow: '0 6px 16px rgba(37, 99, 235, 0.4)' },
};

export const opacities = { pressed: 0.6, disabled: 0.4, scrim: 0.45 };
