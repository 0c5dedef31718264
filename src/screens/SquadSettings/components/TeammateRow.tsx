import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { BottomSheet } from '../../../components/BottomSheet';
import { Confirmation } from '../../../components/Confirmation';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { formatDay } from '../../../utils/formatTime';
import type { SquadMember } from '../../../types/squad';

export function TeammateRow({ member }: { member: SquadMember }) {
  const { squad } = useStores();
  const clock = useClock();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const { memberId, displayName, joinedAt } = member;
  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} isSelf={false} />}
        title={displayName}
        isTitleTruncated
        subtitle={`Joined ${formatDay(joinedAt, clock)}`}
        trailing={
          <IconButton
            icon="remove-circle-outline"
            label={`Remove ${displayName}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <BottomSheet onClose={closeSheet}>
        {isConfirming && (
          <Confirmation
            title={`Remove ${displayName}?`}
            message="They're told that the squad's alarms have stopped, and their markers leave your map. The invite code is replaced."
            confirmLabel="Remove"
            onCancel={closeSheet}
            onConfirm={async () => {
              await squad.removeMember(memberId);
              closeSheet();
            }}
          />
        )}
      </BottomSheet>
    </>
  );
}
