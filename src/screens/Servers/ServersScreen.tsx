import { observer } from 'mobx-react-lite';
import { useDeferredValue } from 'react';
import { TabHeader } from '../../components/Header';
import { KeepAwakeCard } from '../../components/KeepAwakeCard';
import { PairingCheckButton } from '../../components/PairingCheckButton';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useClock } from '../../hooks/useClock';
import { useStores } from '../../hooks/useStores';
import { AlarmSources } from './components/AlarmSources';
import { PairingGuide } from './components/PairingGuide';
import { RaidBanner } from './components/RaidBanner';
import { ReadinessCard } from './components/ReadinessCard';
import { ServerCard } from './components/ServerCard';
import { StatusBanners } from './components/StatusBanners';
import { UnpairedServers } from './components/UnpairedServers';

/** Fills the screen. The cards below it render in a second, deferred pass. */
const INITIAL_CARD_COUNT = 6;

export const ServersScreen = observer(function ServersScreen() {
  const { servers, companion, squad, backend, raids } = useStores();
  const activeRaids = raids.getActiveRaids(useClock().currentTime);
  const cardCount = useDeferredValue(Infinity, INITIAL_CARD_COUNT);
  const hasServers = servers.listedServers.length > 0;
  const hasGameSignIn = companion.token !== null;
  // A new player's only next step is to pair, which the guide already says.
  const isAwaitingFirstPairing =
    hasGameSignIn &&
    !hasServers &&
    servers.lastAlarmAt === null &&
    !squad.squad &&
    !companion.rejection &&
    backend.status !== 'rejected';
  return (
    <ScrollScreen header={<TabHeader title="Servers" />}>
      {activeRaids.map((raid) => (
        <RaidBanner key={raid.id} raid={raid} />
      ))}
      <StatusBanners />
      {activeRaids.length === 0 && !isAwaitingFirstPairing && <ReadinessCard />}
      <KeepAwakeCard />
      {hasServers && (
        <Section title="Your servers">
          {servers.listedServers.slice(0, cardCount).map((server) => (
            <ServerCard key={server.id} server={server} />
          ))}
        </Section>
      )}
      {!hasServers && hasGameSignIn && <PairingGuide />}
      <PairingCheckButton />
      <UnpairedServers />
      {!hasGameSignIn && <AlarmSources />}
    </ScrollScreen>
  );
});
