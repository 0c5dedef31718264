import { isStaleAlarm } from '@breachbell/domain';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { VerdictCard } from '../../../components/VerdictCard';
import { useClock } from '../../../hooks/useClock';
import { describeAlertOutcome } from '../../../stores/squad/alertOutcome';
import { formatAge, formatDuration } from '../../../utils/formatTime';
import { describeDrillResult } from '../describeDrill';
import type { Drill } from '../../../types/squad';

export function DrillResults({ drill }: { drill: Drill }) {
  const clock = useClock();
  const { startedAt, members } = drill;
  const isRunning = !isStaleAlarm(startedAt, clock.currentTime);
  return (
    <>
      <VerdictCard
        tone={
          members.every(({ respondedAt }) => respondedAt !== null)
            ? 'success'
            : 'warning'
        }
        title={describeDrillResult(drill)}
        message={`The drill started ${formatAge(startedAt, clock)}.`}
      />
      <Section title="Players">
        <ListCard>
          {members.map(
            ({ memberId, displayName, isSelf, respondedAt, alertOutcome }) => (
              <ListRow
                key={memberId}
                leading={
                  <Avatar
                    name={displayName}
                    isSelf={isSelf}
                    isActive={respondedAt !== null}
                  />
                }
                title={displayName}
                isTitleTruncated
                subtitle={
                  respondedAt
                    ? `Answered after ${formatDuration(respondedAt - startedAt)}`
                    : describeAlertOutcome(alertOutcome, isRunning)
                }
                trailing={
                  respondedAt ? (
                    <Badge
                      label="Awake"
                      tone="success"
                      icon="checkmark-outline"
                    />
                  ) : (
                    <Badge
                      label="No answer"
                      tone="neutral"
                      icon="time-outline"
                    />
                  )
                }
              />
            ),
          )}
        </ListCard>
      </Section>
      <Hint text="A drill tests the phones, not the alarms in the game. It isn't saved to History." />
    </>
  );
}
