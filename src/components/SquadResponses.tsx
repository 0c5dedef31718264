import { RESEND_ALERT_INTERVAL_MS } from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { useClock } from '../hooks/useClock';
import { useRequest } from '../hooks/useRequest';
import { useStores } from '../hooks/useStores';
import { SHORT_RESPONSE_LABELS } from '../services/alerts/raidResponseLabels';
import { isRaidActive } from '../services/alerts/raidRules';
import { describeAlertOutcome } from '../stores/squad/alertOutcome';
import { SECOND_MS } from '../utils/durations';
import { capitalizeText } from '../utils/formatText';
import { formatAge, formatDuration } from '../utils/formatTime';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { ListCard } from './Card';
import { ChipButton } from './ChipButton';
import { ErrorBanner } from './ErrorBanner';
import { Hint } from './Hint';
import { ListRow } from './ListRow';
import { Section } from './Section';
import { TextButton } from './TextButton';
import type { Raid } from '../types/raid';
import type { SquadRaidMember } from '../types/squad';
import type { Clock } from '../utils/formatTime';

const RING_LIMIT_HINT =
  'The squad has one Ring a minute, whoever gets it. “Ring all” reaches everyone without an answer.';

function describeMember(
  member: SquadRaidMember,
  isActive: boolean,
  clock: Clock,
): string {
  const { note, response, respondedAt, deliveredAt, alertOutcome } = member;
  if (response && respondedAt) {
    return note ? `“${note}”` : capitalizeText(formatAge(respondedAt, clock));
  }
  // A released app acknowledges an alarm without reporting an outcome.
  return alertOutcome === null && deliveredAt !== null
    ? 'Delivered'
    : describeAlertOutcome(alertOutcome, isActive);
}

/** What each teammate answered, or what their phone did, if `raid` was shared. */
export const SquadResponses = observer(function SquadResponses({
  raid,
}: {
  raid: Raid;
}) {
  const { squad, squadRaids, backend } = useStores();
  const clock = useClock(SECOND_MS);
  const { runRequest, isPending, errorMessage } = useRequest();
  const squadRaid = squadRaids.findSquadRaid(raid);
  const teammates = squadRaids.getTeammates(raid);
  const isActive = isRaidActive(raid, clock.currentTime);
  const offlineHint = squad.squad && backend.status !== 'connected' && (
    <Hint text="You're offline. Your squad sees your answer once you're back." />
  );
  if (!squadRaid || teammates.length === 0) {
    return offlineHint;
  }
  const waitingCount = isActive
    ? teammates.filter(({ response }) => response === null).length
    : 0;
  const cooldownMs =
    (squadRaid.lastResendAt ?? 0) +
    RESEND_ALERT_INTERVAL_MS -
    clock.currentTime;
  const isRingDisabled = isPending || cooldownMs > 0;
  const ringMembers = (memberId?: string) =>
    runRequest(() => squadRaids.resendAlert(squadRaid, memberId));

  function renderTrailing({
    memberId,
    displayName,
    response,
  }: SquadRaidMember) {
    if (response) {
      return (
        <Badge
          label={SHORT_RESPONSE_LABELS[response]}
          tone={response === 'confirmed' ? 'success' : 'neutral'}
        />
      );
    }
    return isActive ? (
      <ChipButton
        icon="megaphone-outline"
        label={cooldownMs > 0 ? formatDuration(cooldownMs) : 'Ring'}
        accessibleLabel={`Ring ${displayName}`}
        disabled={isRingDisabled}
        onPress={() => ringMembers(memberId)}
      />
    ) : (
      <Badge label="No answer" tone="neutral" />
    );
  }

  return (
    <Section
      title="Squad"
      action={
        waitingCount > 1 && (
          <TextButton
            label="Ring all"
            disabled={isRingDisabled}
            onPress={() => ringMembers()}
          />
        )
      }
    >
      <ErrorBanner message={errorMessage} />
      <ListCard>
        {teammates.map((member) => (
          <ListRow
            key={member.memberId}
            leading={
              <Avatar
                name={member.displayName}
                isSelf={false}
                isActive={member.response !== null}
              />
            }
            title={member.displayName}
            isTitleTruncated
            subtitle={describeMember(member, isActive, clock)}
            trailing={renderTrailing(member)}
          />
        ))}
      </ListCard>
      {offlineHint || (waitingCount > 1 && <Hint text={RING_LIMIT_HINT} />)}
    </Section>
  );
});
