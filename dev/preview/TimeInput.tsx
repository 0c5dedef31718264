import { MINUTE_MS } from '../../src/utils/durations';
import { formatMinuteOfDay } from '../../src/utils/formatTime';
import type { TimePickerProps } from '../../src/services/platform/views';

export function TimeInput({
  minuteOfDay,
  colorScheme,
  onChange,
}: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label="Time"
      className="time-input"
      style={{ colorScheme }}
      defaultValue={formatMinuteOfDay(minuteOfDay, { uses24HourClock: true })}
      onChange={({ target }) =>
        target.value && onChange(target.valueAsNumber / MINUTE_MS)
      }
    />
  );
}
