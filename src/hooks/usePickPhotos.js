import { MAX_PHOTOS } from '@kinbite/rules/reviews';
import { useMutation } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { shrinkPhoto } from '../services/photos.js';
import { useParts } from '../utils/parts.js';
import { showToast } from '../utils/toast.js';

/** `mutate()` opens the photo library and adds what the diner picks to `photos`, each as soon as it is shrunk. */
export function usePickPhotos(photos, onChange) {
  const { t } = useTranslation();
  const { photoFiles } = useParts();

  async function pick() {
    const room = MAX_PHOTOS - photos.length;
    const { canceled, assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: room,
    });
    if (canceled) return;
    // Not every picker keeps to the limit.
    if (assets.length > room) showToast(t('reviews:photos.tooMany', { max: MAX_PHOTOS }), 'warning');

    const added = [];
    for (const asset of assets.slice(0, room)) {
      added.push({ uri: await shrinkPhoto(photoFiles, asset) });
      onChange([...photos, ...added]);
    }
  }

  return useMutation({ mutationFn: pick, onError: () => showToast(t('reviews:photos.unreadable'), 'error') });
}
