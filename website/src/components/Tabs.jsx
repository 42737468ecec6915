import { useId } from 'react';

/**
 * Filters a list by one of `options`, each `{value, label}`. They are radio buttons, so the browser
 * provides the arrow keys. `onChange` receives the value.
 */
export default function Tabs({ label, options, value, onChange, className = '' }) {
  const groupName = useId();

  return (
    <div
      role="radiogroup"
      aria-label={label}
      className={`flex flex-wrap rounded-small bg-surface-muted ${className}`}
    >
      {options.map(option => (
        <label
          key={option.value}
          className="relative flex min-h-touch-target grow items-center justify-center rounded-small px-4 text-button-small whitespace-nowrap text-text-secondary transition-colors duration-toggle has-checked:bg-border has-checked:text-text-on-stage medium:min-w-30"
        >
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
            className="absolute inset-0 size-full cursor-pointer appearance-none rounded-small"
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
