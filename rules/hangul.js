import { disassemble } from 'es-hangul';

export const hasSyllable = (text) => /[가-힣]/.test(text);

/** Whether folded text holds a consonant on its own, such as ㄱ. */
export const hasInitial = (folded) => /[\u1100-\u1112]/.test(folded);

/** Folded text with each syllable cut to its first consonant: 김밥 gives ㄱㅂ. */
export const initialsOf = (folded) => folded.replace(/[가-힣]/g, (syllable) => syllable.normalize('NFD')[0]);

/** A keyboard fuses some consonants as they are typed: ㅅㅌㅂㅅ comes out as ㅅㅌㅄ. */
export const unfuseConsonants = (typed) => typed.replace(/[ㄱ-ㅎ]/g, (consonant) => disassemble(consonant));

/** The keys that are pressed to write a text. */
export const keystrokesOf = (text) => disassemble(text);
