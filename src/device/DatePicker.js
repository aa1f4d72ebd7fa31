import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Chip from '../components/Chip.js';
import { colors } from '../theme.js';

// The native picker takes a Date even in time mode. No time zone has a DST transition on this date.
const REFERENCE_DATE = '2024-01-15';

const MODES = {
  date: { format: 'YYYY-MM-DD', icon: 'calendar', parseValue: (day) => dayjs(day).toDate() },
  time: { format: 'HH:mm', icon: 'clock-outline', parseValue: (time) => dayjs(`${REFERENCE_DATE} ${time}`).toDate() },
};

/**
 * `value`, `min` and `max` are YYYY-MM-DD when `mode` is "date" and HH:mm when it is "time". They are wall-clock
 * values, so the device's time zone does not affect them. `valueText` is the localised form of `value`.
 */
export default function DatePicker({ mode, label, value, valueText, min, max, onChange }) {
  const { i18n } = useTranslation();
  const { format, icon, parseValue } = MODES[mode];
  const pickerProps = {
    mode,
    value: parseValue(value),
    minimumDate: min && parseValue(min),
    maximumDate: max && parseValue(max),
    onValueChange: (event, date) => onChange(dayjs(date).format(format)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        locale={i18n.language}
        accentColor={colors.navy}
        themeVariant="light"
      />
    );
  }
  return (
    <Chip
      role="button"
      icon={icon}
      label={valueText}
      aria-label={`${label}, ${valueText}`}
      textVariant="strong"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
