import { isPointInPolygon } from '../geometry/polygon';
import { listLabelCorners } from './labelLayout';
import { buildOutlineMarks } from './outlineMarks';

const OPTIONS = { scale: 0.06, units: 'metric' };

test('an outline without walls says where to start', () => {
  const outline = {
    points: [{ x: 0, y: 0 }],
    isGapLabeled: true,
    nextAngleRad: 0,
  };

  const { labels } = buildOutlineMarks(outline, OPTIONS);

  expect(labels.map(label => label.text)).toEqual(['Start in any corner']);
});

test('the badge of a short gap lies inside the outline, clear of its handles', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 4000, y: 0 },
    { x: 4000, y: 3000 },
    { x: 0, y: 3000 },
    { x: 0, y: 60 },
  ];

  const { labels } = buildOutlineMarks({ points, isGapLabeled: true }, OPTIONS);

  const badge = labels.find(label => label.text === 'Gap 60 mm');
  for (const corner of listLabelCorners(badge, OPTIONS.scale)) {
    expect(isPointInPolygon(corner, points)).toBe(true);
  }
});
