import { NOTE_LENGTH, SEATS } from '@kinbite/rules/mates';
import { cityInstant } from '@kinbite/rules/cityTime';
import { useTranslation } from 'react-i18next';
import Card from '../components/Card.js';
import MeetingDatePicker from '../components/mates/MeetingDatePicker.js';
import Row from '../components/Row.js';
import Segmented from '../components/Segmented.js';
import Text from '../components/Text.js';
import { useCityDates } from '../hooks/useCityDates.js';
import { useParts } from '../utils/parts.js';
import FormField from './components/FormField.js';
import FormText from './components/FormText.js';
import PlacePicker from './components/PlacePicker.js';

const SEAT_OPTIONS = Array.from({ length: SEATS.max }, (_, index) => ({ value: index + 1, label: String(index + 1) }));

/** The fields of `createTableFormSchema`. */
export default function TableForm({ form, cityName, isPlaceReadOnly }) {
  const { t } = useTranslation();

  return (
    <>
      <Card title={t('mates:form.where')}>
        <FormField form={form} name="restaurantId" as={PlacePicker} readOnly={isPlaceReadOnly} />
      </Card>
      <Card title={t('mates:form.when')}>
        <FormField form={form} name="meetAt" as={MeetingTimeInput} />
        <Text variant="caption">{t('mates:form.zone', { city: cityName })}</Text>
      </Card>
      <Card title={t('mates:form.seats')}>
        <FormField
          form={form}
          name="seats"
          as={Segmented}
          role="radiogroup"
          label={t('mates:form.seats')}
          options={SEAT_OPTIONS}
        />
      </Card>
      <Card title={t('mates:form.note')}>
        <FormText
          hideLabel
          multiline
          form={form}
          name="note"
          label={t('mates:form.note')}
          placeholder={t('mates:form.notePlaceholder')}
          hint={t('mates:form.noteHint')}
          limit={NOTE_LENGTH.max}
        />
      </Card>
    </>
  );
}

/** `value` is the city's wall-clock time, such as "2027-01-08 20:30". */
function MeetingTimeInput({ value, onChange }) {
  const { t } = useTranslation();
  const { DatePicker } = useParts();
  const dates = useCityDates();
  const [date, time] = value.split(' ');

  return (
    <Row wrap>
      <MeetingDatePicker value={date} dates={dates} onChange={(newDate) => onChange(`${newDate} ${time}`)} />
      <DatePicker
        mode="time"
        label={t('mates:time')}
        value={time}
        valueText={dates.formatTime(cityInstant(value, dates.timeZone))}
        onChange={(newTime) => onChange(`${date} ${newTime}`)}
      />
    </Row>
  );
}
