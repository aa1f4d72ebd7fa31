/** Each type that `Notifier.notify` is called with, and the toggle in Settings that silences it. */
export const TOGGLE_OF_NOTICE = {
  application: 'applications',
  acceptance: 'decisions',
  refusal: 'decisions',
  message: 'messages',
  cancellation: 'cancellations',
};

export const NOTICE_TOGGLES = [...new Set(Object.values(TOGGLE_OF_NOTICE))];
