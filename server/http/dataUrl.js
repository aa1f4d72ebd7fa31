export const jpegDataUrl = (bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`;
