import Gallery from './Gallery';
import { useInspectionView } from './InspectionContext';
import InspectionExplanation from './InspectionExplanation';

/** Render it beside the classroom's other dialogs and sheets, which it stacks with. */
export default function InspectionOverlays() {
  const [viewName, setViewName] = useInspectionView();
  const closeView = () => setViewName(null);

  return (
    <>
      <Gallery isVisible={viewName === 'gallery'} onClose={closeView} />
      <InspectionExplanation isVisible={viewName === 'explanation'} onClose={closeView} />
    </>
  );
}
