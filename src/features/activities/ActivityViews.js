import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { createContext, use, useState } from 'react';

import { useClassroom } from '../classroom/ClassroomContext';
import { useSeenResults } from './useSeenResults';

const ActivityViewsContext = createContext(null);

/**
 * Which activity views are expanded, for the toolbar, the chips and the overlays. A view's name is
 * `quiz`, `checkIn`, `quizComposer` or `checkInComposer`.
 */
export default function ActivityViews({ children }) {
  const isLead = useClassroom(selectIsLead);
  const seenResults = useSeenResults();
  const [viewNames, setViewNames] = useState([]);
  const [wasLead, setWasLead] = useState(isLead);
  if (wasLead !== isLead) {
    setWasLead(isLead);
    setViewNames([]);
  }

  const views = {
    ...seenResults,
    isExpanded: name => viewNames.includes(name),
    /** For a prompt that arrives by itself: the other views stay expanded. */
    expandView: name => setViewNames(names => [...new Set([...names, name])]),
    /** For the user's own choice: the other views collapse. */
    switchToView: name => setViewNames([name]),
    collapseView: name => setViewNames(names => names.filter(otherName => otherName !== name)),
  };

  return <ActivityViewsContext value={views}>{children}</ActivityViewsContext>;
}

export function useActivityViews() {
  return use(ActivityViewsContext);
}
