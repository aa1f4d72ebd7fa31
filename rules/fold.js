// Letters whose accent Unicode does not take apart.
const PLAIN_LETTERS = { đ: 'd', ð: 'd', ø: 'o', ł: 'l', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const FUSED_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ASCII_AND_HANGUL = /^[ -~가-힣]*$/;

function inPlainLetters(text) {
  // Taking Hangul apart and joining it again changes nothing, and is most of the cost.
  if (ASCII_AND_HANGUL.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(FUSED_LETTER, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC');
}

/** The form in which names are compared: lower case, no accents, and one space for each `gap` between words. */
export function fold(text, { gap = /[^\p{L}\p{N}\p{M}]+/gu } = {}) {
  return inPlainLetters(text).replace(/['’]/g, '').replace(gap, ' ').trim();
}
