import { SCALE } from '@kinbite/rules/match';
import { colors } from '../theme.js';

export const SCORES = Array.from({ length: SCALE.max - SCALE.min + 1 }, (_, index) => SCALE.min + index);

export function starLook(score, value) {
  return score <= Math.round(value)
    ? { icon: 'star', color: colors.gold }
    : { icon: 'star-outline', color: colors.outline };
}
