import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'mates';

// iOS treats an inactive app (app switcher, Control Centre) as foreground, and without a handler drops its notifications.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const phoneNotifications = {
  async requestPermission() {
    // Android shows the permission prompt only once a channel exists. This call is a no-op on iOS.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Dining mates',
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  showNotice(notice) {
    const { title, body } = notice.payload;
    return Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: notice },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  addTapListener(listener) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    }

    // A tap that launched the app was emitted before any listener existed.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
