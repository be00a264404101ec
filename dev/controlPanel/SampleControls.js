import { useState } from 'react';
import { convertFloorPlan } from '../samples/convertFloorPlan';
import { createLargeProject } from '../samples/createLargeProject';
import { createManyProjects } from '../samples/createManyProjects';
import { createOptimizedHome } from '../samples/createOptimizedHome';
import { SAMPLE_TAGS } from '../samples/createSampleHome';
import { createShowcaseProject } from '../samples/createShowcaseProject';
import ControlButton from './ControlButton';

const SAMPLES = {
  'Load the sample home': () => ({
    projects: [createOptimizedHome({ tagIds: SAMPLE_TAGS.map(tag => tag.id) })],
    tags: SAMPLE_TAGS,
  }),
  'Load curves and two levels': () => ({ projects: [createShowcaseProject()] }),
  'Load 150 rooms': () => ({ projects: [createLargeProject(150)] }),
  'Load 1,000 projects': () => ({
    projects: createManyProjects(1000),
    tags: SAMPLE_TAGS,
  }),
};

async function readFloorPlans(file) {
  const { plans } = JSON.parse(await file.text());
  if (!Array.isArray(plans)) {
    throw new Error(`${file.name} has no "plans" array.`);
  }
  return { projects: plans.map(convertFloorPlan) };
}

export default function SampleControls({ preview }) {
  const [status, setStatus] = useState(
    'Samples are added to the signed-in account.',
  );

  async function loadData(createData) {
    setStatus('Loading…');
    try {
      const data = await createData();
      await preview.addData(data);
      setStatus(`Projects added: ${data.projects.length}`);
    } catch (error) {
      setStatus(error.message);
    }
  }

  function handleFileChange({ target }) {
    const [file] = target.files;
    target.value = '';
    loadData(() => readFloorPlans(file));
  }

  return (
    <>
      {Object.entries(SAMPLES).map(([label, createData]) => (
        <ControlButton
          key={label}
          label={label}
          onPress={() => loadData(createData)}
        />
      ))}
      <label>
        Floor plans file
        <input type="file" accept=".json" onChange={handleFileChange} />
      </label>
      <p role="status">{status}</p>
    </>
  );
}
