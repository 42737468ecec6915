import Card from './Card.jsx';

/** `label` is for screen readers, such as "Loading classrooms". */
export default function SkeletonRows({ label, rowCount = 5 }) {
  return (
    <Card role="status" aria-label={label} className="px-5 py-2">
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="flex items-center gap-3 py-3 motion-safe:animate-pulse">
          <div className="size-touch-target rounded-small bg-divider" />
          <div className="flex grow flex-col gap-2">
            <div className={`h-3 rounded-pill bg-divider ${index % 2 ? 'w-1/3' : 'w-1/2'}`} />
            <div className="h-2.5 w-1/5 rounded-pill bg-surface-muted" />
          </div>
          <div className="h-6.5 w-20 rounded-pill bg-surface-muted" />
        </div>
      ))}
    </Card>
  );
}
