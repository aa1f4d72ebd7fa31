import { Directory, File, Paths } from 'expo-file-system';
import i18next from 'i18next';

// The system may purge the cache directory while a draft or a queued review still needs its photos.
const getPhotoDirectory = () => new Directory(Paths.document, 'review-photos');

// iOS changes the app container's path on an update, so only the file name of a stored uri is reliable.
const getPhotoFile = (uri) => new File(getPhotoDirectory(), Paths.basename(uri));

export const photoFiles = {
  /** Saves an expo-image-manipulator `image` to persistent storage and returns its uri. */
  async save(image, options) {
    const { uri: cacheUri } = await image.saveAsync(options);
    const file = getPhotoFile(cacheUri);
    getPhotoDirectory().create({ idempotent: true });
    await new File(cacheUri).move(file);
    return file.uri;
  },

  /** Returns the current location of a uri that `save` returned. */
  resolveUri: (uri) => getPhotoFile(uri).uri,

  async createFormPart(uri) {
    const file = getPhotoFile(uri);
    // React Native reports a missing file as a network error, which the outbox would retry forever.
    if (!file.exists) throw new Error(i18next.t('reviews:photos.unreadable'));
    return { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' };
  },

  /** Deletes each saved photo for which `predicate(fileName)` is true. */
  deleteWhere(predicate) {
    const directory = getPhotoDirectory();
    if (!directory.exists) return;
    for (const file of directory.list()) if (predicate(file.name)) file.delete();
  },
};
