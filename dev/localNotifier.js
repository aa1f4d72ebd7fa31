import { isRoomInView } from '@kinbite/app/services/chatRoom.js';
import { keepSocketOpen } from '@kinbite/app/services/socket.js';
import { showToast } from '@kinbite/app/utils/toast.js';
import { AppState } from 'react-native';

/**
 * The client of the local Notifier, fed by server/notifier.js. A notice is a toast while the app is active, and
 * otherwise goes to `systemNotifications` (phoneNotifications or browserNotifications).
 */
export function createLocalNotifier(systemNotifications) {
  async function notify(userId, type, payload) {
    if (AppState.currentState !== 'active') return systemNotifications.showNotice({ userId, type, payload });
    if (type !== 'message' || !isRoomInView(payload.requestId)) showToast(`${payload.title} · ${payload.body}`, 'info');
  }

  function listen({ userId, services, onArrive, onOpen }) {
    const socket = keepSocketOpen(services, {
      admissionPath: '/me/notifications',
      path: () => '/dev/notices',
      onEvent({ type, payload }) {
        onArrive();
        notify(userId, type, payload);
      },
    });
    const removeTapListener = systemNotifications.addTapListener((notice) => {
      if (notice.userId === userId) onOpen(notice.type, notice.payload);
    });
    return () => {
      socket.close();
      removeTapListener();
    };
  }

  return { register: systemNotifications.requestPermission, notify, listen };
}
