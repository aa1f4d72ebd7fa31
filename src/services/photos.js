import { PHOTO_SIDE } from '@kinbite/rules/reviews';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Turns a picked image of any size or format into a JPEG that is quick to send, and gives its uri. */
export async function shrinkPhoto(photoFiles, { uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE) context.resize({ [width > height ? 'width' : 'height']: PHOTO_SIDE });
  const image = await context.renderAsync().finally(() => context.release());
  return photoFiles.save(image, { format: SaveFormat.JPEG, compress: 0.85 }).finally(() => image.release());
}
