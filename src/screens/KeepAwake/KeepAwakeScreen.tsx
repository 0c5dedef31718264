import { observer } from 'mobx-react-lite';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen, ScrollContent } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useClock } from '../../hooks/useClock';
import { useReadiness } from '../../hooks/useReadiness';
import { useStores } from '../../hooks/useStores';
import { VERDICTS } from '../../stores/readiness/getReadiness';
import { SPACING, STRONG_TONE_COLORS, ThemeContext, THEMES } from '../../theme';
import { SECOND_MS } from '../../utils/durations';
import { formatTimeOfDay } from '../../utils/formatTime';
import { STATUS_APPEARANCES } from '../Readiness/statusAppearances';
import { AmbientSoundControls } from './components/AmbientSoundControls';
import type { ScreenProps } from '../../navigation/routes';
import type { PhoneStore } from '../../stores/session/PhoneStore';

function getInstruction(phone: PhoneStore): string {
  if (phone.canAlertInBackground) {
    return 'Leave your phone on its charger. Raids also ring when it is locked.';
  }
  return phone.ambientStatus === 'playing'
    ? 'You can lock your phone. Breachbell listens for as long as the sleep sound plays.'
    : 'Leave your phone on its charger with this screen open. To lock it, play a sleep sound.';
}

export const KeepAwakeScreen = observer(function KeepAwakeScreen({
  navigation,
}: ScreenProps<'KeepAwake'>) {
  const { keepAwake, phone } = useStores();
  const clock = useClock(SECOND_MS);
  const { readinessStatus: status, worstCheck, problemCount } = useReadiness();
  const { tone, verdictIcon } = STATUS_APPEARANCES[status];
  const color =
    STRONG_TONE_COLORS[tone === 'danger' ? 'warning' : tone].foreground;

  useLayoutEffect(() => {
    keepAwake.setActive(true);
    // On an iPhone, only the Exit button ends it: alarms depend on it there.
    return () => {
      if (phone.canAlertInBackground) {
        keepAwake.setActive(false);
      }
    };
  }, [keepAwake, phone]);

  function exitScreen(): void {
    keepAwake.setActive(false);
    navigation.goBack();
  }

  return (
    <ThemeContext value={THEMES.keepAwake}>
      <Screen hasGradient={false}>
        <ScrollContent>
          <View style={styles.status}>
            <Typography
              variant="display"
              allowFontScaling={false}
              style={styles.time}
            >
              {formatTimeOfDay(clock.currentTime, clock)}
            </Typography>
            <Icon name={verdictIcon} size={28} color={color} />
            <Typography variant="subheading" color={color} align="center">
              {VERDICTS[status]}
            </Typography>
            {status !== 'passed' && (
              <Typography color="textSecondary" align="center">
                {worstCheck?.detail}
              </Typography>
            )}
            {problemCount === 0 && (
              <Typography color="textSecondary" align="center">
                {getInstruction(phone)}
              </Typography>
            )}
          </View>
          {!phone.canAlertInBackground && <AmbientSoundControls />}
          <Button
            label="Exit Bedside mode"
            variant="secondary"
            onPress={exitScreen}
          />
        </ScrollContent>
      </Screen>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
  },
  time: { fontSize: 64, lineHeight: 88 },
});
