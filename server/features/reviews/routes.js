import { REVIEW_KINDS } from '@kinbite/rules/reviews';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../http/paging.js';
import { instantSchema, withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { listReviews } from './list.js';
import { postReview } from './post.js';
import { findReview } from './queries.js';
import { newReviewSchema, ownReviewSchema, publicReviewSchema } from './schemas.js';

const positionSchema = withId.extend({ gap: z.int().min(0).max(12), createdAt: instantSchema });

export default async function reviewRoutes(app) {
  app.get('/restaurants/:id/reviews', {
    config: { access: 'onboarded' },
    schema: {
      summary: 'A place’s reviews of one kind, similar taste first',
      params: withId,
      querystring: pageQuery(positionSchema).extend({ kind: z.enum(REVIEW_KINDS).default('quick') }),
      response: { 200: pageOf(publicReviewSchema) },
    },
    handler: (request) => listReviews(app.db, request),
  });

  app.post('/reviews', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Post a review and record its visit',
      body: newReviewSchema,
      response: { 201: ownReviewSchema },
    },
    handler: write({ status: 201, change: postReview, answer: findReview }),
  });
}
