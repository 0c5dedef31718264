import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useStores } from '../hooks/useStores';
import { clearWipedData } from '../stores/servers/serverActions';
import { formatCount } from '../utils/formatText';
import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Confirmation } from './Confirmation';
import type { ServerProps } from '../navigation/withServer';

export const WipeBanner = observer(function WipeBanner({
  server,
}: ServerProps) {
  const stores = useStores();
  const { devices, markers, servers } = stores;
  const [isConfirming, setIsConfirming] = useState(false);
  const deviceCount = devices.getWipedDevices(server.id).length;
  const markerCount = markers.getWipedMarkers(server).length;
  const hasAlarm = devices.getWorkingAlarms(server.id).length > 0;
  const clearAction = {
    label: 'Clear the last wipe',
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      <Banner
        tone="warning"
        icon="refresh-outline"
        title="This server wiped"
        message={
          hasAlarm
            ? 'Devices and markers from the last wipe no longer apply.'
            : 'No alarm is paired. Build one and pair it to get alerts again.'
        }
        inlineAction={{
          label: 'Dismiss',
          onPress: () =>
            servers.updateAndUploadServer(server.id, { hasWipeNotice: false }),
        }}
        primaryAction={deviceCount + markerCount > 0 ? clearAction : undefined}
      />
      <BottomSheet onClose={() => setIsConfirming(false)}>
        {isConfirming && (
          <Confirmation
            title="Clear the last wipe?"
            message={`This removes ${formatCount(deviceCount, 'device')} and ${formatCount(markerCount, 'marker')}. History stays.`}
            confirmLabel="Clear"
            onConfirm={() => clearWipedData(stores, server)}
            onCancel={() => setIsConfirming(false)}
          />
        )}
      </BottomSheet>
    </>
  );
});
