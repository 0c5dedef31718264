import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { useAppStore } from '../../hooks/useStores';
import { InvitationForm } from './components/InvitationForm';
import type { ScreenProps } from '../../navigation/routes';

export const InvitationScreen = observer(function InvitationScreen({
  navigation,
  route: { params: invitation },
}: ScreenProps<'Invitation'>) {
  const { account, signIn } = useAppStore();
  const squad = account?.squad.squad;
  const isMember =
    signIn.backendUrl === invitation.backendUrl &&
    squad?.inviteCode === invitation.inviteCode;

  return isMember ? (
    <ScrollScreen header={<StackHeader title="Join a squad" />}>
      <EmptyState
        icon="people-outline"
        title={`You're in ${squad.name}`}
        message="This invite is for your own squad, so there's nothing more to do."
      />
      <Button
        label="Open squad"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Squad' }, { pop: true })
        }
      />
    </ScrollScreen>
  ) : (
    <InvitationForm
      key={invitation.backendUrl + invitation.inviteCode}
      invitation={invitation}
    />
  );
});
