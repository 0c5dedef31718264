import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { SkeletonList } from '../../../components/Skeleton';
import { VerdictCard } from '../../../components/VerdictCard';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { joinParts } from '../../../utils/formatText';
import { formatShortTime } from '../../../utils/formatTime';
import { getSquadVerdict } from '../describeSquadStatus';

export const SquadSummary = observer(function SquadSummary() {
  const { squadStatus, backend, session } = useStores();
  const clock = useClock();
  const { members, alarmSources, updatedAt } = squadStatus;
  if (backend.status === 'unreachable' || backend.status === 'rejected') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={joinParts(
          "You're offline",
          updatedAt !== null && `Saved ${formatShortTime(updatedAt, clock)}`,
        )}
        message="The squad's alarms can't reach this phone until it reconnects."
      />
    );
  }
  if (!members && session.isMergePending) {
    return (
      <Banner
        tone="warning"
        icon="sync-outline"
        title="Moving your squad to this sign-in"
        message="The squad's alarms can't reach this phone until the service answers. Breachbell keeps trying."
      />
    );
  }
  return members && alarmSources ? (
    <VerdictCard {...getSquadVerdict(members, alarmSources)} />
  ) : (
    <SkeletonList rowCount={1} />
  );
});
