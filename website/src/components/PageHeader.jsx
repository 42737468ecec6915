/** A page's heading and document title. `children` are its actions. */
export default function PageHeader({ title, eyebrow, badge, children }) {
  return (
    <header className="mb-6 flex flex-wrap items-center justify-between gap-x-6 gap-y-4">
      <title>{`${title} · Chalkbell`}</title>
      <div className="min-w-0 grow basis-60">
        {eyebrow && <div className="mb-1 text-text-secondary">{eyebrow}</div>}
        <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
          <h1 className="min-w-0 text-display wrap-anywhere">
            <bdi>{title}</bdi>
          </h1>
          {badge}
        </div>
      </div>
      {children && (
        <div className="flex flex-wrap items-center gap-3 max-medium:w-full">{children}</div>
      )}
    </header>
  );
}
