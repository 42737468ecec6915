import { Search } from 'lucide-react';

/** `onChange` receives the text. */
export default function SearchField({ label, value, onChange, className = '' }) {
  return (
    <div className={`relative flex items-center ${className}`}>
      <Search
        aria-hidden
        className="pointer-events-none absolute left-3.5 size-icon-small text-text-secondary"
      />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={event => onChange(event.target.value)}
        className="h-touch-target w-full rounded-small border-regular border-border bg-surface pr-3 pl-10.5 text-field placeholder:text-text-secondary focus-visible:-outline-offset-3"
      />
    </div>
  );
}
