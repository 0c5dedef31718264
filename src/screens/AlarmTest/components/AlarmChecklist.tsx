import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { Section } from '../../../components/Section';
import { useClock } from '../../../hooks/useClock';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { isDevice } from '../../../types/device';
import { TestedAlarmRow } from './TestedAlarmRow';
import { TestProgress } from './TestProgress';
import { TestWarnings } from './TestWarnings';
import type { ServerProps } from '../../../navigation/withServer';

/** Starts the test once, and ends it when its screen loses the focus. */
export const AlarmChecklist = observer(function AlarmChecklist({
  server,
}: ServerProps) {
  const { alarmTest, services, keepAwake } = useStores();
  const navigation = useNavigation();
  const clock = useClock();
  const alarms = alarmTest.getAlarms(server.id);
  const test = alarmTest.runningTest;
  const isRunning = test !== null;
  const pressGuard = usePressGuard(isRunning);

  useEffect(() => alarmTest.startTest(server.id), [alarmTest, server.id]);
  useFocusEffect(useCallback(() => () => alarmTest.endTest(), [alarmTest]));
  // The test ends when the screen turns off, while the player is at the game.
  useEffect(() => {
    if (isRunning) {
      services.system.setKeepAwake(true);
      return () => services.system.setKeepAwake(keepAwake.isActive);
    }
  }, [isRunning, services, keepAwake]);

  return (
    <>
      <TestProgress
        progress={alarmTest.getProgress(server.id)}
        remainingMs={
          test && test.endsAt - Math.max(clock.currentTime, test.startedAt)
        }
      />
      <TestWarnings server={server} clock={clock} />
      <Section title="Your alarms">
        <ListCard>
          {alarms.map((alarm) => (
            <TestedAlarmRow key={alarm.id} alarm={alarm} clock={clock} />
          ))}
        </ListCard>
      </Section>
      {isRunning && !alarms.every(isDevice) && (
        <Hint text="Alarms that are listed by title count as one if they share it, so the second rings as a raid. Give each its own title in the game." />
      )}
      {isRunning && (
        <Hint text="An alarm that isn't listed rings as a raid. Stay on this screen: leaving it ends the test." />
      )}
      <View style={[styles.actions, pressGuard]}>
        {!isRunning && (
          <Button
            label="Start the test"
            variant="secondary"
            disabled={alarmTest.hasActiveRaid(server.id)}
            onPress={() => alarmTest.startTest(server.id)}
          />
        )}
        <Button
          label={isRunning ? 'End the test' : 'Done'}
          onPress={navigation.goBack}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: 'auto' },
});
