import { invalidInput, Refusal } from '../../http/refusal.js';

const MAX_MEGABYTES = 10;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const ENVELOPE_BYTES = 16 * 1024;

const createSizeError = () => new Refusal('reviews:photo_too_large', { values: { megabytes: MAX_MEGABYTES } });

async function readFilePart(request) {
  // The plugin's own size error is not thrown when the limit falls on a chunk boundary.
  const part = await request.file({ limits: { fileSize: MAX_BYTES, files: 1, fields: 0 }, throwFileSizeLimit: false });
  return { bytes: await part?.toBuffer(), isTruncated: part?.file.truncated };
}

/** The bytes of the one file in a multipart request. */
export async function readUpload(request) {
  if (request.headers['content-length'] > MAX_BYTES + ENVELOPE_BYTES) throw createSizeError();

  const { bytes, isTruncated } = await readFilePart(request).catch((error) => {
    throw invalidInput({ photo: error.message });
  });
  if (isTruncated) throw createSizeError();
  if (!bytes?.length) throw invalidInput({ photo: 'No file' });
  return bytes;
}
