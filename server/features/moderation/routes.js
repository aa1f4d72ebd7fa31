import { reasonSchema } from '@kinbite/rules/reports';
import { z } from 'zod';
import { jpegDataUrl } from '../../http/dataUrl.js';
import { pageOf, pageQuery, toPage } from '../../http/paging.js';
import { idSchema, instantSchema, withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { targetSchema } from '../reports/schemas.js';
import { ban, dismiss, hide, undo } from './actions.js';
import { findAction, findActions, findCases } from './queueQueries.js';
import { actionNameSchema, actionSchema, caseSchema } from './schemas.js';

const config = { access: 'moderator' };
const positionSchema = withId.extend({ at: instantSchema });
const withReason = { reason: reasonSchema.optional() };

const action = (change, schema) => ({
  config,
  schema: { ...schema, response: { 201: actionSchema } },
  handler: write({ status: 201, change, answer: findAction }),
});

// Inline, since a photo that is hidden or deleted has no address.
const withPhotos = ({ thumbnails, ...found }) => ({
  ...found,
  photos: thumbnails.map(jpegDataUrl),
});

export default async function moderationRoutes(app) {
  app.get('/moderation/reports', {
    config,
    schema: {
      summary: 'Open reports grouped by target, oldest first, with the content in context',
      querystring: pageQuery(positionSchema, { defaultLimit: 10 }),
      response: { 200: pageOf(caseSchema) },
    },
    async handler({ query }) {
      const cases = (await findCases(app.db, query)).map(withPhotos);
      return toPage(cases, query.limit, ({ reportedAt, targetId }) => ({ at: reportedAt, id: targetId }));
    },
  });

  app.get('/moderation/actions', {
    config,
    schema: {
      summary: 'What moderators have done, newest first',
      querystring: pageQuery(positionSchema).extend({ action: actionNameSchema.optional() }),
      response: { 200: pageOf(actionSchema) },
    },
    handler: async ({ query }) =>
      toPage(await findActions(app.db, query), query.limit, ({ createdAt, id }) => ({ at: createdAt, id })),
  });

  app.post(
    '/moderation/hides',
    action(hide, { summary: 'Hide a review, request, message or nickname', body: targetSchema.extend(withReason) }),
  );

  app.post(
    '/moderation/bans',
    action(ban, { summary: 'Ban a diner', body: z.object({ userId: idSchema, reason: reasonSchema }) }),
  );

  app.post(
    '/moderation/dismissals',
    action(dismiss, { summary: 'Close a target’s reports and leave it be', body: targetSchema.extend(withReason) }),
  );

  app.post(
    '/moderation/actions/:id/undo',
    action(undo, {
      summary: 'Take an action back and reopen its reports',
      params: withId,
      body: z.object(withReason).nullish(),
    }),
  );
}
