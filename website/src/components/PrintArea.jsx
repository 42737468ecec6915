import { createPortal } from 'react-dom';

/** While it is mounted, printing the page prints `children` and nothing else. */
export default function PrintArea({ children }) {
  return createPortal(<div data-print-area>{children}</div>, document.body);
}
