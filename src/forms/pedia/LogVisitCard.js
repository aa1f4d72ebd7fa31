import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { useLogVisit, useVisits } from '../../hooks/useVisits.js';

/** The diner's visits to `place`, with "I ate here" until one is logged for today. */
export default function LogVisitCard({ place }) {
  const { t } = useTranslation();
  const { dayOf, formatDay } = useCityDates();
  const logVisit = useLogVisit();
  const visits = useVisits().visits.filter((visit) => visit.restaurant.id === place.id);
  const lastDay = visits[0]?.visitedOn;
  const isLoggedToday = lastDay === dayOf(Date.now());

  return (
    <Card>
      <ListRow
        icon={isLoggedToday ? 'check-circle-outline' : 'book-open-variant'}
        label={lastDay ? t('pedia:log.visitCount', { count: visits.length }) : t('pedia:log.none')}
        detail={lastDay && t('pedia:log.last', { day: formatDay(lastDay) })}
        trailing={
          !isLoggedToday && (
            <Button variant="outline" label={t('pedia:log.action')} onPress={() => logVisit.mutate(place)} />
          )
        }
      />
    </Card>
  );
}
