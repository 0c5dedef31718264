import { observer } from 'mobx-react-lite';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { formatCount } from '../../../utils/formatText';
import { formatDayAndTime } from '../../../utils/formatTime';
import { NoticeCard } from './NoticeCard';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';
import type { CachedMap } from '../../../stores/map/MapStore';

const CachedMapNotice = observer(function CachedMapNotice({
  store,
}: {
  store: MapScreenStore;
}) {
  const { maps, markers } = useStores();
  const clock = useClock();
  const serverId = store.server.id;
  const savedAt = maps.getSavedTime(serverId);
  const queuedCount = markers.getQueuedCount(serverId);
  return (
    <NoticeCard
      tone={store.isStale ? 'warning' : 'neutral'}
      icon="time-outline"
      title={`Saved ${savedAt === null ? 'map' : formatDayAndTime(savedAt, clock)}`}
      message={
        queuedCount > 0
          ? `${formatCount(queuedCount, 'change')} will sync when you're back online.`
          : 'Players may have moved since.'
      }
    />
  );
});

interface MapNoticeProps {
  store: MapScreenStore;
  map: CachedMap;
}

/** Shows the most important limitation of the displayed map, if it has any. */
export const MapNotice = observer(function MapNotice({
  store,
  map,
}: MapNoticeProps) {
  const { backend, maps, markers, storage } = useStores();
  const { server } = store;
  const retryFetch = () => maps.refreshMap(server, { isRetrying: true });
  const queuedCount = markers.getQueuedCount(server.id);
  const wipedCount = markers.getWipedMarkers(server).length;
  if (storage.hasUnsavedChanges || storage.hasReadFailure) {
    return (
      <NoticeCard
        tone="warning"
        icon="save-outline"
        title="Changes may not be saved"
        message="Go back to see what is wrong with this phone's storage."
      />
    );
  }
  if (store.connectionState !== 'live') {
    return <CachedMapNotice store={store} />;
  }
  if (maps.hasFetchFailed(server.id)) {
    return (
      <NoticeCard
        tone="danger"
        icon="alert-circle-outline"
        title="The current map didn't load"
        action={{ label: 'Try again', onPress: retryFetch }}
      />
    );
  }
  if (queuedCount > 0 && backend.status !== 'connected') {
    return (
      <NoticeCard
        tone="neutral"
        icon="cloud-upload-outline"
        title={`${formatCount(queuedCount, 'marker change')} waiting to sync`}
      />
    );
  }
  if (wipedCount > 0) {
    return (
      <NoticeCard
        tone="warning"
        icon="refresh-outline"
        title={`${formatCount(wipedCount, 'marker')} from the last wipe`}
        action={{
          label: 'Clear',
          onPress: () => store.setSheet({ type: 'clearWipe' }),
        }}
      />
    );
  }
  return (
    map.imageFileName === null && (
      <NoticeCard
        tone="neutral"
        icon="eye-off-outline"
        {...(maps.isFetching(server.id)
          ? { title: 'Asking the server for its map' }
          : {
              title: 'This server hides its map',
              action: { label: 'Try again', onPress: retryFetch },
            })}
      />
    )
  );
});
