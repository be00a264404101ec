import DeviceControls from './DeviceControls';
import SampleControls from './SampleControls';

export const SECTIONS = [
  { title: 'Samples', Controls: SampleControls },
  { title: 'Device', Controls: DeviceControls },
];
