import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { formatCalendarDate } from '../../utils/dates';
import { colors } from '../../utils/theme';
import { Button } from './Button';

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`. In a browser it is empty while the typed date is incomplete. */
  value: string;
  onChange: (value: string) => void;
}

export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  const { i18n } = useTranslation();
  const pickerProps = {
    mode: 'date',
    value: parseISO(value),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(formatISO(date, { representation: 'date' })),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant="light"
      />
    );
  }
  const dateText = formatCalendarDate(value);
  return (
    <Button
      aria-label={`${label}, ${dateText}`}
      label={dateText}
      icon="calendar-outline"
      variant="tint"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
