// React Native's own XMLHttpRequest, FormData and WebSocket run in these tests. This file implements the native
// modules under them with Node's network APIs.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import 'react-native/Libraries/Core/setUpNavigator';
import 'react-native/Libraries/Core/setUpXHR';

const { backend, nodeNetwork } = globalThis;
const emitEvent = (name, payload) => DeviceEventEmitter.emit(name, payload);

export const openSockets = new Map();
export const pendingRequests = new Set();
let lastRequestId = 0;

function createRequestBody({ string, formData }) {
  if (!formData) return string;
  const form = new nodeNetwork.FormData();
  for (const { fieldName, name, type } of formData) {
    form.append(fieldName, new nodeNetwork.Blob([backend.jpegBytes], { type }), name);
  }
  return form;
}

async function performRequest(requestId, { method, url, headers, data, responseType }) {
  const response = await nodeNetwork.fetch(url, { method, headers, body: createRequestBody(data) });
  const body = Buffer.from(await response.arrayBuffer()).toString(responseType === 'base64' ? 'base64' : 'utf8');
  emitEvent('didReceiveNetworkResponse', [requestId, response.status, Object.fromEntries(response.headers), url]);
  emitEvent('didReceiveNetworkData', [requestId, body]);
  emitEvent('didCompleteNetworkResponse', [requestId, null]);
}

function startRequest(requestId, request) {
  const promise = performRequest(requestId, request).finally(() => pendingRequests.delete(promise));
  pendingRequests.add(promise);
}

Object.assign(NativeModules.Networking, {
  sendRequest: Platform.select({
    ios(request, onRequestId) {
      lastRequestId += 1;
      onRequestId(lastRequestId);
      startRequest(lastRequestId, request);
    },
    android(method, url, requestId, headers, data, responseType) {
      startRequest(requestId, { method, url, headers, data, responseType });
    },
  }),
});

/** Ends a connection without any event, as when the system suspends the app. */
export function dropSocket(id) {
  openSockets
    .get(id)
    ?.removeAllListeners()
    .on('error', () => {})
    .terminate();
  openSockets.delete(id);
}

Object.assign(NativeModules.WebSocketModule, {
  connect(url, protocols, options, id) {
    const socket = new nodeNetwork.WebSocket(url, protocols, { origin: backend.url });
    openSockets.set(id, socket);
    socket.on('open', () => emitEvent('websocketOpen', { id, protocol: socket.protocol }));
    socket.on('message', (bytes) => emitEvent('websocketMessage', { id, type: 'text', data: bytes.toString() }));
    socket.on('close', (code) => emitEvent('websocketClosed', { id, code }));
    socket.on('error', ({ message }) => emitEvent('websocketFailed', { id, message }));
  },
  send: (text, id) => openSockets.get(id)?.send(text),
  close: (code, reason, id) => dropSocket(id),
});
