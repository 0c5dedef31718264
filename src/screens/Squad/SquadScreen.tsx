import { MAX_SQUAD_MEMBERS } from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmedActionRow } from '../../components/ConfirmedActionRow';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SharedServerList } from '../../components/SharedServerList';
import { useStores } from '../../hooks/useStores';
import { InviteCard } from './components/InviteCard';
import { MemberList } from './components/MemberList';
import type { ScreenProps } from '../../navigation/routes';

export const SquadScreen = observer(function SquadScreen({
  navigation,
}: ScreenProps<'Squad'>) {
  const { squad: squadStore, servers } = useStores();
  const { squad } = squadStore;
  if (!squad) {
    return (
      <ScrollScreen header={<StackHeader title="Squad" />}>
        <EmptyState
          icon="megaphone-outline"
          title="One alarm wakes everyone."
          message="In a squad, a raid rings every phone and you see who's coming. Your teammates don't need to sign in with Steam."
        />
        <Button
          label="Create a squad"
          onPress={() => navigation.navigate('SquadForm', { mode: 'create' })}
        />
        <Button
          label="Join with a code"
          variant="secondary"
          onPress={() => navigation.navigate('SquadForm', { mode: 'join' })}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={<StackHeader title={squad.name} subtitle="Your squad" />}
    >
      <InviteCard squad={squad} />
      <Section
        title={`Players · ${squad.members.length} of ${MAX_SQUAD_MEMBERS}`}
      >
        <MemberList squad={squad} />
      </Section>
      <SharedServerList
        isServerShared={({ isShared }) => isShared}
        onChange={({ id }, isShared) =>
          servers.updateAndUploadServer(id, { isShared })
        }
      />
      <ListCard>
        <ConfirmedActionRow
          icon="refresh-outline"
          label="Replace the code"
          title="Replace the invite code?"
          message="The old code stops working. Everyone who has joined stays."
          confirmLabel="Replace"
          onConfirm={() => squadStore.replaceInviteCode()}
        />
        <ConfirmedActionRow
          icon="exit-outline"
          label="Leave squad"
          isDestructive
          title={`Leave ${squad.name}?`}
          message="You stop sharing raids and markers with each other. To come back you need an invite code."
          confirmLabel="Leave"
          onConfirm={() => squadStore.leaveSquad()}
        />
      </ListCard>
    </ScrollScreen>
  );
});
