import { selectIsIndicatorVisible } from '@chalkbell/client/classroom/inspection/selectors';
import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { useState } from 'react';

import { OverlayBannerContext } from '../../components';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useClassroom } from '../classroom/ClassroomContext';
import { InspectionContext } from './InspectionContext';
import InspectionIndicator from './InspectionIndicator';
import PhotoCapture from './PhotoCapture';

const OVERLAY_BANNER = <InspectionIndicator />;

/** Wraps the classroom. It takes the photos, and puts the indicator above every dialog and sheet. */
export default function PhotoInspection({ children }) {
  const isIndicatorVisible = useClassroom(selectIsIndicatorVisible);
  const isLead = useClassroom(selectIsLead);
  const [viewName, setViewName] = useState(null);
  if (viewName === 'gallery' && !isLead) setViewName(null);
  if (viewName === 'explanation' && !isIndicatorVisible) setViewName(null);
  useAnnouncement(isIndicatorVisible ? 'Photo inspection on' : null);

  return (
    <InspectionContext value={[viewName, setViewName]}>
      <OverlayBannerContext value={isIndicatorVisible ? OVERLAY_BANNER : null}>
        {isIndicatorVisible && <PhotoCapture />}
        {children}
      </OverlayBannerContext>
    </InspectionContext>
  );
}
