import { on } from 'node:events';
import { asRefusal } from '../../http/errors.js';
import { refuseUnstorable } from '../../http/input.js';
import { invalidInput } from '../../http/refusal.js';
import { frameSchema } from './schemas.js';
import { sendMessage } from './send.js';

const NORMAL_CLOSURE = 1000;
const POLICY_VIOLATION = 1008;
const MAX_REFUSALS = 100;
const MAX_WAITING_FRAMES = 16;

const sendEvent = (socket, event) => new Promise((flushed) => socket.send(JSON.stringify(event), flushed));

function parseFrame(bytes) {
  try {
    return JSON.parse(bytes);
  } catch {
    return null;
  }
}

function readMessage(frame) {
  const { data, error } = frameSchema.safeParse(frame);
  if (error)
    throw invalidInput(Object.fromEntries(error.issues.map(({ path, message }) => [path[0] ?? 'frame', message])));
  refuseUnstorable(data);
  return data;
}

/** Tells whether the frame was taken. */
async function handleFrame(socket, request, frame) {
  try {
    await sendMessage(request, readMessage(frame));
    return true;
  } catch (error) {
    const { status, code, key, values, fields } = asRefusal(error);
    if (status >= 500) request.log.error({ err: error }, code);
    const clientId = frameSchema.shape.clientId.safeParse(frame?.clientId).data;
    sendEvent(socket, { type: 'error', code, message: request.t(key, values), fields, clientId });
    return false;
  }
}

export async function serveSocket(socket, request, delivery) {
  const { diner, query } = request;
  const removeReader = delivery.add({
    requestId: query.requestId,
    userId: diner.id,
    sessionId: diner.sessionId,
    seq: query.after,
    hiddenVersion: 0,
    send: (event) => sendEvent(socket, event),
    close(reason) {
      sendEvent(socket, { type: 'closed', reason });
      socket.close(NORMAL_CLOSURE);
    },
  });
  socket.on('close', removeReader);

  // One frame at a time keeps a sender's order, and a socket that runs ahead is paused.
  let refusals = 0;
  for await (const [bytes] of on(socket, 'message', { close: ['close'], highWaterMark: MAX_WAITING_FRAMES })) {
    if (refusals === MAX_REFUSALS) socket.close(POLICY_VIOLATION);
    else if (!(await handleFrame(socket, request, parseFrame(bytes)))) refusals += 1;
  }
}
