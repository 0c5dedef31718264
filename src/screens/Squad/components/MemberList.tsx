import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListCard } from '../../../components/Card';
import { Confirmation } from '../../../components/Confirmation';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { formatDay } from '../../../utils/formatTime';
import type { Squad, SquadMember } from '../../../types/squad';

export function MemberList({ squad }: { squad: Squad }) {
  const stores = useStores();
  const clock = useClock();
  const [selectedMember, setSelectedMember] = useState<SquadMember | null>(
    null,
  );
  const closeSheet = () => setSelectedMember(null);
  return (
    <>
      <ListCard>
        {squad.members.map((member) => (
          <ListRow
            key={member.memberId}
            leading={
              <Avatar name={member.displayName} isSelf={member.isSelf} />
            }
            title={member.displayName}
            isTitleTruncated
            subtitle={`Joined ${formatDay(member.joinedAt, clock)}`}
            trailing={
              member.isSelf ? (
                <Badge label="You" tone="neutral" />
              ) : (
                <IconButton
                  icon="remove-circle-outline"
                  label={`Remove ${member.displayName}`}
                  onPress={() => setSelectedMember(member)}
                />
              )
            }
          />
        ))}
      </ListCard>
      <BottomSheet onClose={closeSheet}>
        {selectedMember && (
          <Confirmation
            title={`Remove ${selectedMember.displayName}?`}
            message="They stop getting your raids, and their markers leave your map. The invite code is replaced."
            confirmLabel="Remove"
            onCancel={closeSheet}
            onConfirm={async () => {
              await stores.squad.removeMember(selectedMember.memberId);
              closeSheet();
            }}
          />
        )}
      </BottomSheet>
    </>
  );
}
