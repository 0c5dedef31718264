import { DEATH_ALARM_TITLE } from '@breachbell/companion';
import { observer } from 'mobx-react-lite';
import { ListCard } from '../../components/Card';
import { ConfirmedActionRow } from '../../components/ConfirmedActionRow';
import { StackHeader } from '../../components/Header';
import { Hint } from '../../components/Hint';
import { ScrollScreen } from '../../components/Screen';
import { useClock } from '../../hooks/useClock';
import { useStores } from '../../hooks/useStores';
import { MuteSection } from '../Device/components/MuteSection';
import { PrioritySection } from '../Device/components/PrioritySection';
import { SharedTitleBanner } from '../Device/components/SharedTitleBanner';
import { describeTitleAlarm } from '../Devices/describeDevice';
import type { ScreenProps } from '../../navigation/routes';

export const TitleAlarmScreen = observer(function TitleAlarmScreen({
  navigation,
  route,
}: ScreenProps<'TitleAlarm'>) {
  const { titleAlarms } = useStores();
  const clock = useClock();
  const alarm = titleAlarms.findAlarm(route.params.alarmId);
  if (!alarm) {
    return (
      <ScrollScreen header={<StackHeader title="Alarm" />}>
        <Hint text="This alarm is no longer listed. It returns when it trips." />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={
        <StackHeader
          title={alarm.name}
          subtitle={describeTitleAlarm(alarm, clock)}
        />
      }
    >
      <Hint
        text={
          alarm.alarmTitle === DEATH_ALARM_TITLE
            ? "It trips when your character dies, unless a live connection shows that you're in the game."
            : "This alarm isn't paired here. These settings apply to every alarm with this exact title on this server."
        }
      />
      <SharedTitleBanner device={alarm} />
      <PrioritySection device={alarm} />
      <MuteSection device={alarm} />
      <ListCard>
        <ConfirmedActionRow
          icon="trash-outline"
          label="Remove from the list"
          isDestructive
          title={`Remove ${alarm.name}?`}
          message="The next time it trips, it wakes you and is listed again. To silence it, mute it instead."
          confirmLabel="Remove"
          onConfirm={() => {
            navigation.goBack();
            titleAlarms.removeAlarm(alarm);
          }}
        />
      </ListCard>
    </ScrollScreen>
  );
});
