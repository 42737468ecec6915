/** A quiet panel, or with `isRaised` the outlined card that a page leads with. */
export default function Card({ as: Tag = 'div', isRaised = false, className = '', ...props }) {
  const outlineClasses = isRaised
    ? 'border-thick border-border shadow-card'
    : 'border-thin border-divider';

  return <Tag className={`rounded-large bg-surface ${outlineClasses} ${className}`} {...props} />;
}
