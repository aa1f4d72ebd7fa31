import { REVIEW_KINDS, REVIEW_SORTS } from '@kinbite/rules/reviews';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../http/paging.js';
import { withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { comparePosts } from './compare.js';
import { deleteReview, editReview, findOwnReview } from './edit.js';
import { answerWithLikes, likeReview, unlikeReview } from './likes.js';
import { listReviews } from './list.js';
import { postReview } from './post.js';
import { findReview } from './queries.js';
import {
  comparisonSchema,
  likesSchema,
  newReviewSchema,
  ownReviewSchema,
  publicReviewSchema,
  reviewChangesSchema,
} from './schemas.js';

export default async function reviewRoutes(app) {
  app.get('/restaurants/:id/reviews', {
    config: { access: 'onboarded' },
    schema: {
      summary: 'A place’s reviews, of one kind or both: similar taste first, or most liked',
      params: withId,
      querystring: pageQuery(z.base64url().min(1)).extend({
        kind: z.enum(REVIEW_KINDS).optional(),
        sort: z.enum(REVIEW_SORTS).default('similar'),
      }),
      response: { 200: pageOf(publicReviewSchema) },
    },
    handler: (request) => listReviews(app, request),
  });

  app.get('/restaurants/:id/compare', {
    config: { access: 'onboarded' },
    schema: {
      summary: 'Compare posts: what everyone said of a place, beside diners of a like taste',
      params: withId,
      response: { 200: comparisonSchema },
    },
    handler: (request) => comparePosts(app.db, request),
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

  app.get('/reviews/:id', {
    config: { access: 'signedIn' },
    schema: { summary: 'One of the diner’s own reviews', params: withId, response: { 200: ownReviewSchema } },
    handler: (request) => findOwnReview(app.db, request),
  });

  app.patch('/reviews/:id', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Edit one’s own review',
      params: withId,
      body: reviewChangesSchema,
      response: { 200: ownReviewSchema },
    },
    handler: write({ change: editReview, answer: findReview }),
  });

  app.delete('/reviews/:id', {
    config: { access: 'signedIn' },
    schema: { summary: 'Delete one’s own review and keep its visit', params: withId, response: { 200: withId } },
    handler: write({ change: deleteReview }),
  });

  app.put('/reviews/:id/like', {
    config: { access: 'contributor' },
    schema: { summary: 'Like a review', params: withId, body: z.object({}).nullish(), response: { 200: likesSchema } },
    handler: write({ change: likeReview, answer: answerWithLikes }),
  });

  app.delete('/reviews/:id/like', {
    config: { access: 'contributor' },
    schema: { summary: 'Take a like back', params: withId, response: { 200: likesSchema } },
    handler: write({ change: unlikeReview, answer: answerWithLikes }),
  });
}
