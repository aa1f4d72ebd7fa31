import { relearn } from '@kinbite/server/features/taste/relearn.js';
import { lockDiner } from '@kinbite/server/http/write.js';
import sharp from 'sharp';
import sql from 'sql-template-tag';

export const hideReview = ({ db }, { id, author }) =>
  db.transaction(async (tx) => {
    await lockDiner(tx, author.id);
    await tx.run(sql`UPDATE reviews SET status = 'hidden' WHERE id = ${id}`);
    await relearn(tx, author.id);
  });

export const plainPicture = (width = 80, height = 60, background = 'tomato') =>
  sharp({ create: { width, height, channels: 3, background } });

export function photoForm(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'lunch.jpg');
  return form;
}

/** Uploads a small photo and returns its url. */
export async function uploadPhoto(diner) {
  const { url } = await diner.post('/photos', photoForm(await plainPicture().jpeg().toBuffer()));
  return url;
}
