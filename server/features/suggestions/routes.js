import { pageOf, pageQuery, toPage } from '../../http/paging.js';
import { instantSchema, withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { decide } from './decide.js';
import { findOpenSuggestions, findSuggestion } from './queries.js';
import { decisionSchema, newSuggestionSchema, suggestionSchema } from './schemas.js';
import { suggest } from './suggest.js';

export default async function suggestionRoutes(app) {
  app.post('/suggestions', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Suggest a missing place, or that one is closed, open again or wrongly described',
      body: newSuggestionSchema,
      response: { 201: suggestionSchema },
    },
    handler: write({ status: 201, change: suggest, answer: findSuggestion }),
  });

  app.get('/moderation/suggestions', {
    config: { access: 'moderator' },
    schema: {
      summary: 'The suggestions that wait for a decision, oldest first',
      querystring: pageQuery(withId.extend({ createdAt: instantSchema })),
      response: { 200: pageOf(suggestionSchema) },
    },
    handler: async ({ query }) =>
      toPage(await findOpenSuggestions(app.db, query), query.limit, ({ createdAt, id }) => ({ createdAt, id })),
  });

  app.patch('/moderation/suggestions/:id', {
    config: { access: 'moderator' },
    schema: {
      summary: 'Approve a suggestion, which applies it, or decline it',
      params: withId,
      body: decisionSchema,
      response: { 200: suggestionSchema },
    },
    handler: write({ change: decide, answer: findSuggestion }),
  });
}
