import Card from './Card.jsx';
import IconTile from './IconTile.jsx';

/** `children` are the buttons that say what to do next. */
export default function EmptyState({ icon, tone, title, message, role = 'status', children }) {
  return (
    <Card className="flex flex-col items-center px-6 py-14 text-center">
      <IconTile icon={icon} tone={tone} isLarge />
      <div role={role} className="mt-4 max-w-join-column wrap-anywhere">
        <h2 className="text-heading">{title}</h2>
        <p className="mt-1 text-text-secondary">{message}</p>
      </div>
      {children && <div className="mt-5 flex flex-wrap justify-center gap-3">{children}</div>}
    </Card>
  );
}
