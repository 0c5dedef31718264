import { observer } from 'mobx-react-lite';
import { CachedDataBanner } from '../../components/CachedDataBanner';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonList } from '../../components/Skeleton';
import { useCachedServerData, usePolling } from '../../hooks/useServerData';
import { useStores } from '../../hooks/useStores';
import { MemberSections } from './components/MemberSections';
import { SquadCard } from './components/SquadCard';
import type { ServerProps } from '../../navigation/withServer';

const POLLING_TOPICS = ['team'] as const;

export const TeamScreen = observer(function TeamScreen({
  server,
}: ServerProps) {
  const { teams, connections } = useStores();
  const isCacheLoaded = useCachedServerData(server.id);
  const team = teams.getTeam(server.id);
  const { state } = connections.getStatus(server);
  const isLoading =
    !team && (!isCacheLoaded || state === 'live' || state === 'connecting');
  usePolling(server.id, POLLING_TOPICS);

  return (
    <ScrollScreen header={<StackHeader title="Team" subtitle={server.name} />}>
      <CachedDataBanner server={server} updatedAt={team?.updatedAt} />
      {isLoading && (
        <Section title="Online">
          <SkeletonList rowCount={3} />
        </Section>
      )}
      {!team && !isLoading && (
        <EmptyState
          icon="cloud-offline-outline"
          title="No saved team yet."
          message="Your team appears here once this server is connected."
        />
      )}
      <MemberSections server={server} />
      {team && team.members.length <= 1 && (
        <EmptyState
          icon="person-outline"
          title="You're playing solo."
          message="Create a team in the game's inventory screen, and its members appear here."
        />
      )}
      <Section title="Squad">
        <SquadCard />
      </Section>
    </ScrollScreen>
  );
});
