import { useRef, useState } from 'react';
import { uploadPhoto } from '../services/photos.js';
import { useParts } from '../utils/parts.js';
import { useServices } from './useServices.js';
import { useWrite } from './useWrite.js';

/** `send` posts a review, or edits the one that `reviewId` names. `progress` is each photo's upload, by its uri. */
export function useSendReview() {
  const { api } = useServices();
  const { photoFiles } = useParts();
  const write = useWrite((request) => request, { quiet: true });
  const [progress, setProgress] = useState({});
  const uploaded = useRef({});

  async function urlOf({ url, uri }) {
    const onProgress = (share) => setProgress((shares) => ({ ...shares, [uri]: share }));
    return url ?? (uploaded.current[uri] ??= await uploadPhoto({ api, photoFiles }, uri, { onProgress }));
  }

  async function send({ place, kind, reviewId, values: { photos, ...values } }) {
    const data = { ...values, photoUrls: photos && (await Promise.all(photos.map(urlOf))) };
    await write.mutateAsync(
      reviewId
        ? { method: 'PATCH', url: `/reviews/${reviewId}`, data }
        : { url: '/reviews', data: { ...data, kind, restaurantId: place.id } },
    );
  }

  return { send, progress };
}
