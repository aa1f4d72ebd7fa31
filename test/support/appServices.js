import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { openAccountData } from '../../src/services/accountData.js';
import { createApi } from '../../src/services/api.js';
import { createSession } from '../../src/services/session.js';
import { memoryStorage } from './memoryStorage.js';
import { plainPicture } from './reviews.js';

export const sendOverHttp = axios.getAdapter('http');

const photoFiles = {
  createFormPart: async () => new Blob([await plainPicture().jpeg().toBuffer()], { type: 'image/jpeg' }),
};

/**
 * Starts the app's services as `diner`, until the end of the test `context`. Pass an earlier launch's `storage` to
 * simulate a restart, and an axios `adapter` to inject network faults.
 */
export async function launchAppServices(
  context,
  { url },
  diner,
  { storage = memoryStorage(), adapter = sendOverHttp } = {},
) {
  const session = createSession(memoryStorage());
  await session.getState().begin(diner.session);
  const { api } = createApi({ apiUrl: url, session });
  const requestLog = [];
  api.defaults.proxy = false;
  api.defaults.adapter = (config) => {
    requestLog.push(`${config.method.toUpperCase()} ${config.url}`);
    return adapter(config);
  };

  const accountData = openAccountData({ storage, userId: diner.id, session, api, photoFiles, createKey: randomUUID });
  context.after(accountData.close);
  await Promise.all([accountData.restored, accountData.pediaRestored]);
  return { ...accountData, storage, session, api, requestLog };
}
