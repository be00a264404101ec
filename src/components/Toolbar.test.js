import { computeToolWidth } from './Toolbar';

const ROW_WIDTHS = [272, 312, 342, 382, 772];
const TOOL_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

test.each(ROW_WIDTHS)(
  'every tool is at least 44 points wide in a row of %i',
  rowWidth => {
    const widths = TOOL_COUNTS.map(count => computeToolWidth(rowWidth, count));

    expect(Math.min(...widths)).toBeGreaterThanOrEqual(44);
  },
);

test('a row that must scroll ends in the middle of a tool', () => {
  expect((272 / computeToolWidth(272, 8)) % 1).toBeCloseTo(0.5);
});
