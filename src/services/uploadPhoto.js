const UPLOAD_TIMEOUT_MS = 90_000;

/** Uploads the photo at `uri` and returns its url on the server. `onProgress` receives a value from 0 to 1. */
export async function uploadPhoto({ api, photoFiles }, uri, { key, signal, onProgress }) {
  onProgress(0);
  const form = new FormData();
  form.append('photo', await photoFiles.createFormPart(uri));
  const { url } = await api.post('/photos', form, {
    headers: { 'Idempotency-Key': key },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return url;
}
