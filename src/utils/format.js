import i18next from 'i18next';

/** Joins the facts that are known: "Korean · Cordón · 450 m". */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

export function formatDistance(metres) {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000
    ? i18next.t('common:distance.metres', { metres: rounded })
    : i18next.t('common:distance.kilometres', { kilometres: Math.round(metres / 100) / 10 });
}
