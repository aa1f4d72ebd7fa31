import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** Says for a moment that something happened. `tone` is one of Banner's. */
export const showToast = (message, tone = 'success') =>
  useToast.setState({ toast: { message, tone, shownAt: Date.now() } });

export const hideToast = () => useToast.setState({ toast: null });
