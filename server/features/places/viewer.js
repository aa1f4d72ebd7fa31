import { byCategory } from '@kinbite/rules/categories';
import { BOOST_DAYS, boostedWeight } from '@kinbite/rules/learning';
import dayjs from 'dayjs';
import { countActivity } from './queries.js';

/** The diner as places are scored for them: `weights` are their learned ones plus the boost of recent activity. */
export async function loadViewer(db, { diner, now, t }) {
  const since = dayjs(now).subtract(BOOST_DAYS * 24, 'hour');
  const events = await countActivity(db, diner.id, since.toDate());
  const weights = byCategory((category) => boostedWeight(diner.profile.weights[category], events[category] ?? 0));
  return { id: diner.id, profile: diner.profile, weights, t };
}
