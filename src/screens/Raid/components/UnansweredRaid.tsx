import { observer } from 'mobx-react-lite';
import { groupAlarmRuns } from '../alarmSequence';
import { useRaidEvents } from '../useRaidEvents';
import { AlarmSequence } from './AlarmSequence';
import { RaidActions } from './RaidActions';
import { RaidContent } from './RaidContent';
import { RaidFooter } from './RaidFooter';
import { RaidHeader } from './RaidHeader';
import { RaidSummary } from './RaidSummary';
import { SquadLine } from './SquadLine';
import type { Raid } from '../../../types/raid';
import type { RaidResponse } from '@breachbell/domain';

const MAX_RUN_COUNT = 3;

interface UnansweredRaidProps {
  raid: Raid;
  onRespond: (response: RaidResponse) => void;
}

export const UnansweredRaid = observer(function UnansweredRaid({
  raid,
  onRespond,
}: UnansweredRaidProps) {
  const events = useRaidEvents(raid);
  return (
    <>
      <RaidHeader raidId={raid.id} />
      <RaidContent>
        <RaidSummary raid={raid} />
        {events.length > 1 && (
          <AlarmSequence
            runs={groupAlarmRuns(events).slice(0, MAX_RUN_COUNT)}
          />
        )}
        <SquadLine raid={raid} />
      </RaidContent>
      <RaidFooter>
        <RaidActions raid={raid} onRespond={onRespond} />
      </RaidFooter>
    </>
  );
});
