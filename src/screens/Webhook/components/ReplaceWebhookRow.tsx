import { ListCard } from '../../../components/Card';
import { ConfirmedActionRow } from '../../../components/ConfirmedActionRow';
import { useStores } from '../../../hooks/useStores';

export function ReplaceWebhookRow() {
  const { backendChannel } = useStores();
  return (
    <ListCard>
      <ConfirmedActionRow
        icon="refresh-outline"
        label="Replace link"
        title="Replace your alert link?"
        message="The old link stops working at once. Give the new one to every tool that should still wake you."
        confirmLabel="Replace"
        onConfirm={() => backendChannel.replaceWebhookUrl()}
      />
    </ListCard>
  );
}
