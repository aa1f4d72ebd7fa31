import { invalidInput, Refusal } from '../../http/refusal.js';

const MAX_MEGABYTES = 10;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const ENVELOPE_BYTES = 16 * 1024;

const tooHeavy = () => new Refusal('reviews:photo_too_large', { values: { megabytes: MAX_MEGABYTES } });

async function readFile(request) {
  const file = await request.file({ limits: { fileSize: MAX_BYTES, files: 1, fields: 0 } });
  return file?.toBuffer();
}

/** The bytes of the one file in a multipart request. */
export async function readUpload(request) {
  if (request.headers['content-length'] > MAX_BYTES + ENVELOPE_BYTES) throw tooHeavy();
  const bytes = await readFile(request).catch((error) => {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooHeavy() : invalidInput({ photo: error.message });
  });
  if (!bytes?.length) throw invalidInput({ photo: 'No file' });
  return bytes;
}
