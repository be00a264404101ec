import ControlSelect from './ControlSelect';

export default function ReportControls({ services }) {
  return (
    <ControlSelect
      label="PDF printer"
      options={['prints', 'fails', 'hangs']}
      onChange={services.pdf.controls.setBehavior}
    />
  );
}
