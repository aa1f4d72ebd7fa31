import { PHOTO_SIDE } from '@kinbite/rules/reviews';
import sharp from 'sharp';
import { Refusal } from '../../http/refusal.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;
const THUMBNAIL_SIDE = 360;

function refuseUnreadable(cause) {
  throw new Refusal('reviews:not_a_photo', { cause });
}

/** Makes an upright JPEG and its thumbnail. Both are encoded anew, so none of the upload's metadata is in them. */
export async function developPhoto(upload) {
  // This reads the header alone, however many pixels it promises.
  const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('reviews:too_many_pixels', { values: { megapixels: MAX_MEGAPIXELS } });
  }

  // Some cameras write files that draw a warning and decode well.
  const image = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseUnreadable);
  const thumbnail = await sharp(image).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer();
  return { image, thumbnail };
}
