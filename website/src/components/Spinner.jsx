import { LoaderCircle } from 'lucide-react';

export default function Spinner({ className = '' }) {
  return <LoaderCircle aria-hidden className={`size-icon animate-spin ${className}`} />;
}
