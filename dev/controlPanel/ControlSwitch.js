/** Uncontrolled checkbox: `isOn` is its initial state. */
export default function ControlSwitch({ label, isOn = false, onChange }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
