import { PHOTO_SIDE } from '@kinbite/rules/reviews';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const UPLOAD_TIMEOUT_MS = 90_000;

/** Turns a picked image of any size or format into a JPEG that is quick to send, and gives its uri. */
export async function shrinkPhoto(photoFiles, { uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE) context.resize({ [width > height ? 'width' : 'height']: PHOTO_SIDE });
  const image = await context.renderAsync().finally(() => context.release());
  return photoFiles.save(image, { format: SaveFormat.JPEG, compress: 0.85 }).finally(() => image.release());
}

/** Sends a shrunk photo, and gives the url by which a review names it. `onProgress` gets a share from 0 to 1. */
export async function uploadPhoto({ api, photoFiles }, uri, { key, onProgress }) {
  onProgress(0);
  const form = new FormData();
  form.append('photo', await photoFiles.formPart(uri));
  const { url } = await api.post('/photos', form, {
    headers: { 'Idempotency-Key': key },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return url;
}
