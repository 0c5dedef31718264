import { observer } from 'mobx-react-lite';
import { ListCard } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ToggleRow } from '../../../components/Toggle';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';

export const WebhookSharingRow = observer(function WebhookSharingRow() {
  const { squad: squadStore } = useStores();
  const { runRequest, isPending, errorMessage } = useRequest();
  const { squad } = squadStore;
  if (!squad) {
    return null;
  }
  return (
    <>
      <ListCard>
        <ToggleRow
          title="Share with squad"
          subtitle={
            isPending
              ? 'Saving…'
              : `Its alarms wake ${squad.name} too. One that names a server of yours follows that server's sharing instead.`
          }
          value={squad.isWebhookShared}
          onValueChange={(isWebhookShared) =>
            runRequest(() => squadStore.updateOwnMember({ isWebhookShared }))
          }
        />
      </ListCard>
      <ErrorBanner message={errorMessage} />
    </>
  );
});
