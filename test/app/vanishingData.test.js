import { act } from '@testing-library/react-native';
import { createSampleHome } from '../../dev/samples/createSampleHome';
import { createFakeServices } from '../../dev/createFakeServices';
import { createEmptyPlan } from '../../src/domain/project/createProject';
import { advanceTime, renderScreen } from '../renderApp';
import { layOutEditor } from '../renderEditor';

const project = createSampleHome();
const { rooms, stairs, products } = project.plan;
const wallId = rooms[0].walls[0].id;

const PARAMS_BY_ROUTE = {
  editor: { selection: { kind: 'wall', wallId } },
  assignProduct: { roomIds: [rooms[0].id] },
  productForm: { productId: products[0].id },
  stairs: { stairsId: stairs[0].id },
  estimate: {},
  cutSheet: { productId: products[0].id },
  wallStack: { wallId },
  view3d: {},
  report: {},
};

// A screen stays mounted below another, and while it slides away.
test.each(Object.entries(PARAMS_BY_ROUTE))(
  '%s renders after its rooms and then its project are deleted',
  async (name, params) => {
    const services = createFakeServices();
    await services.billing.controls.grantPro();
    const { editor, projects } = await renderScreen(name, {
      params: { projectId: project.id, ...params },
      projects: [project],
      services,
    });
    if (name === 'editor') {
      await layOutEditor();
    }

    async function deleteEverything() {
      act(() => {
        editor
          .getState()
          .applyEdit(project.id, () => ({ plan: createEmptyPlan() }));
      });
      await advanceTime();
      await act(() => projects.getState().deleteProject(project.id));
      await advanceTime();
    }

    await expect(deleteEverything()).resolves.toBeUndefined();
  },
);
