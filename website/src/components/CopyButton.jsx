import { Check, CircleAlert, Copy } from 'lucide-react';
import { useEffect, useState } from 'react';

import { durations } from '../appModules.js';
import Button from './Button.jsx';

const RESULTS = {
  copied: { icon: Check, label: 'Copied' },
  failed: { icon: CircleAlert, label: 'Couldn’t copy' },
};

/** Copies `text`. It shows the result itself, because an open dialog would cover a toast. */
export default function CopyButton({ text, icon = Copy, onCopied, children, ...props }) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!result) return undefined;
    const timer = setTimeout(() => setResult(null), durations.toastVisible);
    return () => clearTimeout(timer);
  }, [result]);

  async function copyText() {
    try {
      await navigator.clipboard.writeText(text);
    } catch {
      setResult(RESULTS.failed);
      return;
    }
    setResult(RESULTS.copied);
    onCopied?.();
  }

  return (
    <Button
      variant="secondary"
      size="small"
      icon={result?.icon ?? icon}
      onClick={copyText}
      {...props}
    >
      <span aria-live="polite">{result?.label ?? children}</span>
    </Button>
  );
}
