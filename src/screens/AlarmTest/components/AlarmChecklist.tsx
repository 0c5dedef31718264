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
import { describeProgress } from '../describeProgress';
import { TestedAlarmRow } from './TestedAlarmRow';
import { TestProgress } from './TestProgress';
import { TestWarnings } from './TestWarnings';
import type { ServerProps } from '../../../navigation/withServer';

const DEVICE_HINT =
  "An alarm that isn't listed can ring as a raid. Stay on this screen: leaving it ends the test.";
const TITLE_HINT =
  "Rust+ sends only an alarm's title, so alarms that share one have one row. Stay on this screen: leaving it ends the test.";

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
  const isConfirming = alarmTest.heldTrips.deadline !== null;
  const hasOnlyDevices = alarms.every(isDevice);
  const pressGuard = usePressGuard(`${isRunning}/${isConfirming}`);

  useEffect(() => alarmTest.startTest(server.id), [alarmTest, server.id]);
  useFocusEffect(useCallback(() => () => alarmTest.endTest(), [alarmTest]));
  // The test ends when the screen turns off, while the player is at the game.
  useEffect(() => {
    if (isRunning) {
      services.system.setKeepAwake(true);
      return () => services.system.setKeepAwake(keepAwake.isActive);
    }
  }, [isRunning, services, keepAwake]);

  function getInstruction(): string {
    if (!isRunning) {
      return alarmTest.results.canDetectWipe(server.id)
        ? 'Every alarm rings as usual now. The ticks last until the wipe.'
        : "Every alarm rings as usual now. Breachbell can't see a wipe here, so test again after one.";
    }
    return alarms.some(isDevice)
      ? 'Trip each alarm once. Your phone chimes, and nothing is shared with your squad. A second trip rings as usual.'
      : 'Trip each alarm once, with your phone at hand. It chimes, and nothing is shared with your squad. If it asks “Was that you?”, answer before it rings.';
  }

  return (
    <>
      <TestProgress
        progress={describeProgress(alarmTest, server.id)}
        instruction={getInstruction()}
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
      {isRunning && <Hint text={hasOnlyDevices ? DEVICE_HINT : TITLE_HINT} />}
      <View style={[styles.actions, pressGuard]}>
        {!isRunning && (
          <Button
            label="Start the test"
            variant="secondary"
            disabled={alarmTest.hasActiveRaid(server.id)}
            onPress={() => alarmTest.startTest(server.id)}
          />
        )}
        {!isConfirming && (
          <Button
            label={isRunning ? 'End the test' : 'Done'}
            onPress={navigation.goBack}
          />
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: 'auto' },
});
