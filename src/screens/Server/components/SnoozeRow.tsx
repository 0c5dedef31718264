import { observer } from 'mobx-react-lite';
import { IconTile } from '../../../components/IconTile';
import { LinkRow, ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { describeSnoozeEnd } from '../../../services/alerts/snooze';
import type { ServerProps } from '../../../navigation/withServer';

export const SnoozeRow = observer(function SnoozeRow({
  server,
  onOpenOptions,
}: ServerProps & { onOpenOptions: () => void }) {
  const { snooze } = useStores();
  const snoozeEnd = describeSnoozeEnd(server, useClock());
  return snoozeEnd ? (
    <ListRow
      leading={<IconTile icon="moon-outline" tone="warning" />}
      title={`Snoozed until ${snoozeEnd}`}
      subtitle="Alarms only go to History"
      trailing={
        <TextButton label="End" onPress={() => snooze.endSnooze(server.id)} />
      }
    />
  ) : (
    <LinkRow
      leading={<IconTile icon="moon-outline" />}
      title="Snooze"
      subtitle="Pause this phone for a while"
      onPress={onOpenOptions}
    />
  );
});
