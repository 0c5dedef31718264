import { RESEND_ALERT_INTERVAL_MS } from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { useClock } from '../hooks/useClock';
import { useRequest } from '../hooks/useRequest';
import { useStores } from '../hooks/useStores';
import { RAID_RESPONSE_LABELS } from '../services/alerts/raidResponseLabels';
import { isRaidActive } from '../services/alerts/raidRules';
import { SECOND_MS } from '../utils/durations';
import { capitalizeText } from '../utils/formatText';
import { formatAge, formatDuration } from '../utils/formatTime';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Button } from './Button';
import { ListCard } from './Card';
import { ErrorBanner } from './ErrorBanner';
import { Hint } from './Hint';
import { ListRow } from './ListRow';
import type { Raid } from '../types/raid';
import type { SquadRaidMember } from '../types/squad';
import type { Clock } from '../utils/formatTime';

function MemberRow(props: { member: SquadRaidMember; clock: Clock }) {
  const { displayName, response, respondedAt, deliveredAt } = props.member;
  const delivery = deliveredAt ? 'Alert delivered' : 'Not delivered yet';
  return (
    <ListRow
      leading={
        <Avatar
          name={displayName}
          isSelf={false}
          isActive={response !== null}
        />
      }
      title={displayName}
      isTitleTruncated
      subtitle={
        respondedAt
          ? capitalizeText(formatAge(respondedAt, props.clock))
          : delivery
      }
      trailing={
        <Badge
          label={response ? RAID_RESPONSE_LABELS[response] : 'No answer yet'}
          tone={response === 'confirmed' ? 'success' : 'neutral'}
        />
      }
    />
  );
}

/** The other members' answers to `raid`, if it was shared. */
export const SquadResponses = observer(function SquadResponses({
  raid,
}: {
  raid: Raid;
}) {
  const { squad, backend } = useStores();
  const clock = useClock(SECOND_MS);
  const { runRequest, isPending, errorMessage } = useRequest();
  const squadRaid = squad.findSquadRaid(raid);
  const members = squadRaid?.members.filter(({ isSelf }) => !isSelf) ?? [];
  const canResend =
    isRaidActive(raid, clock.currentTime) &&
    members.some(({ response }) => response === null);
  const cooldownMs =
    (squadRaid?.lastResendAt ?? 0) +
    RESEND_ALERT_INTERVAL_MS -
    clock.currentTime;
  return (
    <>
      {squadRaid && members.length > 0 && (
        <ListCard>
          {members.map((member) => (
            <MemberRow key={member.memberId} member={member} clock={clock} />
          ))}
          {canResend && (
            <Button
              label={
                cooldownMs > 0
                  ? `Ring again in ${formatDuration(cooldownMs)}`
                  : 'Ring again'
              }
              variant="plain"
              icon="megaphone-outline"
              disabled={cooldownMs > 0}
              isBusy={isPending}
              onPress={() => runRequest(() => squad.resendAlert(squadRaid))}
            />
          )}
        </ListCard>
      )}
      <ErrorBanner message={errorMessage} />
      {squad.squad && backend.status !== 'connected' && (
        <Hint text="You're offline. Your squad sees your answer once you're back." />
      )}
    </>
  );
});
