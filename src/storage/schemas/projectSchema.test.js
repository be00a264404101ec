import * as v from 'valibot';
import { createSampleHome } from '../../../dev/samples/createSampleHome';
import { projectSchema } from './projectSchema';

it('accepts a furnished home', () => {
  expect(v.is(projectSchema, createSampleHome())).toBe(true);
});

it('refuses a wall band whose tile is not in the project', () => {
  const project = createSampleHome();
  const products = project.plan.products.filter(
    ({ name }) => name !== 'Teal glass accent',
  );
  expect(
    v.is(projectSchema, { ...project, plan: { ...project.plan, products } }),
  ).toBe(false);
});

it('reads a date with a UTC offset as UTC', () => {
  const updatedAt = '2026-03-01T01:30:00+05:30';
  expect(
    v.parse(projectSchema, { ...createSampleHome(), updatedAt }).updatedAt,
  ).toBe('2026-02-28T20:00:00.000Z');
});
