import { Card, IconTile } from '../components/index.js';

/** The card of a public page. `children` are its actions. */
export default function PublicMessage({ icon, tone, eyebrow, title, message, children }) {
  return (
    <Card isRaised className="flex flex-col gap-5 p-5 medium:p-8">
      <IconTile icon={icon} tone={tone} isLarge />
      <div className="wrap-anywhere">
        {eyebrow && <p className="mb-1 text-overline text-text-secondary uppercase">{eyebrow}</p>}
        <h1 className="text-display">
          <bdi>{title}</bdi>
        </h1>
        <p className="mt-2 text-text-secondary">{message}</p>
      </div>
      {children}
    </Card>
  );
}
