import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SquadResponses } from '../../components/SquadResponses';
import { StatisticsRow } from '../../components/StatisticsRow';
import { useClock } from '../../hooks/useClock';
import { useStores } from '../../hooks/useStores';
import { isRaidActive } from '../../services/alerts/raidRules';
import { formatDay, formatTimeOfDay } from '../../utils/formatTime';
import { runDetached } from '../../utils/logError';
import { useRaidEvents } from '../Raid/useRaidEvents';
import { FalseAlarmBanner } from './components/FalseAlarmBanner';
import { TimelineEntries } from './components/TimelineEntries';
import { formatTimeline, listTimelineEntries } from './timelineEntries';
import type { ScreenProps } from '../../navigation/routes';
import type { Raid } from '../../types/raid';

const SavedRaid = observer(function SavedRaid({ raid }: { raid: Raid }) {
  const { servers, squadRaids, services } = useStores();
  const navigation = useNavigation();
  const clock = useClock();
  const { id: raidId, startedAt, lastAlarmAt, alarmCount } = raid;
  const serverName = servers.findKnownServer(raid.serverId)?.name;
  const entries = listTimelineEntries(
    raid,
    useRaidEvents(raid),
    squadRaids.findSquadRaid(raid)?.members ?? [],
  );

  function shareTimeline(): void {
    const heading = serverName ? `Raid on ${serverName}` : 'Raid';
    runDetached(
      'shareText',
      services.system.shareText(formatTimeline(heading, raid, entries, clock)),
    );
  }

  return (
    <ScrollScreen
      header={
        <StackHeader
          title="Raid"
          subtitle={serverName}
          trailing={
            entries.length > 0 && (
              <IconButton
                icon="share-outline"
                label="Share the timeline"
                onPress={shareTimeline}
              />
            )
          }
        />
      }
    >
      {isRaidActive(raid, clock.currentTime) && (
        <Banner
          tone="danger"
          icon="flame-outline"
          title="Raid in progress"
          inlineAction={{
            label: raid.response ? 'Open' : 'Answer',
            onPress: () =>
              navigation.navigate('Raid', { raidId }, { pop: true }),
          }}
        />
      )}
      {raid.response === 'falseAlarm' && <FalseAlarmBanner raid={raid} />}
      <Card>
        <StatisticsRow
          statistics={[
            {
              value: formatTimeOfDay(startedAt, clock),
              label: `Started ${formatDay(startedAt, clock)}`,
            },
            { value: formatTimeOfDay(lastAlarmAt, clock), label: 'Last alarm' },
            {
              value: String(alarmCount),
              label: alarmCount === 1 ? 'Alarm' : 'Alarms',
            },
          ]}
        />
      </Card>
      <SquadResponses raid={raid} />
      <Section title="Timeline">
        <TimelineEntries entries={entries} />
      </Section>
    </ScrollScreen>
  );
});

export const RaidTimeline = observer(function RaidTimeline({
  raidId,
}: {
  raidId: string;
}) {
  const raid = useStores().raids.findRaid(raidId);
  return raid ? (
    <SavedRaid raid={raid} />
  ) : (
    <ScrollScreen header={<StackHeader title="Raid" />}>
      <EmptyState
        icon="time-outline"
        title="This raid is no longer saved."
        message="Its alarms may still be in History."
      />
    </ScrollScreen>
  );
});

export function RaidTimelineScreen({ route }: ScreenProps<'RaidTimeline'>) {
  return <RaidTimeline raidId={route.params.raidId} />;
}
