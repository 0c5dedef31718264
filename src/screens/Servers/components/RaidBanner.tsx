import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { formatCount, joinParts } from '../../../utils/formatText';
import { formatAge } from '../../../utils/formatTime';
import type { Raid } from '../../../types/raid';

export const RaidBanner = observer(function RaidBanner({
  raid,
}: {
  raid: Raid;
}) {
  const server = useStores().servers.findKnownServer(raid.serverId);
  const navigation = useNavigation();
  const age = formatAge(raid.lastAlarmAt, useClock());
  return (
    <Banner
      tone="danger"
      icon="flame-outline"
      isTitleLarge
      isTitleTruncated
      title={`Raid on ${server?.name}`}
      message={joinParts(
        `${raid.lastAlarm.title}, ${age}`,
        raid.alarmCount > 1 && formatCount(raid.alarmCount, 'alarm'),
      )}
      primaryAction={{
        label: 'Open the raid',
        onPress: () => navigation.navigate('Raid', { raidId: raid.id }),
      }}
    />
  );
});
