import { isRoomInView } from '@kinbite/app/services/chatRoom.js';
import { keepSocketOpen } from '@kinbite/app/services/socket.js';
import { showToast } from '@kinbite/app/utils/toast.js';
import { AppState } from 'react-native';

/**
 * The app's half of the local Notifier, fed by server/notifier.js. A notice shows in the app while that is in front,
 * and otherwise goes to `system`, the phone's or the browser's notifications.
 */
export function createLocalNotifier(system) {
  async function notify(userId, type, payload) {
    if (AppState.currentState !== 'active') return system.show({ userId, type, payload });
    if (type !== 'message' || !isRoomInView(payload.requestId)) showToast(`${payload.title} · ${payload.body}`, 'info');
  }

  function listen({ userId, services, onArrive, onOpen }) {
    const channel = keepSocketOpen(services, {
      admissionPath: '/me/notifications',
      path: () => '/dev/notices',
      onEvent({ type, payload }) {
        onArrive();
        notify(userId, type, payload);
      },
    });
    const ignoreTaps = system.onTap((notice) => notice.userId === userId && onOpen(notice.type, notice.payload));
    return () => {
      channel.close();
      ignoreTaps();
    };
  }

  return { register: system.askPermission, notify, listen };
}
