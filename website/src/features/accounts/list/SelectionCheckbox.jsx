export default function SelectionCheckbox({ label, isIndeterminate = false, ...inputProps }) {
  // `indeterminate` is a property without an attribute.
  function setIndeterminate(input) {
    if (input) input.indeterminate = isIndeterminate;
  }

  return (
    <label className="-mx-3 flex size-touch-target cursor-pointer items-center justify-center">
      <span className="sr-only">{label}</span>
      <input ref={setIndeterminate} type="checkbox" className="size-5" {...inputProps} />
    </label>
  );
}
