import { getGameServerKey } from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { ListCard } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useStores } from '../../../hooks/useStores';
import { capitalizeText } from '../../../utils/formatText';
import { describeAlarmSource, getWebhookName } from '../describeSquadStatus';
import { StatusBadge } from './StatusBadge';

export const AlarmSourceList = observer(function AlarmSourceList() {
  const { alarmSources, members } = useStores().squadStatus;
  if (!alarmSources || !members) {
    return null;
  }
  const webhookOwners = members.filter(
    ({ hasSharedWebhook }) => hasSharedWebhook,
  );
  return (
    <Section title="Who is watching">
      {alarmSources.length + webhookOwners.length === 0 ? (
        <Hint text="A server appears here when a player who has its alarms shares it, in the squad's settings." />
      ) : (
        <ListCard>
          {alarmSources.map((source, index) => {
            const { detail, badge } = describeAlarmSource(source);
            return (
              <ListRow
                key={getGameServerKey(source.gameServer) ?? index}
                leading={<IconTile icon="globe-outline" />}
                title={source.gameServer.name}
                isTitleTruncated
                subtitle={detail}
                trailing={<StatusBadge {...badge} />}
              />
            );
          })}
          {webhookOwners.map((member) => (
            <ListRow
              key={member.memberId}
              leading={<IconTile icon="link-outline" />}
              title={capitalizeText(getWebhookName(member))}
              isTitleTruncated
              subtitle="Has sent an alarm before"
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
});
