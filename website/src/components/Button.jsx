import { Link } from 'react-router';

import Spinner from './Spinner.jsx';

const FILL_BY_VARIANT = {
  primary: 'bg-accent-brand',
  secondary: 'bg-surface',
  danger: 'bg-accent-broadcast',
  stage: 'bg-accent-stage',
  courseware: 'bg-accent-courseware',
};

// A pressed button moves by its shadow's offset.
const CLASSES_BY_SIZE = {
  regular:
    'min-h-button rounded-medium border-thick px-6 text-button shadow-button active:translate-0.75',
  small:
    'min-h-touch-target rounded-small border-regular px-4 text-button-small shadow-button-small active:translate-0.5',
};

const BASE_CLASSES =
  'relative inline-flex items-center justify-center border-border py-1 text-center transition duration-press hover:brightness-97 active:shadow-none';
const DISABLED_CLASSES =
  'disabled:translate-0 disabled:border-border-muted disabled:bg-surface-muted disabled:text-text-secondary disabled:shadow-none disabled:filter-none';

/** A button, or a link when it has `to`. While `isLoading`, it keeps the focus and ignores presses. */
export default function Button({
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  type = 'button',
  to,
  onClick,
  className = '',
  children,
  ...props
}) {
  const classes = `${BASE_CLASSES} ${CLASSES_BY_SIZE[size]} ${FILL_BY_VARIANT[variant]} ${className}`;
  const content = (
    <span className={`flex items-center gap-2 ${isLoading ? 'opacity-0' : ''}`}>
      {Icon && <Icon aria-hidden className="size-icon-small shrink-0" />}
      {children}
    </span>
  );

  if (to) {
    return (
      <Link to={to} onClick={onClick} className={classes} {...props}>
        {content}
      </Link>
    );
  }
  return (
    <button
      type={type}
      aria-busy={isLoading}
      onClick={isLoading ? event => event.preventDefault() : onClick}
      className={`${classes} ${DISABLED_CLASSES}`}
      {...props}
    >
      {content}
      {isLoading && <Spinner className="absolute" />}
    </button>
  );
}
