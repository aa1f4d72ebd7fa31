import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from '@kinbite/server/setupError.js';

/** Returns the port if it is free, or any free port for 0. */
export async function freePort(port = 0) {
  const probe = createServer().listen(port);
  await once(probe, 'listening');
  const found = probe.address().port;
  await once(probe.close(), 'close');
  return found;
}

export function portFromSetting(name, usualPort) {
  const port = process.env[name] || usualPort;
  return freePort(Number(port)).catch(({ code }) => {
    throw new SetupError(`Port ${port} is ${code === 'EADDRINUSE' ? 'taken' : 'not usable'}. Set ${name} to another.`);
  });
}
