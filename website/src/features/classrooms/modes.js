import { Radio, Users } from 'lucide-react';

/** How each classroom `mode` is shown. */
export const MODES = {
  interactive: {
    label: 'Interactive',
    description: 'Students raise hands, chat and come on stage.',
    icon: Users,
    tone: 'stage',
  },
  broadcast: {
    label: 'Broadcast',
    description: 'You speak, and students only watch.',
    icon: Radio,
    tone: 'danger',
  },
};
