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
  const { teams, serverInfo, markers } = useStores();
  const clock = useClock();
  const serverId = store.server.id;
  const snapshot = teams.getTeam(serverId) ?? serverInfo.findInfo(serverId);
  const queuedCount = markers.getQueuedCount(serverId);
  return (
    <NoticeCard
      tone={store.isStale ? 'warning' : 'neutral'}
      icon="time-outline"
      title={`Saved ${snapshot ? formatDayAndTime(snapshot.updatedAt, clock) : 'map'}`}
      message={
        queuedCount > 0
          ? `${formatCount(queuedCount, 'marker')} will sync when you're back online.`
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
  const { maps, markers } = useStores();
  const { server } = store;
  const wipedCount = markers.getWipedMarkers(server).length;
  if (store.connectionState !== 'live') {
    return <CachedMapNotice store={store} />;
  }
  if (maps.hasFetchFailed(server.id)) {
    return (
      <NoticeCard
        tone="danger"
        icon="alert-circle-outline"
        title="The current map didn't load"
        action={{ label: 'Try again', onPress: () => maps.refreshMap(server) }}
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
        title="This server hides its map"
      />
    )
  );
});
