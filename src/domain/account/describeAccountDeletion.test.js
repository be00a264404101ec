import { describeAccountDeletion } from './describeAccountDeletion';

test.each([
  [['A'], '1 project on this device, photos included: “A”.'],
  [['A', 'B'], '2 projects on this device, photos included: “A” and “B”.'],
  [['A', 'B', 'C', 'D', 'E'], ': “A”, “B”, “C” and 2 more.'],
])('names the projects %j', (projectNames, expectedText) => {
  expect(describeAccountDeletion(projectNames)).toContain(expectedText);
});

test('mentions no projects when there are none', () => {
  expect(describeAccountDeletion([])).not.toContain('project');
});
