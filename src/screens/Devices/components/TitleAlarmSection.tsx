import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { LinkRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { describeTitleAlarm } from '../describeDevice';
import { useAlarmBadge } from './AlarmRow';
import type { TitleAlarm } from '../../../types/device';

function TitleAlarmRow({ alarm }: { alarm: TitleAlarm }) {
  const navigation = useNavigation();
  const { badge, isMuted } = useAlarmBadge(alarm);
  return (
    <LinkRow
      leading={
        <IconTile
          icon={isMuted ? 'notifications-off-outline' : 'pricetag-outline'}
          tone={isMuted ? 'neutral' : 'brand'}
        />
      }
      title={alarm.name}
      isTitleTruncated
      subtitle={describeTitleAlarm(alarm, useClock())}
      trailing={<Badge {...badge} />}
      onPress={() => navigation.navigate('TitleAlarm', { alarmId: alarm.id })}
    />
  );
}

export const TitleAlarmSection = observer(function TitleAlarmSection({
  serverId,
}: {
  serverId: string;
}) {
  const alarms = useStores().titleAlarms.getAlarms(serverId);
  return (
    alarms.length > 0 && (
      <Section title="Alarms known by title">
        <ListCard>
          {alarms.map((alarm) => (
            <TitleAlarmRow key={alarm.id} alarm={alarm} />
          ))}
        </ListCard>
      </Section>
    )
  );
});
