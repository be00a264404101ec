import { renewIds } from './renewIds';

const project = {
  id: 'project',
  name: 'room',
  tagIds: ['tag'],
  plan: {
    rooms: [{ id: 'room', productId: 'carpet', walls: [{ id: 'wall' }] }],
    doors: [{ id: 'door', wallId: 'wall' }],
    products: [{ id: 'carpet' }],
    firstCutKey: 'carpet/room/1',
  },
  photos: [{ id: 'photo', roomId: 'room' }],
};
const copy = renewIds(project);
const [room] = copy.plan.rooms;

test('every entity gets a new id', () => {
  const ids = [
    copy,
    room,
    room.walls[0],
    copy.plan.doors[0],
    copy.photos[0],
  ].map(entity => entity.id);

  expect(ids.filter(id => JSON.stringify(project).includes(id))).toEqual([]);
});

test('references follow their entities', () => {
  expect(copy.plan.doors[0].wallId).toBe(room.walls[0].id);
  expect(copy.photos[0].roomId).toBe(room.id);
});

test('the first cut stays on the same piece', () => {
  expect(copy.plan.firstCutKey).toBe(`carpet/${room.id}/1`);
});

test('tag and product ids are kept', () => {
  expect([copy.tagIds, room.productId]).toEqual([['tag'], 'carpet']);
});

test('text that equals an id is left alone', () => {
  expect(copy.name).toBe('room');
});
