import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ModalSheet } from '../../components/BottomSheet';
import { useStores } from '../../hooks/useStores';
import { getRequestKey } from '../../stores/servers/PairingStore';
import { PairingPrompt } from './components/PairingPrompt';
import type { PairingChoices } from './components/PairingPrompt';

export const PairingSheet = observer(function PairingSheet({
  isAllowed,
}: {
  isAllowed: boolean;
}) {
  const { pairings } = useStores();
  const { pendingRequests, decidedCount } = pairings;
  const [request] = pendingRequests;
  const requestKey = request ? getRequestKey(request) + request.occurredAt : '';
  // Kept here, so that closing the sheet does not discard the choices.
  const [drafts, setDrafts] = useState<Record<string, PairingChoices>>({});
  const choices = drafts[requestKey] ?? {};
  return (
    <ModalSheet onClose={() => pairings.setPostponed(true)}>
      {isAllowed && !pairings.isPostponed && request && (
        <PairingPrompt
          key={requestKey}
          request={request}
          position={decidedCount + 1}
          requestCount={decidedCount + pendingRequests.length}
          choices={choices}
          onChange={(changes) =>
            setDrafts({ ...drafts, [requestKey]: { ...choices, ...changes } })
          }
        />
      )}
    </ModalSheet>
  );
});
