import { MAX_SQUAD_MEMBERS } from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { ListCard } from '../../components/Card';
import { ConfirmedActionRow } from '../../components/ConfirmedActionRow';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SharedServerList } from '../../components/SharedServerList';
import { SquadVisibilityBanner } from '../../components/SquadVisibilityBanner';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStores } from '../../hooks/useStores';
import { OwnMemberRow } from './components/OwnMemberRow';
import { TeammateRow } from './components/TeammateRow';
import type { Squad } from '../../types/squad';

function SquadSettings({ squad }: { squad: Squad }) {
  const { squad: squadStore, servers } = useStores();
  return (
    <>
      <Section
        title={`Players · ${squad.members.length} of ${MAX_SQUAD_MEMBERS}`}
      >
        <ListCard>
          {squad.members.map((member) =>
            member.isSelf ? (
              <OwnMemberRow key={member.memberId} member={member} />
            ) : (
              <TeammateRow key={member.memberId} member={member} />
            ),
          )}
        </ListCard>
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
          message="The old code and its link stop working. Everyone who has joined stays."
          confirmLabel="Replace"
          onConfirm={() => squadStore.replaceInviteCode()}
        />
        <ConfirmedActionRow
          icon="exit-outline"
          label="Leave squad"
          isDestructive
          title={`Leave ${squad.name}?`}
          message="You stop getting each other's raids, and your markers become private. To come back you need a new invite."
          confirmLabel="Leave"
          onConfirm={() => squadStore.leaveSquad()}
        />
      </ListCard>
      <SquadVisibilityBanner />
    </>
  );
}

export const SquadSettingsScreen = observer(function SquadSettingsScreen() {
  const { squad } = useStores().squad;
  const closeScreen = useCloseScreen();

  useEffect(() => {
    if (!squad) {
      closeScreen();
    }
  });

  return (
    <ScrollScreen
      header={<StackHeader title="Squad settings" subtitle={squad?.name} />}
    >
      {squad && <SquadSettings squad={squad} />}
    </ScrollScreen>
  );
});
