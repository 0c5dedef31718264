import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen, ScrollContent } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useClock } from '../../hooks/useClock';
import { useReadiness } from '../../hooks/useReadiness';
import { useStores } from '../../hooks/useStores';
import { VERDICTS } from '../../stores/readiness/getReadiness';
import { SPACING, ThemeContext, THEMES } from '../../theme';
import { SECOND_MS } from '../../utils/durations';
import { formatTimeOfDay } from '../../utils/formatTime';
import { STATUS_APPEARANCES } from '../Readiness/statusAppearances';
import type { ScreenProps } from '../../navigation/routes';

export const KeepAwakeScreen = observer(function KeepAwakeScreen({
  navigation,
}: ScreenProps<'KeepAwake'>) {
  const { system } = useStores().services;
  const clock = useClock(SECOND_MS);
  const { readinessStatus, worstCheck } = useReadiness();
  // This screen keeps the app in the foreground.
  const status =
    readinessStatus === 'foregroundOnly' ? 'passed' : readinessStatus;
  const color = status === 'passed' ? 'success' : 'warning';

  useEffect(() => {
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  }, [system]);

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
            <Icon
              name={STATUS_APPEARANCES[status].verdictIcon}
              size={28}
              color={color}
            />
            <Typography variant="subheading" color={color} align="center">
              {VERDICTS[status]}
            </Typography>
            {status !== 'passed' && (
              <Typography color="textSecondary" align="center">
                {worstCheck?.detail}
              </Typography>
            )}
          </View>
          <Typography variant="caption" color="textSecondary" align="center">
            Leave your phone on its charger with this screen open.
          </Typography>
          <Button
            label="Exit Bedside mode"
            variant="secondary"
            onPress={navigation.goBack}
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
  },
  time: { fontSize: 64, lineHeight: 88 },
});
