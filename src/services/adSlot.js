/**
 * The AdSlot interface: a component that an entry point may hand to `createApp`. It takes `placement`, `'home'` or
 * `'map'`, and draws one banner as wide as its parent. A build that is handed none leaves no room for ads.
 */

const CARDS_PER_AD = 6;

export function withAdRows(cards) {
  return cards.flatMap((card, index) =>
    (index + 1) % CARDS_PER_AD ? card : [card, { id: `ad-${index}`, rowType: 'ad' }],
  );
}
