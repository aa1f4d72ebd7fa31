/** The two weights that the map's labels are set in. Glyph files are named after them. */
export const MAP_FONTS = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' };

/** MapLibre draws Hangul syllables and Chinese characters with the phone's own font, so they need no glyph file. */
export const isDrawnByPhone = (letter) => /[\u4e00-\u9fff\uac00-\ud7af]/.test(letter);
