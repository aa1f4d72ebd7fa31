import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { createChatRoom } from '../services/chatRoom.js';
import { useOnline } from '../utils/useOnline.js';
import { useInvalidateTables } from './useInvalidateTables.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useServices } from './useServices.js';
import { useWrite } from './useWrite.js';

const subscribeToAppFocus = (listener) => focusManager.subscribe(listener);
const useIsAppActive = () => useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());

/** Returns the union of both lists, deduplicated and sorted by `seq`, without the messages in `hiddenIds`. */
function mergeMessages(historyMessages, socketMessages, hiddenIds) {
  const messagesBySeq = new Map([...historyMessages, ...socketMessages].map((message) => [message.seq, message]));
  return [...messagesBySeq.values()].filter(({ id }) => !hiddenIds.includes(id)).sort((a, b) => a.seq - b.seq);
}

/** Marks messages up to `seq` as read while the chat is visible, with at most one request in flight. */
function useReadReceipt(requestId, seq) {
  const isOnline = useOnline();
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { mutate, isPending, variables } = useWrite(
    (data) => ({ method: 'PUT', url: `/mate-requests/${requestId}/read`, data }),
    { quiet: true, invalidates: ['/me/mate-news', '/me/mate-requests'] },
  );
  const lastReportedSeq = variables?.seq ?? 0;
  const shouldReport = isOnline && isScreenFocused && isAppActive && !isPending && seq > lastReportedSeq;

  useEffect(() => {
    if (shouldReport) mutate({ seq });
  }, [shouldReport, mutate, seq]);
}

/** Combines a table's paged `history` with its socket, which is open only while the screen is focused. */
export function useChat({ id: requestId, chat: { readOnly } }) {
  const services = useServices();
  const isOnline = useOnline();
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const onChanged = useInvalidateTables();
  const room = useMemo(() => createChatRoom(services, { requestId, onChanged }), [services, requestId, onChanged]);
  const roomState = useStore(room.store);

  const history = usePagedQuery(`/mate-requests/${requestId}/messages`, { staleTime: 0 });
  const messages = useMemo(
    () => mergeMessages(history.items, roomState.messages, roomState.hiddenIds),
    [history.items, roomState.messages, roomState.hiddenIds],
  );
  const lastSeq = messages.at(-1)?.seq ?? 0;
  useReadReceipt(requestId, lastSeq);

  // The system can drop a background app's socket without a close event, so a new one is opened on each return.
  const shouldConnect = isScreenFocused && isAppActive && isOnline && Boolean(history.data) && !readOnly;
  const connectSocket = useEffectEvent(() => room.enter(lastSeq));
  useEffect(() => {
    if (shouldConnect) return connectSocket();
  }, [shouldConnect, room]);

  return {
    history,
    messages,
    outgoing: roomState.outgoing,
    isConnected: roomState.connected,
    isReconnecting: roomState.dropped,
    sendMessage: (text) => room.send({ text, clientId: randomUUID() }),
    resendMessage: room.send,
  };
}
