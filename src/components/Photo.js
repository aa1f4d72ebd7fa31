import { Image } from 'expo-image';
import { useParts } from '../utils/parts.js';

/** `photo` is `{ url }`, its path on the server, or `{ uri }`, a file on the phone. It is cropped unless `whole`. */
export default function Photo({ photo, whole, label = '', ...props }) {
  const { apiUrl, photoFiles } = useParts();
  const uri = photo.uri ? photoFiles.resolveUri(photo.uri) : `${apiUrl}${photo.url}${whole ? '' : '/thumbnail'}`;

  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit={whole ? 'contain' : 'cover'}
      accessibilityLabel={label}
      {...props}
    />
  );
}
