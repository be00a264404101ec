export const DEFAULT_TOOLBAR = [
  'draw',
  'rectangle',
  'lShape',
  'product',
  'cutSheet',
  'view3d',
];
