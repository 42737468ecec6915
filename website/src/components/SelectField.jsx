import { ChevronDown } from 'lucide-react';

import Field from './Field.jsx';

/** `options` is a list of `{value, label}`. Other props go to the select. */
export default function SelectField({ label, hint, error, options, className, ...selectProps }) {
  const renderControl = controlProps => (
    <>
      <select
        {...controlProps}
        {...selectProps}
        className={`${controlProps.className} appearance-none pr-12 pl-4`}
      >
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <ChevronDown aria-hidden className="pointer-events-none absolute right-4 size-5" />
    </>
  );

  return <Field {...{ label, hint, error, className, renderControl }} />;
}
