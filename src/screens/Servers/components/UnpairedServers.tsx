import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ListCard } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { LinkRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/Toggle';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { describeLastAlarm } from '../../../utils/describeLastAlarm';
import { formatCount } from '../../../utils/formatText';

export const UnpairedServers = observer(function UnpairedServers() {
  const { servers, titleAlarms, squadStatus } = useStores();
  const navigation = useNavigation();
  const clock = useClock();
  const serversWithAlarms = servers.unpairedServers.filter(
    (server) =>
      server.lastAlarmAt !== null || squadStatus.findTeammateSource(server),
  );
  return (
    serversWithAlarms.length > 0 && (
      <Section title="Other servers">
        {serversWithAlarms.map((server) => {
          const alarmCount = titleAlarms.getAlarms(server.id).length;
          const ringsForSquad =
            server.isDismissed &&
            squadStatus.findTeammateSource(server) !== undefined;
          return (
            <ListCard key={server.id}>
              <ToggleRow
                title={server.name}
                isTitleTruncated
                subtitle={
                  ringsForSquad
                    ? 'Rings while your squad shares it'
                    : describeLastAlarm(server, clock)
                }
                value={server.alarmsEnabled || ringsForSquad}
                onValueChange={(value) =>
                  servers.setAlarmsEnabled(server.id, value)
                }
              />
              {alarmCount > 0 && (
                <LinkRow
                  title="Devices"
                  subtitle={formatCount(alarmCount, 'alarm')}
                  onPress={() =>
                    navigation.navigate('UnpairedDevices', {
                      serverId: server.id,
                    })
                  }
                />
              )}
            </ListCard>
          );
        })}
        <Hint text="These aren't paired, but alarms can arrive for them. Turn one off and its alarms only go to History." />
      </Section>
    )
  );
});
