import { create } from 'zustand';

// `toast` outlasts `isVisible`, so that the text stays while the toast fades out.
export const useToast = create(() => ({ toast: null, isVisible: false }));

/** `tone` is `success` or `error`. A toast replaces the one before it. */
export function showToast({ message, tone = 'success' }) {
  useToast.setState({ toast: { message, tone }, isVisible: true });
}

export function hideToast() {
  useToast.setState({ isVisible: false });
}

export function clearToast() {
  useToast.setState(useToast.getInitialState());
}
