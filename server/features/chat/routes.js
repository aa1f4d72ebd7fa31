import { z } from 'zod';
import { pageOf, pageQuery, toPage } from '../../http/paging.js';
import { orNotFound } from '../../http/refusal.js';
import { withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { startDelivery } from './delivery.js';
import { findHistory, findRoom, markRead } from './queries.js';
import { sentMessageSchema, seqSchema, socketQuerySchema } from './schemas.js';
import { serveSocket } from './socket.js';

const CONNECTIONS = { name: 'connections', times: 60, minutes: 1 };

export default async function chatRoutes(app) {
  let delivery;
  app.addHook('onListen', async () => {
    delivery = startDelivery(app);
  });
  app.addHook('onClose', async () => delivery?.stop());

  app.get('/ws/chat', {
    websocket: true,
    config: { access: 'contributor' },
    schema: { summary: 'A table’s chat', querystring: socketQuerySchema, response: { 101: z.null() } },
    async preHandler({ diner, query }) {
      await app.spend(CONNECTIONS, diner.id);
      const { lastSeq } = orNotFound(await findRoom(app.db, query.requestId, diner.id));
      query.after = Math.min(query.after ?? lastSeq, lastSeq);
    },
    handler: (socket, request) => serveSocket(socket, request, delivery),
  });

  app.get('/mate-requests/:id/messages', {
    config: { access: 'contributor' },
    schema: {
      summary: 'A table’s messages, newest first',
      params: withId,
      querystring: pageQuery(seqSchema.min(1), { defaultLimit: 50 }),
      response: { 200: pageOf(sentMessageSchema) },
    },
    async handler({ diner, params, query }) {
      orNotFound(await findRoom(app.db, params.id, diner.id));
      const messages = await findHistory(app.db, { ...query, requestId: params.id, userId: diner.id });
      return toPage(messages, query.limit, ({ seq }) => seq);
    },
  });

  app.put('/mate-requests/:id/read', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Mark a table’s messages as read, up to a number',
      params: withId,
      body: z.object({ seq: seqSchema }),
      response: { 200: z.object({ id: z.string() }) },
    },
    handler: write({
      change: async (tx, { diner, params, body }) =>
        orNotFound(await markRead(tx, { requestId: params.id, userId: diner.id, seq: body.seq })),
    }),
  });
}
