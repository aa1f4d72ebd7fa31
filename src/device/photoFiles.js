export const photoFiles = {
  /** Writes out an image of expo-image-manipulator, and gives its uri. */
  save: async (image, options) => (await image.saveAsync(options)).uri,
  /** What FormData takes to send that JPEG. */
  formPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
