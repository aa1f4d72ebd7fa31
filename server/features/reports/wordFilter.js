import { phraseFinder } from '@kinbite/rules/phraseFinder';
import naughtyWords from 'naughty-words';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const words = (text) => text.trim().split(/\s+/);

// These only look like English swearing. "Rape" is Spanish for monkfish.
const LOOKALIKES = words(`
  analiz assort chinkiang cumin cumpl cumquat fagiol fukuoka negro pissaladi rape retardo shiitake`);
// Listed, but part of everyday words or at home in a review: a concha is a bun, and 미친 맛 is high praise.
const TABLE_TALK = words(`
  concha cono infierno maciza martillo pinche pis trio 고자 노모 망가 미친 보지 애자 야사 에로 유모 자지 호로`);

const { blacklistedTerms, whitelistedTerms } = englishDataset.build();

// Sees through spellings such as "sh1t", but knows English alone.
const english = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...LOOKALIKES],
});

const findKoreanOrSpanish = phraseFinder([
  ...TABLE_TALK.map((word) => [word, null]),
  ...[...naughtyWords.ko, ...naughtyWords.es].map((word) => [word, word]),
]);

export const isOffensive = (text) => english.hasMatch(text) || findKoreanOrSpanish(text).length > 0;
