/** `options` holds strings or `{ value, label }` objects. */
export default function ControlSelect({
  label,
  options,
  defaultValue,
  onChange,
}) {
  return (
    <label>
      {label}
      <select
        defaultValue={defaultValue}
        onChange={event => onChange(event.target.value)}
      >
        {options.map(option => (
          <option key={option.value ?? option} value={option.value ?? option}>
            {option.label ?? option}
          </option>
        ))}
      </select>
    </label>
  );
}
