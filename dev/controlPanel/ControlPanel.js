import { SECTIONS } from './sections';

/** Plain DOM, rendered in the page around the phone's iframe. */
export default function ControlPanel({ services, preview }) {
  return SECTIONS.map(({ title, Controls }) => (
    <section key={title}>
      <h2>{title}</h2>
      <Controls services={services} preview={preview} />
    </section>
  ));
}
