import { observer } from 'mobx-react-lite';
import { ModalSheet } from '../../components/BottomSheet';
import { useStores } from '../../hooks/useStores';
import { getRequestKey } from '../../stores/servers/PairingStore';
import { PairingPrompt } from './components/PairingPrompt';

export const PairingSheet = observer(function PairingSheet({
  isAllowed,
}: {
  isAllowed: boolean;
}) {
  const { pairings } = useStores();
  const [request, ...laterRequests] = pairings.pendingRequests;
  return (
    <ModalSheet onClose={() => pairings.setPostponed(true)}>
      {isAllowed && !pairings.isPostponed && request && (
        <PairingPrompt
          key={getRequestKey(request) + request.occurredAt}
          request={request}
          laterRequestCount={laterRequests.length}
        />
      )}
    </ModalSheet>
  );
});
