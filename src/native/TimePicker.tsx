import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { TimePickerProps } from '../services/platform/views';

/** Uses a day without a daylight saving change, on which every minute exists. */
function convertToDate(minuteOfDay: number): Date {
  return new Date(2026, 0, 15, 0, minuteOfDay);
}

function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

// The library's component would reset the dialog whenever a callback changes.
export function AndroidTimePicker({
  minuteOfDay,
  onChange,
  onClose,
}: TimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertToDate(minuteOfDay),
      is24Hour: uses24HourClock(),
      onValueChange(_event, date) {
        onChange(getMinuteOfDay(date));
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

export function IosTimePicker({
  minuteOfDay,
  colorScheme,
  onChange,
}: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant={colorScheme}
      value={convertToDate(minuteOfDay)}
      onValueChange={(_event, date) => onChange(getMinuteOfDay(date))}
    />
  );
}
