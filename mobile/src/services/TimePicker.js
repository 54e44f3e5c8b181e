import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { Chip } from '../components/ui';
import { useLocale } from '../i18n/LocaleProvider';
import { buildWeekDate } from '../lib/openingHours';
import { useTheme } from '../theme';

/** @param {{label: string, time: string, onChange: (time: string) => void}} props Times are HH:MM. */
export function TimePicker({ label, time, onChange }) {
  const { formatTime } = useLocale();
  const { colors, scheme } = useTheme();
  const [{ uses24hourClock }] = useCalendars();
  const pickerProps = {
    mode: 'time',
    value: buildWeekDate({ time }),
    onValueChange: (_event, date) => onChange(lightFormat(date, 'HH:mm')),
  };

  if (Platform.OS === 'android') {
    const timeText = formatTime(pickerProps.value);
    return (
      <Chip
        role="button"
        aria-label={`${label}, ${timeText}`}
        label={timeText}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24hourClock })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primary}
      themeVariant={scheme}
    />
  );
}
