import * as Notifications from 'expo-notifications';

const CHANNEL = 'mates';

export const phoneNotifications = {
  async askPermission() {
    // Android asks for the permission only once the app has a channel. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Dining mates',
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  show(notice) {
    const { title, body } = notice.payload;
    return Notifications.scheduleNotificationAsync({
      content: { title, body, data: notice },
      trigger: { channelId: CHANNEL },
    });
  },

  onTap(listener) {
    const taps = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      listener(notification.request.content.data),
    );
    return () => taps.remove();
  },
};
