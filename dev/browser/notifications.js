let tapListener;

export const browserNotifications = {
  askPermission: () => Notification.requestPermission(),

  show(notice) {
    const notification = new Notification(notice.payload.title, { body: notice.payload.body });
    notification.onclick = () => {
      window.focus();
      tapListener?.(notice);
    };
  },

  onTap(listener) {
    tapListener = listener;
    return () => (tapListener = undefined);
  },
};
