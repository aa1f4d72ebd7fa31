import { PHOTO_SIDE } from '@kinbite/rules/reviews';
import sharp from 'sharp';
import { Refusal } from '../../http/refusal.js';

const MAX_MEGAPIXELS = 50;
const THUMBNAIL_SIDE = 360;

// Reading the header of an SVG parses all of it, which takes hundreds of megabytes. This applies to the whole process.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
// Every upload is different, so the operation cache would only hold memory.
sharp.cache(false);

function refuseUnreadable(cause) {
  throw new Refusal('reviews:not_a_photo', { cause });
}

/** Makes an upright JPEG and its thumbnail. Both are encoded anew, so none of the upload's metadata is in them. */
export async function developPhoto(upload) {
  // This reads the header alone, however many pixels it promises.
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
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
