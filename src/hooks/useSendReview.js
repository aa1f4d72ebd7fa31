import { buildCreateReview, buildEditReview } from '../services/writes.js';
import { useCityDates } from './useCityDates.js';
import { useQueuedWrite } from './useOutbox.js';
import { useGetTodaysVisit } from './useVisits.js';

/** Returns `sendReview`, which edits the review of `visit` if it has one, and otherwise posts a review of `place`. */
export function useSendReview() {
  const { dayOf } = useCityDates();
  const getTodaysVisit = useGetTodaysVisit();

  function buildWrite({ place, visit, ...submission }) {
    if (visit?.review) return buildEditReview(visit, submission);
    const writtenAt = new Date().toISOString();
    return buildCreateReview(visit ?? getTodaysVisit(place), { ...submission, writtenAt, writtenOn: dayOf(writtenAt) });
  }

  return useQueuedWrite(buildWrite, { quiet: true }).mutateAsync;
}
