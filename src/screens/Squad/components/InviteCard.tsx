import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { formatDayAndTime } from '../../../utils/formatTime';
import { formatInviteCode } from '../inviteText';
import { InviteButton } from './InviteButton';
import type { Squad } from '../../../types/squad';

export function InviteCard({ squad }: { squad: Squad }) {
  const { services, ui } = useStores();
  const clock = useClock();
  const code = formatInviteCode(squad.inviteCode);
  const isExpired = squad.inviteCodeExpiresAt <= clock.currentTime;

  function copyCode(): void {
    services.system.copyText(code);
    ui.showToast('Code copied');
  }

  return (
    <Card>
      {isExpired ? (
        <Typography color="textSecondary">
          The invite code has expired. Inviting a teammate makes a new one.
        </Typography>
      ) : (
        <View style={styles.row}>
          <View style={styles.code}>
            <Typography variant="caption" color="textSecondary">
              Invite code · valid until{' '}
              {formatDayAndTime(squad.inviteCodeExpiresAt, clock)}
            </Typography>
            <Typography selectable variant="heading" style={styles.codeText}>
              {code}
            </Typography>
          </View>
          <IconButton
            icon="copy-outline"
            label="Copy code"
            onPress={copyCode}
          />
        </View>
      )}
      <InviteButton squad={squad} variant="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  code: { flex: 1, gap: 2 },
  codeText: { letterSpacing: 1.5 },
});
