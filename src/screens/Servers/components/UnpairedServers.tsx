import { observer } from 'mobx-react-lite';
import { ListCard } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/Toggle';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { describeLastAlarm } from '../../../utils/describeLastAlarm';

export const UnpairedServers = observer(function UnpairedServers() {
  const { servers } = useStores();
  const clock = useClock();
  const serversWithAlarms = servers.unpairedServers.filter(
    ({ lastAlarmAt }) => lastAlarmAt !== null,
  );
  return (
    serversWithAlarms.length > 0 && (
      <Section title="Other servers">
        <ListCard>
          {serversWithAlarms.map((server) => (
            <ToggleRow
              key={server.id}
              title={server.name}
              isTitleTruncated
              subtitle={describeLastAlarm(server, clock)}
              value={server.alarmsEnabled}
              onValueChange={(value) =>
                servers.setAlarmsEnabled(server.id, value)
              }
            />
          ))}
        </ListCard>
        <Hint text="These aren't paired, but alarms arrived for them. Turn one off and its alarms only go to History." />
      </Section>
    )
  );
});
