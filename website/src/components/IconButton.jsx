export default function IconButton({ icon: Icon, label, className = '', ...props }) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={`inline-flex size-touch-target shrink-0 items-center justify-center rounded-small transition-colors duration-press enabled:hover:bg-divider enabled:active:opacity-60 disabled:text-border-muted ${className}`}
      {...props}
    >
      <Icon aria-hidden className="size-icon" />
    </button>
  );
}
