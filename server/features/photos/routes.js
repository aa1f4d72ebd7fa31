import multipart from '@fastify/multipart';
import { z } from 'zod';
import { orNotFound } from '../../http/refusal.js';
import { withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { photoUrl } from './address.js';
import { developPhoto } from './develop.js';
import { findVisiblePhoto, insertPhoto, isPhotoVisible, photoExists } from './queries.js';
import { readUpload } from './upload.js';

const UPLOADS = { name: 'photos', times: 100, minutes: 60 };

/** A client may keep a photo but must ask before each use, so one that is hidden is gone at once. */
async function sendPhoto({ server: { db }, params: { id }, headers }, reply, size) {
  const etag = `"${id}"`;
  reply.header('cache-control', 'private, no-cache');
  if (headers['if-none-match'] === etag && (await isPhotoVisible(db, id))) {
    return reply.status(304).headers({ etag }).send();
  }
  const jpeg = orNotFound(await findVisiblePhoto(db, id, size));
  return reply.type('image/jpeg').headers({ etag }).send(jpeg);
}

// An image tag carries no session. The address cannot be guessed, and only signed-in diners are told it.
const photoRoute = (size, summary) => ({
  config: { access: 'public' },
  schema: { summary, params: withId, produces: ['image/jpeg'], response: { 200: z.file() } },
  handler: (request, reply) => sendPhoto(request, reply, size),
});

export default async function photoRoutes(app) {
  await app.register(multipart);

  app.post('/photos', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Upload one JPEG, PNG or WebP photo, whose url a detailed review can then name',
      consumes: ['multipart/form-data'],
      response: { 201: z.object({ id: z.string(), url: z.string() }) },
    },
    handler: write({
      status: 201,
      limit: UPLOADS,
      prepare: async (request) => developPhoto(await readUpload(request)),
      change: (tx, { diner, now }, photo) => insertPhoto(tx, { ...photo, userId: diner.id, createdAt: now }),
      answer: async (tx, id) => (await photoExists(tx, id)) && { id, url: photoUrl(id) },
    }),
  });

  app.get('/photos/:id', photoRoute('image', 'A photo of a visible review'));
  app.get('/photos/:id/thumbnail', photoRoute('thumbnail', 'A photo’s square thumbnail'));
}
