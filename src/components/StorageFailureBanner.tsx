import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAppStore } from '../hooks/useStores';
import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Confirmation } from './Confirmation';
import type { RecordStorage } from '../services/storage/RecordStorage';

const RECORD_LABELS = new Map([
  ['servers', 'servers'],
  ['devices', 'devices'],
  ['history', 'History'],
  ['markers', 'markers'],
  ['alertSettings', 'alert settings'],
]);

function describeRecords(recordNames: readonly string[]): string {
  const labels = recordNames.map(
    (name) => RECORD_LABELS.get(name) ?? 'app data',
  );
  return [...new Set(labels)].join(', ');
}

const ReadFailureBanner = observer(function ReadFailureBanner({
  storage,
}: {
  storage: RecordStorage;
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const records = describeRecords(storage.failedReadNames);
  return (
    <>
      <Banner
        tone="warning"
        icon="document-outline"
        title="Can't read saved data"
        message={`Breachbell keeps trying to read your saved ${records}. Until it can, changes to that data aren't saved.`}
        inlineAction={{
          label: 'Give up',
          onPress: () => setIsConfirming(true),
        }}
      />
      <BottomSheet onClose={closeSheet}>
        {isConfirming && (
          <Confirmation
            title="Carry on without it?"
            message={`This deletes the saved ${records} that can't be read, so that your changes are saved again. It can't be undone.`}
            confirmLabel="Delete"
            onCancel={closeSheet}
            onConfirm={() => storage.discardUnreadRecords()}
          />
        )}
      </BottomSheet>
    </>
  );
});

/** Says that what the screen shows is not, or not all, stored on the phone. */
export const StorageFailureBanner = observer(function StorageFailureBanner() {
  const storage = useAppStore().account?.storage;
  if (storage?.hasWriteFailure) {
    return (
      <Banner
        tone="warning"
        icon="save-outline"
        title="Can't save on this phone"
        message="Alerts still ring, but History and your changes aren't being saved. Free up some storage."
      />
    );
  }
  return storage?.hasReadFailure && <ReadFailureBanner storage={storage} />;
});
