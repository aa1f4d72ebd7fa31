let tapListener;

export const browserNotifications = {
  requestPermission: () => Notification.requestPermission(),

  showNotice(notice) {
    const notification = new Notification(notice.payload.title, { body: notice.payload.body });
    notification.onclick = () => {
      window.focus();
      tapListener?.(notice);
    };
  },

  addTapListener(listener) {
    tapListener = listener;
    return () => (tapListener = undefined);
  },
};
