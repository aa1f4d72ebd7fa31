import { useTranslation } from 'react-i18next';
import { useParts } from '../../utils/parts.js';
import { getBookableDateRange } from '../../utils/tableForm.js';

/** `value` is a YYYY-MM-DD date in the city's time zone, and `dates` the result of useCityDates. */
export default function MeetingDatePicker({ value, dates, onChange }) {
  const { t } = useTranslation();
  const { DatePicker } = useParts();
  const { min, max } = getBookableDateRange(dates.timeZone);

  return (
    <DatePicker
      mode="date"
      label={t('mates:date')}
      value={value}
      valueText={dates.formatDay(value)}
      // A restored draft can hold a past date, and a native picker would display `min` without updating `value`.
      min={value < min ? value : min}
      max={max}
      onChange={onChange}
    />
  );
}
