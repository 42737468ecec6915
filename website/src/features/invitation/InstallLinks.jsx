import { Download } from 'lucide-react';

import { Button } from '../../components/index.js';
import { useServices } from '../../session/ServicesContext.js';

const LABEL_BY_PLATFORM = { ios: 'iPhone or iPad', android: 'Android' };

export default function InstallLinks() {
  const links = Object.entries(useServices().installUrls).filter(([, url]) => url);

  if (links.length === 0) {
    return <p className="text-text-secondary">Ask your school where to get the Chalkbell app.</p>;
  }
  return (
    <div className="flex flex-wrap gap-3 *:grow">
      {links.map(([platform, url]) => (
        <Button key={platform} to={url} variant="secondary" size="small" icon={Download}>
          <span className="sr-only">Install for</span> {LABEL_BY_PLATFORM[platform]}
        </Button>
      ))}
    </div>
  );
}
