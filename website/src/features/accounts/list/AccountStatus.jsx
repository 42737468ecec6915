import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { Ban, Check, Clock, TriangleAlert } from 'lucide-react';

import { Badge } from '../../../components/index.js';

function formatDay(timeMs) {
  if (isToday(timeMs)) return 'today';
  return format(timeMs, isThisYear(timeMs) ? 'MMM d' : 'MMM d, yyyy');
}

function getStatus({ disabled, hasUnsavedPassword, lastSignInAtMs }) {
  if (disabled) return { tone: 'danger', icon: Ban, label: 'Disabled' };
  if (hasUnsavedPassword) {
    return { tone: 'warning', icon: TriangleAlert, label: 'Password not saved' };
  }
  if (lastSignInAtMs === null) return { tone: 'neutral', icon: Clock, label: 'Never signed in' };
  return { tone: 'success', icon: Check, label: `Signed in ${formatDay(lastSignInAtMs)}` };
}

export default function AccountStatus({ account }) {
  const { label, ...badgeProps } = getStatus(account);
  return <Badge {...badgeProps}>{label}</Badge>;
}
