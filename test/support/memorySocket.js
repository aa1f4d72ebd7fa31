import { EventEmitter } from 'node:events';

/** An in-memory WebSocket class. `hub` emits `connection` with each one made, and the test plays its server. */
export function memorySockets() {
  const hub = new EventEmitter();

  class MemorySocket {
    sent = [];
    isClosed = false;

    constructor(url, protocols) {
      Object.assign(this, { url: new URL(url), protocols });
      hub.emit('connection', this);
    }

    send = (data) => this.sent.push(JSON.parse(data));
    close = () => (this.isClosed = true);

    accept = () => this.onopen();
    push = (event) => this.onmessage?.({ data: JSON.stringify(event) });
    cut = () => this.onclose?.();
  }

  return { hub, MemorySocket };
}
