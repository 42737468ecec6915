import { formatNumber } from '../formatCount.js';

/** Each of `cards` is `{count, label, icon, fill, iconFill}`, where a fill is a background class. */
export default function CountCards({ cards }) {
  return (
    <ul className="grid grid-cols-3 gap-3 medium:gap-5">
      {cards.map(({ count, label, icon: Icon, fill, iconFill }) => (
        <li
          key={label}
          className={`flex gap-4 rounded-large border-thick border-border p-3 shadow-card medium:items-center medium:p-5 ${fill}`}
        >
          <span
            className={`flex size-button shrink-0 items-center justify-center rounded-medium border-regular border-border max-medium:hidden ${iconFill}`}
          >
            <Icon aria-hidden className="size-icon" />
          </span>
          <p className="text-caption text-text-secondary medium:text-body">
            <span className="block text-title text-text-primary tabular-nums medium:text-display">
              {formatNumber(count)}
            </span>{' '}
            {label}
          </p>
        </li>
      ))}
    </ul>
  );
}

export const CARD_FILLS = {
  success: { fill: 'bg-accent-check-in-tint', iconFill: 'bg-accent-check-in' },
  info: { fill: 'bg-accent-courseware-tint', iconFill: 'bg-accent-courseware' },
  warning: { fill: 'bg-accent-inspection-tint', iconFill: 'bg-accent-inspection' },
};
