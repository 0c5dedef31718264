import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QrCode } from '../../../components/QrCode';
import { Typography } from '../../../components/Typography';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useClock } from '../../../hooks/useClock';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';
import {
  formatInviteCode,
  formatInviteLink,
} from '../../../services/api/inviteLinks';
import { SPACING } from '../../../theme';
import { formatDayAndTime } from '../../../utils/formatTime';
import { runDetached } from '../../../utils/logError';
import type { Squad } from '../../../types/squad';

const QR_CODE_SIZE = 208;

interface InviteSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export const InviteSheet = observer(function InviteSheet({
  isOpen,
  onClose,
}: InviteSheetProps) {
  const { squad } = useStores().squad;
  const { currentTime } = useClock();
  return (
    <BottomSheet onClose={onClose}>
      {isOpen &&
        squad &&
        (squad.inviteCodeExpiresAt > currentTime ? (
          <ValidInvite squad={squad} />
        ) : (
          <ExpiredInvite />
        ))}
    </BottomSheet>
  );
});

function ValidInvite({ squad }: { squad: Squad }) {
  const { api, services } = useStores();
  const clock = useClock();
  const pressGuard = usePressGuard();
  const [copiedLink, setCopiedLink] = useState<string | null>(null);
  const { name, inviteCode, inviteCodeExpiresAt } = squad;
  const link = formatInviteLink({ backendUrl: api.backendUrl, inviteCode });
  const isCopied = copiedLink === link;
  useAnnouncement(isCopied ? 'Link copied' : null);

  function copyLink(): void {
    services.system.copyText(link);
    setCopiedLink(link);
  }

  function shareLink(): void {
    const text = `Join ${name} on Breachbell, so a raid wakes us all: ${link}`;
    runDetached('shareText', services.system.shareText(text));
  }

  return (
    <>
      <Typography role="heading" variant="heading" align="center">
        Invite a teammate
      </Typography>
      <View style={styles.invite}>
        <QrCode
          text={link}
          label="Invite link as a QR code"
          size={QR_CODE_SIZE}
        />
        <Typography selectable variant="heading" style={styles.code}>
          {formatInviteCode(inviteCode)}
        </Typography>
        <Typography variant="caption" color="textSecondary" align="center">
          Anyone with this link or code can join until{' '}
          {formatDayAndTime(inviteCodeExpiresAt, clock)}.
        </Typography>
      </View>
      <View style={pressGuard}>
        <ButtonRow>
          <Button
            label={isCopied ? 'Copied' : 'Copy link'}
            icon={isCopied ? 'checkmark-outline' : 'copy-outline'}
            variant="secondary"
            onPress={copyLink}
          />
          <Button label="Share link" icon="share-outline" onPress={shareLink} />
        </ButtonRow>
      </View>
    </>
  );
}

function ExpiredInvite() {
  const { squad } = useStores();
  const { runRequest, isPending, errorMessage } = useRequest();
  return (
    <>
      <Typography role="heading" variant="heading">
        The invite has expired
      </Typography>
      <Typography color="textSecondary">
        Its link and code no longer work. A new one lasts a week.
      </Typography>
      <ErrorBanner message={errorMessage} />
      <Button
        label="Make a new invite"
        isBusy={isPending}
        onPress={() => runRequest(() => squad.replaceInviteCode())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  invite: { alignItems: 'center', gap: SPACING.sm },
  code: { marginTop: SPACING.xs, letterSpacing: 1.5 },
});
