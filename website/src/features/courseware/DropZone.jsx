import { CloudUpload } from 'lucide-react';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import FilePicker from './FilePicker.jsx';

/** The whole window takes the drop: a browser would open a file that misses the target instead. */
function useWindowDrop(onFiles) {
  const [isDragging, setIsDragging] = useState(false);

  const handleDrag = useEffectEvent(event => {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    // `dragleave` has no related target when the pointer leaves the window.
    setIsDragging(event.type === 'dragover' || event.relatedTarget !== null);
    if (event.type === 'drop') onFiles([...event.dataTransfer.files]);
  });

  // A passive effect would run a moment after the drop zone has appeared.
  useLayoutEffect(() => {
    const controller = new AbortController();
    for (const eventName of ['dragover', 'dragleave', 'drop']) {
      window.addEventListener(eventName, handleDrag, { signal: controller.signal });
    }
    return () => controller.abort();
  }, []);

  return isDragging;
}

export default function DropZone({ onFiles }) {
  const isDragging = useWindowDrop(onFiles);
  const stateClasses = isDragging
    ? 'bg-accent-courseware'
    : 'border-dashed bg-accent-courseware-tint text-text-secondary';

  return (
    <div
      className={`flex min-h-52 grow flex-col items-center justify-center gap-2 rounded-medium border-regular border-border p-5 text-center text-caption text-balance transition-colors duration-toggle ${stateClasses}`}
    >
      <p className="flex items-center gap-2.5 text-heading text-text-primary">
        <CloudUpload aria-hidden className="size-6.5" />
        {isDragging ? 'Drop to upload' : 'Drop files here'}
      </p>
      <p>Slides, PDFs, documents, pictures, audio or video</p>
      <FilePicker variant="courseware" className="my-1.5 text-text-primary" onFiles={onFiles}>
        Choose files
      </FilePicker>
      <p>
        Slide animations become still pages.
        <br />
        Up to 100 MB and 500 pages, or 1 GB for audio and video.
      </p>
    </div>
  );
}
