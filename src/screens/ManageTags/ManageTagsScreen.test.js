import { act, screen } from '@testing-library/react-native';
import { createLargeProject } from '../../../dev/samples/createLargeProject';
import { SAMPLE_TAGS } from '../../../dev/samples/createSampleHome';
import { enterText, pressButton } from '../../../test/userActions';
import { renderScreen } from '../../../test/renderApp';

let stores;
const listLabels = () => stores.tags.getState().tags.map(tag => tag.label);

beforeEach(async () => {
  const details = { tagIds: [SAMPLE_TAGS[0].id] };
  stores = await renderScreen('manageTags', {
    projects: [createLargeProject(1, details), createLargeProject(1, details)],
  });
  act(() => stores.tags.getState().saveTags(SAMPLE_TAGS));
});

test('adds a tag', async () => {
  await enterText('New tag', 'Booked');

  await pressButton('Add tag');

  expect(listLabels()).toEqual(['Booked', 'Quoted', 'Retail']);
});

test('refuses a duplicate label at the field', async () => {
  await enterText('New tag', ' RETAIL ');

  await pressButton('Add tag');

  expect(
    screen.getByText('You already have a tag named “Retail”'),
  ).toBeOnTheScreen();
  expect(listLabels()).toEqual(['Quoted', 'Retail']);
});

test('renames a tag and keeps its color', async () => {
  await pressButton('Edit Retail, 2 projects');
  await enterText('Tag name', 'Trade');

  await pressButton('Save');

  expect(stores.tags.getState().tags[1]).toEqual({
    ...SAMPLE_TAGS[0],
    label: 'Trade',
  });
});

test('confirms a deletion with the number of projects', async () => {
  await pressButton('Delete Retail');

  expect(screen.getByText(/removed from 2 projects/)).toBeOnTheScreen();
});

test('deletes a tag once confirmed', async () => {
  await pressButton('Delete Retail');

  await pressButton('Delete tag');

  expect(listLabels()).toEqual(['Quoted']);
});
