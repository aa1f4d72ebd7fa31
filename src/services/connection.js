import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells react-query when the phone is online, and when the app is back in front. */
export function watchConnection(apiUrl) {
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async (response) => response.ok });

  onlineManager.setEventListener((setOnline) =>
    // Both are null until they are known, which is not yet offline.
    NetInfo.addEventListener((network) =>
      setOnline(network.isConnected !== false && network.isInternetReachable !== false),
    ),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // On iOS, 'inactive' is a system prompt or Control Centre over an app that is still running.
      setFocused(state !== 'background');
      // iOS reports no change of network to an app in the background.
      if (state === 'active') NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
