import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Hint } from '../../components/Hint';
import { ScrollScreen } from '../../components/Screen';
import { StepList } from '../../components/StepList';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';

const OWN_ALARM_STEPS = [
  {
    title: 'Go to your alarm in the game',
    subtitle: 'Keep this phone next to you',
  },
  {
    title: 'Trip it',
    subtitle: 'Set off its sensor, or power it from a switch for a moment',
  },
  { title: 'Listen', subtitle: 'Your phone should ring within seconds' },
];

const SHARED_ALARM_STEPS = [
  {
    title: 'Have an alarm sent',
    subtitle:
      'Ask a squad member to trip theirs, or trigger the tool that uses your alert link',
  },
  { title: 'Listen', subtitle: 'Your phone should ring within seconds' },
];

export const AlarmTestScreen = observer(function AlarmTestScreen({
  navigation,
}: ScreenProps<'AlarmTest'>) {
  const { servers, squad } = useStores();
  const [initialAlarmTime] = useState(servers.lastAlarmAt);
  const { monitoredServers } = servers;
  const isSharedWithSquad =
    squad.squad && monitoredServers.some(({ isShared }) => isShared);
  const header = <StackHeader title="Test in the game" />;

  if (servers.lastAlarmAt !== initialAlarmTime) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="checkmark-outline"
          title="It arrived."
          message="A real alarm reached this phone. Test again after every wipe."
        />
        <Button label="Done" onPress={navigation.goBack} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <EmptyState
        icon="radio-outline"
        title="Waiting for your alarm…"
        message="Only a real alarm proves the whole way from the game to this phone."
      />
      <StepList
        steps={
          monitoredServers.length > 0 ? OWN_ALARM_STEPS : SHARED_ALARM_STEPS
        }
      />
      {isSharedWithSquad && (
        <Banner
          tone="warning"
          icon="megaphone-outline"
          title="This also wakes your squad"
          message="Warn them, or turn off “Share with squad” on the server first."
        />
      )}
      <Hint text="Nothing rang? Check that the alarm lights up in the game and is listed under Devices." />
    </ScrollScreen>
  );
});
