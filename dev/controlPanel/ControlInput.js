export default function ControlInput({
  label,
  defaultValue,
  buttonLabel,
  onSubmit,
}) {
  const handleSubmit = event => {
    event.preventDefault();
    onSubmit(event.target.elements.text.value);
  };
  return (
    <form onSubmit={handleSubmit}>
      <label>
        {label}
        <input type="text" name="text" defaultValue={defaultValue} />
      </label>
      <button type="submit">{buttonLabel}</button>
    </form>
  );
}
