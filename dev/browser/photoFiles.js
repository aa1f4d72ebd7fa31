// Drafts and queued reviews share localStorage's quota of about 5 MB.
const JPEG_QUALITY = 0.5;

/** A photo is a data URL inside its draft or queued review, so it survives a reload and leaves no file to delete. */
export const photoFiles = {
  async save(image, options) {
    const { base64 } = await image.saveAsync({ ...options, compress: JPEG_QUALITY, base64: true });
    return `data:image/jpeg;base64,${base64}`;
  },
  resolveUri: (uri) => uri,
  // `fetch(uri)` fails when a reload aborts it, and the outbox would treat the photo as missing.
  createFormPart(uri) {
    const bytes = Uint8Array.from(atob(uri.split(',')[1]), (character) => character.charCodeAt(0));
    return new Blob([bytes], { type: 'image/jpeg' });
  },
  deleteWhere() {},
};
