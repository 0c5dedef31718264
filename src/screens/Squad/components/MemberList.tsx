import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { ActionRow, ListRow } from '../../../components/ListRow';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { joinParts } from '../../../utils/formatText';
import { describeMemberStatus, willWakeUp } from '../describeSquadStatus';
import { StatusBadge } from './StatusBadge';
import type { Squad, SquadMember } from '../../../types/squad';

const MemberRow = observer(function MemberRow({
  memberId,
  displayName,
  isSelf,
}: SquadMember) {
  const { squadStatus } = useStores();
  const navigation = useNavigation();
  const clock = useClock();
  const status = squadStatus.members?.find(
    (member) => member.memberId === memberId,
  );
  const description =
    status &&
    describeMemberStatus(status, squadStatus.alarmSources ?? [], clock);
  const rowProps = {
    leading: (
      <Avatar
        name={displayName}
        isSelf={isSelf}
        isActive={status?.isConnected}
      />
    ),
    title: displayName,
    isTitleTruncated: true,
    trailing: description && <StatusBadge {...description.badge} />,
  };
  return isSelf ? (
    <ActionRow
      {...rowProps}
      subtitle={joinParts(
        'You',
        status && !willWakeUp(status) && description?.detail,
      )}
      onPress={() => navigation.navigate('Readiness')}
    />
  ) : (
    <ListRow {...rowProps} subtitle={description?.detail} />
  );
});

export function MemberList({ squad: { members } }: { squad: Squad }) {
  const sortedMembers = [...members].sort(
    (first, second) => Number(second.isSelf) - Number(first.isSelf),
  );
  return (
    <ListCard>
      {sortedMembers.map((member) => (
        <MemberRow key={member.memberId} {...member} />
      ))}
    </ListCard>
  );
}
