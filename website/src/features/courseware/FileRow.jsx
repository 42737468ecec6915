import { File, FileText, Film, Monitor, Music, TriangleAlert } from 'lucide-react';

import { IconTile } from '../../components/index.js';

const TILE_BY_KIND = {
  slides: { icon: Monitor, tone: 'info' },
  pdf: { icon: File, tone: 'warning' },
  doc: { icon: FileText, tone: 'success' },
  audio: { icon: Music, tone: 'brand' },
  video: { icon: Film, tone: 'quiz' },
};

/**
 * One file of the list. `problem` replaces `detail` and the kind's icon. `children` are its controls.
 * `recovery` is a button, which goes below the text where the list is narrow.
 */
export default function FileRow({ kind, name, detail, problem, recovery, onOpen, children }) {
  const tile = problem ? { icon: TriangleAlert, tone: 'danger' } : TILE_BY_KIND[kind];
  const NameTag = onOpen ? 'button' : 'p';

  return (
    <li className="flex items-start gap-3 py-2.5 @lg:items-center">
      <IconTile {...tile} />
      <div className="relative flex min-h-touch-target min-w-0 grow flex-col items-start justify-center gap-x-3 gap-y-2 @lg:flex-row @lg:items-center">
        <div className="w-full min-w-0">
          <NameTag
            dir="auto"
            onClick={onOpen}
            className={`block text-left text-body-strong wrap-anywhere ${onOpen ? 'after:absolute after:inset-0 hover:underline' : ''}`}
          >
            {name}
          </NameTag>
          {problem ? (
            <p role="alert" className="text-caption text-text-error">
              {problem}
            </p>
          ) : (
            <div className="text-caption text-text-secondary">{detail}</div>
          )}
        </div>
        {recovery && <div className="shrink-0">{recovery}</div>}
      </div>
      <div className="-mr-2 flex shrink-0 items-center">{children}</div>
    </li>
  );
}
