import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';
import { formatInvitation } from '../inviteText';
import type { Squad } from '../../../types/squad';

interface InviteButtonProps {
  squad: Squad;
  variant: 'primary' | 'secondary';
}

/** Opens the share sheet with a valid code, replacing an expired one first. */
export function InviteButton({ squad, variant }: InviteButtonProps) {
  const stores = useStores();
  const { runRequest, isPending, errorMessage } = useRequest();

  async function shareInvitation(): Promise<void> {
    const isExpired = squad.inviteCodeExpiresAt <= stores.scheduler.getTime();
    const currentSquad = isExpired
      ? await stores.squad.replaceInviteCode()
      : squad;
    await stores.services.system.shareText(formatInvitation(currentSquad));
  }

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button
        label="Invite a teammate"
        icon="person-add-outline"
        variant={variant}
        isBusy={isPending}
        onPress={() => runRequest(shareInvitation)}
      />
    </>
  );
}
