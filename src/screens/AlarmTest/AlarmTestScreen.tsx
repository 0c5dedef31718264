import { observer } from 'mobx-react-lite';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useClock } from '../../hooks/useClock';
import { useStores } from '../../hooks/useStores';
import { getOnlyItem } from '../../utils/collections';
import { AlarmChecklist } from './components/AlarmChecklist';
import { TripConfirmation } from './components/TripConfirmation';
import { summarizeTest } from './describeProgress';
import type { ScreenProps } from '../../navigation/routes';

export const AlarmTestScreen = observer(function AlarmTestScreen({
  navigation,
  route,
}: ScreenProps<'AlarmTest'>) {
  const { servers, alarmTest } = useStores();
  const clock = useClock();
  const { deadline } = alarmTest.heldTrips;
  const serverId = route.params?.serverId;
  const testableServers = servers.listedServers.filter(
    ({ id }) => (serverId ?? id) === id && alarmTest.getAlarms(id).length > 0,
  );
  const server = getOnlyItem(testableServers);

  return (
    <ScrollScreen
      header={<StackHeader title="Test in the game" subtitle={server?.name} />}
      footer={deadline !== null && <TripConfirmation deadline={deadline} />}
    >
      {server && <AlarmChecklist key={server.id} server={server} />}
      {testableServers.length > 1 && (
        <Section title="Choose a server">
          <ListCard>
            {testableServers.map((item) => (
              <LinkRow
                key={item.id}
                leading={<IconTile icon="globe-outline" tone="brand" />}
                title={item.name}
                isTitleTruncated
                subtitle={summarizeTest(alarmTest, item.id, clock)}
                onPress={() =>
                  navigation.push('AlarmTest', { serverId: item.id })
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
      {testableServers.length === 0 && (
        <EmptyState
          icon="radio-outline"
          title="No alarm of yours to test."
          message="An alarm is listed here once it's paired or has tripped. To test your squad's alarms, run a drill under Squad. Your alert link has its own test."
        />
      )}
    </ScrollScreen>
  );
});
