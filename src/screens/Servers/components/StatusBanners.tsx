import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { useStores } from '../../../hooks/useStores';
import { formatCount } from '../../../utils/formatText';
import { runDetached } from '../../../utils/logError';

export const StatusBanners = observer(function StatusBanners() {
  const { phone, pairings, storage } = useStores();
  const requestCount = pairings.pendingRequests.length;
  const canAsk = phone.notificationPermission === 'undetermined';
  return (
    <>
      {phone.areNotificationsOff && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title="Alerts are off"
          inlineAction={{
            label: canAsk ? 'Turn on' : 'Open settings',
            onPress: () =>
              runDetached('enableNotifications', phone.enableNotifications()),
          }}
        />
      )}
      {pairings.isPostponed && requestCount > 0 && (
        <Banner
          tone="neutral"
          icon="link-outline"
          title={formatCount(requestCount, 'pairing request')}
          inlineAction={{
            label: 'Review',
            onPress: () => pairings.setPostponed(false),
          }}
        />
      )}
      {storage.unreadableRecordNames.value.length > 0 && (
        <Banner
          tone="warning"
          icon="document-outline"
          title="Some saved data was damaged"
          message="Breachbell kept a copy and carried on without it. Alerts still work. Check your servers, devices and History."
          inlineAction={{
            label: 'OK',
            onPress: () => storage.unreadableRecordNames.set([]),
          }}
        />
      )}
    </>
  );
});
