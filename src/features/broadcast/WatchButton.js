import { Button } from '../../components';
import { useOpenViewer } from './useOpenViewer';

export default function WatchButton({ roomId }) {
  const openViewer = useOpenViewer(roomId);
  return <Button size="small" icon="external-link" label="Open in browser" onPress={openViewer} />;
}
