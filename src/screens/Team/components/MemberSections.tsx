import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { ActionRow } from '../../../components/ListRow';
import { MemberBadge } from '../../../components/MemberBadge';
import { Section } from '../../../components/Section';
import { useStores } from '../../../hooks/useStores';
import { describeMember } from '../describeMember';
import { useMemberContext } from '../useMemberContext';
import type { ServerProps } from '../../../navigation/withServer';
import type { TeamMember } from '../../../stores/map/TeamStore';
import type { MemberContext } from '../describeMember';

interface MemberRowProps {
  member: TeamMember;
  context: MemberContext;
}

function MemberRow({ member, context }: MemberRowProps) {
  const navigation = useNavigation();
  const { server, isLive } = context;
  return (
    <ActionRow
      leading={
        <Avatar
          name={member.displayName}
          isSelf={member.isSelf}
          isActive={isLive && member.isOnline}
        />
      }
      title={member.displayName}
      isTitleTruncated
      subtitle={describeMember(member, context)}
      trailing={<MemberBadge member={member} isLive={isLive} />}
      // `pop` returns to an open Map, so the stack does not grow.
      onPress={() =>
        navigation.navigate(
          'Map',
          { serverId: server.id, focusedPlatformId: member.platformId },
          { pop: true },
        )
      }
    />
  );
}

export const MemberSections = observer(function MemberSections({
  server,
}: ServerProps) {
  const context = useMemberContext(server);
  const members = useStores().teams.getMembers(server);
  const sections = [
    { title: 'Online', items: members.filter(({ isOnline }) => isOnline) },
    { title: 'Offline', items: members.filter(({ isOnline }) => !isOnline) },
  ].filter(({ items }) => items.length > 0);
  return sections.map(({ title, items }) => (
    <Section key={title} title={`${title} · ${items.length}`}>
      <ListCard>
        {items.map((member) => (
          <MemberRow
            key={member.platformId}
            member={member}
            context={context}
          />
        ))}
      </ListCard>
    </Section>
  ));
});
