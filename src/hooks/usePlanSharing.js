import { cityClock } from '@kinbite/rules/cityTime';
import { useTranslation } from 'react-i18next';
import { useParts } from '../utils/parts.js';
import { getOtherMembers } from '../utils/tables.js';
import { showToast } from '../utils/toast.js';
import { useCityDates } from './useCityDates.js';
import { useServices } from './useServices.js';
import { useUserId } from './useSession.js';

/** Exports `table` through the share sheet, as text or as an iCalendar file. */
export function usePlanSharing(table) {
  const { t } = useTranslation();
  const { share } = useParts();
  const { api } = useServices();
  const { timeZone } = useCityDates();
  const userId = useUserId();
  const showError = () => showToast(t('safety:plan.failed'), 'error');

  function sharePlan() {
    const { name, address, area } = table.restaurant;
    const nicknames = getOtherMembers(table, userId).map(({ nickname }) => nickname);
    const planText = t('safety:plan.text', {
      place: [name, address, area].filter(Boolean).join(', '),
      // An absolute date, because the recipient may read the text on a later day.
      time: cityClock(table.meetAt, timeZone).format(t('safety:plan.timeFormat')),
      mates: nicknames.join(', '),
    });
    share.text(planText).catch(showError);
  }

  function shareCalendarFile() {
    api
      .get(`/mate-requests/${table.id}/calendar`)
      .then((contents) => share.file({ name: 'kinbite-meal.ics', type: 'text/calendar', contents }))
      .catch(showError);
  }

  return { sharePlan, shareCalendarFile };
}
