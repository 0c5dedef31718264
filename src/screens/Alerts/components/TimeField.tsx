import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SIZE, SPACING } from '../../../theme';
import { formatMinuteOfDay } from '../../../utils/formatTime';

interface TimeFieldProps {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeField({ label, minuteOfDay, onChange }: TimeFieldProps) {
  const { TimePicker } = useStores().services;
  const { colors, colorScheme } = useTheme();
  const time = formatMinuteOfDay(minuteOfDay, useClock());
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  // Android's dialog would cover the Raid screen.
  const isFocused = useIsFocused();
  const picker = isOpen && isFocused && (
    <TimePicker
      minuteOfDay={minuteOfDay}
      colorScheme={colorScheme}
      onChange={onChange}
      onClose={closePicker}
    />
  );
  return (
    <>
      <Touchable
        aria-label={`${label} ${time}`}
        onPress={() => setIsOpen(true)}
        style={[
          styles.field,
          { backgroundColor: colors.background, borderColor: colors.border },
        ]}
      >
        <Typography variant="caption" color="textSecondary">
          {label}
        </Typography>
        <Typography variant="subheading">{time}</Typography>
      </Touchable>
      {Platform.OS === 'android' ? (
        picker
      ) : (
        <BottomSheet onClose={closePicker}>
          {isOpen && (
            <>
              <Typography role="heading" variant="heading">
                Quiet hours {label.toLowerCase()}
              </Typography>
              {picker}
              <Button label="Done" onPress={closePicker} />
            </>
          )}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
});
