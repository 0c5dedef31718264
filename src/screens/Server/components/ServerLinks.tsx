import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { LinkRow } from '../../../components/ListRow';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { hasCredentials } from '../../../types/server';
import { describeLastAlarm } from '../../../utils/describeLastAlarm';
import { formatCount } from '../../../utils/formatText';
import { formatDayAndTime } from '../../../utils/formatTime';
import { summarizeTest } from '../../AlarmTest/describeProgress';
import type { ServerProps } from '../../../navigation/withServer';
import type { TeamSnapshot } from '../../../stores/map/TeamStore';
import type { Device } from '../../../types/device';

const DEVICE_NOUNS = [
  { type: 'alarm', singular: 'alarm', plural: 'alarms' },
  { type: 'switch', singular: 'switch', plural: 'switches' },
  { type: 'storage', singular: 'monitor', plural: 'monitors' },
];

function describeDevices(
  devices: readonly Device[],
  titleAlarmCount: number,
): string {
  const presentDevices = devices.filter(
    ({ availability }) => availability !== 'missing',
  );
  const missingCount = devices.length - presentDevices.length;
  const counts = DEVICE_NOUNS.flatMap(({ type, singular, plural }) => {
    const count =
      presentDevices.filter((device) => device.type === type).length +
      (type === 'alarm' ? titleAlarmCount : 0);
    return count > 0 ? [formatCount(count, singular, plural)] : [];
  });
  if (missingCount > 0) {
    counts.push(`${missingCount} missing`);
  }
  return counts.join(', ') || 'No alarm is paired';
}

function describeTeam(team: TeamSnapshot | null, isLive: boolean): string {
  if (!team) {
    return 'Who is online, and where';
  }
  const { members } = team;
  if (members.length <= 1) {
    return 'Playing solo';
  }
  const onlineCount = members.filter(({ isOnline }) => isOnline).length;
  return isLive
    ? `${onlineCount} of ${members.length} online`
    : formatCount(members.length, 'member');
}

export const ServerLinks = observer(function ServerLinks({
  server,
}: ServerProps) {
  const stores = useStores();
  const navigation = useNavigation();
  const clock = useClock();
  const serverId = server.id;
  const isLive = stores.connections.isLive(server);
  const mapSavedAt = stores.maps.getSavedTime(serverId);
  const unreadCount = stores.history.getUnreadCount(serverId);
  const markerCount =
    stores.markers.getMarkers(serverId).length +
    stores.squadMarkers.getMarkers(server).length;
  const markerSummary =
    markerCount > 0 ? formatCount(markerCount, 'marker') : 'No markers yet';
  const missingRequirement =
    stores.companion.token === null
      ? 'Needs the Steam sign-in'
      : 'Needs a pairing';
  const requirement = hasCredentials(server) ? null : missingRequirement;
  return (
    <ListCard>
      <LinkRow
        leading={<IconTile icon="map-outline" tone="brand" />}
        title="Map"
        subtitle={
          requirement ??
          (!isLive && mapSavedAt !== null
            ? `Saved ${formatDayAndTime(mapSavedAt, clock)}`
            : markerSummary)
        }
        onPress={() => navigation.navigate('Map', { serverId })}
      />
      <LinkRow
        leading={<IconTile icon="people-outline" tone="brand" />}
        title="Team"
        subtitle={
          requirement ?? describeTeam(stores.teams.getTeam(serverId), isLive)
        }
        onPress={() => navigation.navigate('Team', { serverId })}
      />
      <LinkRow
        leading={<IconTile icon="hardware-chip-outline" tone="brand" />}
        title="Devices"
        subtitle={describeDevices(
          stores.devices.getActiveDevices(serverId),
          stores.titleAlarms.getAlarms(serverId).length,
        )}
        onPress={() => navigation.navigate('Devices', { serverId })}
      />
      <LinkRow
        leading={<IconTile icon="time-outline" tone="brand" />}
        title="History"
        subtitle={describeLastAlarm(server, clock)}
        trailing={
          unreadCount > 0 && (
            <Badge label={`${unreadCount} new`} tone="danger" />
          )
        }
        onPress={() => navigation.navigate('ServerHistory', { serverId })}
      />
      {stores.alarmTest.getAlarms(serverId).length > 0 && (
        <LinkRow
          leading={<IconTile icon="checkmark-done-outline" tone="brand" />}
          title="Test in the game"
          subtitle={summarizeTest(stores.alarmTest, serverId, clock)}
          onPress={() => navigation.navigate('AlarmTest', { serverId })}
        />
      )}
    </ListCard>
  );
});
