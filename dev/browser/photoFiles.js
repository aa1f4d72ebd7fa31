export const photoFiles = {
  // A data address outlasts a reload, as a file on a phone would. A blob's does not.
  async save(image, options) {
    const { base64 } = await image.saveAsync({ ...options, base64: true });
    return `data:image/jpeg;base64,${base64}`;
  },
  formPart: async (uri) => (await fetch(uri)).blob(),
};
